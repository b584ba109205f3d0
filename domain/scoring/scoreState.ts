import type { Match } from '@/domain/matches/match';

import { getGamesToWin } from './checkResult';
import {
  getOppositeSide,
  getPoints,
  SIDES,
  type Game,
  type ScoringRules,
  type Side,
} from './scoringRules';

/** An index into a line-up's players. Always 0 in singles. */
export type PlayerIndex = 0 | 1;

export interface ScoringFormat extends ScoringRules {
  isDoubles: boolean;
}

export interface Serve {
  side: Side;
  playerIndex: PlayerIndex;
  /** Null where a side has one server: in singles and in rally scoring. */
  serverNumber: 1 | 2 | null;
}

export interface ScoreState {
  endedGames: Game[];
  game: Game;
  serve: Serve;
  /** The side that opened the current game. */
  firstServingSide: Side;
  hasPlayedRally: boolean;
  /** Who stands in each side's right service court. */
  rightPlayerIndex: Record<Side, PlayerIndex>;
  timeOutsUsed: Record<Side, number>;
  /** True when the scorer has mirrored the court diagram. */
  areEndsSwapped: boolean;
  /** The state that Undo restores. */
  previous: ScoreState | null;
}

export function getScoringFormat(match: ScoringRules & Pick<Match, 'lineups'>): ScoringFormat {
  const { bestOf, pointsToWin, winBy, scoringSystem, lineups } = match;
  const isDoubles = SIDES.some((side) => lineups[side].players.length > 1);
  return { bestOf, pointsToWin, winBy, scoringSystem, isDoubles };
}

/** Returns every game's score. The current game is omitted while it stands at 0–0. */
export function getGames({ endedGames, game }: ScoreState): Game[] {
  return game.pointsA + game.pointsB > 0 ? [...endedGames, game] : endedGames;
}

export function addPoints(game: Game, side: Side, pointCount: number): Game {
  return side === 'A'
    ? { pointsA: game.pointsA + pointCount, pointsB: game.pointsB }
    : { pointsA: game.pointsA, pointsB: game.pointsB + pointCount };
}

/** Returns the side that has reached or passed the winning score. */
export function findSideAtWinningScore(game: Game, rules: ScoringRules): Side | null {
  const hasWon = (side: Side) =>
    getPoints(game, side) >= rules.pointsToWin &&
    getPoints(game, side) - getPoints(game, getOppositeSide(side)) >= rules.winBy;
  return SIDES.find(hasWon) ?? null;
}

/** True if winning the current game would give `side` the match. */
export function isOneGameFromMatch(state: ScoreState, side: Side, rules: ScoringRules): boolean {
  const wonGames = state.endedGames.filter((game) => findSideAtWinningScore(game, rules) === side);
  return wonGames.length + 1 >= getGamesToWin(rules);
}

export function countTimeOutsLeft(state: ScoreState, side: Side, rules: ScoringRules): number {
  const timeOutsPerGame = rules.pointsToWin === 21 ? 3 : 2;
  return timeOutsPerGame - state.timeOutsUsed[side];
}
