import type { MatchAction } from '@/domain/results/matchActions';
import { getGames } from '@/domain/scoring/scoreState';
import { useLiveScore } from '@/hooks/useLiveScore';

import { DisputeSheet } from './DisputeSheet';
import { EnterResultSheet } from './EnterResultSheet';
import { FinalResultSheet } from './FinalResultSheet';
import type { MatchSheetProps } from './ResultSheet';

export type FormAction = Exclude<MatchAction, 'keep_score' | 'confirm' | 'accept' | 'void'>;

/** The form of a match action. */
export function MatchActionSheet({
  action,
  ...sheetProps
}: MatchSheetProps & { action: FormAction }) {
  const liveGames = getGames(useLiveScore(sheetProps.match).state);
  const likelyConcession = liveGames.length > 0 ? 'retirement' : 'forfeit';

  switch (action) {
    case 'submit':
    case 'submit_live_score':
    case 'resubmit':
      return <EnterResultSheet {...sheetProps} liveGames={liveGames} />;
    case 'report_concession':
      return (
        <EnterResultSheet {...sheetProps} liveGames={liveGames} initialEnding={likelyConcession} />
      );
    case 'dispute':
      return <DisputeSheet {...sheetProps} />;
    case 'set_final':
    case 'correct':
      return <FinalResultSheet {...sheetProps} />;
    case 'record_concession':
      return <FinalResultSheet {...sheetProps} initialEnding={likelyConcession} />;
  }
}
