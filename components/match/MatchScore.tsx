import { LiveScore } from '@/components/scoring/LiveScore';
import { isSettled, type Match } from '@/domain/matches/match';
import { getShownResult } from '@/domain/results/matchTransitions';
import { useLiveScore } from '@/hooks/useLiveScore';
import { usePlayerResults } from '@/hooks/usePlayerResults';

import { ResultHero, UnplayedMatchHero } from './MatchHero';

/** The hero of the Match page: the result if there is one, else the live score, else the time. */
export function MatchScore({ match }: { match: Match }) {
  const { queuedResult } = usePlayerResults(match);
  const { view } = useLiveScore(match);

  if (match.isCancelled) return <UnplayedMatchHero match={match} />;
  if (queuedResult && !isSettled(match)) {
    return <ResultHero match={match} result={queuedResult} isQueued />;
  }
  if (isSettled(match) || match.submissions.length > 0) {
    return <ResultHero match={match} result={getShownResult(match)} />;
  }
  const hasStarted = match.status !== 'scheduled' || view.scorer !== 'nobody';
  return hasStarted ? <LiveScore match={match} /> : <UnplayedMatchHero match={match} />;
}
