import type { SeededRandom } from '@/domain/engine/SeededRandom';

import { countSeats, getMaxWait, type RotationProblem, type Round } from './problem';

/** One step is one player's round in one candidate order. */
const MAX_STEPS = 1_500_000;
const MOVES_PER_ROUND = 150;
const LONG_WAIT_COST = 8;

/**
 * Reorders rounds so that each player's sit-outs are spread over time, by hill climbing: a move
 * takes a run of rounds elsewhere. Every player must be present in every round.
 */
export function orderRounds(
  problem: RotationProblem,
  rounds: Round[],
  random: SeededRandom,
): Round[] {
  const { playerCount, courtCount } = problem;
  if (countSeats(playerCount, courtCount) === playerCount) return rounds;

  const moveCount = Math.min(
    MOVES_PER_ROUND * rounds.length,
    MAX_STEPS / (rounds.length * playerCount),
  );
  let best = { rounds, cost: getOrderCost(problem, rounds) };
  for (let move = 0; move < moveCount; move++) {
    const reordered = [...best.rounds];
    const movedRounds = reordered.splice(
      random.nextInteger(rounds.length),
      1 + random.nextInteger(3),
    );
    reordered.splice(random.nextInteger(reordered.length + 1), 0, ...movedRounds);
    const cost = getOrderCost(problem, reordered);
    if (cost <= best.cost) best = { rounds: reordered, cost };
  }
  return best.rounds;
}

/** Sums, over all rounds, the spread of the games played so far and a charge for each long wait. */
function getOrderCost(
  { playerCount, courtCount, history }: RotationProblem,
  rounds: Round[],
): number {
  const seatCount = countSeats(playerCount, courtCount);
  const maxWait = getMaxWait(playerCount, seatCount);
  const gameCounts = history.games.slice();
  const waits = new Int32Array(playerCount);
  let cost = 0;
  for (const round of rounds) {
    for (let seat = 0; seat < playerCount; seat++) {
      const player = round[seat] ?? 0;
      const isPlaying = seat < seatCount;
      const gameCount = (gameCounts[player] ?? 0) + (isPlaying ? 1 : 0);
      const wait = isPlaying ? 0 : (waits[player] ?? 0) + 1;
      gameCounts[player] = gameCount;
      waits[player] = wait;
      // The total of games after a round is fixed, so their squares sum lowest when they are even.
      cost += gameCount * gameCount + (wait > maxWait ? LONG_WAIT_COST : 0);
    }
  }
  return cost;
}
