import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { getEventPath } from '@/domain/core/routes';
import { inviteCommands } from '@/domain/invites/commands';
import { CODE_NOT_FOUND } from '@/domain/invites/inviteCode';
import { useCommand, type CommandFailure } from '@/hooks/useCommand';
import { useIsOnline } from '@/hooks/useSession';

/** Redeems the code of an invite link and replaces itself with the event. */
export function InviteLinkScreen({ inviteCode }: { inviteCode: string }) {
  const { run: redeemCode } = useCommand(inviteCommands.redeemInviteCode);
  const isOnline = useIsOnline();
  const [eventId, setEventId] = useState<string | null>(null);
  const [failure, setFailure] = useState<CommandFailure | null>(null);

  useEffect(() => {
    if (!isOnline || failure) return;
    void redeemCode({ inviteCode }, setFailure).then((outcome) => {
      if (outcome.ok) setEventId(outcome.output.eventId);
    });
  }, [failure, inviteCode, isOnline, redeemCode]);

  function renderStatus() {
    if (failure?.field === 'inviteCode') {
      return (
        <EmptyState
          icon="ticket-outline"
          tone="warning"
          title={CODE_NOT_FOUND}
          message="The organizer may have replaced this invite. Ask them for the new link or code."
          action={{ label: 'Go to Discover', onPress: () => router.dismissTo('/discover') }}
        />
      );
    }
    if (failure) {
      return (
        <ErrorState
          title="We couldn’t open this invite"
          message={failure.message}
          onRetry={() => setFailure(null)}
        />
      );
    }
    if (isOnline) return <SkeletonList heroHeight={160} count={3} />;
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="Waiting for a connection"
        message="Your invite will open as soon as you’re back online."
      />
    );
  }

  if (eventId) return <Redirect href={getEventPath(eventId)} />;
  return <StackScreen title="Your invite">{renderStatus()}</StackScreen>;
}
