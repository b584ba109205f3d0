import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { Text } from '@/components/ui/Text';
import { getEventPath, getPaymentPath } from '@/domain/core/routes';
import type { Participation } from '@/domain/roster/participation';
import { canTeamUp } from '@/domain/roster/partners';
import { getRegistrationId } from '@/domain/roster/registration';
import { needsApproval } from '@/domain/roster/roster';
import { countVacancies, type Team } from '@/domain/roster/team';
import { formatVenueDateTime } from '@/utils/formatVenueTime';
import { getEventHue } from '@/utils/getEventHue';
import { describeTeamStatus, TEAM_MODE_LABELS } from '@/utils/roster/describeTeam';

import { EditTeamButton } from './EditTeamButton';
import { InvitePartnerForm } from './InvitePartnerForm';
import { TeamMembersCard } from './TeamMembersCard';

interface OwnTeamProps {
  participation: Participation;
  team: Team;
}

/** The Team Picker of a viewer who has a team. `children` precede it. */
export function OwnTeam({ participation, team, children }: PropsWithChildren<OwnTeamProps>) {
  const { event, competition, roster, player } = participation;
  const canInvite =
    countVacancies(team, competition.teamFormat) > 0 && canTeamUp(participation, team);
  const isAlone = team.members.length + team.invitees.length === 1;
  const paymentPath = getPaymentPath(getRegistrationId(competition.id, player.id));

  return (
    <ScreenBody
      footer={
        team.status === 'awaiting_payment' ? (
          <Button label="Go to payment" onPress={() => router.replace(paymentPath)} />
        ) : (
          <Button
            label="Done"
            variant={isAlone && canInvite ? 'outline' : 'primary'}
            onPress={() => router.dismissTo(getEventPath(event.id))}
          />
        )
      }
    >
      {children}
      <Hero hue={getEventHue(event)}>
        <Row>
          <Row isWrapping isFlexible>
            <Pill {...describeTeamStatus(roster, team)} />
            <Pill label={TEAM_MODE_LABELS[team.mode]} />
          </Row>
          <EditTeamButton team={team} />
        </Row>
        <Text variant="title">{team.name}</Text>
        <Text color="muted" aria-live="polite">
          {describeTeamProgress(participation, team)}
        </Text>
      </Hero>
      <TeamMembersCard team={team} />
      {canInvite && <InvitePartnerForm participation={participation} isFirstInvite={isAlone} />}
    </ScreenBody>
  );
}

function describeTeamProgress(participation: Participation, team: Team): string {
  const formatDeadline = (deadline: number) =>
    formatVenueDateTime(deadline, participation.event.timeZone, participation.now);
  if (needsApproval(team)) return 'We’ll tell you as soon as the organizer decides.';
  if (team.partnerDueAt !== null) {
    return `Find a partner to stay in.\nDeadline: ${formatDeadline(team.partnerDueAt)}.`;
  }
  if (team.holdExpiresAt !== null) {
    return `Pay the fee to keep your spot.\nDeadline: ${formatDeadline(team.holdExpiresAt)}.`;
  }
  if (team.status === 'waitlist') return 'We’ll tell you as soon as a spot opens.';
  if (team.status === 'confirmed') return 'Your team has its spot. See you on the court!';
  return canTeamUp(participation, team)
    ? 'Your entry counts as soon as a partner says yes.'
    : 'Registration has closed, but the organizer can still pair you up.';
}
