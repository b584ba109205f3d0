import clamp from 'lodash/clamp';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { countSeats, getPairKey, type ByMeasure, type RotationProblem } from './problem';

/** The range in which the count for a key (a player or a pair) should end. */
export type Target = { getMin: (key: number) => number; getMax: (key: number) => number };

/**
 * Derives the counting limit of a problem: games and partnerships spread as evenly as their totals
 * allow, and no two players opposed more than ceil(2 × maxGames / (playerCount - 1)) times. No
 * target is below what the history already holds.
 */
export function computeTargets(problem: RotationProblem): ByMeasure<Target> {
  const { playerCount, courtCount, attendance, history } = problem;
  const players = range(playerCount);
  const pairKeys = players.flatMap((first) =>
    range(first).map((second) => getPairKey(playerCount, first, second)),
  );
  const seatCount = sumBy(attendance, (present) => countSeats(present.length, courtCount));
  const playableRoundCounts = countBy(
    attendance.filter((present) => countSeats(present.length, courtCount) > 0).flat(),
  );

  const games = spreadEvenly(
    seatCount,
    players,
    history.games,
    (player) => playableRoundCounts[player] ?? 0,
  );
  const partners = spreadEvenly(seatCount / 2, pairKeys, history.partners, () => attendance.length);
  const mostGames = Math.max(...players.map(games.getMax));
  const meetingLimit = Math.ceil((2 * mostGames) / (playerCount - 1));
  const opponents: Target = {
    getMin: () => 0,
    getMax: (key) => Math.max(meetingLimit, history.opponents[key] ?? 0),
  };
  return { games, partners, opponents };
}

/** Distributes `total` by always raising the lowest counts, each by at most `getCapacity(key)`. */
function spreadEvenly(
  total: number,
  keys: number[],
  initialCounts: Int32Array,
  getCapacity: (key: number) => number,
): Target {
  const getInitial = (key: number) => initialCounts[key] ?? 0;
  const getIncrease = (key: number, level: number) =>
    clamp(level - getInitial(key), 0, getCapacity(key));
  const sumIncreases = (level: number) => sumBy(keys, (key) => getIncrease(key, level));

  let maxLevel = 0;
  while (sumIncreases(maxLevel) < total) maxLevel++;
  const minLevel = sumIncreases(maxLevel) === total ? maxLevel : maxLevel - 1;
  return {
    getMin: (key) => getInitial(key) + getIncrease(key, minLevel),
    getMax: (key) => getInitial(key) + getIncrease(key, maxLevel),
  };
}
