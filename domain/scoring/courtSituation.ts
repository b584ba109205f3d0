import {
  addPoints,
  findSideAtWinningScore,
  isOneGameFromMatch,
  type ScoreState,
  type ScoringFormat,
} from './scoreState';
import { getOppositeSide, getPoints, SIDES, type Side } from './scoringRules';

/** A half of one side's court, as seen by its players facing the net. */
export type ServiceCourt = 'right' | 'left';

export interface Milestone {
  kind: 'game_point' | 'match_point' | 'game_won' | 'match_won';
  side: Side;
}

/** Returns the serving side's points, the receiving side's and, if any, the server number. */
export function getCall({ game, serve }: ScoreState): number[] {
  const points = [getPoints(game, serve.side), getPoints(game, getOppositeSide(serve.side))];
  return serve.serverNumber === null ? points : [...points, serve.serverNumber];
}

export function getServingCourt(state: ScoreState, format: ScoringFormat): ServiceCourt {
  const { game, serve, rightPlayerIndex } = state;
  const isOnRight = format.isDoubles
    ? rightPlayerIndex[serve.side] === serve.playerIndex
    : getPoints(game, serve.side) % 2 === 0;
  return isOnRight ? 'right' : 'left';
}

/** Returns the line-up index of who stands in `court`. Singles players stand diagonally. */
export function findPlayerIndexAt(
  state: ScoreState,
  side: Side,
  court: ServiceCourt,
  format: ScoringFormat,
): number | null {
  if (!format.isDoubles) return court === getServingCourt(state, format) ? 0 : null;
  return court === 'right' ? state.rightPlayerIndex[side] : 1 - state.rightPlayerIndex[side];
}

export function findMilestone(state: ScoreState, format: ScoringFormat): Milestone | null {
  const winner = findSideAtWinningScore(state.game, format);
  if (winner) {
    const kind = isOneGameFromMatch(state, winner, format) ? 'match_won' : 'game_won';
    return { kind, side: winner };
  }
  const sidesAbleToScore = format.scoringSystem === 'rally' ? SIDES : [state.serve.side];
  const side = sidesAbleToScore.find((candidate) =>
    findSideAtWinningScore(addPoints(state.game, candidate, 1), format),
  );
  if (!side) return null;
  return { kind: isOneGameFromMatch(state, side, format) ? 'match_point' : 'game_point', side };
}

/** Returns the side at the left end of the court diagram. */
export function getLeftEndSide(state: ScoreState, format: ScoringFormat): Side {
  const swapCount = countEndChanges(state, format) + Number(state.areEndsSwapped);
  return swapCount % 2 === 0 ? 'A' : 'B';
}

/** True if the latest action requires the sides to change ends. */
export function isEndChangeDue(state: ScoreState, format: ScoringFormat): boolean {
  const { previous } = state;
  return previous !== null && countEndChanges(state, format) > countEndChanges(previous, format);
}

/** Returns the side that called a time-out, if that was the latest action. */
export function findTimeOutSide({ timeOutsUsed, previous }: ScoreState): Side | null {
  if (!previous) return null;
  return SIDES.find((side) => timeOutsUsed[side] > previous.timeOutsUsed[side]) ?? null;
}

function countEndChanges({ endedGames, game }: ScoreState, format: ScoringFormat): number {
  const isDecidingGame = endedGames.length === format.bestOf - 1;
  const isPastMidpoint = Math.max(game.pointsA, game.pointsB) > format.pointsToWin / 2;
  return endedGames.length + Number(isDecidingGame && isPastMidpoint);
}
