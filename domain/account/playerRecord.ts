import sum from 'lodash/sum';
import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { findPlayerSide, isSettled, type Match } from '@/domain/matches/match';

/** One user's running totals over all settled matches, keyed by user id. */
const playerRecordSchema = z.object({
  wins: z.int(),
  losses: z.int(),
  gamesWon: z.int(),
  pointDiff: z.int(),
});
type PlayerRecord = z.infer<typeof playerRecordSchema>;

export const playerRecordCollection = defineCollection('playerRecords', playerRecordSchema);

export const EMPTY_RECORD: PlayerRecord = { wins: 0, losses: 0, gamesWon: 0, pointDiff: 0 };

/** Returns what `match` adds to the record of `playerId`. */
export function getMatchRecord(match: Match, playerId: string): PlayerRecord {
  const side = findPlayerSide(match, playerId);
  if (side === null || !isSettled(match)) return EMPTY_RECORD;

  const margins = match.gameScores.map(({ pointsA, pointsB }) =>
    side === 'A' ? pointsA - pointsB : pointsB - pointsA,
  );
  const wins = match.winnerSide === side ? 1 : 0;
  return {
    wins,
    losses: 1 - wins,
    gamesWon: margins.filter((margin) => margin > 0).length,
    pointDiff: sum(margins),
  };
}
