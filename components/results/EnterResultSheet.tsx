import { findPlayerSide, findSubmission } from '@/domain/matches/match';
import { findSubmissionToConfirm } from '@/domain/results/playerActions';
import { createResultFormSchema } from '@/domain/results/resultForm';
import type { Game } from '@/domain/scoring/scoringRules';
import { usePlayerResults } from '@/hooks/usePlayerResults';
import { useUserId } from '@/hooks/useSession';

import { ResultSheet, type MatchSheetProps } from './ResultSheet';

interface EnterResultSheetProps extends MatchSheetProps {
  /** The score so far, if this device knows a later one than the match holds. */
  liveGames?: Game[];
}

/** Lets a player type the final score, or change the one that their side sent. */
export function EnterResultSheet({ liveGames, ...sheetProps }: EnterResultSheetProps) {
  const { match } = sheetProps;
  const { queuedResult, queueSubmission } = usePlayerResults(match);
  const userId = useUserId();
  const side = findPlayerSide(match, userId);
  const sentResult = queuedResult ?? (side && findSubmission(match, side));

  return (
    <ResultSheet
      {...sheetProps}
      title={sentResult ? 'Change your score' : 'Enter result'}
      subtitle={
        findSubmissionToConfirm(match, userId)
          ? 'The other side has sent a score. If yours matches, it’s final.'
          : 'The other side will be asked to confirm it.'
      }
      submitLabel="Submit result"
      schema={createResultFormSchema(match)}
      initialResult={sentResult ?? { games: liveGames ?? match.gameScores, concession: null }}
      onSubmit={({ result }) => {
        queueSubmission(result);
        return true;
      }}
    />
  );
}
