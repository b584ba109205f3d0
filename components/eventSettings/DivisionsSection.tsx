import { DivisionList } from '@/components/eventForm/DivisionList';
import { eventCommands } from '@/domain/events/commands';
import type { Division } from '@/domain/events/competition';
import type { SportEvent } from '@/domain/events/event';
import type { DivisionSettings } from '@/domain/events/tournamentSettings';
import { useCommand, type CommandFailure } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { showSuccessToast } from '@/lib/toast';

interface DivisionsSectionProps {
  event: SportEvent;
  divisions: Division[];
}

/** Edits the divisions of an existing tournament. Each change is saved at once. */
export function DivisionsSection({ event, divisions }: DivisionsSectionProps) {
  const confirm = useConfirm();
  const addCommand = useCommand(eventCommands.addDivision);
  const updateCommand = useCommand(eventCommands.updateDivision);
  const removeCommand = useCommand(eventCommands.removeDivision);

  async function saveDivision(
    original: Division | null,
    settings: DivisionSettings,
    handleFailure: (failure: CommandFailure) => void,
  ): Promise<boolean> {
    const outcome = original
      ? await updateCommand.run({ divisionId: original.id, settings }, handleFailure)
      : await addCommand.run({ eventId: event.id, settings }, handleFailure);
    if (outcome.ok) showSuccessToast('Division saved.');
    return outcome.ok;
  }

  async function removeDivision({ id, name }: Division) {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message:
        'Its players are told and refunded, and its unplayed matches are cancelled. This can’t be undone.',
      confirmLabel: 'Remove division',
      isDestructive: true,
    });
    if (isConfirmed) await removeCommand.run({ divisionId: id });
  }

  return (
    <DivisionList
      divisions={divisions}
      ownerId={event.organizerId}
      saveDivision={saveDivision}
      onRemove={removeDivision}
    />
  );
}
