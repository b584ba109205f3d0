import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { getOwedCents, listSettlingCredits, type Balance } from './balance';
import { getRetainedCents, sumCents, type Coverage, type Payment } from './payment';
import { splitProportionally, splitRemainder } from './splitFee';

/** One member's part of the team's fee. */
export interface Share {
  playerId: string;
  /** Paid for this player by anyone, including credits. */
  settledCents: number;
  /** In another payer's open checkout. */
  reservedCents: number;
  owedCents: number;
}

export interface PaymentOption {
  /** `share` is the payer's own part, and `rest` is all that is neither settled nor reserved. */
  kind: 'share' | 'rest';
  amountCents: number;
  coverage: Coverage;
}

/**
 * Returns each member's share if `nextPayerId` pays next. That player comes first, takes any odd
 * cent, and is not blocked by their own open checkout.
 */
export function getShares(balance: Balance, nextPayerId: string, now: number): Share[] {
  const reservations = balance.payments.filter(
    (payment) =>
      payment.status === 'pending' &&
      payment.reservedUntil > now &&
      payment.payerId !== nextPayerId,
  );
  const memberIds = sortBy(balance.memberIds, (memberId) => memberId !== nextPayerId);
  return computeShares(balance, memberIds, reservations);
}

/** Returns each member's share in roster order, disregarding open checkouts. */
export function getUnreservedShares(balance: Balance): Share[] {
  return computeShares(balance, balance.memberIds, []);
}

export function isOwnSharePaid(balance: Balance, payerId: string, now: number): boolean {
  return getShares(balance, payerId, now).some(
    ({ playerId, owedCents, reservedCents }) =>
      playerId === payerId && owedCents + reservedCents === 0,
  );
}

export function getOwingPlayerIds(balance: Balance): string[] {
  return getOwedCoverage(getUnreservedShares(balance)).map(({ playerId }) => playerId);
}

/** The only amounts that `payerId` may pay now, larger first. Empty if there is nothing to pay. */
export function getPaymentOptions(balance: Balance, payerId: string, now: number): PaymentOption[] {
  if (!balance.memberIds.includes(payerId)) return [];
  const coverage = getOwedCoverage(getShares(balance, payerId, now));
  if (coverage.length === 0) return [];

  const rest: PaymentOption = { kind: 'rest', amountCents: sumCents(coverage), coverage };
  const ownPart = coverage.find(({ playerId }) => playerId === payerId);
  if (!ownPart || coverage.length === 1) return [rest];
  return [rest, { kind: 'share', amountCents: ownPart.amountCents, coverage: [ownPart] }];
}

export function getOwedCoverage(shares: Share[]): Coverage {
  return shares
    .filter(({ owedCents }) => owedCents > 0)
    .map(({ playerId, owedCents }) => ({ playerId, amountCents: owedCents }));
}

/** The part of `amountCents` that is for `playerId`, in the proportions of `coverage`. */
export function getCoveredCents(coverage: Coverage, amountCents: number, playerId: string): number {
  const weights = coverage.map((part) => part.amountCents);
  const index = coverage.findIndex((part) => part.playerId === playerId);
  return splitProportionally(amountCents, weights)[index] ?? 0;
}

function computeShares(balance: Balance, memberIds: string[], reservations: Payment[]): Share[] {
  const settlements = [
    ...balance.payments.map((payment) => ({ ...payment, amountCents: getRetainedCents(payment) })),
    ...listSettlingCredits(balance),
  ];
  const shares = memberIds.map((playerId) => ({
    playerId,
    settledCents: sumCoveredCents(settlements, playerId),
    reservedCents: sumCoveredCents(reservations, playerId),
  }));
  const owedAmounts = splitRemainder(
    Math.max(0, getOwedCents(balance) - sumCents(reservations)),
    shares.map(({ settledCents, reservedCents }) => settledCents + reservedCents),
  );
  return shares.map((share, index) => ({ ...share, owedCents: owedAmounts[index] ?? 0 }));
}

function sumCoveredCents(
  items: { coverage: Coverage; amountCents: number }[],
  playerId: string,
): number {
  return sumBy(items, (item) => getCoveredCents(item.coverage, item.amountCents, playerId));
}
