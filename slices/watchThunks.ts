import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import type { Match } from '@/domain/matches/match';
import { EMPTY_RECEIPT, type TapReceipt, type WatchTap } from '@/domain/watch/messages';
import type { ScoreSync } from '@/services/scoreSync/ScoreSync';
import { saveWatchTaps } from '@/services/watch/saveWatchTaps';

import type { SavedQuery } from './savedQueriesSlice';
import { selectLastSeenSequences } from './scoringApi';

export type WatchThunk = ThunkAction<
  Promise<TapReceipt>,
  { savedQueries: SavedQuery[] },
  { scoreSync: ScoreSync },
  UnknownAction
>;

export interface WatchSchedule {
  /** The user's matches that have no result, the one to play now first. */
  matches: Match[];
  isSynced: boolean;
}

export function recordWatchTaps(taps: WatchTap[], schedule: WatchSchedule): WatchThunk {
  return async (_dispatch, getState, { scoreSync }) => {
    const session = await scoreSync.getSession();
    if (!session) return EMPTY_RECEIPT;
    const { userId, outbox } = session;

    return saveWatchTaps(taps, {
      userId,
      outbox,
      isScheduleSynced: schedule.isSynced,
      findContext(matchId) {
        const match = schedule.matches.find(({ id }) => id === matchId);
        if (!match) return null;
        const serverSequences = selectLastSeenSequences(getState(), userId, matchId);
        return { match, userId, serverSequences, createId: randomUUID };
      },
    });
  };
}
