import { router } from 'expo-router';

import { ApprovalNotice } from '@/components/eventDetail/ApprovalNotice';
import { CreateTeamForm } from '@/components/teamPicker/CreateTeamForm';
import { OwnTeam } from '@/components/teamPicker/OwnTeam';
import { ReceivedInviteCard } from '@/components/teamPicker/ReceivedInviteCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { getEventPath } from '@/domain/core/routes';
import { joinDetails } from '@/domain/format/text';
import { hasEnded, isRegistrationOpen } from '@/domain/roster/eligibility';
import { isInvolved, type Participation } from '@/domain/roster/participation';
import { countSpotsTaken } from '@/domain/roster/roster';
import { isPlaced } from '@/domain/roster/team';
import { useParticipations } from '@/hooks/useParticipations';

interface TeamPickerScreenProps {
  eventId: string;
  /** Defaults to the current season or the first division. */
  competitionId?: string;
}

export function TeamPickerScreen({ eventId, competitionId }: TeamPickerScreenProps) {
  const query = useParticipations(eventId);
  const participation = query.data?.participations.find(
    ({ competition }) => competitionId === undefined || competition.id === competitionId,
  );
  const isEditable =
    participation?.competition.teamFormat === 'doubles' && !hasEnded(participation);

  return (
    <StackScreen
      title="Your team"
      subtitle={joinDetails(query.data?.event.name, participation?.competition.name)}
      isScrollable={false}
    >
      <QueryBoundary query={query}>
        {() =>
          isEditable ? (
            <TeamPicker participation={participation} />
          ) : (
            <UnavailableState eventId={eventId} title="There’s no team to pick here" />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}

function TeamPicker({ participation }: { participation: Participation }) {
  const { event, competition, team, appliedTeam, now } = participation;
  const notices = <PickerNotices participation={participation} />;
  if (team) {
    return (
      <OwnTeam participation={participation} team={team}>
        {notices}
      </OwnTeam>
    );
  }
  if (isRegistrationOpen(competition, now) && !appliedTeam) {
    return <CreateTeamForm participation={participation}>{notices}</CreateTeamForm>;
  }
  if (isInvolved(participation)) return <ScreenBody>{notices}</ScreenBody>;
  return <UnavailableState eventId={event.id} title="Registration is closed" />;
}

function PickerNotices({ participation }: { participation: Participation }) {
  const { competition, roster, team, invitingTeams, appliedTeam } = participation;
  const hasPlacedTeam = [team, appliedTeam, ...invitingTeams].some(
    (other) => other && isPlaced(other),
  );
  const willWait = !hasPlacedTeam && countSpotsTaken(roster) >= competition.capacity;
  return (
    <>
      {invitingTeams.map((invitingTeam) => (
        <ReceivedInviteCard
          key={invitingTeam.id}
          participation={participation}
          invitingTeam={invitingTeam}
        />
      ))}
      {appliedTeam ? (
        <Notice
          tone="warning"
          icon="account-clock-outline"
          title="Waiting for approval"
          message={`You’ll join ${appliedTeam.name} once the organizer approves. We’ll let you know.`}
        />
      ) : (
        <ApprovalNotice participation={participation} />
      )}
      {willWait && (
        <Notice tone="warning" message="Every spot is taken, so a new team joins the waitlist." />
      )}
    </>
  );
}

function UnavailableState({ eventId, title }: { eventId: string; title: string }) {
  return (
    <ScreenBody>
      <EmptyState
        icon="account-multiple-outline"
        title={title}
        action={{ label: 'See the event', onPress: () => router.dismissTo(getEventPath(eventId)) }}
      />
    </ScreenBody>
  );
}
