import type { PaymentNotice } from '@/domain/payments/paymentNotices';
import { generateId } from '@/functions/core/ids';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { notifyUsers } from '@/functions/notifications/notifyUsers';

/** Each notice commits with the state change that causes it, so a random key cannot duplicate it. */
export async function sendPaymentNotices(
  unit: UnitOfWork,
  notices: PaymentNotice[],
): Promise<void> {
  await Promise.all(
    notices.map((notice) =>
      notifyUsers(unit, {
        ...notice,
        kind: 'payment',
        deduplicationKey: generateId(),
        mentionedUserIds: [],
      }),
    ),
  );
}
