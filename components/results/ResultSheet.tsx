import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { bindField } from '@/components/ui/form/bindField';
import {
  FormOptionCardsField,
  FormSegmentedField,
  FormTextField,
} from '@/components/ui/form/boundFields';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { Match } from '@/domain/matches/match';
import type { MatchResult } from '@/domain/results/matchResult';
import {
  getResultFormValues,
  type ResultFormOutput,
  type ResultFormSchema,
  type ResultFormValues,
} from '@/domain/results/resultForm';
import { formatScoringRules } from '@/domain/scoring/describeScore';
import { SIDES } from '@/domain/scoring/scoringRules';

import { GameScoresField } from './GameScoresField';

const FormGameScoresField = bindField(GameScoresField);

const ENDING_OPTIONS = [
  { value: 'played', label: 'Played' },
  { value: 'retirement', label: 'Retired' },
  { value: 'forfeit', label: 'Forfeit' },
];

export interface MatchSheetProps {
  match: Match;
  isOpen: boolean;
  onClose(): void;
  /** Overrides the ending that the form opens on. */
  initialEnding?: ResultFormValues['ending'];
}

interface ResultSheetProps<Result> extends MatchSheetProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  schema: ResultFormSchema<Result>;
  initialResult: MatchResult;
  hasNote?: boolean;
  hasDoubleForfeit?: boolean;
  /** Returns whether the result was accepted, which closes the sheet. */
  onSubmit(output: ResultFormOutput<Result>): boolean | Promise<boolean>;
}

/** The form for a result. Its state lives outside the sheet, so closing it loses nothing typed. */
export function ResultSheet<Result>({
  match,
  submitLabel,
  schema,
  initialResult,
  initialEnding,
  hasNote = false,
  hasDoubleForfeit = false,
  onSubmit,
  ...sheetProps
}: ResultSheetProps<Result>) {
  const initialValues = getResultFormValues(initialResult, match);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    values: { ...initialValues, ending: initialEnding ?? initialValues.ending },
    resetOptions: { keepDirtyValues: true },
  });
  const ending = useWatch({ control, name: 'ending' });

  const submitForm = handleSubmit(async (output) => {
    if (!(await onSubmit(output))) return;
    sheetProps.onClose();
    reset(undefined, { keepValues: true, keepDirtyValues: false });
  });

  const sideOptions = [
    ...SIDES.map((side) => ({ value: side, label: match.lineups[side].name })),
    ...(hasDoubleForfeit && ending === 'forfeit' ? [{ value: 'both', label: 'Both sides' }] : []),
  ];

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <FormSegmentedField
        control={control}
        name="ending"
        label="How it ended"
        isLabelHidden
        options={ENDING_OPTIONS}
      />
      {ending !== 'played' && (
        <FormOptionCardsField
          control={control}
          name="concedingSide"
          label={ending === 'forfeit' ? 'Who forfeited?' : 'Who had to stop?'}
          hint={ending === 'forfeit' ? 'A forfeit is a loss, with no games or points.' : null}
          options={sideOptions}
        />
      )}
      {ending !== 'forfeit' && (
        <FormGameScoresField
          control={control}
          name="games"
          label="Score"
          lineups={match.lineups}
          hint={
            ending === 'retirement'
              ? 'Enter the score when play stopped. The other side is given the win.'
              : formatScoringRules(match)
          }
        />
      )}
      {hasNote && (
        <FormTextField
          control={control}
          name="note"
          label="Note (optional)"
          hint="It is kept in the match’s score history."
          multiline
        />
      )}
    </Sheet>
  );
}
