import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormSelectField, FormSwitchField, FormTextField } from '@/components/ui/form/boundFields';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { formatDay } from '@/domain/format/instant';
import { formatMatchTitle } from '@/domain/results/describeResult';
import { scheduleCommands } from '@/domain/schedule/commands';
import { useCommand } from '@/hooks/useCommand';
import { routeFailureToForm } from '@/lib/routeFailureToForm';
import { showSuccessToast } from '@/lib/toast';
import { formatMatchCount } from '@/utils/describePreview';

import { listPlayerOptions } from './listPlayerOptions';
import type { MatchSheetProps } from './matchSheetProps';

const EMPTY_SUBSTITUTES = {
  user: { type: 'user', username: '' },
  guest: { type: 'guest', name: '' },
} as const;

const SUBSTITUTE_TYPE_OPTIONS = [
  { value: 'user', label: 'On Dinkwell' },
  { value: 'guest', label: 'A guest' },
] as const;

interface SubstituteSheetProps extends MatchSheetProps {
  playerId?: string;
  isForWholeDay?: boolean;
}

export function SubstituteSheet({
  match,
  playerId = '',
  isForWholeDay = false,
  isOpen,
  onClose,
}: SubstituteSheetProps) {
  const { run, isRunning } = useCommand(scheduleCommands.setSubstitute);
  const form = useForm({
    resolver: zodResolver(scheduleCommands.setSubstitute.input),
    defaultValues: {
      matchId: match.id,
      playerId,
      substitute: EMPTY_SUBSTITUTES.user,
      isForWholeDay,
    },
  });
  const { control } = form;
  const substituteType = useWatch({ control, name: 'substitute.type' });

  const save = form.handleSubmit(async (input) => {
    const outcome = await run(input, routeFailureToForm(form));
    if (!outcome.ok) return;
    showSuccessToast(`Substitute set for ${formatMatchCount(outcome.output.matchCount)}.`);
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Bring in a substitute"
      subtitle={formatMatchTitle(match)}
      footer={<Button label="Save substitute" isLoading={isRunning} onPress={save} />}
    >
      <FormSelectField
        control={control}
        name="playerId"
        label="In place of"
        options={listPlayerOptions(match)}
      />
      <SegmentedField
        label="The substitute is"
        options={SUBSTITUTE_TYPE_OPTIONS}
        value={substituteType}
        onChange={(type) =>
          form.reset({ ...form.getValues(), substitute: EMPTY_SUBSTITUTES[type] })
        }
      />
      {substituteType === 'user' ? (
        <FormTextField
          key="user"
          control={control}
          name="substitute.username"
          kind="username"
          icon="at"
          label="Username"
          onSubmitEditing={save}
        />
      ) : (
        <FormTextField
          key="guest"
          control={control}
          name="substitute.name"
          kind="name"
          label="Guest’s name"
          onSubmitEditing={save}
        />
      )}
      <FormSwitchField
        control={control}
        name="isForWholeDay"
        label="For the whole day"
        hint={`All of that player’s matches on ${formatDay(match.scheduledAt, match.timeZone)}`}
      />
    </Sheet>
  );
}
