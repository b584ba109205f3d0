import type { Tone } from '@/constants/theme';
import type { Balance } from '@/domain/payments/balance';
import { findPendingPayment, isHoldExpired } from '@/domain/payments/checkout';
import { getPaymentOptions, isOwnSharePaid } from '@/domain/payments/shares';

interface CheckoutNotice {
  tone: Tone;
  title?: string;
  message: string;
}

interface CheckoutViewer {
  userId: string;
  now: number;
  isOnline: boolean;
  needsPartner: boolean;
  /** Why checkout did not open, or closed without a result. */
  errorMessage: string | null;
}

const NOTICES = {
  confirmed: { tone: 'success', title: 'You’re in', message: 'Your spot is confirmed.' },
  processing: {
    tone: 'warning',
    title: 'Waiting for your bank',
    message: 'There’s no need to pay again. You can leave this screen while it goes through.',
  },
  holdExpired: {
    tone: 'warning',
    title: 'The time to pay has run out',
    message: 'The spot is being released, and anything paid by card is refunded.',
  },
  offline: {
    tone: 'warning',
    title: 'Paying needs a connection',
    message: 'Your spot is held until the time above.',
  },
  outcomeUnknown: {
    tone: 'warning',
    title: 'We can’t check your payment yet',
    message: 'If you paid, there’s no need to pay again. It shows here once you’re connected.',
  },
  reserved: {
    tone: 'info',
    title: 'A teammate is paying now',
    message: 'If they don’t finish within 15 minutes, you can pay instead.',
  },
  declined: {
    tone: 'danger',
    title: 'Your card was declined',
    message: 'You weren’t charged, and your spot is still held. Try again or use another card.',
  },
  sharePaid: {
    tone: 'success',
    title: 'Your share is paid',
    message: 'You’re confirmed once the rest is paid.',
  },
  cancelled: {
    tone: 'info',
    title: 'You weren’t charged',
    message: 'Checkout closed before you paid. Your spot is still held.',
  },
} satisfies Record<string, CheckoutNotice>;

/** Reports the outcome of the viewer's last attempt, or why they cannot pay now. */
export function describeCheckout(
  balance: Balance,
  { userId, now, isOnline, needsPartner, errorMessage }: CheckoutViewer,
): CheckoutNotice | null {
  if (!balance.isOwing) return needsPartner ? null : NOTICES.confirmed;
  const pendingPayment = findPendingPayment(balance, userId);
  if (pendingPayment?.isProcessing) return NOTICES.processing;
  // A saved balance may have been paid or extended since, so offline it proves no expiry.
  if (!isOnline) return pendingPayment ? NOTICES.outcomeUnknown : NOTICES.offline;
  if (isHoldExpired(balance, now)) return NOTICES.holdExpired;
  if (getPaymentOptions(balance, userId, now).length === 0) return NOTICES.reserved;
  if (errorMessage) return { tone: 'warning', message: errorMessage };

  const failureReason = balance.payments.find(
    ({ payerId, status }) => payerId === userId && status === 'failed',
  )?.failureReason;
  if (failureReason === 'declined') return NOTICES.declined;
  if (isOwnSharePaid(balance, userId, now)) return NOTICES.sharePaid;
  return failureReason === 'cancelled' ? NOTICES.cancelled : null;
}
