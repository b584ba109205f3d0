import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { getInvitePath } from '@/domain/core/routes';
import type { SportEvent } from '@/domain/events/event';
import { inviteCommands } from '@/domain/invites/commands';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { showSuccessToast } from '@/lib/toast';
import { createAppLink } from '@/services/appLinks';
import { copyText } from '@/services/clipboard';
import { shareText } from '@/services/sharing';
import { useInviteCode } from '@/slices/invitesApi';

import { InviteCodeText } from './InviteCodeText';
import { InviteFlyerSheet } from './InviteFlyerSheet';

/** Shows an event's invite code to its organizers, with the ways to share or replace it. */
export function InviteShareCard({ event }: { event: SportEvent }) {
  const inviteCodeQuery = useInviteCode(event.id);
  return (
    <Card accessibilityLabel="Invite players">
      <QueryBoundary query={inviteCodeQuery} skeleton={<Skeleton height={228} />}>
        {(inviteCode) => <InviteActions event={event} inviteCode={inviteCode} />}
      </QueryBoundary>
    </Card>
  );
}

function InviteActions({ event, inviteCode }: { event: SportEvent; inviteCode: string }) {
  const [isFlyerOpen, setIsFlyerOpen] = useState(false);
  const confirm = useConfirm();
  const replaceCommand = useCommand(inviteCommands.replaceInviteCode);
  const inviteLink = createAppLink(getInvitePath(inviteCode));
  const inviteMessage = `Join ${event.name} on Dinkwell: ${inviteLink}\nOr enter the invite code ${inviteCode} in Discover.`;
  const isInviteOnly = event.visibility === 'invite';

  async function replaceCode() {
    const isConfirmed = await confirm({
      title: 'Replace the invite code?',
      message: isInviteOnly
        ? `${inviteCode} and its links stop working, and anyone who hasn’t registered loses access. Registered players keep their spots.`
        : `${inviteCode} and its links stop working. Registered players keep their spots.`,
      confirmLabel: 'Replace code',
      isDestructive: true,
    });
    if (isConfirmed && (await replaceCommand.run({ eventId: event.id })).ok) {
      showSuccessToast('The new code is ready to share.');
    }
  }

  return (
    <Column>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="secondary">Invite code</Text>
          <InviteCodeText inviteCode={inviteCode} />
        </Column>
        <IconButton
          icon="content-copy"
          label="Copy code"
          variant="filled"
          onPress={() => copyText(inviteCode, 'Code copied.')}
        />
      </Row>
      <Text variant="secondary">
        {isInviteOnly
          ? 'Only players with this code or its link can see the event.'
          : 'Players nearby can find the event in Discover. The code takes them straight to it.'}
      </Text>
      <ButtonRow>
        <Button
          label="Share"
          icon="share-variant-outline"
          size="small"
          isFlexible
          onPress={() => shareText(inviteMessage)}
        />
        <Button
          label="QR card"
          icon="qrcode"
          variant="outline"
          size="small"
          isFlexible
          onPress={() => setIsFlyerOpen(true)}
        />
      </ButtonRow>
      <Button
        label="Get a new code"
        variant="text"
        size="small"
        isLoading={replaceCommand.isRunning}
        onPress={replaceCode}
      />
      <InviteFlyerSheet
        event={event}
        inviteCode={inviteCode}
        inviteLink={inviteLink}
        isOpen={isFlyerOpen}
        onClose={() => setIsFlyerOpen(false)}
      />
    </Column>
  );
}
