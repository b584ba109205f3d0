import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Column } from '@/components/ui/Flex';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { guestCommands } from '@/domain/guests/commands';
import type { GuestInvite } from '@/domain/guests/guestInvite';
import { findGuestEntry } from '@/domain/guests/replaceGuest';
import { combineQueries } from '@/hooks/combineQueries';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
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
  const confirm = useConfirm();
  const accept = useCommand(guestCommands.acceptGuestInvite);
  const decline = useCommand(guestCommands.declineGuestInvite);

  async function acceptInvite() {
    if ((await accept.run({ competitionId, guestId })).ok) showSuccessToast('The spot is yours.');
  }

  async function declineInvite() {
    const isConfirmed = await confirm({
      title: 'Decline this spot?',
      message: 'We’ll tell the organizer that the invite was declined.',
      confirmLabel: 'Decline',
      isDestructive: true,
    });
    if (isConfirmed && (await decline.run({ competitionId, guestId })).ok) onDeclined?.();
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
      <ButtonRow>
        <Button
          label="Decline"
          accessibilityLabel="Decline the spot"
          variant="outline"
          isFlexible
          isLoading={decline.isRunning}
          onPress={declineInvite}
        />
        <Button
          label="Accept"
          accessibilityLabel="Accept the spot"
          icon="check"
          isFlexible
          isLoading={accept.isRunning}
          onPress={acceptInvite}
        />
      </ButtonRow>
    </Column>
  );
}
