import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { IconRow } from '@/components/ui/IconRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/domain/format/money';
import { joinDetails } from '@/domain/format/text';
import { rosterCommands } from '@/domain/roster/commands';
import type { Participation } from '@/domain/roster/participation';
import type { Team } from '@/domain/roster/team';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useExitPrivateEvent } from '@/hooks/useExitPrivateEvent';
import { describeEventSchedule } from '@/utils/describeEventSchedule';
import { getEventHue } from '@/utils/getEventHue';
import {
  formatFirstNames,
  formatNameWithRating,
  TEAM_MODE_LABELS,
} from '@/utils/roster/describeTeam';

interface ReceivedInviteCardProps {
  participation: Participation;
  invitingTeam: Team;
}

export function ReceivedInviteCard({ participation, invitingTeam }: ReceivedInviteCardProps) {
  const { event, now } = participation;
  const { id: teamId, competitionId, members, feeCents, currency } = invitingTeam;
  const confirm = useConfirm();
  const accept = useCommand(rosterCommands.acceptInvite);
  const decline = useCommand(rosterCommands.declineInvite);
  const exitPrivateEvent = useExitPrivateEvent(event, teamId);
  const inviterNames = formatFirstNames(members);

  async function declineInvite() {
    const isConfirmed = await confirm({
      title: 'Decline this invite?',
      message: `We’ll tell ${inviterNames}, who can then ask someone else.`,
      confirmLabel: 'Decline',
      isDestructive: true,
    });
    if (isConfirmed && (await decline.run({ competitionId, teamId })).ok) exitPrivateEvent();
  }

  return (
    <Hero hue={getEventHue(event)}>
      <Row isWrapping>
        <Pill label={TEAM_MODE_LABELS[invitingTeam.mode]} />
        <Pill label={feeCents > 0 ? `${formatMoney(feeCents, currency)} / team` : 'Free'} />
      </Row>
      <Text variant="heading">
        {inviterNames} invited you to{' '}
        {invitingTeam.hasGeneratedName ? 'team up' : invitingTeam.name}
      </Text>
      <IconRow icon="account-outline" text={joinDetails(...members.map(formatNameWithRating))} />
      <IconRow icon="calendar-blank-outline" text={describeEventSchedule(event, now)} />
      <IconRow icon="map-marker-outline" text={event.venueName} />
      <ButtonRow>
        <Button
          label="Accept"
          accessibilityLabel={`Accept the invite from ${inviterNames}`}
          icon="check"
          variant="ball"
          isFlexible
          isLoading={accept.isRunning}
          onPress={() => accept.run({ competitionId, teamId })}
        />
        <Button
          label="Decline"
          accessibilityLabel={`Decline the invite from ${inviterNames}`}
          variant="onHero"
          isFlexible
          isLoading={decline.isRunning}
          onPress={declineInvite}
        />
      </ButtonRow>
    </Hero>
  );
}
