import { createContext, useContext, type Context } from 'react';

import type { LiveScoreResult } from '@/hooks/useLiveScore';

/** Lets a point redraw only the parts that show it, and not the screen around them. */
export const ScoreboardContext = createContext<LiveScoreResult | null>(null);

/** The same score in a deferred render, so that the digits do not wait for the other parts. */
export const DeferredScoreContext = createContext<LiveScoreResult | null>(null);

export function useScoreboardScore(): LiveScoreResult {
  return useRequiredScore(ScoreboardContext);
}

/** May be one entry behind, so it must not be submitted. */
export function useDeferredScore(): LiveScoreResult {
  return useRequiredScore(DeferredScoreContext);
}

function useRequiredScore(context: Context<LiveScoreResult | null>): LiveScoreResult {
  const score = useContext(context);
  if (!score) throw new Error('The scoreboard score is only available inside a Scoreboard');
  return score;
}
