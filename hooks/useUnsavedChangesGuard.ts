import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { DISCARD_CHANGES_CONFIRMATION } from '@/constants/confirmations';

import { useConfirm } from './useConfirm';

/**
 * Asks before the screen is removed while `hasUnsavedChanges`. Returns a function that disables
 * the guard, for navigation that follows a successful save.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  useEffect(() => {
    if (hasUnsavedChanges) isLeavingAllowed.current = false;
  }, [hasUnsavedChanges]);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave = isLeavingAllowed.current || (await confirm(DISCARD_CHANGES_CONFIRMATION));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
