import { getAvailableCents, listRefunds, type Balance, type Reversal } from './balance';
import { sumCents, sumCentsWithStatus, type Payment, type Refund, type Transfer } from './payment';
import { getRetryAt } from './retrySchedule';

/** `pending` covers every outcome that is not yet known, including a provider error. */
type TransferStatus = 'succeeded' | 'pending' | 'failed';

/** A provider replays a rejection for a repeated key, so each rejection starts a new key. */
export function getIdempotencyKey({ id, rejectionCount }: Transfer): string {
  return rejectionCount === 0 ? id : `${id}-retry-${rejectionCount}`;
}

export function isTransferDue({ nextAttemptAt }: Transfer, now: number): boolean {
  return nextAttemptAt !== null && nextAttemptAt <= now;
}

/**
 * Releases the refunds that held money covers, and requests reversals for the others. No refund is
 * sent before its money is held, which keeps the held amount from going negative.
 */
export function fundRefunds(balance: Balance, now: number): Balance {
  let availableCents = getAvailableCents(balance);
  const fundedBalance = mapRefunds(balance, (refund) => {
    if (refund.status !== 'unfunded' || refund.amountCents > availableCents) return refund;
    availableCents -= refund.amountCents;
    return { ...refund, status: 'pending', nextAttemptAt: now };
  });
  const shortfallCents =
    sumCentsWithStatus(listRefunds(fundedBalance), 'unfunded') -
    sumCentsWithStatus(balance.reversals, 'pending') -
    availableCents;
  return requestReversals(fundedBalance, shortfallCents, now);
}

/** Records a provider's answer. An answer for an outdated `idempotencyKey` changes nothing. */
export function applyTransferStatus(
  balance: Balance,
  idempotencyKey: string,
  status: TransferStatus,
  now: number,
): Balance {
  function updateTransfer<Item extends Refund | Reversal>(transfer: Item): Item {
    const isTarget =
      transfer.status === 'pending' && getIdempotencyKey(transfer) === idempotencyKey;
    if (!isTarget) return transfer;
    if (status === 'succeeded') {
      return { ...transfer, status, nextAttemptAt: null, completedAt: now };
    }
    const rejectionCount = transfer.rejectionCount + (status === 'failed' ? 1 : 0);
    return { ...transfer, rejectionCount, nextAttemptAt: getRetryAt(transfer.createdAt, now) };
  }

  return {
    ...balance,
    payments: mapRefunds(balance, updateTransfer).payments.map(markIfRefunded),
    reversals: balance.reversals.map(updateTransfer),
  };
}

/** A payout in progress cannot be reversed. Its completion or failure reconciles the rest. */
function requestReversals(balance: Balance, shortfallCents: number, now: number): Balance {
  const reversals = [...balance.reversals];
  let remainingCents = shortfallCents;
  for (const { payoutId, status, amountCents: shareCents } of balance.payoutShares) {
    const reversedCents = sumCents(reversals.filter((reversal) => reversal.payoutId === payoutId));
    const amountCents = Math.min(remainingCents, shareCents - reversedCents);
    if (status !== 'succeeded' || amountCents <= 0) continue;

    remainingCents -= amountCents;
    reversals.push({
      id: `${balance.id}-reversal-${reversals.length + 1}`,
      payoutId,
      amountCents,
      status: 'pending',
      rejectionCount: 0,
      nextAttemptAt: now,
      createdAt: now,
      completedAt: null,
    });
  }
  return { ...balance, reversals };
}

function mapRefunds(balance: Balance, transform: (refund: Refund) => Refund): Balance {
  const payments = balance.payments.map((payment) => ({
    ...payment,
    refunds: payment.refunds.map(transform),
  }));
  return { ...balance, payments };
}

function markIfRefunded(payment: Payment): Payment {
  const isRefunded = sumCentsWithStatus(payment.refunds, 'succeeded') === payment.amountCents;
  return isRefunded ? { ...payment, status: 'refunded' } : payment;
}
