import sortBy from 'lodash/sortBy';

import { HOUR_MS } from '@/domain/core/durations';

import type { Match } from './match';

/** A match still unfinished this long after its start time is treated as abandoned. */
const ABANDONED_AFTER_MS = 12 * HOUR_MS;

/** Returns the matches with no result yet: any in play, then the rest by time, abandoned last. */
export function listMatchesToPlay(matches: Match[], now: number): Match[] {
  return sortBy(matches.filter(isAwaitingResult), [
    (match) => now - match.scheduledAt > ABANDONED_AFTER_MS,
    (match) => match.status === 'scheduled',
    'scheduledAt',
  ]);
}

function isAwaitingResult({ status, submissions }: Match): boolean {
  // Play continues during a dispute between point sequences.
  const isDisputedInPlay = status === 'disputed' && submissions.length === 0;
  return status === 'scheduled' || status === 'live' || isDisputedInPlay;
}
