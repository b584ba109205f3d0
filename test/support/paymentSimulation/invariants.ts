import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';

import { getMoneyTotals } from '@/domain/payments/balance';
import { ledgerCollection } from '@/domain/payments/ledger';
import { paymentCollection } from '@/domain/payments/payment';

type ViolationKind = 'records_differ' | 'overcharged' | 'confirmed_unpaid' | 'money_advanced';

/** A team's charges less its refunds, from the provider's records rather than the app's. */
function getNetChargeCents(records, payments, teamId: string) {
  const paymentIds = payments.filter((payment) => payment.teamId === teamId).map(({ id }) => id);
  const charges = records.payments.filter(
    ({ status, idempotencyKey }) => status === 'succeeded' && paymentIds.includes(idempotencyKey),
  );
  return sumBy(
    charges,
    (charge) => charge.amountCents - records.sumTransfers('refund', charge.providerPaymentId),
  );
}

function getCreditCents(balances, teamId: string) {
  const credits = balances.find(({ id }) => id === teamId)?.credits;
  return sumBy(credits, ({ amountCents, isReturnable }) => (isReturnable ? 0 : amountCents));
}

/** Invariants that hold after every step. */
export function findStepViolations({ provider: { records }, teams, balances, event }) {
  const violations: ViolationKind[] = [];
  if (records.getTotals().heldCents < 0) violations.push('money_advanced');

  const payments = balances.flatMap((balance) => balance.payments);
  const hasUnpaidConfirmedTeam = teams.some(
    ({ id, status, feeCents }) =>
      status === 'confirmed' &&
      getNetChargeCents(records, payments, id) + getCreditCents(balances, id) < feeCents,
  );
  if (hasUnpaidConfirmedTeam && event.status !== 'cancelled') violations.push('confirmed_unpaid');
  return violations;
}

/** Invariants that hold once the faults have stopped and every sweep has finished. */
export async function findFinalViolations(world) {
  const { server, teams, balances, event, teamIdsWithLeaver } = world;
  const { records } = world.provider;
  const violations = findStepViolations(world);

  const providerTotals = records.getTotals();
  const isBalanced =
    providerTotals.heldCents === 0 &&
    isEqual(providerTotals, getMoneyTotals(balances)) &&
    isEqual(providerTotals, getLedgerTotals(await server.list(ledgerCollection)));
  if (!isBalanced) violations.push('records_differ');

  const payments = await server.list(paymentCollection);
  const hasOverchargedTeam = teams.some(({ id, status, feeCents, refundUntil }) => {
    const closedAt = balances.find((balance) => balance.id === id)?.closedAt ?? 0;
    const hasLeftLate = teamIdsWithLeaver.has(id) && closedAt >= refundUntil;
    const owesFee = event.status !== 'cancelled' && (status === 'confirmed' || hasLeftLate);
    const maxCents = owesFee ? Math.max(0, feeCents - getCreditCents(balances, id)) : 0;
    return getNetChargeCents(records, payments, id) > maxCents;
  });
  if (hasOverchargedTeam) violations.push('overcharged');
  return violations;
}

function getLedgerTotals(entries) {
  const sumKind = (kind) =>
    sumBy(entries, (entry) => (entry.kind === kind ? entry.amountCents : 0));
  const collectedCents = sumKind('payment');
  const refundedCents = sumKind('refund');
  const paidOutCents = sumKind('payout') - sumKind('reversal');
  const heldCents = collectedCents - refundedCents - paidOutCents;
  return { collectedCents, refundedCents, paidOutCents, heldCents };
}
