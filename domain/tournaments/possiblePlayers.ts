import uniq from 'lodash/uniq';

import { isSettled, type Match } from '@/domain/matches/match';
import type { Team } from '@/domain/roster/team';

import { getChildSlots } from './bracketNodes';

/**
 * Returns a function that lists who may play in a match: its line-ups, the other members of its
 * `teams`, and everyone who can still reach it through the unsettled ones of `matches`.
 */
export function createPossiblePlayerLookup(
  matches: Match[],
  teams: Team[] = [],
): (match: Match) => string[] {
  const memberIdsByTeamId = new Map<string | null, string[]>(
    teams.map(({ id, memberIds }) => [id, memberIds]),
  );
  const unsettledByKey = new Map(
    matches
      .filter((match) => match.bracketSlot !== null && !isSettled(match))
      .map((match) => [`${match.competitionId}/${match.bracketSlot}`, match]),
  );

  return function listPossiblePlayerIds(match): string[] {
    const childSlots = match.bracketSlot === null ? [] : getChildSlots(match.bracketSlot);
    const feeders = childSlots.flatMap(
      (slot) => unsettledByKey.get(`${match.competitionId}/${slot}`) ?? [],
    );
    return uniq([
      ...match.playerIds,
      ...[match.sideA, match.sideB].flatMap((teamId) => memberIdsByTeamId.get(teamId) ?? []),
      ...feeders.flatMap(listPossiblePlayerIds),
    ]);
  };
}
