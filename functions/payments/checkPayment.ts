import * as logger from 'firebase-functions/logger';

import { findPayment } from '@/domain/payments/balance';
import { applyCheckoutStatus } from '@/domain/payments/checkout';
import type { Payment } from '@/domain/payments/payment';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';

import { changeBalance } from './changeBalance';
import type { ProviderPayment } from './PaymentProvider';
import { tryProviderCall } from './providerAccess';

/** Logs an error unless the provider's report has the id, amount and currency that were stored. */
export function verifyReport(payment: Payment, report: ProviderPayment): boolean {
  const isMatch =
    report.providerPaymentId === payment.providerPaymentId &&
    report.amountCents === payment.amountCents &&
    report.currency === payment.currency;
  if (!isMatch) logger.error(`Provider report does not match payment ${payment.id}`, report);
  return isMatch;
}

/** Fetches or cancels a pending payment at the provider, and records the resulting state. */
export async function checkPayment(
  server: ServerContext,
  payment: Payment,
  operation: 'getPayment' | 'cancelPayment',
): Promise<void> {
  const { providerPaymentId } = payment;
  const report =
    providerPaymentId === null
      ? null
      : await tryProviderCall(server, (provider) => provider[operation](providerPaymentId));
  // `open` changes nothing but the time of the next check.
  const reportedStatus = report && verifyReport(payment, report) ? report.status : 'open';

  await runAtomically(server, (unit) =>
    changeBalance(unit, payment.teamId, (balance) => {
      // Without a stored provider id, nobody received the checkout URL, so nobody can pay it.
      const isAbandoned =
        operation === 'cancelPayment' &&
        findPayment(balance, payment.id)?.providerPaymentId === null;
      const status = isAbandoned ? 'cancelled' : reportedStatus;
      return applyCheckoutStatus(balance, payment, status, unit.now);
    }),
  );
}
