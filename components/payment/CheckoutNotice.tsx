import { Notice } from '@/components/ui/Notice';
import type { Balance } from '@/domain/payments/balance';
import { findPendingPayment } from '@/domain/payments/checkout';
import { useUserId } from '@/hooks/useSession';

interface CheckoutNoticeProps {
  balance: Balance;
  /** Why checkout did not open, or closed without a result. */
  errorMessage: string | null;
  canPay: boolean;
  isOwnSharePaid: boolean;
}

/** Reports the outcome of the viewer's last attempt, or why they cannot pay now. */
export function CheckoutNotice({
  balance,
  errorMessage,
  canPay,
  isOwnSharePaid,
}: CheckoutNoticeProps) {
  const userId = useUserId();
  const wasDeclined = balance.payments.some(
    ({ payerId, failureReason }) => payerId === userId && failureReason === 'declined',
  );

  if (!balance.isOwing) {
    return <Notice tone="success" title="You’re in" message="Your spot is confirmed." />;
  }
  if (findPendingPayment(balance, userId)?.isProcessing) {
    return (
      <Notice
        tone="warning"
        icon="timer-sand"
        title="Waiting for your bank"
        message="There’s no need to pay again. You can leave this screen while it goes through."
      />
    );
  }
  if (!canPay) {
    return (
      <Notice
        icon="account-clock-outline"
        title="A teammate is paying now"
        message="If they don’t finish within 15 minutes, you can pay instead."
      />
    );
  }
  if (errorMessage) return <Notice tone="warning" message={errorMessage} />;
  if (wasDeclined) {
    return (
      <Notice
        tone="danger"
        title="Your card was declined"
        message="You weren’t charged, and your spot is still held. Try again or use another card."
      />
    );
  }
  if (!isOwnSharePaid) return null;
  return (
    <Notice
      tone="success"
      title="Your share is paid"
      message="You’re confirmed once the rest is paid."
    />
  );
}
