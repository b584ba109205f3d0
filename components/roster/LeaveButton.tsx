import { Button } from '@/components/ui/Button';
import { rosterCommands } from '@/domain/roster/commands';
import type { Participation } from '@/domain/roster/participation';
import type { Team } from '@/domain/roster/team';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useExitPrivateEvent } from '@/hooks/useExitPrivateEvent';
import { showSuccessToast } from '@/lib/toast';
import { describeLeaving } from '@/utils/roster/describeConsequences';

export function LeaveButton({ participation, team }: { participation: Participation; team: Team }) {
  const { event, competition } = participation;
  const confirm = useConfirm();
  const { run, isRunning } = useCommand(rosterCommands.leave);
  const exitPrivateEvent = useExitPrivateEvent(event, team.id);
  const entryName = competition.type === 'division' ? competition.name : event.name;

  async function leaveCompetition() {
    const isConfirmed = await confirm({
      title: `Leave ${entryName}?`,
      message: describeLeaving(participation, team),
      confirmLabel: 'Leave',
      cancelLabel: 'Stay in',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { ok } = await run({ competitionId: competition.id });
    if (!ok) return;
    showSuccessToast(`You left ${entryName}.`);
    exitPrivateEvent();
  }

  return (
    <Button
      label="Leave"
      variant="outline"
      size="small"
      isLoading={isRunning}
      onPress={leaveCompetition}
    />
  );
}
