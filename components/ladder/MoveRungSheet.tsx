import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormSelectField } from '@/components/ui/form/boundFields';
import { IconRow } from '@/components/ui/IconRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { ladderCommands } from '@/domain/ladder/commands';
import type { LadderContext } from '@/domain/ladder/ladder';
import { useCommand } from '@/hooks/useCommand';
import type { SheetState } from '@/hooks/useFormSheet';
import { routeFailureToForm } from '@/lib/routeFailureToForm';
import { listRungItems, type RungItem } from '@/utils/ladder/listRungItems';

interface MoveRungSheetProps extends SheetState {
  context: LadderContext;
  item: RungItem;
}

export function MoveRungSheet({ context, item, ...sheetProps }: MoveRungSheetProps) {
  const { run, isRunning } = useCommand(ladderCommands.moveToRung);
  const form = useForm({
    resolver: zodResolver(ladderCommands.moveToRung.input),
    defaultValues: { seasonId: context.competition.id, teamId: item.team.id, rung: item.rung },
  });
  const options = listRungItems(context).map((target) => ({
    value: target.rung,
    label: `Rung ${target.rung} (${describeTarget(item, target)})`,
  }));

  const submit = form.handleSubmit(async (input) => {
    if ((await run(input, routeFailureToForm(form))).ok) sheetProps.onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      title="Move to another rung"
      subtitle={item.team.name}
      footer={<Button label="Move" isLoading={isRunning} onPress={submit} />}
    >
      <FormSelectField control={form.control} name="rung" label="New rung" options={options} />
      <IconRow
        icon="information-outline"
        text="Everyone in between shifts by one. Open challenges carry on."
      />
    </Sheet>
  );
}

function describeTarget(moved: RungItem, target: RungItem): string {
  if (target.rung === moved.rung) return 'current';
  return `${target.rung < moved.rung ? 'above' : 'below'} ${target.team.name}`;
}
