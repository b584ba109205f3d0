import type { RefundReason } from './payment';

export const REFUND_REASON_LABELS: Record<RefundReason, string> = {
  left: 'Player withdrew',
  removed: 'Removed by the organizer',
  released: 'Spot released',
  cancelled: 'Event cancelled',
  late: 'Paid after the spot was gone',
  overpaid: 'Paid more than the fee',
  organizer: 'Organizer’s decision',
};
