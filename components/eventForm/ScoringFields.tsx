import { useFormContext, useWatch } from 'react-hook-form';

import { FormSegmentedField } from '@/components/ui/form/boundFields';
import { scoringRulesSchema, type ScoringRules } from '@/domain/scoring/scoringRules';

type RulesFieldName = 'scoringRules' | 'eliminationScoringRules';

const BEST_OF_OPTIONS = [
  { value: 1, label: 'One game' },
  { value: 3, label: 'Best of 3' },
];

const POINTS_OPTIONS = [...scoringRulesSchema.shape.pointsToWin.values].map((value) => ({
  value,
  label: `To ${value}`,
}));

const SYSTEM_OPTIONS = [
  { value: 'side_out', label: 'Side-out' },
  { value: 'rally', label: 'Rally' },
];

const SYSTEM_HINTS: Record<ScoringRules['scoringSystem'], string> = {
  side_out: 'Only the serving side scores.',
  rally: 'Every rally scores a point.',
};

export function ScoringFields({ name }: { name: RulesFieldName }) {
  const { control } = useFormContext<Record<RulesFieldName, ScoringRules>>();
  const scoringSystem = useWatch({ control, name: `${name}.scoringSystem` });
  return (
    <>
      <FormSegmentedField
        control={control}
        name={`${name}.bestOf`}
        label="Games per match"
        options={BEST_OF_OPTIONS}
      />
      <FormSegmentedField
        control={control}
        name={`${name}.pointsToWin`}
        label="Points, win by 2"
        options={POINTS_OPTIONS}
      />
      <FormSegmentedField
        control={control}
        name={`${name}.scoringSystem`}
        label="Scoring system"
        options={SYSTEM_OPTIONS}
        hint={SYSTEM_HINTS[scoringSystem]}
      />
    </>
  );
}
