import type { Match } from '@/domain/matches/match';
import { applyLiveScore } from '@/domain/results/matchTransitions';
import { foldEntries } from '@/domain/scoring/foldEntries';
import { getGames, getScoringFormat } from '@/domain/scoring/scoreState';

import { getUnsentSequences, type MatchQueue } from './matchQueue';

/** Returns `match` with the score of this device's unsent points, if it has any. */
export function applyUnsentScore(match: Match, queues: MatchQueue[]): Match {
  const sequence = queues
    .filter(({ matchId }) => matchId === match.id)
    .flatMap(getUnsentSequences)
    .findLast(({ attempt }) => attempt === match.attempt);
  if (!sequence) return match;

  const games = getGames(foldEntries(sequence.entries, getScoringFormat(match)));
  return applyLiveScore(match, { games, hasConflict: match.hasSequenceConflict });
}
