import { useFormContext, useWatch } from 'react-hook-form';

import { FormDateField, FormTimeField } from '@/components/ui/form/boundFields';
import type { TournamentSettings } from '@/domain/events/tournamentSettings';

import { DeadlineFields } from './DeadlineFields';
import { FieldRow, FormSection } from './FormLayout';
import { MinutesField } from './MinutesField';

export function TournamentDaySection({ divisions }: { divisions: { feeCents: number }[] }) {
  const { control } = useFormContext<TournamentSettings>();
  const date = useWatch({ control, name: 'date' });
  return (
    <FormSection title="Match day">
      <FieldRow>
        <FormDateField control={control} name="date" label="Date" />
        <FormTimeField control={control} name="startTime" label="First match" />
      </FieldRow>
      <MinutesField name="slotMinutes" />
      <MinutesField name="autoConfirmMinutes" />
      <DeadlineFields
        initialDate={date}
        defaultClosingHint="Sign-ups stay open until the first match."
        hasFee={divisions.some(({ feeCents }) => feeCents > 0)}
      />
    </FormSection>
  );
}
