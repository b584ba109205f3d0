import { router } from 'expo-router';

import { RosterList } from '@/components/roster/RosterList';
import { TeamRow } from '@/components/roster/TeamRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useCompetitionScope } from '@/context/CompetitionScopeContext';
import { getEventPath, getTeamPickerPath } from '@/domain/core/routes';
import { canTeamUp } from '@/domain/roster/partners';
import { findTeamOfPlayer, needsPartner, type Roster } from '@/domain/roster/roster';
import type { Team } from '@/domain/roster/team';
import { useNow } from '@/hooks/useNow';
import { useUserId } from '@/hooks/useSession';
import { useRoster } from '@/slices/rosterApi';
import { getRosterBadge } from '@/utils/roster/describeTeam';

const SECTIONS = ['partner', 'spot', 'waitlist', 'approval'] as const;

export function TeamsScreen() {
  const rosterQuery = useRoster(useCompetitionScope().competition.id);
  return <QueryBoundary query={rosterQuery}>{(roster) => <Teams roster={roster} />}</QueryBoundary>;
}

function Teams({ roster }: { roster: Roster }) {
  const { event, competition } = useCompetitionScope();
  const now = useNow();
  const ownTeam = findTeamOfPlayer(roster, useUserId());
  const canAskPartner =
    (!ownTeam || needsPartner(ownTeam)) &&
    canTeamUp({ event, competition, now }, ownTeam) &&
    roster.teams.some((team) => team !== ownTeam && needsPartner(team));

  function renderTeam(team: Team) {
    const badge = getRosterBadge(roster, team);
    const pills = (
      <Column gap="xs" align="flex-end">
        {team === ownTeam && <Pill label="You" tone="info" />}
        {badge && <Pill {...badge} />}
      </Column>
    );
    return <TeamRow team={team} right={pills} />;
  }

  return (
    <RosterList
      competition={competition}
      roster={roster}
      sections={SECTIONS}
      renderTeam={renderTeam}
      emptyState={
        <EmptyState
          icon="account-group-outline"
          title="Nobody has joined yet"
          message="Players show up here as soon as they register."
          action={{
            label: 'See the event',
            onPress: () => router.dismissTo(getEventPath(event.id)),
          }}
        />
      }
      footer={
        canAskPartner && (
          <Button
            label="Find a partner"
            onPress={() => router.push(getTeamPickerPath(event.id, competition.id))}
          />
        )
      }
    />
  );
}
