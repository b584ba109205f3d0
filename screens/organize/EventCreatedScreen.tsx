import { router } from 'expo-router';

import { OrganizerGate } from '@/components/admin/OrganizerGate';
import { EventCard } from '@/components/event/EventCard';
import { InviteShareCard } from '@/components/invites/InviteShareCard';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getAdminPath, getEventPath } from '@/domain/core/routes';
import { useEventRoute } from '@/hooks/useEventRoute';

/** The last page of the Create Event wizard. */
export function EventCreatedScreen() {
  const { eventId, query } = useEventRoute();
  const openAdmin = () => router.replace(getAdminPath(eventId, 'overview'));
  return (
    <OrganizerGate title="Your event is ready" query={query}>
      {({ event }) => (
        <StackScreen
          title={`Your ${event.type} is ready`}
          subtitle="Share the code to fill it"
          footer={<Button label={`Manage ${event.type}`} onPress={openAdmin} />}
        >
          <InviteShareCard event={event} />
          <SectionHeader title="What players see" />
          <EventCard event={event} onPress={() => router.push(getEventPath(eventId))} />
        </StackScreen>
      )}
    </OrganizerGate>
  );
}
