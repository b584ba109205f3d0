import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import type { Agenda } from './Agenda';
import type { Entrant } from './problem';
import type { Timetable } from './Timetable';

const BACK_TO_BACK_COST = 6;
/** A wait of up to this many idle slots costs nothing. Beyond it the cost grows cubically. */
const MAX_FREE_WAIT = 2;

/** Returns the cost of two consecutive slots of one player. An undefined slot means no match. */
function getGapCost(slot: number | undefined, nextSlot: number | undefined): number {
  if (slot === undefined || nextSlot === undefined) return 0;
  const wait = nextSlot - slot - 1;
  if (wait === 0) return BACK_TO_BACK_COST;
  const excess = Math.max(0, wait - MAX_FREE_WAIT);
  return excess * excess * excess;
}

/** Sums the cost of back-to-back matches and long waits over all players. */
export function getRestCost(timetable: Timetable): number {
  return sumBy(timetable.problem.entrants, (entrant) => {
    const { slots } = timetable.getAgenda(entrant);
    return (
      entrant.playerCount * sum(slots.map((slot, index) => getGapCost(slot, slots[index + 1])))
    );
  });
}

/** A lower bound on `getRestCost`: g matches in s slots include 2g - s - 1 back-to-back ones. */
export function getMinRestCost(timetable: Timetable): number {
  const slotCount = timetable.countSlots();
  const backToBackCount = sumBy(
    timetable.problem.entrants,
    ({ playerCount, matches }) => playerCount * Math.max(0, 2 * matches.length - slotCount - 1),
  );
  return BACK_TO_BACK_COST * backToBackCount;
}

/** Returns the change in `getRestCost` if `entrant` plays in the free `toSlot`, not `fromSlot`. */
export function getRestCostChange(
  timetable: Timetable,
  entrant: Entrant,
  fromSlot: number,
  toSlot: number,
): number {
  const agenda = timetable.getAgenda(entrant);
  const change =
    getInsertionCost(agenda, toSlot, fromSlot) - getInsertionCost(agenda, fromSlot, fromSlot);
  return entrant.playerCount * change;
}

/** Returns the cost of adding `slot` to the agenda's slots other than `vacatedSlot`. */
function getInsertionCost(agenda: Agenda, slot: number, vacatedSlot: number): number {
  let previousIndex = agenda.countSlotsBefore(slot) - 1;
  let nextIndex = previousIndex + 1;
  if (agenda.findSlot(previousIndex) === vacatedSlot) previousIndex--;
  if (agenda.findSlot(nextIndex) === vacatedSlot) nextIndex++;
  const previousSlot = agenda.findSlot(previousIndex);
  const nextSlot = agenda.findSlot(nextIndex);
  return (
    getGapCost(previousSlot, slot) + getGapCost(slot, nextSlot) - getGapCost(previousSlot, nextSlot)
  );
}
