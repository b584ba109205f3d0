import unionBy from 'lodash/unionBy';

import { CommandError } from '@/domain/core/CommandError';
import { formatDateTime } from '@/domain/format/instant';
import { isSettled, type Match } from '@/domain/matches/match';
import { formatMatchTitle } from '@/domain/results/describeResult';

import { listPlayers } from './lineups';
import { areOverlapping } from './matchTimes';

interface Clash {
  message: string;
  /** The input that can resolve the clash. */
  field: 'time' | 'court';
}

/** Lists the matches that occupy a court and players during `match`. A settled match does not. */
export function listSimultaneousMatches(match: Match, otherMatches: Match[]): Match[] {
  return otherMatches.filter(
    (other) =>
      other.id !== match.id &&
      !isSettled(other) &&
      !other.isCancelled &&
      areOverlapping(match, other),
  );
}

/** Finds a player or a court that `match` double-books. */
export function findClash(match: Match, otherMatches: Match[]): Clash | null {
  const simultaneousMatches = listSimultaneousMatches(match, otherMatches);
  for (const other of simultaneousMatches) {
    const player = listPlayers(other).find(({ id }) => match.playerIds.includes(id));
    if (!player) continue;
    const message = `${player.displayName} already plays in ${describeBooking(other)}.`;
    return { message, field: 'time' };
  }
  const other = simultaneousMatches.find(({ court }) => court !== null && court === match.court);
  if (!other) return null;
  return { message: `Court ${other.court} is taken by ${describeBooking(other)}.`, field: 'court' };
}

/** Refuses if one of `changedMatches` clashes with another or with the rest of `storedMatches`. */
export function assertNoClashes(changedMatches: Match[], storedMatches: Match[], field?: string) {
  const allMatches = unionBy(changedMatches, storedMatches, 'id');
  for (const match of changedMatches) {
    const clash = findClash(match, allMatches);
    if (clash) throw new CommandError('failed-precondition', clash.message, field ?? clash.field);
  }
}

function describeBooking(match: Match): string {
  return `${formatMatchTitle(match)} on ${formatDateTime(match.scheduledAt, match.timeZone)}`;
}
