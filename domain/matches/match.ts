import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';
import { concessionSchema, matchResultSchema } from '@/domain/results/matchResult';
import { playerSchema } from '@/domain/roster/team';
import {
  gameSchema,
  scoringRulesSchema,
  SIDES,
  sideSchema,
  type Side,
} from '@/domain/scoring/scoringRules';

const matchStatusSchema = z.enum([
  'scheduled',
  'live',
  'submitted',
  'confirmed',
  'disputed',
  'final',
  'forfeit',
]);
export type MatchStatus = z.infer<typeof matchStatusSchema>;

/** Who plays for one side. An undecided bracket side has no players and a descriptive `name`. */
const lineupSchema = z.object({
  name: z.string(),
  /** True when `name` is derived from the players' names and follows them. */
  hasGeneratedName: z.boolean(),
  players: z.array(playerSchema.pick({ id: true, displayName: true })),
});
export type Lineup = z.infer<typeof lineupSchema>;

const scoreSubmissionSchema = matchResultSchema.extend({
  id: idSchema,
  submittedBy: idSchema,
  side: sideSchema,
  createdAt: timestampSchema,
  /** The end of the other side's time to confirm or dispute. */
  respondBy: timestampSchema,
});
export type ScoreSubmission = z.infer<typeof scoreSubmissionSchema>;

const resultLogEntrySchema = z.object({
  /** Counts from 1, and keeps counting after the oldest entries are dropped. */
  number: z.int(),
  action: z.enum([
    'submitted',
    'confirmed',
    'disputed',
    'auto_confirmed',
    'organizer_confirmed',
    'recorded',
    'corrected',
    'voided',
  ]),
  /** Null when a timed rule acted. */
  actorId: idSchema.nullable(),
  result: matchResultSchema.nullable(),
  note: z.string(),
  createdAt: timestampSchema,
});
export type ResultLogEntry = z.infer<typeof resultLogEntrySchema>;

export const matchSchema = scoringRulesSchema.extend({
  id: idSchema,
  eventId: idSchema,
  competitionId: idSchema,
  seasonId: idSchema.nullable(),
  divisionId: idSchema.nullable(),
  eventName: z.string(),
  competitionName: z.string(),
  timeZone: z.string(),

  stage: z.enum(['league', 'pool', 'elimination']),
  round: z.int(),
  /** Display text for the round, such as "Round 4", "Pool B" or "Semifinal". */
  roundLabel: z.string(),
  poolLabel: z.string().nullable(),
  bracketSlot: z.int().nullable(),

  /** Team ids. Null for an undecided bracket side, and in a shuffle, whose sides are line-ups. */
  sideA: idSchema.nullable(),
  sideB: idSchema.nullable(),
  lineups: z.object({ A: lineupSchema, B: lineupSchema }),
  /** The ids in both line-ups. */
  playerIds: z.array(idSchema),

  published: z.boolean(),
  court: z.int().nullable(),
  scheduledAt: timestampSchema,
  durationMinutes: z.int(),
  /** What the latest edit after publication changed. */
  lastChange: z.enum(['court', 'time']).nullable(),
  /** True once the players have been reminded of the current `scheduledAt`. */
  isReminded: z.boolean(),

  status: matchStatusSchema,
  /** The live, submitted or final score. A game's number is its index plus one. */
  gameScores: z.array(gameSchema),
  /** Belongs to the submitted or final result in `gameScores`. */
  concession: concessionSchema.nullable(),
  /** At most one per side, oldest first. */
  submissions: z.array(scoreSubmissionSchema),
  /** The player who tapped Dispute. Only an organizer can settle the match after that. */
  disputedBy: idSchema.nullable(),
  hasSequenceConflict: z.boolean(),
  /** Set only while the status is `submitted`. */
  autoConfirmAt: timestampSchema.nullable(),
  winnerSide: sideSchema.nullable(),
  winnerTeamId: idSchema.nullable(),
  settledAt: timestampSchema.nullable(),
  resultLog: z.array(resultLogEntrySchema),
  /** Starts at 1 and increments on each void. Point sequences of earlier attempts are obsolete. */
  attempt: z.int(),
  /** True if the competition was archived or cancelled before the match was settled. */
  isCancelled: z.boolean(),
});
export type Match = z.infer<typeof matchSchema>;

export const matchCollection = defineCollection('matches', matchSchema);

export const SETTLED_STATUSES: MatchStatus[] = ['final', 'forfeit'];

/** Play has started or finished, but the result is not final. */
export const STARTED_STATUSES: MatchStatus[] = ['live', 'submitted', 'disputed'];

export const UNSETTLED_STATUSES: MatchStatus[] = ['scheduled', ...STARTED_STATUSES];

export function isSettled(match: Pick<Match, 'status'>): boolean {
  return SETTLED_STATUSES.includes(match.status);
}

export function findPlayerSide(match: Pick<Match, 'lineups'>, playerId: string): Side | null {
  const hasPlayer = (side: Side) => match.lineups[side].players.some(({ id }) => id === playerId);
  return SIDES.find(hasPlayer) ?? null;
}

export function getSideTeamId(match: Pick<Match, 'sideA' | 'sideB'>, side: Side): string | null {
  return side === 'A' ? match.sideA : match.sideB;
}

/** False while a bracket side is undecided. */
export function hasBothLineups(match: Pick<Match, 'lineups'>): boolean {
  return SIDES.every((side) => match.lineups[side].players.length > 0);
}

export function findSubmission(
  match: Pick<Match, 'submissions'>,
  side: Side,
): ScoreSubmission | null {
  return match.submissions.find((submission) => submission.side === side) ?? null;
}

/** The result fields of a match that has not started. */
export const UNPLAYED_FIELDS = {
  status: 'scheduled',
  gameScores: [],
  concession: null,
  submissions: [],
  disputedBy: null,
  hasSequenceConflict: false,
  autoConfirmAt: null,
  winnerSide: null,
  winnerTeamId: null,
  settledAt: null,
} satisfies Partial<Match>;
