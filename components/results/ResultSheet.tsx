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

export function ResultSheet<Result>(props: ResultSheetProps<Result>) {
  const { isOpen, onClose, title, subtitle } = props;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} subtitle={subtitle}>
      <ResultForm {...props} />
    </Sheet>
  );
}

function ResultForm<Result>({
  match,
  submitLabel,
  schema,
  initialResult,
  initialEnding,
  hasNote = false,
  hasDoubleForfeit = false,
  onSubmit,
  onClose,
}: ResultSheetProps<Result>) {
  const initialValues = getResultFormValues(initialResult, match);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...initialValues, ending: initialEnding ?? initialValues.ending },
  });
  const ending = useWatch({ control, name: 'ending' });

  const submitForm = handleSubmit(async (output) => {
    if (await onSubmit(output)) onClose();
  });

  const sideOptions = [
    ...SIDES.map((side) => ({ value: side, label: match.lineups[side].name })),
    ...(hasDoubleForfeit && ending === 'forfeit' ? [{ value: 'both', label: 'Both sides' }] : []),
  ];

  return (
    <>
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
          match={match}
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
          hint="Anyone who can see this match can read it."
          multiline
        />
      )}
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
