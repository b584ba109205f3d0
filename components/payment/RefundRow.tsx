import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/theme';
import { formatDate } from '@/domain/format/instant';
import { formatExactMoney } from '@/domain/format/money';
import { joinDetails } from '@/domain/format/text';
import { REFUND_REASON_LABELS } from '@/domain/payments/labels';
import type { Refund } from '@/domain/payments/payment';

const APPEARANCE_BY_STATUS: Record<Refund['status'], { text: string; tone: Tone }> = {
  unfunded: { text: 'owed by the organizer', tone: 'danger' },
  pending: { text: 'refund on its way', tone: 'warning' },
  succeeded: { text: 'refunded', tone: 'success' },
};

interface RefundRowProps {
  refund: Refund;
  currency: string;
  timeZone: string;
}

export function RefundRow({ refund, currency, timeZone }: RefundRowProps) {
  const { text, tone } = APPEARANCE_BY_STATUS[refund.status];
  const date = formatDate(refund.completedAt ?? refund.createdAt, timeZone);
  return (
    <ListRow
      icon="cash-refund"
      tone={tone}
      title={`${formatExactMoney(refund.amountCents, currency)} ${text}`}
      subtitle={joinDetails(REFUND_REASON_LABELS[refund.reason], date)}
    />
  );
}
