import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Skeleton } from '@/components/ui/Skeleton';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { getAdminPath, getEventPath } from '@/domain/core/routes';
import { getViewerRelation, type ViewerRelation } from '@/domain/discover/viewerRelation';
import { formatDateRange } from '@/domain/format/calendar';
import { useUserId } from '@/hooks/useSession';
import { useEvent } from '@/slices/eventsApi';
import { usePendingPayments } from '@/slices/paymentsApi';
import { useMyRegistrations } from '@/slices/rosterApi';

const BADGES: Record<ViewerRelation | 'owing', { label: string; tone: Tone }> = {
  confirmed: { label: 'You’re in', tone: 'success' },
  pending: { label: 'Not in yet', tone: 'warning' },
  owing: { label: 'Fee due', tone: 'warning' },
  waitlist: { label: 'Waitlist', tone: 'warning' },
  organizer: { label: 'Organizing', tone: 'info' },
};

export function MyEventRow({ eventId }: { eventId: string }) {
  const { data: event, errorMessage } = useEvent(eventId);
  const userId = useUserId();
  const { data: registrations = [] } = useMyRegistrations();
  const isOwing = usePendingPayments().data?.some((balance) => balance.eventId === eventId);
  if (!event) return errorMessage ? null : <Skeleton height={MIN_TOUCH_SIZE} />;

  const relation = getViewerRelation(event, userId, registrations);
  const path = relation === 'organizer' ? getAdminPath(eventId, 'overview') : getEventPath(eventId);
  return (
    <ListRow
      icon={event.type === 'tournament' ? 'trophy-outline' : 'calendar-sync-outline'}
      title={event.name}
      subtitle={formatDateRange(event.summary.startDate, event.summary.endDate)}
      right={relation && <Pill {...BADGES[isOwing ? 'owing' : relation]} />}
      onPress={() => router.push(path)}
    />
  );
}
