import { z } from 'zod';

export const sideSchema = z.enum(['A', 'B']);
export type Side = z.infer<typeof sideSchema>;

export const SIDES = sideSchema.options;

export function getOppositeSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

const pointsSchema = z
  .int('Enter the score as a whole number.')
  .min(0, 'A score cannot be negative.')
  .max(2000, 'That score is too high.');

export const gameSchema = z.object({ pointsA: pointsSchema, pointsB: pointsSchema });
export type Game = z.infer<typeof gameSchema>;

export function getPoints(game: Game, side: Side): number {
  return side === 'A' ? game.pointsA : game.pointsB;
}

export const scoringRulesSchema = z.object({
  bestOf: z.literal([1, 3]),
  pointsToWin: z.literal([11, 15, 21]),
  winBy: z.literal(2),
  scoringSystem: z.enum(['side_out', 'rally']),
});
export type ScoringRules = z.infer<typeof scoringRulesSchema>;

export const DEFAULT_SCORING_RULES: ScoringRules = {
  bestOf: 1,
  pointsToWin: 11,
  winBy: 2,
  scoringSystem: 'side_out',
};
