import max from 'lodash/max';

import type { Tone } from '@/constants/theme';
import { formatTimeLeft } from '@/domain/format/duration';
import { formatDate } from '@/domain/format/instant';
import { formatMoney } from '@/domain/format/money';
import { formatList, joinDetails } from '@/domain/format/text';
import {
  getCreditCents,
  getMoneyTotals,
  getPaymentStatus,
  getSettledCents,
  listRefunds,
  type Balance,
} from '@/domain/payments/balance';
import { sumCents } from '@/domain/payments/payment';
import { getReturnableCashCents } from '@/domain/payments/refunds';
import type { PaymentStatus } from '@/domain/roster/registration';

import { formatVenueDateTime } from './formatVenueTime';

interface StatusBadge {
  label: string;
  tone: Tone;
}

const BADGES_BY_STATUS: Record<PaymentStatus, StatusBadge> = {
  unpaid: { label: 'Unpaid', tone: 'warning' },
  partial: { label: 'Partial', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

export function getBalanceBadge(balance: Balance): StatusBadge {
  const refundStatuses = listRefunds(balance).map(({ status }) => status);
  if (refundStatuses.includes('unfunded')) return { label: 'Refund owed', tone: 'danger' };
  if (refundStatuses.includes('pending')) return { label: 'Refunding', tone: 'info' };

  const status = getPaymentStatus(balance);
  if (status === 'refunded') return BADGES_BY_STATUS.refunded;
  if (balance.closedAt !== null) return { label: 'Closed', tone: 'neutral' };
  const waivedCents = getCreditCents(balance, 'waiver');
  if (waivedCents > 0 && waivedCents >= balance.feeCents) return { label: 'Waived', tone: 'info' };
  return BADGES_BY_STATUS[status];
}

/** Adds the task of returning cash, which a team's own players must not be shown. */
export function getOrganizerBadge(balance: Balance): StatusBadge {
  return getReturnableCashCents(balance) > 0
    ? { label: 'Return cash', tone: 'warning' }
    : getBalanceBadge(balance);
}

/** "$20 of $40" */
export function describeProgress(balance: Balance): string {
  const { feeCents, currency } = balance;
  return `${formatMoney(getSettledCents(balance), currency)} of ${formatMoney(feeCents, currency)}`;
}

/** "$20 of $40 · 31 h left", "$40 · card · Mar 8" or "$40 refunded · closed Mar 6" */
export function describeBalance(balance: Balance, timeZone: string, now: number): string {
  const { holdExpiresAt, closedAt, currency } = balance;
  if (holdExpiresAt !== null) {
    return joinDetails(describeProgress(balance), formatTimeLeft(holdExpiresAt, now));
  }
  const { collectedCents, refundedCents } = getMoneyTotals([balance]);
  const cashCents = getCreditCents(balance, 'cash');
  const repaidCents = refundedCents + sumCents(balance.returnedCredits ?? []);
  const refundText = repaidCents > 0 && `${formatMoney(repaidCents, currency)} refunded`;
  if (closedAt !== null) {
    const paidText = `${formatMoney(collectedCents + cashCents, currency)} paid`;
    const returnableCents = getReturnableCashCents(balance);
    const returnText =
      returnableCents > 0 && `${formatMoney(returnableCents, currency)} cash to return`;
    return joinDetails(
      returnText || refundText || paidText,
      `closed ${formatDate(closedAt, timeZone)}`,
    );
  }

  const methods = [
    collectedCents > 0 && 'card',
    cashCents > 0 && 'cash',
    getCreditCents(balance, 'waiver') > 0 && 'waived',
  ].filter((method) => method !== false);
  const settledAt = max([
    ...balance.payments.map(({ paidAt }) => paidAt),
    ...balance.credits.map(({ createdAt }) => createdAt),
  ]);
  return joinDetails(
    formatMoney(balance.feeCents, currency),
    refundText || formatList(methods),
    settledAt ? formatDate(settledAt, timeZone) : null,
  );
}

export function describeRefundDeadline({ refundUntil }: Balance, timeZone: string, now: number) {
  return now < refundUntil
    ? {
        title: 'Full refund if you leave',
        subtitle: `Until ${formatVenueDateTime(refundUntil, timeZone, now)}`,
      }
    : {
        title: 'The refund date has passed',
        subtitle: 'If you leave, the organizer decides on a refund.',
      };
}
