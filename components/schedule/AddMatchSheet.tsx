import sortBy from 'lodash/sortBy';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormNumberField, FormSelectField } from '@/components/ui/form/boundFields';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { TeamFormat } from '@/domain/events/competition';
import { getConfirmedTeams } from '@/domain/roster/roster';
import { scheduleCommands, type SlotInput } from '@/domain/schedule/commands';
import type { RosterScope } from '@/domain/schedule/plannedMatch';
import { suggestSlot, suggestSlotAfter } from '@/domain/schedule/suggestSlot';
import { useCommand } from '@/hooks/useCommand';
import type { SheetState } from '@/hooks/useFormSheet';
import { useNow } from '@/hooks/useNow';
import { useSettingsForm } from '@/hooks/useSettingsForm';
import { routeFailureToForm } from '@/lib/routeFailureToForm';
import { showSuccessToast } from '@/lib/toast';

import { SlotFields } from './SlotFields';

const SIDE_FIELDS = ['sideA', 'sideB'] as const;

const SIDE_LABELS: Record<TeamFormat, { sideA: string[]; sideB: string[] }> = {
  singles: { sideA: ['Player'], sideB: ['Opponent'] },
  doubles: { sideA: ['Team'], sideB: ['Opponent'] },
  shuffle: { sideA: ['Player', 'Partner'], sideB: ['Opponent', 'Opponent’s partner'] },
};

interface AddMatchSheetProps extends RosterScope, SheetState {
  /** When the last match of the draft ends. The suggested slot follows it. */
  draftEndsAt?: number;
}

export function AddMatchSheet({
  event,
  competition: season,
  roster,
  draftEndsAt = 0,
  ...sheetProps
}: AddMatchSheetProps) {
  const scope = { event, competition: season };
  const earliestStart = Math.max(useNow(), draftEndsAt);
  const labels = SIDE_LABELS[season.teamFormat];
  const emptySides = { sideA: labels.sideA.map(() => ''), sideB: labels.sideB.map(() => '') };
  const { run, isRunning } = useCommand(scheduleCommands.addMatch);
  const form = useSettingsForm(scheduleCommands.addMatch.input, {
    ...emptySides,
    ...suggestSlot(scope, earliestStart),
    seasonId: season.id,
    round: 1,
  });
  const teamOptions = sortBy(getConfirmedTeams(roster), 'name').map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  const createSubmitHandler = (onAdded: (slot: SlotInput) => void) =>
    form.handleSubmit(async (input) => {
      if (!(await run(input, routeFailureToForm(form))).ok) return;
      showSuccessToast('Added to the draft.');
      onAdded(input);
    });

  function prepareNextMatch(slot: SlotInput) {
    form.reset({ ...form.getValues(), ...emptySides, ...suggestSlotAfter(scope, slot) });
  }

  return (
    <Sheet
      {...sheetProps}
      title="Add a match"
      footer={
        <>
          <Button
            label="Add match"
            isLoading={isRunning}
            onPress={createSubmitHandler(sheetProps.onClose)}
          />
          <Button
            label="Add and start another"
            variant="text"
            size="small"
            isDisabled={isRunning}
            onPress={createSubmitHandler(prepareNextMatch)}
          />
        </>
      }
    >
      {SIDE_FIELDS.flatMap((sideField) =>
        labels[sideField].map((label, index) => (
          <FormSelectField
            key={label}
            control={form.control}
            name={`${sideField}.${index}`}
            label={label}
            options={teamOptions}
          />
        )),
      )}
      <FormProvider {...form}>
        <SlotFields event={event} />
      </FormProvider>
      <FormNumberField control={form.control} name="round" label="Round" />
    </Sheet>
  );
}
