import { router } from 'expo-router';

import { OrganizerGate } from '@/components/admin/OrganizerGate';
import { ImportForm } from '@/components/rosterImport/ImportForm';
import { ImportPreview } from '@/components/rosterImport/ImportPreview';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import type { AdminScope } from '@/context/AdminScopeContext';
import { getAdminPath } from '@/domain/core/routes';
import { formatCount, joinDetails } from '@/domain/format/text';
import { guestCommands } from '@/domain/guests/commands';
import type { Roster } from '@/domain/roster/roster';
import { listPlannedGuests, toGuestTeam } from '@/domain/rosterImport/planImport';
import { useCommand } from '@/hooks/useCommand';
import { useEventRoute } from '@/hooks/useEventRoute';
import { useRosterImport } from '@/hooks/useRosterImport';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { showSuccessToast } from '@/lib/toast';
import { useRoster } from '@/slices/rosterApi';

const TITLE = 'Import a roster';

export function RosterImportScreen() {
  const { query } = useEventRoute();
  const rosterQuery = useRoster(query.data?.competition.id ?? null);
  return (
    <OrganizerGate title={TITLE} query={query}>
      {(scope) => (
        <StackScreen
          title={TITLE}
          subtitle={joinDetails(scope.competition.name, scope.event.name)}
          isScrollable={false}
        >
          <QueryBoundary query={rosterQuery}>
            {(roster) => <ImportSteps scope={scope} roster={roster} />}
          </QueryBoundary>
        </StackScreen>
      )}
    </OrganizerGate>
  );
}

function ImportSteps({ scope, roster }: { scope: AdminScope; roster: Roster }) {
  const { event, competition } = scope;
  const rosterImport = useRosterImport(scope, roster);
  const { run, isRunning } = useCommand(guestCommands.importRoster);
  const allowLeaving = useUnsavedChangesGuard(rosterImport.text !== '');
  const { plan } = rosterImport;
  if (!plan) {
    return (
      <ImportForm rosterImport={rosterImport} hasPartners={competition.teamFormat === 'doubles'} />
    );
  }

  const teams = plan.teams.map(toGuestTeam);
  const playerCountText = formatCount(listPlannedGuests(plan).length, 'player');

  async function importTeams() {
    if (!(await run({ competitionId: competition.id, teams })).ok) return;
    showSuccessToast(`Added ${playerCountText}.`);
    allowLeaving();
    router.dismissTo(getAdminPath(event.id, 'roster', competition.id));
  }

  const footer = (
    <Row isWrapping>
      <Button
        label="Edit list"
        variant="outline"
        isFlexible
        isDisabled={isRunning}
        onPress={rosterImport.closePreview}
      />
      <Button
        label={`Add ${playerCountText}`}
        isFlexible
        isDisabled={teams.length === 0}
        isLoading={isRunning}
        onPress={importTeams}
      />
    </Row>
  );
  return <ImportPreview plan={plan} competition={competition} footer={footer} />;
}
