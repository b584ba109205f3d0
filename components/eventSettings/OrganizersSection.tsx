import { router } from 'expo-router';

import { FormSection } from '@/components/eventForm/FormLayout';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SkeletonList } from '@/components/ui/Skeleton';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { User } from '@/domain/account/user';
import { eventCommands } from '@/domain/events/commands';
import type { SportEvent } from '@/domain/events/event';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useUserId } from '@/hooks/useSession';
import { useUsers } from '@/slices/organizerApi';

import { AddCoOrganizerButton } from './AddCoOrganizerButton';

export function OrganizersSection({ event }: { event: SportEvent }) {
  const organizersQuery = useUsers(event.organizerIds);
  const isOwner = useUserId() === event.organizerId;
  const skeleton = <SkeletonList count={event.organizerIds.length} rowHeight={MIN_TOUCH_SIZE} />;

  return (
    <FormSection title="Organizers">
      <Card>
        <QueryBoundary query={organizersQuery} skeleton={skeleton}>
          {(organizers) =>
            organizers.map((organizer) => (
              <OrganizerRow key={organizer.id} event={event} organizer={organizer} />
            ))
          }
        </QueryBoundary>
      </Card>
      {isOwner && <AddCoOrganizerButton eventId={event.id} />}
    </FormSection>
  );
}

function OrganizerRow({ event, organizer }: { event: SportEvent; organizer: User }) {
  const userId = useUserId();
  const confirm = useConfirm();
  const { run, isRunning } = useCommand(eventCommands.removeCoOrganizer);
  const isOwner = organizer.id === event.organizerId;
  const isViewer = organizer.id === userId;
  const isRemovable = !isOwner && (isViewer || userId === event.organizerId);
  const removalLabel = isViewer ? 'Stop co-organizing' : `Remove ${organizer.displayName}`;

  async function removeOrganizer() {
    const isConfirmed = await confirm({
      title: `${removalLabel}?`,
      message: `${isViewer ? 'You' : 'They'} will no longer be able to manage ${event.name}.`,
      confirmLabel: isViewer ? 'Step down' : 'Remove co-organizer',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await run({ eventId: event.id, userId: organizer.id });
    if (outcome.ok && isViewer) router.dismissTo('/organize');
  }

  return (
    <ListRow
      left={<Avatar name={organizer.displayName} />}
      title={organizer.displayName}
      subtitle={`@${organizer.username}`}
      right={isOwner && <Pill label="Owner" tone="info" />}
      action={
        isRemovable && (
          <IconButton
            icon="account-minus-outline"
            label={removalLabel}
            isDisabled={isRunning}
            onPress={removeOrganizer}
          />
        )
      }
    />
  );
}
