import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { scheduleCommands } from '@/domain/schedule/commands';
import type { Dropout } from '@/domain/schedule/schedule';
import { useCommand } from '@/hooks/useCommand';
import { showSuccessToast } from '@/lib/toast';
import { useTeam } from '@/slices/rosterApi';

export function DropoutCard({ seasonId, dropout }: { seasonId: string; dropout: Dropout }) {
  const { teamId } = dropout;
  const teamName = useTeam(teamId).data?.name ?? 'A team';
  const { run, isRunning } = useCommand(scheduleCommands.setDropoutResults);

  async function saveDecision(areResultsKept: boolean) {
    if (!(await run({ seasonId, teamId, areResultsKept })).ok) return;
    showSuccessToast(describeDecision(areResultsKept));
  }

  return (
    <Card railTone={dropout.areResultsKept === null ? 'warning' : 'neutral'}>
      <ListRow
        icon="account-remove-outline"
        tone="warning"
        title={`${teamName} dropped out`}
        subtitle={describeDecision(dropout.areResultsKept)}
      />
      <ButtonRow>
        {[false, true]
          .filter((areResultsKept) => areResultsKept !== dropout.areResultsKept)
          .map((areResultsKept) => (
            <Button
              key={String(areResultsKept)}
              label={areResultsKept ? 'Count them' : 'Don’t count'}
              variant={areResultsKept ? 'primary' : 'outline'}
              size="small"
              isFlexible
              isDisabled={isRunning}
              onPress={() => saveDecision(areResultsKept)}
            />
          ))}
      </ButtonRow>
    </Card>
  );
}

function describeDecision(areResultsKept: boolean | null): string {
  if (areResultsKept === null) return 'Should their past results count?';
  return areResultsKept ? 'Their past results count.' : 'Their past results count for nobody.';
}
