import type { ComponentProps } from 'react';
import { useSelector } from 'react-redux';

import { HostedPageModal } from '@/components/payment/HostedPageModal';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Skeleton } from '@/components/ui/Skeleton';
import type { UserAccount } from '@/domain/account/user';
import { usePayoutOnboarding } from '@/hooks/usePayoutOnboarding';
import { useMyAccount } from '@/slices/accountApi';
import { useGetFeeAvailabilityQuery } from '@/slices/paymentsApi';
import { selectSessionUser } from '@/slices/sessionSlice';

import { EmailVerificationPrompt } from './EmailVerificationPrompt';

type AccountStatus = UserAccount['payoutAccountStatus'];

const CONTENT_BY_STATUS: Record<
  AccountStatus,
  ComponentProps<typeof ListRow> & { buttonLabel: string }
> = {
  none: {
    icon: 'bank-outline',
    title: 'Collect entry fees',
    subtitle: 'Connect an account to charge a fee. Dinkwell takes no cut.',
    buttonLabel: 'Connect payout account',
  },
  pending: {
    icon: 'timer-sand',
    tone: 'warning',
    title: 'Payout account pending',
    subtitle: 'You can charge fees once your details are complete and approved.',
    buttonLabel: 'Continue setup',
  },
  needs_attention: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'Payout account needs attention',
    subtitle: 'Payouts and new fees are paused until you update your details.',
    buttonLabel: 'Update details',
  },
  active: {
    icon: 'bank-check',
    tone: 'success',
    title: 'Payout account connected',
    subtitle: 'Fees reach it after each event’s refund date.',
    buttonLabel: 'Manage account',
  },
};

interface PayoutAccountCardProps {
  /** Outlines the button, for a screen that has another main action. */
  isSecondary?: boolean;
}

/** Shows the viewer's payout account, and connects or repairs it. */
export function PayoutAccountCard(props: PayoutAccountCardProps) {
  const accountQuery = useMyAccount();
  // While availability is unknown the card is shown, since its command gives the same reason.
  if (useGetFeeAvailabilityQuery().data?.isAvailable === false) {
    return (
      <Notice
        tone="neutral"
        icon="credit-card-off-outline"
        title="Entry fees aren’t available"
        message="Card payments aren’t set up for this app, so every event is free to join."
      />
    );
  }
  return (
    <QueryBoundary query={accountQuery} skeleton={<Skeleton height={144} />}>
      {(account) => <AccountStatusCard {...props} status={account.payoutAccountStatus} />}
    </QueryBoundary>
  );
}

function AccountStatusCard({
  status,
  isSecondary = false,
}: PayoutAccountCardProps & { status: AccountStatus }) {
  const user = useSelector(selectSessionUser);
  const onboarding = usePayoutOnboarding(status);
  const { buttonLabel, ...rowProps } = CONTENT_BY_STATUS[status];

  return (
    <Card accessibilityLabel="Payout account">
      <ListRow {...rowProps} />
      {user && !user.isEmailVerified ? (
        <EmailVerificationPrompt email={user.email} />
      ) : (
        <Button
          label={buttonLabel}
          variant={isSecondary || status === 'active' ? 'outline' : 'primary'}
          size="small"
          isLoading={onboarding.isBusy}
          onPress={onboarding.openOnboarding}
        />
      )}
      <HostedPageModal
        page={onboarding.page}
        title="Payout setup"
        subtitle="Dinkwell never sees your bank details"
        onClose={onboarding.closeOnboarding}
      />
    </Card>
  );
}
