import sumBy from 'lodash/sumBy';

import { getItem } from '../getItem';
import { countSeats, type RotationProblem, type Round } from './problem';

/**
 * Spreads each player's sit-outs over time. The next round is always the one that rests the players
 * with the most games so far, and of those, the fewest players who have just sat out. The rounds
 * must all have the same players present.
 */
export function orderRounds({ courtCount, history }: RotationProblem, rounds: Round[]): Round[] {
  const remaining = rounds.map((round) => ({
    round,
    sittingOut: round.slice(countSeats(round.length, courtCount)),
  }));
  // Games played minus rounds ordered, so that only a sit-out changes it.
  const gameBalances = history.games.slice();
  let justSatOut = new Set<number>();
  const getRestPriority = (player: number) =>
    2 * (gameBalances[player] ?? 0) - Number(justSatOut.has(player));

  return rounds.map(() => {
    const priorities = remaining.map(({ sittingOut }) => sumBy(sittingOut, getRestPriority));
    const index = priorities.indexOf(Math.max(...priorities));
    const { round, sittingOut } = getItem(remaining.splice(index, 1), 0);
    for (const player of sittingOut) gameBalances[player] = (gameBalances[player] ?? 0) - 1;
    justSatOut = new Set(sittingOut);
    return round;
  });
}
