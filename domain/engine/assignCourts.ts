import sortBy from 'lodash/sortBy';

import { assertInteger, assertIntegerAtLeast, assertUniqueIds } from './assertions';
import { computeMinSlots } from './courts/computeMinSlots';
import { createUrgencyRule, fillSlots, INPUT_ORDER_RULE } from './courts/fillSlots';
import { improveRest } from './courts/improveRest';
import { createCourtProblem, type Booking, type CourtRequest } from './courts/problem';
import { removeIdleTime } from './courts/removeIdleTime';
import { getRestCost } from './courts/restCost';
import { shortenTimetable } from './courts/shortenTimetable';
import { getItem } from './getItem';
import { SeededRandom } from './SeededRandom';

export type { Booking, CourtRequest };

/** Slots count from 0 and courts from 1. */
export type CourtAssignment = { slot: number; court: number };

interface AssignmentOptions {
  bookings?: readonly Booking[];
  /** A timetable of at most this many slots is returned without optimizing the players' rest. */
  sufficientSlotCount?: number;
}

const SEARCH_SEED = 1;

/**
 * Gives each match of one session a slot and a court, and returns the matches in input order. No
 * court or player is booked twice. It minimizes the slot count first, then back-to-back matches and
 * long waits.
 */
export function assignCourts<M extends CourtRequest>(
  matches: readonly M[],
  courtCount: number,
  { bookings = [], sufficientSlotCount = 0 }: AssignmentOptions = {},
): (M & CourtAssignment)[] {
  assertIntegerAtLeast('courtCount', courtCount, 1);
  assertUniqueIds(
    'match ids',
    matches.flatMap(({ id }) => id ?? []),
  );
  for (const { earliestSlot = 0 } of matches) assertInteger('earliestSlot', earliestSlot);
  for (const { slot } of bookings) assertInteger('booking slot', slot);
  if (matches.length === 0) return [];

  const random = new SeededRandom(SEARCH_SEED);
  const problem = createCourtProblem(matches, courtCount, bookings);
  const minSlots = computeMinSlots(problem);
  const drafts = sortBy(
    [INPUT_ORDER_RULE, createUrgencyRule(minSlots)].map((rule) =>
      shortenTimetable(fillSlots(problem, rule), minSlots, random),
    ),
    (draft) => draft.countSlots(),
    getRestCost,
  );
  const bestDraft = getItem(drafts, 0);
  const timetable =
    bestDraft.countSlots() <= sufficientSlotCount ? bestDraft : improveRest(bestDraft, random);
  removeIdleTime(timetable);

  const lastCourtsBySlot = new Map<number, number>();
  return problem.matches.map((match) => {
    const slot = timetable.getSlot(match);
    let court = (lastCourtsBySlot.get(slot) ?? 0) + 1;
    while (problem.bookedCourtsBySlot.get(slot)?.has(court)) court++;
    lastCourtsBySlot.set(slot, court);
    return { ...getItem(matches, match.index), slot, court };
  });
}
