import type { Match } from '@/domain/matches/match';
import type { MatchAction } from '@/domain/results/matchActions';
import { getGames } from '@/domain/scoring/scoreState';
import { useLiveScore } from '@/hooks/useLiveScore';

import { DisputeSheet } from './DisputeSheet';
import { EnterResultSheet } from './EnterResultSheet';
import { FinalResultSheet } from './FinalResultSheet';

interface MatchActionSheetsProps {
  match: Match;
  openAction: MatchAction | null;
  onClose(): void;
}

/** The form of each match action that has one. */
export function MatchActionSheets({ match, openAction, onClose }: MatchActionSheetsProps) {
  const liveGames = getGames(useLiveScore(match).state);
  const getSheetProps = (...actions: MatchAction[]) => ({
    match,
    onClose,
    isOpen: openAction !== null && actions.includes(openAction),
  });

  return (
    <>
      <EnterResultSheet {...getSheetProps('submit', 'resubmit')} liveGames={liveGames} />
      <EnterResultSheet
        {...getSheetProps('report_concession')}
        liveGames={liveGames}
        initialEnding={liveGames.length > 0 ? 'retirement' : 'forfeit'}
      />
      <DisputeSheet {...getSheetProps('dispute')} />
      <FinalResultSheet {...getSheetProps('set_final', 'correct')} />
      <FinalResultSheet {...getSheetProps('record_concession')} initialEnding="forfeit" />
    </>
  );
}
