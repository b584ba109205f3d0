import { AnswerButtons } from '@/components/roster/AnswerButtons';
import { Column } from '@/components/ui/Flex';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { guestCommands } from '@/domain/guests/commands';
import type { GuestInvite } from '@/domain/guests/guestInvite';
import { findGuestEntry } from '@/domain/guests/replaceGuest';
import { combineQueries } from '@/hooks/combineQueries';
import { useCommand } from '@/hooks/useCommand';
import { showSuccessToast } from '@/lib/toast';
import { useCompetition } from '@/slices/eventsApi';
import { useRoster } from '@/slices/rosterApi';
import { describeGuestEntry } from '@/utils/roster/describeGuests';

interface GuestInviteAnswerProps {
  invite: GuestInvite;
  onDeclined?(): void;
}

/** Describes the offered spot, with Accept and Decline. */
export function GuestInviteAnswer({ invite, onDeclined }: GuestInviteAnswerProps) {
  const { competitionId, guestId } = invite;
  const query = combineQueries({
    competition: useCompetition(competitionId),
    roster: useRoster(competitionId),
  });
  const accept = useCommand(guestCommands.acceptGuestInvite);
  const decline = useCommand(guestCommands.declineGuestInvite);

  async function acceptInvite() {
    if ((await accept.run({ competitionId, guestId })).ok) showSuccessToast('The spot is yours.');
  }

  async function declineInvite() {
    if ((await decline.run({ competitionId, guestId })).ok) onDeclined?.();
  }

  const entry = query.data && findGuestEntry(query.data.roster, guestId);
  return (
    <Column>
      {query.data && entry ? (
        <Column gap="none">
          <Text variant="bodyStrong">The organizer listed you as {entry.guest.displayName}</Text>
          <Text variant="secondary">{describeGuestEntry(entry, query.data.competition)}</Text>
        </Column>
      ) : (
        <Skeleton height={40} />
      )}
      <AnswerButtons
        subject="the spot"
        declineConfirmation={{
          title: 'Decline this spot?',
          message: 'We’ll tell the organizer that the invite was declined.',
        }}
        isAccepting={accept.isRunning}
        isDeclining={decline.isRunning}
        onAccept={acceptInvite}
        onDecline={declineInvite}
      />
    </Column>
  );
}
