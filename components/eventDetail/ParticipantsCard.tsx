import { router } from 'expo-router';

import { AvatarStack } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { getCompetitionPath } from '@/domain/core/routes';
import { getEntrantNoun } from '@/domain/events/labels';
import { formatCount, joinDetails } from '@/domain/format/text';
import { needsPartner } from '@/domain/roster/roster';
import { holdsSpot } from '@/domain/roster/team';
import type { EventParticipations } from '@/hooks/useParticipations';

export function ParticipantsCard({ participations }: Pick<EventParticipations, 'participations'>) {
  const [{ event, competition }] = participations;
  const teams = participations.flatMap(({ roster }) => roster.teams);
  const playingTeams = teams.filter(holdsSpot);
  const names = playingTeams.flatMap(({ members }) =>
    members.map(({ displayName }) => displayName),
  );
  const partnerlessCount = teams.filter(needsPartner).length;
  const waitingCount = teams.filter(({ status }) => status === 'waitlist').length;
  const playingText =
    event.type === 'league'
      ? formatCount(playingTeams.length, getEntrantNoun(competition.teamFormat))
      : formatCount(playingTeams.length, 'entry', 'entries');

  return (
    <Card>
      <ListRow
        icon={names.length === 0 ? 'account-group-outline' : undefined}
        left={<AvatarStack names={names} />}
        title="Who’s in"
        subtitle={joinDetails(
          names.length === 0 ? 'Nobody yet' : playingText,
          partnerlessCount > 0 &&
            formatCount(partnerlessCount, 'needs a partner', 'need a partner'),
          waitingCount > 0 && `${waitingCount} waiting`,
        )}
        onPress={() => router.push(getCompetitionPath(event.id, 'teams'))}
      />
    </Card>
  );
}
