import type { SeededRandom } from '@/domain/engine/SeededRandom';

import { buildGreedyRounds } from './buildGreedyRounds';
import { orderRounds } from './orderRounds';
import { countSeats, type ByMeasure, type RotationProblem, type Round } from './problem';
import { searchSymmetric } from './searchSymmetric';
import { EQUAL_WEIGHTS, RANKED_WEIGHTS, Seating } from './Seating';
import { createSymmetry } from './symmetry';
import { TabuSearch, type SearchOptions } from './TabuSearch';
import { computeTargets } from './targets';

type Stage = SearchOptions & { weights: ByMeasure<number> };

const FIXED_STAGE: Stage = { maxSteps: 30_000, sitOuts: 'fixed', weights: EQUAL_WEIGHTS };
const SPACED_STAGE: Stage = { maxSteps: 400_000, sitOuts: 'spaced', weights: EQUAL_WEIGHTS };
/** Evens out the games of a symmetric design whose last rounds were dropped. */
const REPAIR_STAGE: Stage = { maxSteps: 50_000, sitOuts: 'free', weights: EQUAL_WEIGHTS };
const FINAL_STAGES: Stage[] = [
  { maxSteps: 1_300_000, sitOuts: 'free', weights: EQUAL_WEIGHTS },
  { maxSteps: 600_000, sitOuts: 'free', weights: RANKED_WEIGHTS },
];

const MAX_RESTARTS = 6;
/** Setting up a search costs players², so larger problems skip the middle stages. */
const MAX_PLAYERS_FOR_ALL_STAGES = 64;

/**
 * Runs ever more expensive stages until one meets the targets, and returns the best rounds found.
 * Every stage is bounded by steps, never by time, so the result depends on the input alone.
 */
export function solveRotation(problem: RotationProblem, random: SeededRandom): Round[] {
  const { playerCount, courtCount, attendance, history, sessions } = problem;
  const hasSitOutGroups = attendance.some(
    ({ length }) => length - countSeats(length, courtCount) > 1,
  );
  const hasAbsences = attendance.some(({ length }) => length < playerCount);
  const areRoundsInterchangeable = !hasAbsences && !sessions;
  const hasHistory = history.games.some((count) => count > 0);
  const runsAllStages = playerCount <= MAX_PLAYERS_FOR_ALL_STAGES;

  const targets = computeTargets(problem);
  const symmetry = createSymmetry(playerCount, 1, 1);
  const runStage = (rounds: Round[], { weights, ...options }: Stage) =>
    new TabuSearch(new Seating(problem, rounds, { targets, weights, symmetry }), random, {
      ...options,
      sessions,
    }).run();

  // The greedy sit-outs are even after every round, so first try to keep them as they are.
  let best = runStage(buildGreedyRounds(problem, random), FIXED_STAGE);
  const improveSolution = (rounds: Round[], stage: Stage) => {
    const solution = runStage(rounds, stage);
    if (solution.penalty < best.penalty) best = solution;
  };
  // Who sits out together limits who can meet, so try other groupings.
  const triesGroupings = runsAllStages && hasSitOutGroups;
  for (let restart = 0; restart < MAX_RESTARTS && triesGroupings && best.penalty > 0; restart++) {
    improveSolution(buildGreedyRounds(problem, random), FIXED_STAGE);
  }
  if (best.penalty === 0) return best.rounds;

  if (triesGroupings) improveSolution(best.rounds, SPACED_STAGE);
  if (best.penalty > 0 && runsAllStages && areRoundsInterchangeable && !hasHistory) {
    for (const rounds of searchSymmetric(problem, random)) {
      improveSolution(rounds, REPAIR_STAGE);
      if (best.penalty === 0) break;
    }
  }
  for (const stage of FINAL_STAGES) {
    if (best.penalty > 0) improveSolution(best.rounds, stage);
  }
  return areRoundsInterchangeable ? orderRounds(problem, best.rounds, random) : best.rounds;
}
