import type { PaymentStatus } from '@/domain/roster/registration';

import type { RefundReason } from './payment';

export const PAYMENT_STATUS_LABELS: Record<PaymentStatus, string> = {
  unpaid: 'Unpaid',
  partial: 'Partial',
  paid: 'Paid',
  refunded: 'Refunded',
};

export const REFUND_REASON_LABELS: Record<RefundReason, string> = {
  left: 'Player withdrew',
  removed: 'Removed by the organizer',
  released: 'Spot released',
  waitlisted: 'Moved to the waitlist',
  cancelled: 'Event cancelled',
  late: 'Paid after the spot was gone',
  overpaid: 'Paid more than the fee',
  organizer: 'Refunded by the organizer',
};
