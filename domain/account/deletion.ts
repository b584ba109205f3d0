import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { DAY_MS } from '@/domain/core/durations';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';
import { isCompetitionReadOnly, type Competition } from '@/domain/events/competition';
import { isLadder, type SportEvent } from '@/domain/events/event';
import { isActivePhase } from '@/domain/events/summarizeEvent';
import type { Match } from '@/domain/matches/match';

export const DELETION_GRACE_DAYS = 7;

/** Measured from the request. It leaves a day for retries within the 30-day commitment. */
export const MAX_PAYOUT_WAIT_MS = 29 * DAY_MS;

/** The progress of one account's deletion, keyed by user id. Server-only. */
const deletionJobSchema = z.object({
  userId: idSchema,
  /** The stage to run next. Only a `requested` job can be cancelled. */
  stage: z.enum(['requested', 'erase', 'withdraw', 'finish']),
  requestedAt: timestampSchema,
  dueAt: timestampSchema,
});
export type DeletionJob = z.infer<typeof deletionJobSchema>;

export const deletionJobCollection = defineCollection('deletionJobs', deletionJobSchema);

export function getDeletionTime(requestedAt: number): number {
  return requestedAt + DELETION_GRACE_DAYS * DAY_MS;
}

type EventOutcome =
  | { type: 'keep' }
  | { type: 'transfer'; successorId: string }
  | { type: 'cancel'; hasFee: boolean };

/** Decides what happens to `event` when the account of `userId` is deleted. */
export function getEventOutcome(event: SportEvent, userId: string): EventOutcome {
  if (event.organizerId !== userId || !isActivePhase(event.summary.phase)) return { type: 'keep' };

  const hasFee = event.summary.competitions.some(({ feeCents }) => feeCents > 0);
  const successorId = event.organizerIds.find((organizerId) => organizerId !== userId);
  return successorId && !hasFee ? { type: 'transfer', successorId } : { type: 'cancel', hasFee };
}

/** A deleted player with nothing left to play stays on the roster, which preserves the ranking. */
export function shouldLeaveRoster(
  { event, competition }: { event: SportEvent; competition: Competition },
  playerMatches: Pick<Match, 'status'>[],
): boolean {
  const hasEnded =
    isCompetitionReadOnly(competition) ||
    competition.status === 'finished' ||
    !isActivePhase(event.summary.phase);
  if (hasEnded) return false;
  if (isLadder(event) || playerMatches.length === 0) return true;
  return playerMatches.some(({ status }) => status === 'scheduled');
}
