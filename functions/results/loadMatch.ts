import { CommandError } from '@/domain/core/CommandError';
import { isOrganizer, type SportEvent } from '@/domain/events/event';
import { hasBothLineups, matchCollection, type Match } from '@/domain/matches/match';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import {
  assertCompetitionWritable,
  assertEventRole,
  loadCompetition,
} from '@/functions/events/loadEvent';

const MATCH_NOT_FOUND = 'We couldn’t find that match. It may have been removed.';

/** Loads a match without an access check. */
export function loadMatch(unit: UnitOfWork, matchId: string): Promise<Match> {
  return unit.getOrRefuse(matchCollection.getKey(matchId), MATCH_NOT_FOUND);
}

/**
 * Loads a match that `callerId` can see and whose result can change. The caller of this function
 * checks that `callerId` plays in it or organizes it.
 */
export async function loadScorableMatch(
  unit: UnitOfWork,
  callerId: string,
  matchId: string,
): Promise<{ event: SportEvent; match: Match }> {
  const match = await loadMatch(unit, matchId);
  const { event, competition } = await loadCompetition(unit, match.competitionId);
  if (!match.playerIds.includes(callerId)) await assertEventRole(unit, 'viewer', callerId, event);

  if (!match.published) {
    throw isOrganizer(event, callerId)
      ? new CommandError('failed-precondition', 'Publish this match before you enter its result.')
      : new CommandError('not-found', MATCH_NOT_FOUND);
  }
  assertCompetitionWritable(competition);
  if (!hasBothLineups(match)) {
    throw new CommandError('failed-precondition', 'This match is still waiting for its players.');
  }
  return { event, match };
}
