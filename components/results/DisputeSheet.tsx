import { createDisputeFormSchema } from '@/domain/results/resultForm';
import { usePlayerResults } from '@/hooks/usePlayerResults';

import { ResultSheet, type MatchSheetProps } from './ResultSheet';

export function DisputeSheet(sheetProps: MatchSheetProps) {
  const { match } = sheetProps;
  const { queueDispute } = usePlayerResults(match);
  return (
    <ResultSheet
      {...sheetProps}
      title="Dispute this score"
      subtitle="The organizer will decide. Add the score as you remember it, if you can."
      submitLabel="Send dispute"
      schema={createDisputeFormSchema(match)}
      initialResult={{ games: [], concession: null }}
      hasNote
      onSubmit={({ result, note }) => {
        queueDispute(result, note);
        return true;
      }}
    />
  );
}
