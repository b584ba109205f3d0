import type { PropsWithChildren } from 'react';

import type { Match } from '@/domain/matches/match';
import { useLiveScore } from '@/hooks/useLiveScore';
import { useValueAfterFrame } from '@/hooks/useValueAfterFrame';

import { DeferredScoreContext, ScoreboardContext } from './ScoreboardContext';

export function ScoreProvider({ match, children }: PropsWithChildren<{ match: Match }>) {
  const score = useLiveScore(match);
  const deferredScore = useValueAfterFrame(score);
  return (
    <ScoreboardContext value={score}>
      <DeferredScoreContext value={deferredScore}>{children}</DeferredScoreContext>
    </ScoreboardContext>
  );
}
