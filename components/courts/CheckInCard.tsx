import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { getCheckInPath } from '@/domain/core/routes';
import { isOrganizer, type Tournament } from '@/domain/events/event';
import { isMatchDay } from '@/domain/tournaments/checkIn';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { useAttendees, type Attendee } from '@/hooks/useAttendees';
import { useCommand } from '@/hooks/useCommand';
import { useNow } from '@/hooks/useNow';
import { useUserId } from '@/hooks/useSession';

/** A player's own check-in, and an organizer's way to everyone's. Renders only on the day. */
export function CheckInCard({ event }: { event: Tournament }) {
  return isMatchDay(event, useNow()) ? <MatchDayCheckIn event={event} /> : null;
}

export function describeAttendance(attendees: Attendee[]): string {
  return `${attendees.filter(({ isCheckedIn }) => isCheckedIn).length} of ${attendees.length} here`;
}

function MatchDayCheckIn({ event }: { event: Tournament }) {
  const userId = useUserId();
  const attendees = useAttendees(event).data;
  const viewer = attendees?.find(({ id }) => id === userId);
  const isOrganizing = isOrganizer(event, userId);
  if (!attendees || (!viewer && !isOrganizing)) return null;

  return (
    <Card>
      {viewer && <OwnCheckInRow eventId={event.id} viewer={viewer} />}
      {isOrganizing && (
        <ListRow
          icon="account-check-outline"
          title="Check-in"
          subtitle={describeAttendance(attendees)}
          onPress={() => router.push(getCheckInPath(event.id))}
        />
      )}
    </Card>
  );
}

function OwnCheckInRow({ eventId, viewer }: { eventId: string; viewer: Attendee }) {
  const { run, isRunning } = useCommand(tournamentCommands.setCheckIn);
  if (viewer.isCheckedIn) return <ListRow icon="check" tone="success" title="You’re checked in" />;
  return (
    <ListRow
      title="At the courts?"
      subtitle="Tell the organizer"
      action={
        <Button
          label="Check in"
          size="small"
          isLoading={isRunning}
          onPress={() => run({ eventId, playerId: viewer.id, isCheckedIn: true })}
        />
      }
    />
  );
}
