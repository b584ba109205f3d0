import sumBy from 'lodash/sumBy';
import { describe, expect, it } from 'vitest';

import { assignCourts } from '@/domain/engine/assignCourts';
import { measureCourtPlan } from '@/test/support/measureCourtPlan';
import { SeededRandom } from '@/domain/engine/SeededRandom';
import {
  countDoubleBookings,
  COURT_CASES,
  createPoolMatches,
  createSinglesDivisions,
} from '@/test/fixtures/engine';

describe('assignCourts on round robins and pools', { timeout: 60_000 }, () => {
  const runs = COURT_CASES.map(({ name, divisions, courtCount, fewestSlots }) => {
    const plan = assignCourts(createPoolMatches(divisions), courtCount);
    return {
      name,
      fewestSlots,
      doubleBookings: countDoubleBookings(plan),
      ...measureCourtPlan(plan),
    };
  });

  it.each(runs)('plans $name in $fewestSlots slots', (run) => {
    expect(run).toMatchObject({ slotCount: run.fewestSlots, doubleBookings: 0 });
  });

  it('keeps back-to-back matches near their lower bound of 258', () => {
    expect(sumBy(runs, 'backToBackCount')).toBeLessThanOrEqual(333);
  });

  it('makes nobody wait more than four slots', () => {
    expect(runs.filter((run) => run.longestWait > 4)).toEqual([]);
  });

  it('fills every court even if the matches are not in round order', () => {
    const matches = new SeededRandom(1).shuffle(createPoolMatches(createSinglesDivisions(20)));
    expect(measureCourtPlan(assignCourts(matches, 10)).slotCount).toBe(19);
  });

  it('plans the 2,016 matches of 64 teams on 12 courts in 168 slots', () => {
    const plan = assignCourts(createPoolMatches(createSinglesDivisions(64)), 12);
    expect(measureCourtPlan(plan).slotCount).toBe(168);
    expect(countDoubleBookings(plan)).toBe(0);
  });

  it('gives the same plan for the same input', () => {
    const matches = createPoolMatches(createSinglesDivisions(9));
    expect(assignCourts(matches, 2)).toEqual(assignCourts(matches, 2));
  });
});

describe('assignCourts', () => {
  it('returns no assignment for no match', () => {
    expect(assignCourts([], 4)).toEqual([]);
  });

  it('times the semifinals after the last pool match, and the final after them', () => {
    const poolMatches = createPoolMatches(createSinglesDivisions(8, 4)).map((match, index) => ({
      ...match,
      id: `pool-${index}`,
    }));
    const poolIds = poolMatches.map(({ id }) => id);
    const bracketMatches = [
      { id: 'final', playerIds: [], prerequisiteIds: ['semifinal-1', 'semifinal-2'] },
      { id: 'semifinal-1', playerIds: [], prerequisiteIds: poolIds },
      { id: 'semifinal-2', playerIds: [], prerequisiteIds: poolIds },
    ];
    const plan = assignCourts([...bracketMatches, ...poolMatches], 4);
    expect(plan.slice(0, 3).map(({ slot }) => slot)).toEqual([4, 3, 3]);
  });

  it('ignores a prerequisite that is not being planned', () => {
    const [match] = assignCourts([{ playerIds: ['a', 'b'], prerequisiteIds: ['finished'] }], 1);
    expect(match).toMatchObject({ slot: 0, court: 1 });
  });

  it('rests a player who was booked just before the session', () => {
    const matches = [{ playerIds: ['a', 'b'] }, { playerIds: ['c', 'd'] }];
    const plan = assignCourts(matches, 1, { bookings: [{ slot: -1, playerIds: ['a'] }] });
    expect(plan.map(({ slot }) => slot)).toEqual([1, 0]);
  });

  it('rejects cyclic prerequisites', () => {
    const matches = [
      { id: 'first', playerIds: [], prerequisiteIds: ['second'] },
      { id: 'second', playerIds: [], prerequisiteIds: ['first'] },
    ];
    expect(() => assignCourts(matches, 2)).toThrow('prerequisiteIds must not form a cycle');
  });

  it.each([0, 1.5, NaN])('rejects a court count of %d', (courtCount) => {
    expect(() => assignCourts([{ playerIds: ['a', 'b'] }], courtCount)).toThrow('courtCount must');
  });
});
