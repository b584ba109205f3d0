import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import {
  checkResult,
  getGamesToWin,
  getLeadingSide,
  getWinningPoints,
  type ResultRules,
} from '@/domain/scoring/checkResult';
import {
  gameSchema,
  getOppositeSide,
  getPoints,
  sideSchema,
  type Game,
  type Side,
} from '@/domain/scoring/scoringRules';

/** How a match ended without being played out. `side` is the side that gave it up. */
export const concessionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('forfeit'), side: sideSchema }),
  z.object({ kind: z.literal('retirement'), side: sideSchema }),
  z.object({ kind: z.literal('double_forfeit') }),
]);
export type Concession = z.infer<typeof concessionSchema>;

export const matchResultSchema = z.object({
  games: z.array(gameSchema).max(3, 'A match has at most 3 games.'),
  concession: concessionSchema.nullable().default(null),
});
export type MatchResult = z.infer<typeof matchResultSchema>;

type ResultResolution = { ok: true; result: MatchResult } | { ok: false; reason: string };

/**
 * Validates a reported result and returns it as it is stored. A forfeit has no games. A retirement
 * is reported with the score when play stopped, and stored with the games awarded to the opponent.
 */
export function resolveResult(report: MatchResult, rules: ResultRules): ResultResolution {
  const { concession } = report;
  if (concession && concession.kind !== 'retirement') {
    return { ok: true, result: { games: [], concession } };
  }

  const games = concession
    ? awardRemainingGames(report.games, concession.side, rules)
    : report.games;
  const check = checkResult(games, rules);
  return check.ok ? { ok: true, result: { games, concession } } : check;
}

/** The winner of a stored result, or null after a double forfeit. */
export function getResultWinner({ games, concession }: MatchResult): Side | null {
  if (concession) {
    return concession.kind === 'double_forfeit' ? null : getOppositeSide(concession.side);
  }
  const decidingGame = games.at(-1);
  return decidingGame ? getLeadingSide(decidingGame) : null;
}

export function isSameResult(first: MatchResult, second: MatchResult): boolean {
  return isEqual(first.games, second.games) && isEqual(first.concession, second.concession);
}

/** Impossible games are left as they are, for `checkResult` to reject. */
function awardRemainingGames(playedGames: Game[], retiringSide: Side, rules: ResultRules): Game[] {
  const winner = getOppositeSide(retiringSide);
  const awardGame = (retiringPoints: number): Game => {
    const winningPoints = getWinningPoints(retiringPoints, rules);
    return winner === 'A'
      ? { pointsA: winningPoints, pointsB: retiringPoints }
      : { pointsA: retiringPoints, pointsB: winningPoints };
  };

  const games = playedGames.map((game, index) =>
    index === playedGames.length - 1 && isInProgress(game, rules)
      ? awardGame(getPoints(game, retiringSide))
      : game,
  );
  const wonCount = games.filter((game) => getLeadingSide(game) === winner).length;
  const remainingCount = Math.max(0, getGamesToWin(rules) - wonCount);
  return [...games, ...Array.from({ length: remainingCount }, () => awardGame(0))];
}

function isInProgress({ pointsA, pointsB }: Game, rules: ResultRules): boolean {
  return Math.max(pointsA, pointsB) < getWinningPoints(Math.min(pointsA, pointsB), rules);
}
