import { useFormContext, useWatch } from 'react-hook-form';

import { FormStepperField, FormSwitchField } from '@/components/ui/form/boundFields';
import { LIMITS } from '@/domain/core/limits';
import { divisionSchema } from '@/domain/events/competition';
import { suggestDivisionName } from '@/domain/events/defaultSettings';
import { MIN_POOL_SIZE, type DivisionSettings } from '@/domain/events/tournamentSettings';

import { CapacityField, SkillRangeFields, TeamFormatField } from './EntryFields';
import { FeeFields } from './FeeFields';
import { FormSection } from './FormLayout';
import { ScoringFields } from './ScoringFields';
import { SuggestedNameField } from './SuggestedNameField';

export function DivisionFields({ ownerId }: { ownerId: string }) {
  const { control } = useFormContext<DivisionSettings>();
  const [teamFormat, skillMin, skillMax, poolSize] = useWatch({
    control,
    name: ['teamFormat', 'skillMin', 'skillMax', 'poolSize'],
  });

  return (
    <>
      <TeamFormatField teamFormats={divisionSchema.shape.format.options} />
      <SkillRangeFields />
      <SuggestedNameField
        name="name"
        label="Division name"
        suggestion={suggestDivisionName({ teamFormat, skillMin, skillMax })}
      />
      <CapacityField />
      <FeeFields ownerId={ownerId} />
      <FormSection title="Pool play">
        <FormStepperField
          control={control}
          name="poolSize"
          label="Pool size"
          min={MIN_POOL_SIZE}
          max={LIMITS.teamsPerRoundRobin}
        />
        <FormStepperField
          control={control}
          name="advancePerPool"
          label="Advance from each pool"
          min={1}
          max={poolSize}
        />
        <ScoringFields name="scoringRules" />
      </FormSection>
      <FormSection title="Bracket">
        <ScoringFields name="eliminationScoringRules" />
        <FormSwitchField
          control={control}
          name="hasBronzeMatch"
          label="Bronze match"
          hint="The losing semifinalists play for third place."
        />
      </FormSection>
    </>
  );
}
