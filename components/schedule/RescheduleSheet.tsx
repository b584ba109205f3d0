import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { IconRow } from '@/components/ui/IconRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { SportEvent } from '@/domain/events/event';
import { formatMatchTitle } from '@/domain/results/describeResult';
import { scheduleCommands } from '@/domain/schedule/commands';
import { getSlotInput } from '@/domain/schedule/matchTimes';
import { useCommand } from '@/hooks/useCommand';
import { useSettingsForm } from '@/hooks/useSettingsForm';
import { routeFailureToForm } from '@/lib/routeFailureToForm';
import { showSuccessToast } from '@/lib/toast';

import type { MatchSheetProps } from './matchSheetProps';
import { SlotFields } from './SlotFields';

export function RescheduleSheet({
  match,
  event,
  ...sheetProps
}: MatchSheetProps & { event: SportEvent }) {
  const { run, isRunning } = useCommand(scheduleCommands.rescheduleMatch);
  const form = useSettingsForm(scheduleCommands.rescheduleMatch.input, getSlotInput(match));

  const save = form.handleSubmit(async (input) => {
    if (!(await run(input, routeFailureToForm(form))).ok) return;
    showSuccessToast('Match saved.');
    sheetProps.onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      title="Move this match"
      subtitle={formatMatchTitle(match)}
      footer={<Button label="Save" isLoading={isRunning} onPress={save} />}
    >
      <FormProvider {...form}>
        <SlotFields event={event} />
      </FormProvider>
      {match.published && <IconRow icon="bell-outline" text="We’ll tell the players." />}
    </Sheet>
  );
}
