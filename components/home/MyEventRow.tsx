import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Skeleton } from '@/components/ui/Skeleton';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { getAdminPath, getEventPath } from '@/domain/core/routes';
import { formatDateRange } from '@/domain/format/calendar';
import type { Registration } from '@/domain/roster/registration';
import { useEvent } from '@/slices/eventsApi';
import { usePendingPayments } from '@/slices/paymentsApi';
import { useMyRegistrations } from '@/slices/rosterApi';

const BADGES: Record<
  Registration['status'] | 'owing' | 'organizing',
  { label: string; tone: Tone }
> = {
  confirmed: { label: 'You’re in', tone: 'success' },
  pending: { label: 'Not in yet', tone: 'warning' },
  owing: { label: 'Fee due', tone: 'warning' },
  waitlist: { label: 'Waitlist', tone: 'warning' },
  withdrawn: { label: 'Left', tone: 'neutral' },
  organizing: { label: 'Organizing', tone: 'info' },
};

export function MyEventRow({ eventId }: { eventId: string }) {
  const { data: event, errorMessage } = useEvent(eventId);
  const registration = useMyRegistrations().data?.find((entry) => entry.eventId === eventId);
  const isOwing = usePendingPayments().data?.some((balance) => balance.eventId === eventId);
  if (!event) return errorMessage ? null : <Skeleton height={MIN_TOUCH_SIZE} />;

  const path = registration ? getEventPath(eventId) : getAdminPath(eventId, 'overview');
  return (
    <ListRow
      icon={event.type === 'tournament' ? 'trophy-outline' : 'calendar-sync-outline'}
      title={event.name}
      subtitle={formatDateRange(event.summary.startDate, event.summary.endDate)}
      right={<Pill {...BADGES[isOwing ? 'owing' : (registration?.status ?? 'organizing')]} />}
      onPress={() => router.push(path)}
    />
  );
}
