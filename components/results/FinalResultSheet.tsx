import { isSettled } from '@/domain/matches/match';
import type { MatchResult } from '@/domain/results/matchResult';
import { getShownResult } from '@/domain/results/matchTransitions';
import { createResultFormSchema } from '@/domain/results/resultForm';
import { useOrganizerResults } from '@/hooks/useOrganizerResults';

import { ResultSheet, type MatchSheetProps } from './ResultSheet';

interface FinalResultSheetProps extends MatchSheetProps {
  /** Defaults to the result that the match shows. */
  initialResult?: MatchResult;
}

/** Lets an organizer set or correct the final result. */
export function FinalResultSheet({ initialResult, ...sheetProps }: FinalResultSheetProps) {
  const { match } = sheetProps;
  const { saveFinal } = useOrganizerResults(match);
  return (
    <ResultSheet
      {...sheetProps}
      title={isSettled(match) ? 'Correct the score' : 'Set the final score'}
      subtitle="It counts at once, and we’ll tell both sides."
      submitLabel="Save final score"
      schema={createResultFormSchema(match)}
      initialResult={initialResult ?? getShownResult(match)}
      hasNote
      hasDoubleForfeit
      onSubmit={({ result, note }) => saveFinal(result, note)}
    />
  );
}
