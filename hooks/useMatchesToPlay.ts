import { shallowEqual, useSelector } from 'react-redux';

import { listMatchesToPlay } from '@/domain/matches/listMatchesToPlay';
import type { Match } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import { applyUnsentScore } from '@/services/scoreSync/applyUnsentScore';
import { findPendingCommand, type MatchQueue } from '@/services/scoreSync/matchQueue';
import type { LiveQueryResult } from '@/slices/defineLiveQuery';
import { useMyMatches } from '@/slices/matchesApi';
import { selectIsStalled, selectQueues, type OutboxState } from '@/slices/outboxSlice';

import { useNow } from './useNow';
import { useIsOnline } from './useSession';

/** The user's next matches, with unsent points. One whose result is in the outbox counts as played. */
export function useMatchesToPlay(): LiveQueryResult<Match[]> {
  const query = useMyMatches();
  const now = useNow();
  const submittedMatchIds = useSelector(selectLocallySubmittedMatchIds, shallowEqual);
  const isOnline = useIsOnline();
  const interruptedQueues = useSelector(
    (state: { outbox: OutboxState }) => selectInterruptedQueues(state, isOnline),
    shallowEqual,
  );
  const matches = query.data
    ?.filter(({ id }) => !submittedMatchIds.includes(id))
    .map((match) => applyUnsentScore(match, interruptedQueues));
  return { ...query, data: matches && listMatchesToPlay(matches, now) };
}

function selectLocallySubmittedMatchIds(state: { outbox: OutboxState }): string[] {
  return (selectQueues(state) ?? [])
    .filter((queue) => findPendingCommand(queue, resultCommands.submitResult))
    .map(({ matchId }) => matchId);
}

/** Omits the queues that are being sent, so that a tap with signal does not render the caller. */
function selectInterruptedQueues(state: { outbox: OutboxState }, isOnline: boolean): MatchQueue[] {
  return (selectQueues(state) ?? []).filter(
    ({ matchId }) => !isOnline || selectIsStalled(state, matchId),
  );
}
