import { formatDay } from '@/domain/format/instant';
import type { Match } from '@/domain/matches/match';
import type { WatchContent, WatchMatch, WatchScore } from '@/domain/watch/messages';

import { formatCourt } from './describeMatch';
import { formatOpponent } from './formatOpponent';
import { formatVenueTime } from './formatVenueTime';

const MAX_MATCH_COUNT = 5;

export function buildWatchContent(
  userId: string,
  matches: Match[],
  score: WatchScore | null,
): WatchContent {
  const nextMatches = matches.slice(0, MAX_MATCH_COUNT);
  return { userId, matches: nextMatches.map((match) => buildWatchMatch(match, userId)), score };
}

/** No text is relative to the current time, because the watch may display it for days. */
function buildWatchMatch(match: Match, userId: string): WatchMatch {
  return {
    matchId: match.id,
    startsAt: match.scheduledAt,
    day: formatDay(match.scheduledAt, match.timeZone),
    time: formatVenueTime(match.scheduledAt, match.timeZone),
    court: formatCourt(match),
    opponent: formatOpponent(match, userId),
    eventName: match.eventName,
  };
}
