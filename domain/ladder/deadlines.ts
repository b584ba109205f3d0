import { DAY_MS } from '@/domain/core/durations';
import type { Match } from '@/domain/matches/match';
import { getOppositeSide, type Side } from '@/domain/scoring/scoringRules';

import type { Challenge } from './challenge';

/** A later proposal cannot win by forfeit, because the other side had too little time to answer. */
const MIN_RESPONSE_MS = DAY_MS;

/** The time to enter a result after a match's start, even beyond the challenge's deadline. */
const RESULT_GRACE_MS = DAY_MS;

type DueAction =
  | { type: 'remind' }
  | { type: 'defer'; dueAt: number }
  | { type: 'forfeit'; side: Side; note: string }
  | { type: 'expire' };

/** Decides what happens to a challenge whose `dueAt` has come. `match` is its match, if any. */
export function getDueAction(
  { isAccepted, proposal, deadline }: Challenge,
  match: Pick<Match, 'status' | 'scheduledAt'> | null,
  now: number,
): DueAction {
  // A started match is examined again later, because an organizer can still clear its score.
  if (match && match.status !== 'scheduled') return { type: 'defer', dueAt: now + RESULT_GRACE_MS };
  if (now < deadline) return { type: 'remind' };

  if (match) {
    const dueAt = match.scheduledAt + RESULT_GRACE_MS;
    return dueAt > now ? { type: 'defer', dueAt } : { type: 'expire' };
  }
  if (!isAccepted) return { type: 'forfeit', side: 'B', note: 'The challenge wasn’t answered.' };
  if (proposal && deadline - proposal.proposedAt >= MIN_RESPONSE_MS) {
    const side = getOppositeSide(proposal.side);
    return { type: 'forfeit', side, note: 'The suggested time wasn’t answered.' };
  }
  return { type: 'expire' };
}
