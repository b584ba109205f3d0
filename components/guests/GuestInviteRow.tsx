import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconRow } from '@/components/ui/IconRow';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { GuestInvite } from '@/domain/guests/guestInvite';
import { useNow } from '@/hooks/useNow';
import { useEvent } from '@/slices/eventsApi';
import { describeEventSchedule } from '@/utils/describeEventSchedule';

import { GuestInviteAnswer } from './GuestInviteAnswer';

/** One result of `useMyGuestInvites`, for a list that spans events. */
export function GuestInviteRow({ invite }: { invite: GuestInvite }) {
  const [isOpen, setIsOpen] = useState(false);
  const event = useEvent(invite.eventId).data;
  const now = useNow();
  const eventName = event?.name ?? 'An event';
  return (
    <>
      <ListRow
        icon="ticket-confirmation-outline"
        title="A spot is saved for you"
        subtitle={eventName}
        action={
          <Button
            label="Answer"
            accessibilityLabel={`Answer the invite to ${eventName}`}
            variant="outline"
            size="small"
            onPress={() => setIsOpen(true)}
          />
        }
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={eventName}
        subtitle={event ? `Run by ${event.organizerName}` : undefined}
      >
        {event && (
          <>
            <IconRow icon="calendar-blank-outline" text={describeEventSchedule(event, now)} />
            <IconRow icon="map-marker-outline" text={event.venueName} />
          </>
        )}
        <GuestInviteAnswer invite={invite} />
      </Sheet>
    </>
  );
}
