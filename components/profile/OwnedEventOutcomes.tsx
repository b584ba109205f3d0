import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getEventOutcome } from '@/domain/account/deletion';
import type { SportEvent } from '@/domain/events/event';
import { useUserId } from '@/hooks/useSession';
import { useUsers } from '@/slices/organizerApi';

/** Says what deleting the account does to each of `events` that it affects. */
export function OwnedEventOutcomes({ events }: { events: SportEvent[] }) {
  const userId = useUserId();
  const affectedEvents = events.flatMap((event) => {
    const outcome = getEventOutcome(event, userId);
    return outcome.type === 'keep' ? [] : { event, outcome };
  });
  if (affectedEvents.length === 0) return null;

  return (
    <>
      <SectionHeader title="Events you run" />
      <Card>
        {affectedEvents.map(({ event, outcome }) =>
          outcome.type === 'transfer' ? (
            <TransferRow key={event.id} event={event} successorId={outcome.successorId} />
          ) : (
            <ListRow
              key={event.id}
              icon="calendar-remove-outline"
              tone="danger"
              title={event.name}
              subtitle={
                outcome.hasFee
                  ? 'Will be cancelled, and its card payments refunded.'
                  : 'Will be cancelled, unless you add a co-organizer to take it over.'
              }
            />
          ),
        )}
        <IconRow icon="information-outline" text="An event that is over by then isn’t affected." />
      </Card>
    </>
  );
}

function TransferRow({ event, successorId }: { event: SportEvent; successorId: string }) {
  const [successor] = useUsers([successorId]).data ?? [];
  return (
    <ListRow
      icon="account-arrow-right-outline"
      title={event.name}
      subtitle={`Will pass to ${successor?.displayName ?? 'your co-organizer'}.`}
    />
  );
}
