import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { getVenueDate } from '@/domain/events/venueTime';
import { formatFullLocalDate } from '@/domain/format/calendar';
import { formatExactMoney } from '@/domain/format/money';
import type { Payment } from '@/domain/payments/payment';

import { RefundRow } from './RefundRow';

/** Receipts use the device's zone, as a card statement does. */
const DEVICE_TIME_ZONE = 'system';

export function ReceiptCard({ payment }: { payment: Payment }) {
  const { description, currency, refunds } = payment;
  const paidDate = getVenueDate(payment.paidAt ?? payment.createdAt, DEVICE_TIME_ZONE);
  return (
    <Card accessibilityLabel={description}>
      <Row justify="space-between" isWrapping>
        <Text variant="scoreSmall">{formatExactMoney(payment.amountCents, currency)}</Text>
        {payment.status === 'refunded' ? (
          <Pill label="Refunded" />
        ) : (
          <Pill label="Paid" tone="success" />
        )}
      </Row>
      <Column gap="none">
        <Text variant="bodyStrong">{description}</Text>
        <Text variant="secondary">Card payment · {formatFullLocalDate(paidDate)}</Text>
      </Column>
      {refunds.length > 0 && <Divider />}
      {refunds.map((refund) => (
        <RefundRow
          key={refund.id}
          refund={refund}
          currency={currency}
          timeZone={DEVICE_TIME_ZONE}
        />
      ))}
    </Card>
  );
}
