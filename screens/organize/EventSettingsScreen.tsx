import { router } from 'expo-router';

import { OrganizerGate } from '@/components/admin/OrganizerGate';
import { CancelEventCard } from '@/components/eventSettings/CancelEventCard';
import { DivisionsSection } from '@/components/eventSettings/DivisionsSection';
import { OrganizersSection } from '@/components/eventSettings/OrganizersSection';
import { NewSeasonRow } from '@/components/newSeason/NewSeasonLinks';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import type { AdminScope } from '@/context/AdminScopeContext';
import { getEventEditPath } from '@/domain/core/routes';
import { isActivePhase } from '@/domain/events/summarizeEvent';
import { useEventRoute } from '@/hooks/useEventRoute';
import { useUserId } from '@/hooks/useSession';

const TITLE = 'Event settings';

export function EventSettingsScreen() {
  const userId = useUserId();
  const { query } = useEventRoute();
  return (
    <OrganizerGate title={TITLE} query={query}>
      {({ event, competitions }) => (
        <StackScreen title={TITLE} subtitle={event.name}>
          {event.summary.phase === 'cancelled' ? (
            <Notice tone="neutral" message="This event is cancelled, so it can’t be edited." />
          ) : (
            <EditSections event={event} competitions={competitions} />
          )}
          <OrganizersSection event={event} />
          {event.organizerId === userId && isActivePhase(event.summary.phase) && (
            <CancelEventCard event={event} />
          )}
        </StackScreen>
      )}
    </OrganizerGate>
  );
}

function EditSections({ event, competitions }: Pick<AdminScope, 'event' | 'competitions'>) {
  const divisions = competitions.filter((competition) => competition.type === 'division');
  return (
    <>
      <Card>
        <ListRow
          icon="pencil-outline"
          title={`Edit ${event.type}`}
          subtitle="Name, venue, dates and sign-ups"
          onPress={() => router.push(getEventEditPath(event.id))}
        />
        {event.type === 'league' && <NewSeasonRow eventId={event.id} />}
      </Card>
      {event.type === 'tournament' && <DivisionsSection event={event} divisions={divisions} />}
    </>
  );
}
