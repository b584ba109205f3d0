import { useController } from 'react-hook-form';

import {
  DUPLICATE_DIVISION_MESSAGE,
  hasUniqueNames,
  type DivisionSettings,
  type NewTournament,
} from '@/domain/events/tournamentSettings';
import type { CommandFailure } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useUserId } from '@/hooks/useSession';

import { DivisionList } from './DivisionList';

/** Edits the divisions of a tournament that has not been created yet. Their names are unique. */
export function DivisionsField() {
  const userId = useUserId();
  const confirm = useConfirm();
  const { field } = useController<NewTournament, 'divisions'>({ name: 'divisions' });

  function saveDivision(
    original: DivisionSettings | null,
    settings: DivisionSettings,
    handleFailure: (failure: CommandFailure) => void,
  ): boolean {
    const divisions = original
      ? field.value.map((division) => (division.name === original.name ? settings : division))
      : [...field.value, settings];
    if (!hasUniqueNames(divisions)) {
      handleFailure({ message: DUPLICATE_DIVISION_MESSAGE, field: 'name' });
      return false;
    }
    field.onChange(divisions);
    return true;
  }

  async function removeDivision({ name }: DivisionSettings) {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: 'Its settings will be discarded.',
      confirmLabel: 'Remove division',
      isDestructive: true,
    });
    if (isConfirmed) field.onChange(field.value.filter((division) => division.name !== name));
  }

  return (
    <DivisionList
      divisions={field.value}
      ownerId={userId}
      saveDivision={saveDivision}
      onRemove={removeDivision}
    />
  );
}
