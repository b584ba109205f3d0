import fc from 'fast-check';
import range from 'lodash/range';
import { describe, expect, it } from 'vitest';

import {
  assignCourts,
  packCourts,
  type Booking,
  type CourtAssignment,
  type CourtRequest,
} from '@/domain/engine/assignCourts';
import { measureCourtPlan } from '@/test/support/measureCourtPlan';
import { countDoubleBookings, createIds } from '@/test/fixtures/engine';

type Problem = { matches: CourtRequest[]; courtCount: number; bookings: Booking[] };
type Plan = (CourtRequest & CourtAssignment)[];

/** A match's prerequisites are among the matches before it, so there is no cycle. */
function createProblemArbitrary(maxMatchCount: number): fc.Arbitrary<Problem> {
  const playerIds = fc.subarray(createIds(10), { maxLength: 4 });
  const createMatchArbitrary = (index: number) =>
    fc.record({
      id: fc.constant(`m${index + 1}`),
      playerIds,
      earliestSlot: fc.constantFrom(0, 0, 0, 1, 3),
      prerequisiteIds: fc.subarray(createIds(index, 'm'), { maxLength: Math.min(index, 1) }),
    });
  return fc.record({
    matches: fc
      .integer({ min: 1, max: maxMatchCount })
      .chain((count) => fc.tuple(...range(count).map(createMatchArbitrary))),
    courtCount: fc.integer({ min: 1, max: 4 }),
    bookings: fc.array(
      fc.record({
        slot: fc.integer({ min: -1, max: 6 }),
        court: fc.option(fc.integer({ min: 1, max: 5 })),
        playerIds,
      }),
    ),
  });
}

function assertPlanProperty(
  check: (plan: Plan, problem: Problem) => void,
  maxMatchCount = 24,
): void {
  fc.assert(
    fc.property(createProblemArbitrary(maxMatchCount), (problem) => {
      check(assignCourts(problem.matches, problem.courtCount, problem), problem);
    }),
    { numRuns: 60 },
  );
}

function hasClash(first: Booking, second: Booking): boolean {
  return (
    first.slot === second.slot &&
    (first.court === second.court || first.playerIds.some((id) => second.playerIds.includes(id)))
  );
}

/** Exhaustive search, as an oracle for small problems. */
function canFitInSlots(problem: Problem, slotCount: number, plan: Plan = []): boolean {
  const match = problem.matches[plan.length];
  if (!match) return true;
  const prerequisites = plan.filter(({ id }) => match.prerequisiteIds.includes(id));
  const firstSlot = Math.max(match.earliestSlot, ...prerequisites.map(({ slot }) => slot + 1));
  return range(firstSlot, slotCount, 1).some((slot) => {
    const assigned = range(1, problem.courtCount + 1)
      .map((court) => ({ ...match, slot, court }))
      .find((option) => ![...problem.bookings, ...plan].some((other) => hasClash(option, other)));
    return assigned !== undefined && canFitInSlots(problem, slotCount, [...plan, assigned]);
  });
}

describe(
  'assignCourts with bookings, earliest slots and prerequisites',
  { timeout: 60_000 },
  () => {
    it('returns every match with its own fields, in input order', () => {
      assertPlanProperty((plan, { matches }) => {
        expect(plan).toMatchObject(matches);
      });
    });

    it('uses only courts that exist', () => {
      assertPlanProperty((plan, { courtCount }) => {
        expect(plan.filter(({ court }) => court < 1 || court > courtCount)).toEqual([]);
      });
    });

    it('books no court or player twice', () => {
      assertPlanProperty((plan) => {
        expect(countDoubleBookings(plan)).toBe(0);
      });
    });

    it('avoids the courts and players that are already booked', () => {
      assertPlanProperty((plan, { bookings }) => {
        expect(
          plan.filter((match) => bookings.some((booking) => hasClash(match, booking))),
        ).toEqual([]);
      });
    });

    it('starts no match before its earliest slot', () => {
      assertPlanProperty((plan) => {
        expect(plan.filter(({ slot, earliestSlot }) => slot < earliestSlot)).toEqual([]);
      });
    });

    it('starts every match after its prerequisites', () => {
      assertPlanProperty((plan) => {
        const slotsById = new Map(plan.map(({ id, slot }) => [id, slot]));
        const earlyMatches = plan.filter(({ slot, prerequisiteIds }) =>
          prerequisiteIds.some((id) => slotsById.get(id) >= slot),
        );
        expect(earlyMatches).toEqual([]);
      });
    });

    it('uses as few slots as an exhaustive search for up to 7 matches', () => {
      assertPlanProperty((plan, problem) => {
        expect(canFitInSlots(problem, measureCourtPlan(plan).slotCount - 1)).toBe(false);
      }, 7);
    });
  },
);

describe('packCourts', () => {
  function assertPackingProperty(check, maxMatchCount: number): void {
    const property = fc.property(
      createProblemArbitrary(maxMatchCount),
      fc.integer({ min: 1, max: 8 }),
      (problem, slotCount) => {
        const plan = packCourts(problem.matches, problem.courtCount, slotCount, problem);
        check(plan, problem, slotCount);
      },
    );
    fc.assert(property);
  }

  it('books no court or player twice, or against a booking', () => {
    assertPackingProperty((plan, { bookings }) => {
      const clashingMatches = plan.filter((match) =>
        [...plan, ...bookings].some((other) => other !== match && hasClash(match, other)),
      );
      expect(clashingMatches).toEqual([]);
    }, 24);
  });

  it('fits up to 7 matches whenever an exhaustive search does', () => {
    assertPackingProperty((plan, problem, slotCount) => {
      expect(plan.every(({ slot }) => slot < slotCount)).toBe(canFitInSlots(problem, slotCount));
    }, 7);
  });

  it('returns no assignment for no matches', () => {
    expect(packCourts([], 2, 4)).toEqual([]);
  });
});
