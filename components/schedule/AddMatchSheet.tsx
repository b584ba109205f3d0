import { zodResolver } from '@hookform/resolvers/zod';
import sortBy from 'lodash/sortBy';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormNumberField, FormSelectField } from '@/components/ui/form/boundFields';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { TeamFormat } from '@/domain/events/competition';
import { listPlayingDates } from '@/domain/events/playingDates';
import { getVenueDate } from '@/domain/events/venueTime';
import { getConfirmedTeams } from '@/domain/roster/roster';
import { scheduleCommands, type SlotInput } from '@/domain/schedule/commands';
import type { RosterScope } from '@/domain/schedule/plannedMatch';
import { useCommand } from '@/hooks/useCommand';
import type { SheetState } from '@/hooks/useFormSheet';
import { useNow } from '@/hooks/useNow';
import { routeFailureToForm } from '@/lib/routeFailureToForm';
import { showSuccessToast } from '@/lib/toast';

import { SlotFields } from './SlotFields';

const SIDE_FIELDS = ['sideA', 'sideB'] as const;

const SIDE_LABELS: Record<TeamFormat, { sideA: string[]; sideB: string[] }> = {
  singles: { sideA: ['Player'], sideB: ['Opponent'] },
  doubles: { sideA: ['Team'], sideB: ['Opponent'] },
  shuffle: { sideA: ['Player', 'Partner'], sideB: ['Opponent', 'Opponent’s partner'] },
};

export function AddMatchSheet({
  event,
  competition: season,
  roster,
  ...sheetProps
}: RosterScope & SheetState) {
  const today = getVenueDate(useNow(), event.timeZone);
  const labels = SIDE_LABELS[season.teamFormat];
  const emptySides = { sideA: labels.sideA.map(() => ''), sideB: labels.sideB.map(() => '') };
  const { run, isRunning } = useCommand(scheduleCommands.addMatch);
  const form = useForm({
    resolver: zodResolver(scheduleCommands.addMatch.input),
    defaultValues: {
      ...emptySides,
      seasonId: season.id,
      date: listPlayingDates(season).find((date) => date >= today) ?? today,
      time: season.startTime,
      court: 1,
      round: 1,
    },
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

  function prepareNextMatch({ court }: SlotInput) {
    form.reset({ ...form.getValues(), ...emptySides, court: (court % event.courtCount) + 1 });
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
