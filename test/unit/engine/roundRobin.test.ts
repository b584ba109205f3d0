import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import oracleRoundRobin from 'roundrobin';
import { describe, expect, it } from 'vitest';

import { countRoundRobinRounds, roundRobin } from '@/domain/engine/roundRobin';
import { createIds } from '@/test/fixtures/engine';

const teamIdsArbitrary = fc.integer({ min: 2, max: 64 }).map((count) => createIds(count));
const getPairKey = (teamIds: string[]) => teamIds.toSorted().join();

function assertRoundRobinProperty(check: (teamIds: string[]) => void): void {
  fc.assert(fc.property(teamIdsArbitrary, check), { numRuns: 40 });
}

describe('roundRobin', () => {
  it('makes the same pairs as the roundrobin package', () => {
    assertRoundRobinProperty((teamIds) => {
      const actual = roundRobin(teamIds).map(({ sideA, sideB }) => getPairKey([sideA, sideB]));
      const expected = oracleRoundRobin(teamIds.length, teamIds).flat().map(getPairKey);
      expect(actual.sort()).toEqual(expected.sort());
    });
  });

  it('takes as many rounds as the roundrobin package', () => {
    assertRoundRobinProperty((teamIds) => {
      const expected = oracleRoundRobin(teamIds.length).length;
      expect(roundRobin(teamIds).at(-1).round).toBe(expected);
      expect(countRoundRobinRounds(teamIds.length)).toBe(expected);
    });
  });

  it('never uses a team twice in a round', () => {
    assertRoundRobinProperty((teamIds) => {
      for (const pairings of Object.values(groupBy(roundRobin(teamIds), 'round'))) {
        const playingIds = pairings.flatMap(({ sideA, sideB }) => [sideA, sideB]);
        expect(new Set(playingIds).size).toBe(playingIds.length);
      }
    });
  });

  it("keeps each team's side A and side B counts within one", () => {
    assertRoundRobinProperty((teamIds) => {
      const pairings = roundRobin(teamIds);
      for (const teamId of teamIds) {
        const sideACount = pairings.filter(({ sideA }) => sideA === teamId).length;
        const sideBCount = pairings.filter(({ sideB }) => sideB === teamId).length;
        expect(Math.abs(sideACount - sideBCount)).toBeLessThanOrEqual(1);
      }
    });
  });

  it('gives each of three teams one bye', () => {
    const teamIds = ['a', 'b', 'c'];
    const byeIds = roundRobin(teamIds).map(({ sideA, sideB }) =>
      teamIds.find((id) => id !== sideA && id !== sideB),
    );
    expect(byeIds.sort()).toEqual(teamIds);
  });

  it('repeats the first cycle with sides swapped in the second', () => {
    const firstCycle = roundRobin(createIds(6));
    const secondCycle = firstCycle.map(({ round, sideA, sideB }) => ({
      round: round + 5,
      sideA: sideB,
      sideB: sideA,
    }));
    expect(roundRobin(createIds(6), { cycleCount: 2 })).toEqual([...firstCycle, ...secondCycle]);
  });

  it.each([0, 3, 99])('omits the rounds after maxRounds = %i', (maxRounds) => {
    const expected = roundRobin(createIds(7)).filter(({ round }) => round <= maxRounds);
    expect(roundRobin(createIds(7), { maxRounds })).toEqual(expected);
  });

  it.each([0, 1])('makes no match for %i teams', (teamCount) => {
    expect(roundRobin(createIds(teamCount))).toEqual([]);
  });

  it('rejects a repeated team id', () => {
    expect(() => roundRobin(['a', 'b', 'a'])).toThrow('teamIds must not contain duplicates');
  });
});
