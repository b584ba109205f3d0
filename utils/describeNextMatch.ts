import type { Match } from '@/domain/matches/match';
import { isOverdue } from '@/domain/tournaments/courtBoard';

import { formatVenueTime } from './formatVenueTime';

/** The caption of a waiting `match` on the card of `court`, which may not be its planned court. */
export function describeNextMatch(
  match: Match,
  { court, isMine, now }: { court: number; isMine: boolean; now: number },
): string {
  const time = formatVenueTime(match.scheduledAt, match.timeZone);
  if (match.court !== court) return `Ready, from Court ${match.court} at ${time}`;
  const subject = isMine ? 'You’re next' : 'Next';
  return isOverdue(match, now) ? `${subject}, was due ${time}` : `${subject} at ${time}`;
}
