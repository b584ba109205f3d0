import compact from 'lodash/compact';
import partition from 'lodash/partition';

import type { Competition } from '@/domain/events/competition';
import { formatMoney } from '@/domain/format/money';
import type { Balance } from '@/domain/payments/balance';
import { canFillSpots } from '@/domain/roster/eligibility';
import type { Participation } from '@/domain/roster/participation';
import { getWaitlist, type Roster } from '@/domain/roster/roster';
import { holdsSpot, isGuestId, isPlaced, type Player, type Team } from '@/domain/roster/team';

import { describeLeavingRefund } from './describeLeavingRefund';
import { formatFirstNames } from './describeTeam';

// The texts of the confirmations that precede destructive roster commands.

interface RosterScope {
  competition: Competition;
  roster: Roster;
}

/** `balance` is null for a team that holds no paid spot. */
export function describeLeaving(
  participation: Participation,
  team: Team,
  balance: Balance | null,
): string {
  const outcome = describeDeparture(participation, team, [participation.player]);
  return balance ? `${outcome} ${describeLeavingRefund(participation, team, balance)}` : outcome;
}

export function describeRemoval(scope: RosterScope, team: Team, players: Player[]): string {
  const outcome = `${describeRecipients(players)} ${describeDeparture(scope, team, players)}`;
  if (!mayHavePaid(team)) return outcome;
  return `${outcome} Anything paid by card is refunded, and any cash is yours to hand back.`;
}

/** Says who is notified. A guest has no account, and so receives nothing. */
export function describeRecipients(players: Player[]): string {
  const [guests, users] = partition(players, ({ id }) => isGuestId(id));
  return compact([
    users.length > 0 && `We’ll tell ${formatFirstNames(users)}.`,
    guests.length > 0 && `You’ll need to tell ${formatFirstNames(guests)} yourself.`,
  ]).join(' ');
}

export function describeMove(team: Team, target: Competition): string {
  const differenceCents = target.feeCents - team.feeCents;
  const difference = formatMoney(Math.abs(differenceCents), target.currency);
  const notice = describeRecipients(team.members);
  if (differenceCents === 0) return notice;
  return differenceCents > 0
    ? `${notice} The fee is ${difference} more, which they must pay to keep a spot.`
    : `${notice} The fee is ${difference} less, and anything overpaid by card is refunded.`;
}

function describeDeparture(
  { competition, roster }: RosterScope,
  team: Team,
  removedMembers: Player[],
): string {
  const remainingMembers = team.members.filter(
    ({ id }) => !removedMembers.some((removedMember) => removedMember.id === id),
  );
  const names = formatFirstNames(remainingMembers);
  const position = holdsSpot(team) ? 'spot' : 'place on the waitlist';
  if (remainingMembers.length > 1) return `${names} stay on as a team.`;
  if (remainingMembers.length === 1) {
    return isPlaced(team)
      ? `${names} keeps the ${position} for 48 hours to find another partner.`
      : `${names} will need another partner.`;
  }
  if (!isPlaced(team)) return 'The entry is withdrawn.';
  const isDrawn = competition.status === 'pools' || competition.status === 'elimination';
  if (isDrawn && holdsSpot(team)) return 'Any matches left to play are forfeited.';
  const hasSuccessor =
    holdsSpot(team) && canFillSpots(competition) && getWaitlist(roster).length > 0;
  const spotOutcome = hasSuccessor
    ? 'The spot goes to the first on the waitlist.'
    : `The ${position} is given up.`;
  const isScheduled = competition.status === 'active' && holdsSpot(team);
  return isScheduled
    ? `The entry is taken out of its upcoming matches. ${spotOutcome}`
    : spotOutcome;
}

export function mayHavePaid(team: Team): boolean {
  return holdsSpot(team) && team.feeCents > 0;
}
