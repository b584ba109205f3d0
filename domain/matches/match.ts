import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';
import { playerSchema } from '@/domain/roster/team';
import {
  gameSchema,
  scoringRulesSchema,
  SIDES,
  sideSchema,
  type Side,
} from '@/domain/scoring/scoringRules';

export const matchStatusSchema = z.enum([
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
export const lineupSchema = z.object({
  name: z.string(),
  /** True when `name` is derived from the players' names and follows them. */
  hasGeneratedName: z.boolean(),
  players: z.array(playerSchema.pick({ id: true, displayName: true })),
});
export type Lineup = z.infer<typeof lineupSchema>;

export const scoreSubmissionSchema = z.object({
  id: idSchema,
  submittedBy: idSchema,
  side: sideSchema,
  games: z.array(gameSchema),
  createdAt: timestampSchema,
});
export type ScoreSubmission = z.infer<typeof scoreSubmissionSchema>;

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

  status: matchStatusSchema,
  /** The live, submitted or final score. A game's number is its index plus one. */
  gameScores: z.array(gameSchema),
  submissions: z.array(scoreSubmissionSchema),
  winnerSide: sideSchema.nullable(),
  winnerTeamId: idSchema.nullable(),
  settledAt: timestampSchema.nullable(),
});
export type Match = z.infer<typeof matchSchema>;

export const matchCollection = defineCollection('matches', matchSchema);

export const SETTLED_STATUSES: MatchStatus[] = ['final', 'forfeit'];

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
