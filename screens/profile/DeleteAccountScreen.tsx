import { OwnedEventOutcomes } from '@/components/profile/OwnedEventOutcomes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { accountCommands } from '@/domain/account/commands';
import { DELETION_GRACE_DAYS } from '@/domain/account/deletion';
import { DELETED_PLAYER_NAME } from '@/domain/format/text';
import { combineQueries } from '@/hooks/combineQueries';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useDeletionRequest } from '@/hooks/useDeletionRequest';
import { goBack } from '@/lib/navigation';
import { showSuccessToast } from '@/lib/toast';
import { useMyAccount } from '@/slices/accountApi';
import { useOrganizedEvents } from '@/slices/organizerApi';
import { formatDeletionTime } from '@/utils/formatDeletionTime';

export function DeleteAccountScreen() {
  const query = combineQueries({ account: useMyAccount(), events: useOrganizedEvents() });

  return (
    // The key resets the scroll position, so that a new request shows its notice.
    <StackScreen key={query.data?.account.deletionRequestedAt} title="Delete account">
      <QueryBoundary query={query}>
        {({ account: { deletionRequestedAt: requestedAt }, events }) => (
          <>
            {requestedAt ? (
              <Notice
                tone="warning"
                title="Deletion is scheduled"
                message={`It happens on ${formatDeletionTime(requestedAt)}. Until then everything works, and you can change your mind.`}
              />
            ) : (
              <Notice
                icon="calendar-clock-outline"
                title={`You get ${DELETION_GRACE_DAYS} days to change your mind`}
                message="After that, your account is deleted for good."
              />
            )}
            {requestedAt !== null && <KeepAccountButton />}
            <OwnedEventOutcomes events={events} />
            <DeletionEffects />
            {requestedAt === null && <DeleteAccountButton />}
          </>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

function DeletionEffects() {
  return (
    <>
      <SectionHeader title="What goes" />
      <Card>
        <ListRow
          icon="account-remove-outline"
          tone="danger"
          title="Your sign-in and profile"
          subtitle="Name, username, e-mail, rating, home location and payout connection."
        />
        <ListRow
          icon="message-off-outline"
          tone="danger"
          title="Your messages"
          subtitle="Notifications, announcements and notes on scores."
        />
        <ListRow
          icon="ticket-outline"
          tone="danger"
          title="Spots you have yet to play"
          subtitle="It’s like leaving the event: you’re refunded if its refund date hasn’t passed by then."
        />
      </Card>
      <SectionHeader title="What stays" />
      <Card>
        <ListRow
          icon="scoreboard-outline"
          tone="neutral"
          title="Match results"
          subtitle={`Under “${DELETED_PLAYER_NAME}”, so the standings still add up.`}
        />
        <ListRow
          icon="receipt-text-outline"
          tone="neutral"
          title="Payment records"
          subtitle="Without your name. Refunds and payouts that you’re owed are still sent."
        />
        <ListRow
          icon="tag-outline"
          tone="neutral"
          title="Team names and event details you typed"
          subtitle="Edit them first if they mention you."
        />
      </Card>
    </>
  );
}

function DeleteAccountButton() {
  const confirm = useConfirm();
  const { requestDeletion, isRunning } = useDeletionRequest();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `It will be deleted on ${formatDeletionTime(Date.now())}. After that it can’t be brought back.`,
      confirmLabel: `Delete in ${DELETION_GRACE_DAYS} days`,
      isDestructive: true,
    });
    if (isConfirmed) await requestDeletion();
  }

  return (
    <Button
      label="Delete my account"
      variant="danger"
      isLoading={isRunning}
      onPress={confirmDeletion}
    />
  );
}

function KeepAccountButton() {
  const { run, isRunning } = useCommand(accountCommands.cancelDeletion);

  async function cancelDeletion() {
    if (!(await run({})).ok) return;
    showSuccessToast('Your account is staying.');
    goBack();
  }

  return <Button label="Keep my account" isLoading={isRunning} onPress={cancelDeletion} />;
}
