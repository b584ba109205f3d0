import { useServices } from '@/context/ServicesContext';
import { getErrorMessage } from '@/lib/errorMessages';
import type { OwnerContext } from '@/lib/firebase/accountWrites';
import { showErrorToast } from '@/lib/toast';

import { useIsOnline, useUserId } from './useSession';

/**
 * Binds `write` to the signed-in user. The result never rejects: a failure shows a toast and
 * resolves to false. Firestore's write queue does not survive a restart, so an offline write is
 * refused unless `canQueue` marks its loss as harmless.
 */
export function useAccountWrite<Input = void>(
  write: (context: OwnerContext, input: Input) => Promise<void>,
  { canQueue = false } = {},
): (input: Input) => Promise<boolean> {
  const { firestore } = useServices().firebase;
  const userId = useUserId();
  const isOnline = useIsOnline();

  return async (input) => {
    if (!isOnline && !canQueue) {
      showErrorToast('You’re offline. Try again once you’re connected.');
      return false;
    }
    try {
      await write({ firestore, userId }, input);
      return true;
    } catch (error) {
      showErrorToast(getErrorMessage(error));
      return false;
    }
  };
}
