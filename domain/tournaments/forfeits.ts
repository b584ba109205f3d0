import { getSideTeamId, type Match } from '@/domain/matches/match';
import type { Concession } from '@/domain/results/matchResult';
import { recordFinalResult } from '@/domain/results/matchTransitions';
import type { Team } from '@/domain/roster/team';
import { SIDES } from '@/domain/scoring/scoringRules';

/**
 * Forfeits `match` for each side that is not one of `teams`. A match with a submitted score has
 * been played, so it is left to be confirmed.
 */
export function forfeitMissingSides(match: Match, teams: Team[], now: number): Match {
  if (match.settledAt !== null || match.submissions.length > 0) return match;
  const [side, otherSide] = SIDES.filter(
    (candidate) => !teams.some(({ id }) => id === getSideTeamId(match, candidate)),
  );
  if (!side) return match;

  const concession: Concession = otherSide ? { kind: 'double_forfeit' } : { kind: 'forfeit', side };
  const note = `${otherSide ? 'Both sides are' : 'One side is'} out of the tournament.`;
  return recordFinalResult(match, { games: [], concession }, { actorId: null, now, note });
}

/** True if a person has entered a score or a forfeit. Only these need an agreement to be erased. */
export function hasEnteredResult({ status, resultLog }: Match): boolean {
  const lastEntry = resultLog.at(-1);
  const isAutomatic = lastEntry?.action === 'recorded' && lastEntry.actorId === null;
  return status !== 'scheduled' && !isAutomatic;
}
