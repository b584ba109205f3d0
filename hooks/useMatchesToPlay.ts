import { shallowEqual, useSelector } from 'react-redux';

import { listMatchesToPlay } from '@/domain/matches/listMatchesToPlay';
import type { Match } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import { applyUnsentScore } from '@/services/scoreSync/applyUnsentScore';
import { findPendingCommand } from '@/services/scoreSync/matchQueue';
import type { LiveQueryResult } from '@/slices/defineLiveQuery';
import { useMyMatches } from '@/slices/matchesApi';
import { selectQueues, type OutboxState } from '@/slices/outboxSlice';

import { useInterruptedQueues } from './useMatchOutbox';
import { useNow } from './useNow';

/** The user's next matches, with unsent points. One whose result is in the outbox counts as played. */
export function useMatchesToPlay(): LiveQueryResult<Match[]> {
  const query = useMyMatches();
  const now = useNow();
  const submittedMatchIds = useSelector(selectLocallySubmittedMatchIds, shallowEqual);
  const interruptedQueues = useInterruptedQueues();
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
