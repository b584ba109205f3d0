import { createContext, useContext } from 'react';

import type { LiveScoreResult } from '@/hooks/useLiveScore';

/** Lets a point redraw only the parts that show it, and not the screen around them. */
export const ScoreboardContext = createContext<LiveScoreResult | null>(null);

export function useScoreboardScore(): LiveScoreResult {
  const score = useContext(ScoreboardContext);
  if (!score) throw new Error('useScoreboardScore requires a ScoreboardContext provider');
  return score;
}
