import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { getPaymentPath } from '@/domain/core/routes';
import { getRegistrationId } from '@/domain/roster/registration';
import { useNow } from '@/hooks/useNow';
import { useUserId } from '@/hooks/useSession';
import { useEvent } from '@/slices/eventsApi';
import { useBalance } from '@/slices/paymentsApi';
import { describeBalance, getBalanceBadge } from '@/utils/describeBalance';

/** Summarizes the fee of the viewer's team. Renders nothing unless the team holds a paid spot. */
export function TeamFeeCard({ teamId }: { teamId: string }) {
  const userId = useUserId();
  const now = useNow();
  const balance = useBalance(teamId).data;
  const event = useEvent(balance?.eventId ?? null).data;
  if (!event || balance?.closedAt !== null || balance.feeCents === 0) return null;

  const paymentPath = getPaymentPath(getRegistrationId(balance.competitionId, userId));
  return (
    <Card onPress={() => router.push(paymentPath)}>
      <ListRow
        icon="credit-card-outline"
        title="Entry fee"
        subtitle={describeBalance(balance, event.timeZone, now)}
        right={<Pill {...getBalanceBadge(balance)} />}
      />
    </Card>
  );
}
