import { Button } from '@/components/ui/Button';
import { rosterCommands } from '@/domain/roster/commands';
import type { Participation } from '@/domain/roster/participation';
import type { Team } from '@/domain/roster/team';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useExitPrivateEvent } from '@/hooks/useExitPrivateEvent';
import { showSuccessToast } from '@/lib/toast';
import { useBalance } from '@/slices/paymentsApi';
import { describeLeaving, mayHavePaid } from '@/utils/roster/describeConsequences';

export function LeaveButton({ participation, team }: { participation: Participation; team: Team }) {
  const { event, competition } = participation;
  const confirm = useConfirm();
  const { run, isRunning } = useCommand(rosterCommands.leave);
  const exitPrivateEvent = useExitPrivateEvent(event, team.id);
  const balanceQuery = useBalance(mayHavePaid(team) ? team.id : null);
  // The confirmation quotes the refund, so it waits for the balance.
  const isRefundUnknown =
    mayHavePaid(team) && balanceQuery.data === undefined && !balanceQuery.errorMessage;
  const entryName = competition.type === 'division' ? competition.name : event.name;

  async function leaveCompetition() {
    const isConfirmed = await confirm({
      title: `Leave ${entryName}?`,
      message: describeLeaving(participation, team, balanceQuery.data ?? null),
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
      isDisabled={isRefundUnknown}
      onPress={leaveCompetition}
    />
  );
}
