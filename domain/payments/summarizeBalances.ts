import min from 'lodash/min';
import sumBy from 'lodash/sumBy';

import { getCreditCents, getMoneyTotals, getOwedCents, listRefunds, type Balance } from './balance';
import { sumCentsWithStatus } from './payment';
import { getPayableCents } from './payout';
import { getReturnableCashCents } from './refunds';

export type BalanceSummary = ReturnType<typeof summarizeBalances>;

/** The figures of an event's Payouts tab. */
export function summarizeBalances(balances: Balance[]) {
  const payoutShares = balances.flatMap((balance) => balance.payoutShares);
  return {
    ...getMoneyTotals(balances),
    owedByTeamsCents: sumBy(balances, getOwedCents),
    owedByOrganizerCents: sumCentsWithStatus(balances.flatMap(listRefunds), 'unfunded'),
    cashCents: sumBy(balances, (balance) => getCreditCents(balance, 'cash')),
    returnableCashCents: sumBy(balances, getReturnableCashCents),
    upcomingPayoutCents:
      sumBy(balances, getPayableCents) + sumCentsWithStatus(payoutShares, 'pending'),
    nextPayoutAt: min(balances.map(({ payoutAt }) => payoutAt)) ?? null,
    isAwaitingPayoutRetry: balances.some(
      ({ payoutAt, payoutRetryAt }) => payoutAt !== null && payoutRetryAt !== null,
    ),
  };
}
