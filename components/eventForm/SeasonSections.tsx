import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { FormDateField, FormTimeField, FormWeekdayField } from '@/components/ui/form/boundFields';
import { suggestSeasonName } from '@/domain/events/defaultSettings';
import type { SeasonSettings } from '@/domain/events/leagueSettings';

import { DeadlineFields } from './DeadlineFields';
import { FieldRow, FormSection } from './FormLayout';
import { MinutesField } from './MinutesField';
import { ScoringFields } from './ScoringFields';
import { SkippedDatesField } from './SkippedDatesField';
import { SuggestedNameField } from './SuggestedNameField';

/** A season's name, calendar, deadlines and scoring rules. It suggests none of `usedNames`. */
export function SeasonSections({ usedNames }: { usedNames?: string[] }) {
  const { control } = useFormContext<SeasonSettings>();
  const [format, startDate, feeCents] = useWatch({
    control,
    name: ['format', 'startDate', 'feeCents'],
  });
  const { errors } = useFormState({ control });
  // A ladder ignores the hours, but an invalid one must stay visible to be corrected.
  const showsPlayingTimes = format !== 'ladder' || Boolean(errors.startTime ?? errors.endTime);

  return (
    <>
      <FormSection title="Season">
        <SuggestedNameField
          name="seasonName"
          label="Season name"
          suggestion={startDate ? suggestSeasonName(startDate, usedNames) : null}
        />
        <FieldRow>
          <FormDateField control={control} name="startDate" label="First day" />
          <FormDateField
            control={control}
            name="endDate"
            label="Last day"
            minimumDate={startDate}
          />
        </FieldRow>
        <DeadlineFields
          initialDate={startDate}
          defaultClosingHint="Sign-ups stay open all season."
          hasFee={feeCents !== 0}
        />
      </FormSection>
      {showsPlayingTimes && (
        <FormSection title="When you play">
          <FormWeekdayField control={control} name="playingDays" label="Playing days" />
          <FieldRow>
            <FormTimeField control={control} name="startTime" label="From" />
            <FormTimeField control={control} name="endTime" label="Until" />
          </FieldRow>
          <MinutesField name="slotMinutes" />
          <SkippedDatesField />
        </FormSection>
      )}
      <FormSection title="Scoring">
        <ScoringFields name="scoringRules" />
      </FormSection>
    </>
  );
}
