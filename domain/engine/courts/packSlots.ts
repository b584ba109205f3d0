import type { SeededRandom } from '@/domain/engine/SeededRandom';

import { computeMinSlots } from './computeMinSlots';
import { createUrgencyRule, fillSlots, INPUT_ORDER_RULE } from './fillSlots';
import type { CourtProblem } from './problem';
import { shortenTimetable } from './shortenTimetable';
import type { Timetable } from './Timetable';

/**
 * Returns the first timetable found within `slotCount` slots, trying the cheapest method first.
 * Failing that, returns the draft with the fewest matches after them.
 */
export function packSlots(
  problem: CourtProblem,
  slotCount: number,
  random: SeededRandom,
): Timetable {
  const countOverflow = (timetable: Timetable) =>
    problem.matches.filter((match) => timetable.getSlot(match) >= slotCount).length;

  const orderedDraft = fillSlots(problem, INPUT_ORDER_RULE);
  if (countOverflow(orderedDraft) === 0) return orderedDraft;

  const minSlots = computeMinSlots(problem);
  const urgentDraft = fillSlots(problem, createUrgencyRule(slotCount));
  if (minSlots <= slotCount) {
    for (const draft of [orderedDraft, urgentDraft]) {
      const shortenedDraft = shortenTimetable(draft, slotCount, random);
      if (countOverflow(shortenedDraft) === 0) return shortenedDraft;
    }
  }
  return countOverflow(orderedDraft) < countOverflow(urgentDraft) ? orderedDraft : urgentDraft;
}
