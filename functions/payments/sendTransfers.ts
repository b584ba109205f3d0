import type { Balance } from '@/domain/payments/balance';
import type { Transfer } from '@/domain/payments/payment';
import { payoutCollection } from '@/domain/payments/payout';
import { applyTransferStatus, getIdempotencyKey, isTransferDue } from '@/domain/payments/transfers';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { UnitOfWork } from '@/functions/core/UnitOfWork';

import { tryProviderCall } from './providerAccess';
import { loadBalance, stageBalance } from './stageBalance';

interface DueTransfer {
  operation: 'refundPayment' | 'reversePayout';
  /** The provider's id of the payment to refund, or of the payout to reverse. */
  providerSourceId: string | null;
  transfer: Transfer;
}

/** Sends a team's due reversals and refunds. A completed reversal funds a refund in the same run. */
export async function sendTransfers(server: ServerContext, teamId: string): Promise<void> {
  const reader = new UnitOfWork(server);
  const balance = await loadBalance(reader, teamId);
  const dueTransfer = await findDueTransfer(reader, balance);
  if (!dueTransfer) return;

  const { operation, providerSourceId, transfer } = dueTransfer;
  if (providerSourceId === null) throw new Error(`Transfer ${transfer.id} has no provider source`);
  const idempotencyKey = getIdempotencyKey(transfer);
  const options = { currency: balance.currency, idempotencyKey };
  const result = await tryProviderCall(server, (provider) =>
    provider[operation](providerSourceId, transfer.amountCents, options),
  );

  await runAtomically(server, async (unit) => {
    const status = result?.status ?? 'pending';
    const currentBalance = await loadBalance(unit, teamId);
    await stageBalance(unit, applyTransferStatus(currentBalance, idempotencyKey, status, unit.now));
  });
  await sendTransfers(server, teamId);
}

async function findDueTransfer(unit: UnitOfWork, balance: Balance): Promise<DueTransfer | null> {
  for (const { refunds, providerPaymentId: providerSourceId } of balance.payments) {
    const transfer = refunds.find((refund) => isTransferDue(refund, unit.now));
    if (transfer) return { operation: 'refundPayment', providerSourceId, transfer };
  }
  const transfer = balance.reversals.find((reversal) => isTransferDue(reversal, unit.now));
  if (!transfer) return null;
  const payout = await unit.get(payoutCollection.getKey(transfer.payoutId));
  const providerSourceId = payout?.providerPayoutId ?? null;
  return { operation: 'reversePayout', providerSourceId, transfer };
}
