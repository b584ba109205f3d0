import { router } from 'expo-router';

import { OrganizerIntroduction } from '@/components/admin/OrganizerIntroduction';
import { EventCard } from '@/components/event/EventCard';
import { Button } from '@/components/ui/Button';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { TabScreen } from '@/components/ui/screen/TabScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { getAdminPath } from '@/domain/core/routes';
import type { SportEvent } from '@/domain/events/event';
import { groupOrganizedEvents } from '@/domain/events/groupOrganizedEvents';
import { formatCount } from '@/domain/format/text';
import { useUserId } from '@/hooks/useSession';
import { useDisputedMatches } from '@/slices/matchesApi';
import { useOrganizedEvents } from '@/slices/organizerApi';

export function OrganizeScreen() {
  const eventsQuery = useOrganizedEvents();
  const hasNoEvents = eventsQuery.data?.length === 0;

  return (
    <TabScreen
      title="Organize"
      right={
        !hasNoEvents && (
          <Button
            label="Create"
            accessibilityLabel="Create event"
            icon="plus"
            size="small"
            onPress={openWizard}
          />
        )
      }
      isScrollable={false}
    >
      {hasNoEvents ? (
        <ScreenBody>
          <OrganizerIntroduction onCreate={openWizard} />
        </ScreenBody>
      ) : (
        <QueryBoundary query={eventsQuery} skeleton={<SkeletonList count={3} rowHeight={220} />}>
          {(events) => <OrganizedEventList events={events} />}
        </QueryBoundary>
      )}
    </TabScreen>
  );
}

function OrganizedEventList({ events }: { events: SportEvent[] }) {
  const items = groupOrganizedEvents(events).flatMap((group) => [group.title, ...group.events]);
  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={item} />
        ) : (
          <OrganizedEventCard event={item} />
        )
      }
    />
  );
}

function OrganizedEventCard({ event }: { event: SportEvent }) {
  const roleLabel = useUserId() === event.organizerId ? undefined : 'Co-organizer';
  const disputeCount = useDisputedMatches(event.id).data?.length ?? 0;
  return (
    <EventCard
      event={event}
      statusLabel={disputeCount > 0 ? formatCount(disputeCount, 'dispute') : roleLabel}
      statusTone={disputeCount > 0 ? 'danger' : 'info'}
      onPress={() => router.push(getAdminPath(event.id, 'overview'))}
    />
  );
}

function openWizard(): void {
  router.push('/create-event');
}
