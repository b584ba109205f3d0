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
import { useUserId } from '@/hooks/useSession';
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
  const userId = useUserId();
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
          <EventCard
            event={item}
            statusLabel={item.organizerId === userId ? undefined : 'Co-organizer'}
            onPress={() => router.push(getAdminPath(item.id, 'overview'))}
          />
        )
      }
    />
  );
}

function openWizard(): void {
  router.push('/create-event');
}
