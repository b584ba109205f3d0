import { useMemo } from 'react';

import type { Match } from '@/domain/matches/match';
import { applyUnsentScore } from '@/services/scoreSync/applyUnsentScore';

import { useInterruptedQueues } from './useMatchOutbox';

const NO_MATCHES: Match[] = [];

/** Adds this device's unsent points to `matches`. Returns `matches` itself unless sync is interrupted. */
export function useMatchesWithUnsentPoints(matches: Match[] = NO_MATCHES): Match[] {
  const queues = useInterruptedQueues();
  return useMemo(
    () => (queues.length > 0 ? matches.map((match) => applyUnsentScore(match, queues)) : matches),
    [matches, queues],
  );
}
