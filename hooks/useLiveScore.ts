import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import type { Match } from '@/domain/matches/match';
import { createIncrementalFold } from '@/domain/scoring/createIncrementalFold';
import { getScoringFormat, type ScoreState, type ScoringFormat } from '@/domain/scoring/scoreState';
import { getScoringView, type ScoringView } from '@/domain/scoring/scoringView';
import { getDeviceSequences } from '@/services/scoreSync/matchQueue';
import { selectIsOutboxRestored, selectQueue, type OutboxState } from '@/slices/outboxSlice';
import { useSequences } from '@/slices/scoringApi';

export interface LiveScoreResult {
  match: Match;
  format: ScoringFormat;
  view: ScoringView;
  state: ScoreState;
  /** False until this device's unsent points have been restored from storage. */
  isReady: boolean;
  /** True once the server has sent the match's sequences. */
  isSynced: boolean;
}

/** Follows the match's sequences directly, merged with this device's unsent points. */
export function useLiveScore(match: Match): LiveScoreResult {
  const { data: serverSequences, isSynced } = useSequences(match.id);
  const isReady = useSelector(selectIsOutboxRestored);
  const deviceSequences = useSelector(
    (rootState: { outbox: OutboxState }) => getDeviceSequences(selectQueue(rootState, match.id)),
    shallowEqual,
  );
  const [foldEntries] = useState(createIncrementalFold);

  return useMemo(() => {
    const format = getScoringFormat(match);
    const view = getScoringView(match, serverSequences ?? [], deviceSequences);
    return { match, format, view, state: foldEntries(view.entries, format), isReady, isSynced };
  }, [match, serverSequences, deviceSequences, isReady, isSynced, foldEntries]);
}
