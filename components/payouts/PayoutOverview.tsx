import { FactGrid } from '@/components/ui/FactGrid';
import { Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { SportEvent } from '@/domain/events/event';
import { formatDate } from '@/domain/format/instant';
import { formatExactMoney } from '@/domain/format/money';
import { paymentCommands } from '@/domain/payments/commands';
import type { BalanceSummary } from '@/domain/payments/summarizeBalances';
import { useCommand } from '@/hooks/useCommand';
import { useNow } from '@/hooks/useNow';
import { useUserId } from '@/hooks/useSession';
import { useMyAccount } from '@/slices/accountApi';

import { PayoutAccountCard } from './PayoutAccountCard';

interface PayoutOverviewProps {
  event: SportEvent;
  summary: BalanceSummary;
  currency: string;
}

export function PayoutOverview({ event, summary, currency }: PayoutOverviewProps) {
  const isOwner = useUserId() === event.organizerId;
  const accountStatus = useMyAccount().data?.payoutAccountStatus;
  const retryPayout = useCommand(paymentCommands.retryPayout);
  const now = useNow();
  const formatAmount = (cents: number) => formatExactMoney(cents, currency);
  const { nextPayoutAt, owedByOrganizerCents } = summary;
  const nextPayoutDate = nextPayoutAt && formatDate(Math.max(nextPayoutAt, now), event.timeZone);
  const isAllPaidOut = summary.upcomingPayoutCents === 0 && summary.paidOutCents > 0;
  const isPaused = isOwner && accountStatus === 'needs_attention';
  const pendingLabel = isPaused ? 'Waiting to be sent' : 'On its way';
  const nextPayoutLabel = nextPayoutDate ? `Next payout ${nextPayoutDate}` : 'No payout due';
  const retryAction = {
    label: retryPayout.isRunning ? 'Retrying…' : 'Retry now',
    onPress: () => retryPayout.run({ eventId: event.id }),
  };

  return (
    <>
      <Hero>
        <Text variant="secondary">
          {isAllPaidOut ? 'Paid out' : pendingLabel} to {isOwner ? 'you' : event.organizerName}
        </Text>
        <Text variant="money">
          {formatAmount(isAllPaidOut ? summary.paidOutCents : summary.upcomingPayoutCents)}
        </Text>
        <Row isWrapping>
          {isOwner && accountStatus === 'active' && (
            <Pill icon="bank-outline" label="Account connected" />
          )}
          {isPaused ? (
            <Pill tone="warning" icon="pause" label="Payouts paused" />
          ) : (
            <Pill label={nextPayoutLabel} />
          )}
        </Row>
      </Hero>
      {isOwner && accountStatus && accountStatus !== 'active' && <PayoutAccountCard />}
      {summary.isAwaitingPayoutRetry && (
        <Notice
          tone="danger"
          title="The last payout failed"
          message={`The money is still held safely. We’ll try again on ${nextPayoutDate}.`}
          action={isOwner ? retryAction : undefined}
        />
      )}
      {owedByOrganizerCents > 0 && (
        <Notice
          tone="warning"
          title={`${formatAmount(owedByOrganizerCents)} in refunds is owed to players`}
          message="It was already paid out. We’ll refund it as soon as we can take it back from the payout account."
        />
      )}
      {summary.returnableCashCents > 0 && (
        <Notice
          tone="warning"
          title={`Return ${formatAmount(summary.returnableCashCents)} in cash`}
          message="Tap an entry marked “Return cash” to see who gets it back."
        />
      )}
      <FactGrid
        facts={[
          { label: 'Collected', value: formatAmount(summary.collectedCents) },
          { label: 'Refunded', value: formatAmount(summary.refundedCents) },
          { label: 'Paid out', value: formatAmount(summary.paidOutCents) },
          { label: 'Held', value: formatAmount(summary.heldCents) },
          { label: 'Still owed', value: formatAmount(summary.owedByTeamsCents) },
          { label: 'Taken in cash', value: formatAmount(summary.cashCents) },
        ]}
      />
    </>
  );
}
