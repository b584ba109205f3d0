import { AnswerButtons } from '@/components/roster/AnswerButtons';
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
  const accept = useCommand(rosterCommands.acceptInvite);
  const decline = useCommand(rosterCommands.declineInvite);
  const exitPrivateEvent = useExitPrivateEvent(event, teamId);
  const inviterNames = formatFirstNames(members);

  async function declineInvite() {
    if ((await decline.run({ competitionId, teamId })).ok) exitPrivateEvent();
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
      <AnswerButtons
        subject={`the invite from ${inviterNames}`}
        declineConfirmation={{
          title: 'Decline this invite?',
          message: `We’ll tell ${inviterNames}, who can then ask someone else.`,
        }}
        isAccepting={accept.isRunning}
        isDeclining={decline.isRunning}
        onAccept={() => accept.run({ competitionId, teamId })}
        onDecline={declineInvite}
      />
    </Hero>
  );
}
