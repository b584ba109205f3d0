import { getAdminPath, getEventPath, getPaymentPath, RECEIPTS_PATH } from '@/domain/core/routes';
import type { Competition } from '@/domain/events/competition';
import type { SportEvent } from '@/domain/events/event';
import { formatDeadline } from '@/domain/format/instant';
import { formatMoney } from '@/domain/format/money';
import type { NotificationPayload } from '@/domain/notifications/notification';
import { getRegistrationId } from '@/domain/roster/registration';

import { findPayment, getOwedCents, listRefunds, type Balance } from './balance';
import { REFUND_REASON_LABELS } from './labels';
import { getRetainedCents, sumCentsWithStatus, type Payment } from './payment';
import type { Payout } from './payout';
import { getOwingPlayerIds, getUnreservedShares } from './shares';

/** Notices name no player or team, so that account deletion has nothing to remove from them. */
export interface PaymentNotice extends NotificationPayload {
  userIds: string[];
}

type NoticeEvent = Pick<SportEvent, 'id' | 'name' | 'timeZone' | 'organizerId'>;

/** Returns the notices that follow from one change of a balance. */
export function listBalanceNotices(
  event: NoticeEvent,
  before: Balance,
  after: Balance,
): PaymentNotice[] {
  return [
    ...listTeamNotices(event, before, after),
    ...after.payments.flatMap((payment) =>
      listPayerNotices(event, findPayment(before, payment.id), payment),
    ),
    ...listOwedRefundNotices(event, before, after),
  ];
}

/** Tells each member what they or their team still owe, and by when. */
export function listOwingNotices(
  event: NoticeEvent,
  balance: Balance,
  title: string,
  recipientIds = balance.memberIds,
): PaymentNotice[] {
  const { holdExpiresAt, currency, competitionId } = balance;
  const deadline = holdExpiresAt ? ` by ${formatDeadline(holdExpiresAt, event.timeZone)}` : '';
  const teamAmount = formatMoney(getOwedCents(balance), currency);
  const shares = getUnreservedShares(balance).filter(({ playerId }) =>
    recipientIds.includes(playerId),
  );
  return shares.map(({ playerId, owedCents }) => ({
    userIds: [playerId],
    title,
    body:
      owedCents > 0
        ? `Pay ${formatMoney(owedCents, currency)}${deadline} to keep your spot in ${event.name}.`
        : `Your team must pay ${teamAmount} more${deadline} to keep its spot in ${event.name}.`,
    path: getPaymentPath(getRegistrationId(competitionId, playerId)),
  }));
}

export function createReleaseNotice(event: NoticeEvent, balance: Balance): PaymentNotice {
  const refundNote = hasCardMoney(balance) ? ' What was paid by card is being refunded.' : '';
  return {
    userIds: balance.memberIds,
    title: 'Your spot was released',
    body: `The fee for ${event.name} wasn’t paid in time.${refundNote}`,
    path: getEventPath(event.id),
  };
}

/** Words for the organizers what guests cannot be told. It covers every hold that ends together. */
export function describeGuestHolds(
  event: NoticeEvent,
  { competitionId }: Balance,
  holdExpiresAt: number,
  now: number,
): NotificationPayload {
  const path = getAdminPath(event.id, 'roster', competitionId);
  if (holdExpiresAt <= now) {
    const body = `No fee was recorded for them in ${event.name}. You can add them again.`;
    return { title: 'Unpaid guests were released', body, path };
  }
  const deadline = formatDeadline(holdExpiresAt, event.timeZone);
  const body = `Record their cash or waive the fee by ${deadline} to keep them in ${event.name}.`;
  return { title: 'Guests still owe their fee', body, path };
}

export function createPayoutNotice(event: NoticeEvent, payout: Payout): PaymentNotice {
  const amount = formatMoney(payout.amountCents, payout.currency);
  return payout.status === 'failed'
    ? createOwnerNotice(event, `Payout of ${amount} failed`, `${payout.failureMessage}`)
    : createOwnerNotice(event, `${amount} paid out`, `Entry fees from ${event.name} were sent.`);
}

