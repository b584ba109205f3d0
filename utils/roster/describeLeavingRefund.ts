import compact from 'lodash/compact';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import { formatDate } from '@/domain/format/instant';
import { formatMoney } from '@/domain/format/money';
import type { Balance } from '@/domain/payments/balance';
import { getRetainedCents } from '@/domain/payments/payment';
import { getReturnableCashCents } from '@/domain/payments/refunds';
import { applyTeamChange, getDepartureRefundReason } from '@/domain/payments/teamBalance';
import type { Participation } from '@/domain/roster/participation';
import { setMembers, type Team } from '@/domain/roster/team';

/** States the refunds of leaving now, by applying the server's own rule to `balance`. */
export function describeLeavingRefund(
  { event, player, now }: Pick<Participation, 'event' | 'player' | 'now'>,
  team: Team,
  balance: Balance,
): string {
  if (getDepartureRefundReason(balance, 'left', now) === null) {
    const refundDate = formatDate(balance.refundUntil, event.timeZone);
    return `Refunds ended ${refundDate}, so the organizer decides whether you get one.`;
  }

  const balanceAfter = applyTeamChange(balance, omitMember(team, player.id), 'left', now);
  const before = sumRetainedCents(balance, player.id);
  const after = sumRetainedCents(balanceAfter, player.id);
  const describeAmount = (cents: number, createSentence: (amount: string) => string) =>
    cents > 0 && createSentence(formatMoney(cents, balance.currency));

  const sentences = compact([
    describeAmount(
      before.ownCents - after.ownCents,
      (amount) => `${amount} goes back to your card.`,
    ),
    describeAmount(
      after.ownCents,
      (amount) => `The ${amount} you paid for others stays with the team.`,
    ),
    describeAmount(
      before.othersCents - after.othersCents,
      (amount) => `${amount} goes back to whoever paid it for you.`,
    ),
    describeAmount(
      getReturnableCashCents(balanceAfter) - getReturnableCashCents(balance),
      (amount) => `Ask the organizer for the ${amount} paid in cash.`,
    ),
  ]);
  return sentences.join(' ') || 'You haven’t been charged.';
}

function omitMember(team: Team, playerId: string): Team {
  const members = team.members.filter(({ id }) => id !== playerId);
  return members.length > 0 ? setMembers(team, members) : { ...team, status: 'withdrawn' };
}

function sumRetainedCents({ payments }: Balance, playerId: string) {
  const [ownPayments, otherPayments] = partition(payments, ({ payerId }) => payerId === playerId);
  return {
    ownCents: sumBy(ownPayments, getRetainedCents),
    othersCents: sumBy(otherPayments, getRetainedCents),
  };
}
