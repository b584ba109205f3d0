import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { getPaymentPath } from '@/domain/core/routes';
import { formatTimeLeft } from '@/domain/format/duration';
import { formatMoney } from '@/domain/format/money';
import { joinDetails } from '@/domain/format/text';
import { getOwedCents, type Balance } from '@/domain/payments/balance';
import { getShares } from '@/domain/payments/shares';
import { getRegistrationId } from '@/domain/roster/registration';
import { useNow } from '@/hooks/useNow';
import { useUserId } from '@/hooks/useSession';
import { useEvent } from '@/slices/eventsApi';

export function PendingPaymentRow({ balance }: { balance: Balance }) {
  const userId = useUserId();
  const now = useNow();
  const eventName = useEvent(balance.eventId).data?.name;
  const { holdExpiresAt, competitionId } = balance;
  const ownCents = getShares(balance, userId, now)[0]?.owedCents ?? 0;
  const actionLabel = ownCents > 0 ? 'Pay' : 'View';

  return (
    <ListRow
      icon="credit-card-outline"
      tone={ownCents > 0 ? 'info' : 'warning'}
      title={describeAmountDue(balance, ownCents)}
      subtitle={joinDetails(
        eventName,
        holdExpiresAt !== null && formatTimeLeft(holdExpiresAt, now),
      )}
      action={
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel} the fee for ${eventName ?? 'this event'}`}
          size="small"
          variant={ownCents > 0 ? 'primary' : 'outline'}
          onPress={() => router.push(getPaymentPath(getRegistrationId(competitionId, userId)))}
        />
      }
    />
  );
}

function describeAmountDue(balance: Balance, ownCents: number): string {
  const memberCount = balance.memberIds.length;
  const amount = formatMoney(ownCents || getOwedCents(balance), balance.currency);
  if (ownCents === 0) return `Your ${memberCount === 2 ? 'partner' : 'team'} owes ${amount}`;
  if (memberCount === 1) return `Entry fee: ${amount}`;
  return `Your ${memberCount === 2 ? 'half' : 'share'}: ${amount}`;
}