export function createCashReturnNotice(
  event: NoticeEvent,
  { currency }: Balance,
  amountCents: number,
): PaymentNotice {
  return createOwnerNotice(
    event,
    `Return ${formatMoney(amountCents, currency)} in cash`,
    `Someone who paid cash is out of ${event.name}. Payouts shows who gets it back.`,
  );
}

/** Covers all the teams of a competition that was cancelled or archived. */
export function createClosingCashNotice(
  event: NoticeEvent,
  { id, name, status, currency }: Competition,
  amountCents: number,
): PaymentNotice {
  const outcome = status === 'cancelled' ? 'is cancelled' : 'has ended';
  return {
    userIds: [event.organizerId],
    title: `Return ${formatMoney(amountCents, currency)} in cash`,
    body: `${event.name}: ${name} ${outcome}. Payouts shows who gets cash back.`,
    path: getAdminPath(event.id, 'payouts', id),
  };
}

function listTeamNotices(event: NoticeEvent, before: Balance, after: Balance): PaymentNotice[] {
  if (after.closedAt !== null) {
    if (before.closedAt !== null || !hasCardMoney(after)) return [];
    const body = `An entry left ${event.name} after the refund date. A refund is up to you.`;
    return [createOwnerNotice(event, 'Late withdrawal', body)];
  }
  if (!after.isOwing) {
    const body = `Your entry fee for ${event.name} is settled.`;
    const path = getEventPath(event.id);
    return before.isOwing ? [{ userIds: after.memberIds, title: 'You’re in', body, path }] : [];
  }
  if (after.holdExpiresAt !== before.holdExpiresAt) {
    const title = before.holdExpiresAt === null ? 'Entry fee due' : 'New payment deadline';
    return listOwingNotices(event, after, title);
  }
  if (getOwedCents(after) >= getOwedCents(before)) return [];
  return listOwingNotices(event, after, 'Your share is next', getOwingPlayerIds(after));
}

function listPayerNotices(
  event: NoticeEvent,
  before: Payment | undefined,
  after: Payment,
): PaymentNotice[] {
  const userIds = [after.payerId];
  // An immediate decline is shown on the payment screen instead.
  if (before?.isProcessing && after.status === 'failed') {
    const body = `Your payment for ${event.name} didn’t go through. Try another card.`;
    const path = getPaymentPath(after.registrationId);
    return [{ userIds, title: 'Card declined', body, path }];
  }
  return after.refunds
    .filter(
      ({ status }, index) => status === 'succeeded' && before?.refunds[index]?.status !== status,
    )
    .map(({ amountCents, reason }) => ({
      userIds,
      title: `${formatMoney(amountCents, after.currency)} refunded`,
      body: `${event.name}: ${REFUND_REASON_LABELS[reason]}. The money can take a few days to reach your card.`,
      path: RECEIPTS_PATH,
    }));
}

/** Sent to both sides when a reversal is rejected for the first time. */
function listOwedRefundNotices(
  event: NoticeEvent,
  before: Balance,
  after: Balance,
): PaymentNotice[] {
  const isFirstRejection = after.reversals.some(
    ({ rejectionCount }, index) =>
      rejectionCount === 1 && before.reversals[index]?.rejectionCount === 0,
  );
  const owedCents = sumCentsWithStatus(listRefunds(after), 'unfunded');
  if (!isFirstRejection || owedCents === 0) return [];

  const payerIds = after.payments
    .filter(({ refunds }) => refunds.some(({ status }) => status === 'unfunded'))
    .map(({ payerId }) => payerId);
  return [
    createOwnerNotice(
      event,
      `You owe a ${formatMoney(owedCents, after.currency)} refund`,
      `We couldn’t take it back from your payout account for ${event.name}. We’ll keep trying.`,
    ),
    {
      userIds: payerIds,
      title: 'Your refund is delayed',
      body: `The organizer of ${event.name} owes it. We’ll send it as soon as we have it.`,
      path: RECEIPTS_PATH,
    },
  ];
}

function createOwnerNotice(event: NoticeEvent, title: string, body: string): PaymentNotice {
  return { userIds: [event.organizerId], title, body, path: getAdminPath(event.id, 'payouts') };
}

function hasCardMoney(balance: Balance): boolean {
  return balance.payments.some((payment) => getRetainedCents(payment) > 0);
}
