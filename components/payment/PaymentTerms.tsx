import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { SportEvent } from '@/domain/events/event';
import type { Balance } from '@/domain/payments/balance';
import { describeRefundDeadline } from '@/utils/describeBalance';
import { describeEventSchedule } from '@/utils/describeEventSchedule';

interface PaymentTermsProps {
  event: SportEvent;
  balance: Balance;
  now: number;
}

/** The refund terms, the consequence of not paying, and what the fee buys. */
export function PaymentTerms({ event, balance, now }: PaymentTermsProps) {
  return (
    <Card accessibilityLabel="Terms">
      <ListRow icon="cash-refund" {...describeRefundDeadline(balance, event.timeZone, now)} />
      {balance.isOwing && (
        <ListRow
          icon="timer-sand"
          title="Pay in time to keep the spot"
          subtitle={
            balance.memberIds.length > 1
              ? 'We’ll remind whoever owes. If time runs out, any share paid by card is refunded.'
              : 'We’ll remind you before it’s released.'
          }
        />
      )}
      <ListRow
        icon="map-marker-outline"
        title={event.venueName}
        subtitle={describeEventSchedule(event, now)}
      />
    </Card>
  );
}
