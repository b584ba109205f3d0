import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { MatchNode } from './problem';
import { getRestCostChange } from './restCost';
import type { Timetable } from './Timetable';

/**
 * Moves each match to the earliest free court where it costs no rest. Annealing is indifferent to
 * such moves, so it can leave a match late for no reason.
 */
export function removeIdleTime(timetable: Timetable): void {
  for (const match of sortBy(timetable.problem.matches, (node) => timetable.getSlot(node))) {
    for (let slot = match.earliestSlot; slot < timetable.getSlot(match); slot++) {
      if (canMoveWithoutCost(timetable, match, slot)) timetable.setSlot(match, slot);
    }
  }
}

function canMoveWithoutCost(timetable: Timetable, match: MatchNode, toSlot: number): boolean {
  const fromSlot = timetable.getSlot(match);
  return (
    timetable.countFreeCourts(toSlot) > 0 &&
    timetable.allowsSlot(match, toSlot) &&
    match.entrants.every((entrant) => !timetable.findMatch(entrant, toSlot)) &&
    sumBy(match.entrants, (entrant) => getRestCostChange(timetable, entrant, fromSlot, toSlot)) <= 0
  );
}
