import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { getCapacity, type CourtProblem, type MatchNode } from './problem';

/**
 * Returns a lower bound on the slot count: the largest of what the courts would need if no matches
 * shared a player, and what each entrant would need with unlimited courts.
 */
export function computeMinSlots(problem: CourtProblem): number {
  const { matches, entrants } = problem;
  const smallestMatchSize = Math.min(...uniq(matches.map((match) => match.entrants.length)));
  const maxSimultaneous =
    smallestMatchSize === 0 ? Infinity : Math.floor(entrants.length / smallestMatchSize);

  let minSlots = countSlotsNeeded(matches, (slot) =>
    Math.min(maxSimultaneous, getCapacity(problem, slot)),
  );
  for (const entrant of entrants) {
    const getAvailability = (slot: number) => (entrant.bookedSlots.includes(slot) ? 0 : 1);
    minSlots = Math.max(minSlots, countSlotsNeeded(entrant.matches, getAvailability));
  }
  return minSlots;
}

/** For each t, the matches with a tail of at least t must end t slots before the end. */
function countSlotsNeeded(matches: MatchNode[], getSlotCapacity: (slot: number) => number): number {
  const sortedMatches = sortBy(matches, (match) => match.earliestSlot);
  const bounds = uniq(matches.map((match) => match.tailLength)).map((tailLength) => {
    let slot = -1;
    let freeCount = 0;
    for (const match of sortedMatches) {
      if (match.tailLength < tailLength) continue;
      while (freeCount === 0 || slot < match.earliestSlot) {
        slot = Math.max(slot + 1, match.earliestSlot);
        freeCount = getSlotCapacity(slot);
      }
      freeCount--;
    }
    return slot + 1 + tailLength;
  });
  return Math.max(...bounds);
}
