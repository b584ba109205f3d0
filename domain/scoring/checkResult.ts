import type { Game, Side } from './scoringRules';

export interface ResultRules {
  bestOf: number;
  pointsToWin: number;
  winBy: number;
}

/** `reason` is written for players. */
type ResultCheck = { ok: true; winner: Side } | { ok: false; reason: string };

/** Checks that `games` is the complete score of a match played under `rules`. */
export function checkResult(games: Game[], rules: ResultRules): ResultCheck {
  const gamesWon = { A: 0, B: 0 };
  let winner: Side | null = null;

  for (const [index, game] of games.entries()) {
    if (winner) return { ok: false, reason: `The match was already won in game ${index}.` };

    const gameError = findGameError(game, rules);
    if (gameError) {
      return {
        ok: false,
        reason: rules.bestOf > 1 ? `Game ${index + 1}: ${gameError}` : gameError,
      };
    }
    const gameWinner = getLeadingSide(game);
    gamesWon[gameWinner] += 1;
    if (gamesWon[gameWinner] === getGamesToWin(rules)) winner = gameWinner;
  }

  if (winner) return { ok: true, winner };
  if (games.length === 0) return { ok: false, reason: 'There is no score yet.' };
  return {
    ok: false,
    reason: `It takes ${getGamesToWin(rules)} games to win, so game ${games.length + 1} still needs a score.`,
  };
}

/** Returns why `game` is not a valid finished game, or null if it is one. */
export function findGameError(game: Game, { pointsToWin, winBy }: ResultRules): string | null {
  const higherPoints = Math.max(game.pointsA, game.pointsB);
  const lowerPoints = Math.min(game.pointsA, game.pointsB);
  if (!Number.isInteger(higherPoints) || !Number.isInteger(lowerPoints) || lowerPoints < 0) {
    return 'Scores are whole numbers, 0 or more.';
  }

  const score = `${higherPoints}–${lowerPoints}`;
  const winningPoints = getWinningPoints(lowerPoints, { pointsToWin, winBy });
  if (higherPoints < winningPoints) {
    return `${score} isn’t finished. Play to ${pointsToWin}, win by ${winBy}.`;
  }
  if (higherPoints > winningPoints) {
    return `${score} isn’t possible. The game ends at ${winningPoints}–${lowerPoints}.`;
  }
  return null;
}

/** The points with which a game is won against `opponentPoints`. */
export function getWinningPoints(
  opponentPoints: number,
  { pointsToWin, winBy }: Omit<ResultRules, 'bestOf'>,
): number {
  return Math.max(pointsToWin, opponentPoints + winBy);
}

export function getGamesToWin({ bestOf }: Pick<ResultRules, 'bestOf'>): number {
  return Math.ceil(bestOf / 2);
}

/** The winner of a finished game. */
export function getLeadingSide(game: Game): Side {
  return game.pointsA > game.pointsB ? 'A' : 'B';
}
