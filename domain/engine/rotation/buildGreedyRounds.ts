import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { SeededRandom } from '@/domain/engine/SeededRandom';

import {
  countSeats,
  getPairKey,
  recordMatch,
  type ByMeasure,
  type RotationProblem,
  type Round,
} from './problem';

/** The cost of each earlier meeting, by the role that two players had then and would have now. */
const AS_PARTNERS = { partners: 64, opponents: 1 };
const AS_OPPONENTS = { partners: 1, opponents: 4 };

/**
 * Builds a starting schedule one round at a time. Those with the fewest games play, so sit-outs are
 * even after every round, and each seat takes the player who has met that court's others least.
 */
export function buildGreedyRounds(problem: RotationProblem, random: SeededRandom): Round[] {
  const { games, partners, opponents } = problem.history;
  const counts = { games: games.slice(), partners: partners.slice(), opponents: opponents.slice() };
  let sittingOut: number[] = [];
  let gamesBeforeSession = games;
  const countSessionGames = (player: number) =>
    problem.sessions ? (counts.games[player] ?? 0) - (gamesBeforeSession[player] ?? 0) : 0;

  return problem.attendance.map((present, roundIndex) => {
    if (problem.sessions?.[roundIndex]?.start === roundIndex)
      gamesBeforeSession = counts.games.slice();
    const seatCount = countSeats(present.length, problem.courtCount);
    // If those who just sat out would fill the courts, preferring them splits the players into
    // groups that never mix.
    const preferred = new Set(sittingOut.length < seatCount ? sittingOut : []);
    const queue = sortBy(
      random.shuffle(present),
      countSessionGames,
      (player) => counts.games[player],
      (player) => !preferred.has(player),
    );
    sittingOut = queue.slice(seatCount);
    return [...seatPlayers(queue.slice(0, seatCount), counts), ...sittingOut];
  });
}

/** Orders `players` by seat, and adds their matches to `counts`. */
function seatPlayers(players: number[], counts: ByMeasure<Int32Array>): number[] {
  const unseated = [...players];
  const getCost = (player: number, others: number[], weights: typeof AS_PARTNERS) =>
    sumBy(others, (other) => {
      const key = getPairKey(counts.games.length, player, other);
      return (
        weights.partners * (counts.partners[key] ?? 0) +
        weights.opponents * (counts.opponents[key] ?? 0)
      );
    });
  const pickSide = (opposingSide: number[]) => {
    const side: number[] = [];
    while (side.length < 2) {
      const costs = unseated.map(
        (player) =>
          getCost(player, side, AS_PARTNERS) + getCost(player, opposingSide, AS_OPPONENTS),
      );
      side.push(...unseated.splice(costs.indexOf(Math.min(...costs)), 1));
    }
    return side;
  };

  const seated: number[] = [];
  while (unseated.length > 0) {
    const sideA = pickSide([]);
    const sideB = pickSide(sideA);
    recordMatch(counts, sideA, sideB);
    seated.push(...sideA, ...sideB);
  }
  return seated;
}
