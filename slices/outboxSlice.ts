import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MatchQueue } from '@/services/scoreSync/matchQueue';

export interface OutboxState {
  /** Null until the signed-in account's outbox is restored. */
  queues: MatchQueue[] | null;
  /** Matches whose requests are failing or timing out. */
  stalledMatchIds: string[];
  /** True if a stored queue could not be read. */
  hasLoadError: boolean;
}

const initialState: OutboxState = { queues: null, stalledMatchIds: [], hasLoadError: false };

/** Mirrors the outbox for rendering. The outbox saves itself, so redux-persist skips this slice. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    setQueues: (state, { payload }: PayloadAction<MatchQueue[] | null>) =>
      payload === null ? initialState : { ...state, queues: payload },
    setStalled(state, { payload }: PayloadAction<{ matchId: string; isStalled: boolean }>) {
      state.stalledMatchIds = state.stalledMatchIds.filter((id) => id !== payload.matchId);
      if (payload.isStalled) state.stalledMatchIds.push(payload.matchId);
    },
    markLoadError(state) {
      state.hasLoadError = true;
    },
  },
  selectors: {
    selectQueues: (state) => state.queues,
    selectIsOutboxRestored: (state) => state.queues !== null,
    selectQueue: (state, matchId: string) =>
      state.queues?.find((queue) => queue.matchId === matchId),
    selectIsStalled: (state, matchId: string) => state.stalledMatchIds.includes(matchId),
    selectHasLoadError: (state) => state.hasLoadError,
  },
});

export const { setQueues, setStalled, markLoadError } = outboxSlice.actions;
export const {
  selectQueues,
  selectIsOutboxRestored,
  selectQueue,
  selectIsStalled,
  selectHasLoadError,
} = outboxSlice.selectors;
