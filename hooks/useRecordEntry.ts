import { useCallback } from 'react';

import type { Match } from '@/domain/matches/match';
import { ENTRY, type Entry } from '@/domain/scoring/entries';
import { playHaptic } from '@/services/courtFeedback';
import { recordTap } from '@/slices/outboxThunks';

import { useOutboxDispatch } from './useOutboxDispatch';

/** Returns the function that records a scoreboard action, with haptic feedback. */
export function useRecordEntry(match: Match): (entry: Entry) => void {
  const dispatch = useOutboxDispatch();
  return useCallback(
    (entry) => {
      playHaptic(entry === ENTRY.addPointA || entry === ENTRY.addPointB ? 'point' : 'adjustment');
      void dispatch(recordTap(match, { entry }));
    },
    [dispatch, match],
  );
}
