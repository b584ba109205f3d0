import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { selectHasSessionExpired, selectUserId, type SessionState } from '@/slices/sessionSlice';

import { useLatestRef } from './useLatestRef';

/** Keyed by user id and form id. It is not persisted, so a signed-out phone stores no draft. */
const draftsByKey = new Map<string, unknown>();

/**
 * Keeps a form's input if the session expires while the form is mounted, and passes it to
 * `restoreDraft` when the same user next mounts a form with that `formId`.
 */
export function useDraftRecovery<Draft>(
  formId: string,
  getDraft: () => Draft,
  restoreDraft: (draft: Draft) => void,
): void {
  const { getState } = useStore<{ session: SessionState }>();
  const getDraftRef = useLatestRef(getDraft);
  const restoreDraftRef = useLatestRef(restoreDraft);

  useEffect(() => {
    const key = `${selectUserId(getState())}/${formId}`;
    if (draftsByKey.has(key)) restoreDraftRef.current(draftsByKey.get(key) as Draft);
    draftsByKey.delete(key);

    const saveDraft = () => draftsByKey.set(key, getDraftRef.current());
    return () => {
      if (selectHasSessionExpired(getState())) saveDraft();
    };
  }, [getState, formId, getDraftRef, restoreDraftRef]);
}
