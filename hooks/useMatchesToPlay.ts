import { shallowEqual, useSelector } from 'react-redux';

import { listMatchesToPlay } from '@/domain/matches/listMatchesToPlay';
import type { Match } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import { findPendingCommand } from '@/services/scoreSync/matchQueue';
import type { LiveQueryResult } from '@/slices/defineLiveQuery';
import { useMyMatches } from '@/slices/matchesApi';
import { selectQueues, type OutboxState } from '@/slices/outboxSlice';

import { useNow } from './useNow';

/** The user's next matches. One whose result waits in the outbox counts as played. */
export function useMatchesToPlay(): LiveQueryResult<Match[]> {
  const query = useMyMatches();
  const now = useNow();
  const submittedMatchIds = useSelector(selectLocallySubmittedMatchIds, shallowEqual);
  const matches = query.data?.filter(({ id }) => !submittedMatchIds.includes(id));
  return { ...query, data: matches && listMatchesToPlay(matches, now) };
}

function selectLocallySubmittedMatchIds(state: { outbox: OutboxState }): string[] {
  return (selectQueues(state) ?? [])
    .filter((queue) => findPendingCommand(queue, resultCommands.submitResult))
    .map(({ matchId }) => matchId);
}
