import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Tone } from '@/constants/theme';
import { formatDate } from '@/domain/format/instant';
import { formatExactMoney } from '@/domain/format/money';
import { formatCount, joinDetails } from '@/domain/format/text';
import type { Payout } from '@/domain/payments/payout';

const BADGES_BY_STATUS: Record<Payout['status'], { label: string; tone: Tone }> = {
  pending: { label: 'Sending', tone: 'warning' },
  succeeded: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function PayoutHistory({ payouts, timeZone }: { payouts: Payout[]; timeZone: string }) {
  if (payouts.length === 0) return null;
  return (
    <>
      <SectionHeader title="Payout history" />
      <Card accessibilityLabel="Payout history">
        {payouts.map((payout) => (
          <ListRow
            key={payout.id}
            icon="bank-transfer-in"
            tone={BADGES_BY_STATUS[payout.status].tone}
            title={formatExactMoney(payout.amountCents, payout.currency)}
            subtitle={joinDetails(
              formatDate(payout.createdAt, timeZone),
              payout.failureMessage ?? formatCount(payout.teamIds.length, 'entry', 'entries'),
            )}
            right={<Pill {...BADGES_BY_STATUS[payout.status]} />}
          />
        ))}
      </Card>
    </>
  );
}
