import { z } from 'zod';

import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';
import { sideSchema } from '@/domain/scoring/scoringRules';

// targets/watch/Messages.swift declares the same constants and fields.

export const PROTOCOL_VERSION = 1;

/** Keeps a request below WatchConnectivity's limit of about 65 kB. */
export const MAX_TAPS_PER_REQUEST = 100;

const watchTapSchema = z.object({
  tapId: idSchema,
  /** The account that was shown when the tap was made. */
  userId: idSchema,
  matchId: idSchema,
  attempt: z.int(),
  /** The side that won the rally, or an undo. */
  action: z.enum([...sideSchema.options, 'undo']),
});
export type WatchTap = z.infer<typeof watchTapSchema>;

/**
 * Watch to phone. `taps` starts at the oldest unacknowledged tap, so requests can be lost, repeated
 * or reordered without reordering the taps. With no taps it only requests a snapshot.
 */
export const watchRequestSchema = z.object({
  version: z.literal(PROTOCOL_VERSION),
  taps: z.array(watchTapSchema).max(MAX_TAPS_PER_REQUEST),
});
export type WatchRequest = z.infer<typeof watchRequestSchema>;

const watchMatchSchema = z.object({
  matchId: idSchema,
  startsAt: timestampSchema,
  day: z.string(),
  time: z.string(),
  court: z.string().nullable(),
  opponent: z.string(),
  eventName: z.string(),
});
export type WatchMatch = z.infer<typeof watchMatchSchema>;

const watchSideSchema = z.object({ side: sideSchema, points: z.int(), isServing: z.boolean() });
export type WatchSide = z.infer<typeof watchSideSchema>;

const watchScoreSchema = z.object({
  matchId: idSchema,
  attempt: z.int(),
  /** The call, or who won the game or the match. */
  headline: z.string(),
  detail: z.string(),
  us: watchSideSchema,
  them: watchSideSchema,
  isInPlay: z.boolean(),
  isScoredElsewhere: z.boolean(),
  canScore: z.boolean(),
  canUndo: z.boolean(),
});
export type WatchScore = z.infer<typeof watchScoreSchema>;

const watchContentSchema = z.object({
  userId: idSchema,
  /** The next match first. */
  matches: z.array(watchMatchSchema),
  /** The first match's score. Null if there is no match or it cannot be scored yet. */
  score: watchScoreSchema.nullable(),
});
export type WatchContent = z.infer<typeof watchContentSchema>;

/** The watch keeps sending a tap until it appears in either list. */
const tapReceiptSchema = z.object({
  savedTapIds: z.array(idSchema),
  rejectedTapIds: z.array(idSchema),
});
export type TapReceipt = z.infer<typeof tapReceiptSchema>;

export const EMPTY_RECEIPT: TapReceipt = { savedTapIds: [], rejectedTapIds: [] };

/** Phone to watch. Each snapshot replaces the previous one. */
export const watchSnapshotSchema = z.object({
  version: z.literal(PROTOCOL_VERSION),
  /** `revision` orders the snapshots that share a `launchId`, so no clock is involved. */
  launchId: idSchema,
  revision: z.int(),
  /** Null while nobody is signed in. */
  content: watchContentSchema.nullable(),
  receipt: tapReceiptSchema,
});
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;
