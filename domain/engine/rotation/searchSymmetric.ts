import range from 'lodash/range';
import times from 'lodash/times';

import type { SeededRandom } from '@/domain/engine/SeededRandom';

import { orderRounds } from './orderRounds';
import { getPairKey, type RotationProblem, type Round } from './problem';
import { EQUAL_WEIGHTS, RANKED_WEIGHTS, Seating, type CostModel } from './Seating';
import { expandRounds, listSymmetries } from './symmetry';
import { TabuSearch } from './TabuSearch';
import { computeTargets } from './targets';

type Design = CostModel & { baseRoundCount: number };

/** A design may have this many rounds too many. They are dropped from its end. */
const MAX_EXTRA_ROUNDS = 2;
const INITIAL_ATTEMPT_STEPS = 50_000;
const MAX_TOTAL_STEPS = 3_000_000;
const FALLBACK_STEPS = 100_000;

/**
 * Yields schedules that consist of a few base rounds and their images under a symmetry. A group of
 * order m divides both the rounds to find and the pairs to cover by m, which brings tight designs,
 * such as whist tournaments, within reach. Needs a problem with no history and no absences.
 */
export function* searchSymmetric(
  problem: RotationProblem,
  random: SeededRandom,
): Generator<Round[]> {
  const createSeating = (design: Design) => {
    const rounds = times(design.baseRoundCount, () => random.shuffle(range(problem.playerCount)));
    return new Seating(problem, rounds, design);
  };
  const searchDesign = (design: Design, maxSteps: number) =>
    new TabuSearch(createSeating(design), random, { maxSteps, sitOuts: 'free' }).run();
  const expandDesign = ({ symmetry }: Design, baseRounds: Round[]) =>
    orderRounds(problem, expandRounds(symmetry, baseRounds), random).slice(
      0,
      problem.attendance.length,
    );

  const designs = listDesigns(problem).filter((design) => createSeating(design).isSatisfiable());
  const [smallestDesign] = designs;
  if (!smallestDesign) return;

  for (const { design, maxSteps } of listAttempts(designs)) {
    const { rounds, penalty } = searchDesign(design, maxSteps);
    if (penalty === 0) yield expandDesign(design, rounds);
  }

  // No design met every target, but a symmetry still makes the partner target easy to meet.
  const fallback = { ...smallestDesign, weights: RANKED_WEIGHTS };
  yield expandDesign(fallback, searchDesign(fallback, FALLBACK_STEPS).rounds);
}

/** Some designs do not exist, so each gets a short attempt before any gets a longer one. */
function* listAttempts(designs: Design[]): Generator<{ design: Design; maxSteps: number }> {
  let remainingSteps = MAX_TOTAL_STEPS;
  for (let maxSteps = INITIAL_ATTEMPT_STEPS; maxSteps <= remainingSteps; maxSteps *= 2) {
    for (const design of designs.slice(0, Math.floor(remainingSteps / maxSteps))) {
      remainingSteps -= maxSteps;
      yield { design, maxSteps };
    }
  }
}

/** Lists those with no extra rounds first, and among them the smallest searches first. */
function listDesigns(problem: RotationProblem): Design[] {
  const { playerCount, attendance } = problem;
  const anyPairKey = getPairKey(playerCount, 0, 1);
  const meetingLimit = computeTargets(problem).opponents.getMax(anyPairKey);

  return range(attendance.length, attendance.length + MAX_EXTRA_ROUNDS + 1).flatMap(
    (roundCount) => {
      const targets = computeTargets({
        ...problem,
        attendance: times(roundCount, () => range(playerCount)),
      });
      if (targets.opponents.getMax(anyPairKey) > meetingLimit) return [];
      return range(playerCount, 1, -1)
        .filter((order) => roundCount % order === 0)
        .flatMap((order) => listSymmetries(playerCount, order))
        .map((symmetry) => ({
          targets,
          weights: EQUAL_WEIGHTS,
          symmetry,
          baseRoundCount: roundCount / symmetry.length,
        }));
    },
  );
}
