import { CommandError } from '@/domain/core/CommandError';
import { formatDateTime } from '@/domain/format/instant';
import { isSettled, type Match } from '@/domain/matches/match';
import type { Balance } from '@/domain/payments/balance';
import type { Coverage } from '@/domain/payments/payment';
import { findTeamOfPlayer, updateTeam, type Roster } from '@/domain/roster/roster';
import { isGuestId, setMembers, type Player, type Team } from '@/domain/roster/team';
import { areOverlapping } from '@/domain/schedule/matchTimes';
import { applyMatch } from '@/domain/standings/recordedResults';
import type { ResultRecord } from '@/domain/standings/resultRecord';

export interface GuestEntry {
  guest: Player;
  team: Team;
}

export function findGuestEntry(roster: Roster, guestId: string): GuestEntry | null {
  const team = isGuestId(guestId) ? findTeamOfPlayer(roster, guestId) : null;
  const guest = team?.members.find(({ id }) => id === guestId);
  return team && guest ? { guest, team } : null;
}

export function getGuestEntryOrRefuse(roster: Roster, guestId: string): GuestEntry {
  const entry = findGuestEntry(roster, guestId);
  if (!entry) throw new CommandError('not-found', 'That guest is no longer on the roster.');
  return entry;
}

export function replaceId(ids: string[], guestId: string, userId: string): string[] {
  return [...new Set(ids.map((id) => (id === guestId ? userId : id)))];
}

export function replaceGuestInRoster(roster: Roster, guestId: string, player: Player): Roster {
  const { team } = getGuestEntryOrRefuse(roster, guestId);
  const members = team.members.map((member) => (member.id === guestId ? player : member));
  return updateTeam(roster, team.id, setMembers(team, members));
}

/** What was paid for the guest counts for the account, so the change of member refunds nothing. */
export function replaceGuestInBalance(balance: Balance, guestId: string, userId: string): Balance {
  const replaceInCoverage = <Item extends { coverage: Coverage }>(item: Item): Item => ({
    ...item,
    coverage: item.coverage.map((share) =>
      share.playerId === guestId ? { ...share, playerId: userId } : share,
    ),
  });
  return {
    ...balance,
    memberIds: replaceId(balance.memberIds, guestId, userId),
    payments: balance.payments.map(replaceInCoverage),
    credits: balance.credits.map(replaceInCoverage),
  };
}

/** Results refer to `record.players` by index, so the guest's entry stays, without its name. */
export function replaceGuestInResults(
  record: ResultRecord,
  guestId: string,
  updatedMatches: Match[],
): ResultRecord {
  const players = record.players.map((player) =>
    player.id === guestId ? { ...player, displayName: '' } : player,
  );
  return updatedMatches.filter(isSettled).reduce(applyMatch, { ...record, players });
}

/** Refuses if the account, such as a player in another division, would be double-booked. */
export function assertNoOverlap(guestMatches: Match[], ownMatches: Match[]): void {
  const isPending = ({ status, published, isCancelled }: Match) =>
    status === 'scheduled' && published && !isCancelled;
  const pendingGuestMatches = guestMatches.filter(isPending);
  const overlappingMatch = ownMatches
    .filter(isPending)
    .find((ownMatch) => pendingGuestMatches.some((match) => areOverlapping(match, ownMatch)));
  if (!overlappingMatch) return;
  const time = formatDateTime(overlappingMatch.scheduledAt, overlappingMatch.timeZone);
  const message = `You’d have two matches on ${time}. Ask the organizer to move one first.`;
  throw new CommandError('failed-precondition', message);
}
