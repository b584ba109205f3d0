import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { MINUTE_MS } from '@/domain/core/durations';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';

export const GUESS_WINDOW_MS = 10 * MINUTE_MS;

const failedGuessSchema = z.object({ id: idSchema, failedAt: timestampSchema });
export type FailedGuess = z.infer<typeof failedGuessSchema>;

/** Keyed by user id. A TTL policy on `expiresAt` removes the documents. Server-only. */
export const inviteGuessLogCollection = defineCollection(
  'inviteGuessLogs',
  z.object({ failedGuesses: z.array(failedGuessSchema), expiresAt: z.date() }),
);

/** Returns the guesses inside the sliding window that ends at `now`. */
export function getRecentGuesses(failedGuesses: FailedGuess[], now: number): FailedGuess[] {
  return failedGuesses.filter(({ failedAt }) => now - failedAt < GUESS_WINDOW_MS);
}

/** Returns the time until the next guess is allowed, or 0 if one is allowed at `now`. */
export function getLockoutMs(failedGuesses: FailedGuess[], now: number): number {
  const recentGuesses = getRecentGuesses(failedGuesses, now);
  if (recentGuesses.length < LIMITS.failedInviteCodeAttempts) return 0;
  return Math.min(...recentGuesses.map(({ failedAt }) => failedAt)) + GUESS_WINDOW_MS - now;
}
