import { getItem } from '@/domain/engine/getItem';
import type { SeededRandom } from '@/domain/engine/SeededRandom';

import { getCapacity, isSlotAllowed, type MatchNode } from './problem';
import { UNASSIGNED, type Timetable } from './Timetable';

/** One step is one slot considered for one match. */
const MAX_STEPS_PER_MATCH = 200;
/** Breaks ties. Being over 1, it sometimes prefers one more eviction, which escapes cycles. */
const COST_NOISE = 1.2;
const MAX_TABU_TENURE = 6;

/** Removes one slot after another, until `minSlots` is reached or an attempt fails. */
export function shortenTimetable(
  initial: Timetable,
  minSlots: number,
  random: SeededRandom,
): Timetable {
  let shortest = initial;
  while (shortest.countSlots() > minSlots) {
    const shorter = removeLastSlot(shortest, random);
    if (!shorter) break;
    shortest = shorter;
  }
  return shortest;
}

/**
 * Tabu search over partial timetables. An unassigned match takes the slot where it evicts the
 * fewest others, and an evicted match may not return to its slot for a few iterations. The chain of
 * evictions ends when it reaches a free court.
 */
function removeLastSlot(original: Timetable, random: SeededRandom): Timetable | null {
  const timetable = original.clone();
  const { problem } = timetable;
  const slotCount = timetable.countSlots() - 1;
  const getTabuKey = (match: MatchNode, slot: number) => match.index * slotCount + slot;
  const tabuExpiries = new Map<number, number>();

  const queue = problem.matches.filter(
    (match) => timetable.getSlot(match) + match.tailLength >= slotCount,
  );
  for (const match of queue) timetable.setSlot(match, UNASSIGNED);

  let remainingSteps = MAX_STEPS_PER_MATCH * problem.matches.length;
  for (let iteration = 0; queue.length > 0; iteration++) {
    if (remainingSteps <= 0) return null;
    const match = getItem(queue.splice(random.nextInteger(queue.length), 1), 0);
    let best: { slot: number; conflicts: MatchNode[]; cost: number } | null = null;
    for (let slot = match.earliestSlot; slot < slotCount - match.tailLength; slot++) {
      remainingSteps--;
      if (!isSlotAllowed(match, slot) || getCapacity(problem, slot) === 0) continue;
      const conflicts = findConflicts(timetable, match, slot, random);
      const isTabu = (tabuExpiries.get(getTabuKey(match, slot)) ?? 0) > iteration;
      // A tabu slot is taken only if there is no other.
      const cost =
        (isTabu ? problem.matches.length : conflicts.length) + COST_NOISE * random.nextFloat();
      if (!best || cost < best.cost) best = { slot, conflicts, cost };
    }
    if (!best) return null;

    for (const conflict of best.conflicts) {
      const expiry = iteration + queue.length + 2 + random.nextInteger(MAX_TABU_TENURE);
      tabuExpiries.set(getTabuKey(conflict, timetable.getSlot(conflict)), expiry);
      timetable.setSlot(conflict, UNASSIGNED);
      queue.push(conflict);
    }
    timetable.setSlot(match, best.slot);
  }
  return timetable;
}

/** Returns the matches to evict so that `match` can take `slot`. */
function findConflicts(
  timetable: Timetable,
  match: MatchNode,
  slot: number,
  random: SeededRandom,
): MatchNode[] {
  const conflicts: MatchNode[] = [];
  const addConflict = (other: MatchNode) => {
    if (timetable.getSlot(other) !== UNASSIGNED && !conflicts.includes(other))
      conflicts.push(other);
  };
  for (const entrant of match.entrants) {
    const other = timetable.findMatch(entrant, slot);
    if (other) addConflict(other);
  }
  for (const other of match.prerequisites) if (timetable.getSlot(other) >= slot) addConflict(other);
  for (const other of match.dependents) if (timetable.getSlot(other) <= slot) addConflict(other);

  const freesCourt = conflicts.some((other) => timetable.getSlot(other) === slot);
  if (!freesCourt && timetable.countFreeCourts(slot) === 0)
    conflicts.push(random.pick(timetable.getMatches(slot)));
  return conflicts;
}
