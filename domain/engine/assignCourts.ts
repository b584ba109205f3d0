import sortBy from 'lodash/sortBy';

import { assertInteger, assertIntegerAtLeast, assertUniqueIds } from './assertions';
import { computeMinSlots } from './courts/computeMinSlots';
import { createUrgencyRule, fillSlots, INPUT_ORDER_RULE } from './courts/fillSlots';
import { improveRest } from './courts/improveRest';
import { packSlots } from './courts/packSlots';
import { createCourtProblem, type Booking, type CourtRequest } from './courts/problem';
import { removeIdleTime } from './courts/removeIdleTime';
import { getRestCost } from './courts/restCost';
import { shortenTimetable } from './courts/shortenTimetable';
import type { Timetable } from './courts/Timetable';
import { getItem } from './getItem';
import { SeededRandom } from './SeededRandom';

export type { Booking, CourtRequest };

/** Slots count from 0 and courts from 1. */
export type CourtAssignment = { slot: number; court: number };

interface AssignmentOptions {
  bookings?: readonly Booking[];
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
  { bookings = [] }: AssignmentOptions = {},
): (M & CourtAssignment)[] {
  assertValidRequest(matches, courtCount, bookings);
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
  const timetable = improveRest(getItem(drafts, 0), random);
  removeIdleTime(timetable);
  return numberCourts(matches, timetable);
}

/**
 * Like `assignCourts`, but only aims to put the most matches in the first `slotCount` slots. It
 * disregards the players' rest, which makes it fast enough to search for a season that fits.
 */
export function packCourts<M extends CourtRequest>(
  matches: readonly M[],
  courtCount: number,
  slotCount: number,
  { bookings = [] }: AssignmentOptions = {},
): (M & CourtAssignment)[] {
  assertValidRequest(matches, courtCount, bookings);
  const problem = createCourtProblem(matches, courtCount, bookings);
  return numberCourts(matches, packSlots(problem, slotCount, new SeededRandom(SEARCH_SEED)));
}

function assertValidRequest(
  matches: readonly CourtRequest[],
  courtCount: number,
  bookings: readonly Booking[],
): void {
  assertIntegerAtLeast('courtCount', courtCount, 1);
  assertUniqueIds(
    'match ids',
    matches.flatMap(({ id }) => id ?? []),
  );
  for (const { earliestSlot = 0 } of matches) assertInteger('earliestSlot', earliestSlot);
  for (const { slot } of bookings) assertInteger('booking slot', slot);
}

function numberCourts<M>(matches: readonly M[], timetable: Timetable): (M & CourtAssignment)[] {
  const { problem } = timetable;
  const lastCourtsBySlot = new Map<number, number>();
  return problem.matches.map((match) => {
    const slot = timetable.getSlot(match);
    let court = (lastCourtsBySlot.get(slot) ?? 0) + 1;
    while (problem.bookedCourtsBySlot.get(slot)?.has(court)) court++;
    lastCourtsBySlot.set(slot, court);
    return { ...getItem(matches, match.index), slot, court };
  });
}
