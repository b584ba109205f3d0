import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import type { Match } from '@/domain/matches/match';
import type { Team } from '@/domain/roster/team';

import { listAbsentIds, type AbsencePeriod } from './absence';
import type { Bye } from './byes';
import { substitutePlayer } from './lineups';
import { areOverlapping, isUpcoming } from './matchTimes';
import { listScheduledTeams } from './publication';

/** Gives a bye to each of `remainingTeams` that played in one of `deletedMatches`. */
export function convertToByes(deletedMatches: Match[], remainingTeams: Team[]): Bye[] {
  return deletedMatches.flatMap((match) =>
    listScheduledTeams(remainingTeams, [match]).map(({ id: teamId }) => ({
      teamId,
      round: match.round,
      scheduledAt: match.scheduledAt,
    })),
  );
}

/**
 * Takes `playerId` out of a shuffle's upcoming matches, and returns the matches that remain. Of the
 * players who sit that slot out, the one with the fewest games steps in. A match that nobody can
 * fill is omitted.
 */
export function removeShufflePlayer(
  matches: Match[],
  playerId: string,
  { teams, absences, now }: { teams: Team[]; absences: AbsencePeriod[]; now: number },
): Match[] {
  const players = teams.flatMap(({ members }) => members);
  const gameCounts = countBy(matches.flatMap(({ playerIds }) => playerIds));
  const matchesById = new Map(matches.map((match) => [match.id, match]));

  for (const match of sortBy(matches, 'scheduledAt')) {
    if (!isUpcoming(match, now) || !match.playerIds.includes(playerId)) continue;
    const unavailableIds = [...matchesById.values()]
      .filter((other) => areOverlapping(match, other))
      .flatMap(({ playerIds }) => playerIds)
      .concat(listAbsentIds(absences, match.scheduledAt));
    const availablePlayers = players.filter(({ id }) => !unavailableIds.includes(id));
    const replacement = minBy(availablePlayers, ({ id }) => gameCounts[id] ?? 0);
    if (replacement) {
      gameCounts[replacement.id] = (gameCounts[replacement.id] ?? 0) + 1;
      matchesById.set(match.id, substitutePlayer(match, playerId, replacement));
    } else {
      matchesById.delete(match.id);
    }
  }
  return [...matchesById.values()];
}
