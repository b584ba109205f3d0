import fc from 'fast-check';
import chunk from 'lodash/chunk';
import { describe, expect, it } from 'vitest';

import { pickLineup } from '@/domain/engine/pickLineup';
import { createIds } from '@/test/fixtures/engine';

const POOL_SIZES = [2, 3, 4, 5, 6];

function pickLineups(memberIds: string[], matchCount: number): string[][] {
  const lineups: string[][] = [];
  while (lineups.length < matchCount) lineups.push(pickLineup(memberIds, lineups));
  return lineups;
}

describe('pickLineup', () => {
  it.each(POOL_SIZES)('fields every pair of %i members before repeating one', (poolSize) => {
    const pairCount = (poolSize * (poolSize - 1)) / 2;
    const cycles = chunk(pickLineups(createIds(poolSize), 3 * pairCount), pairCount);
    expect(cycles.map((cycle) => new Set(cycle.map(String)).size)).toEqual([
      pairCount,
      pairCount,
      pairCount,
    ]);
  });

  it.each(POOL_SIZES)('keeps the games of %i members within one after every match', (poolSize) => {
    const gameCounts = Object.fromEntries(createIds(poolSize).map((id) => [id, 0]));
    for (const lineup of pickLineups(createIds(poolSize), 45)) {
      for (const id of lineup) gameCounts[id]++;
      const counts = Object.values(gameCounts);
      expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
    }
  });

  it('never fields an absent member', () => {
    const memberIds = createIds(6);
    const absencesArbitrary = fc.array(fc.subarray(memberIds, { maxLength: 4 }), { minLength: 12 });
    fc.assert(
      fc.property(absencesArbitrary, (absences) => {
        const lineups: string[][] = [];
        for (const absentIds of absences) {
          const lineup = pickLineup(memberIds, lineups, absentIds);
          expect(lineup.filter((id) => !absentIds.includes(id))).toHaveLength(2);
          lineups.push(lineup);
        }
      }),
      { numRuns: 50 },
    );
  });

  it('counts a game beside a substitute as court time', () => {
    expect(pickLineup(['a', 'b', 'c'], [['a', 'substitute']])).toEqual(['b', 'c']);
  });

  it('fields the member with the fewest games if the games can no longer end even', () => {
    const lineups = ['p1', 'p1', 'p2', 'p3', 'p4', 'p5'].map((id) => [id, 'substitute']);
    expect(pickLineup(createIds(6), lineups)).toContain('p6');
  });

  it('returns null if only one member is available', () => {
    expect(pickLineup(['a', 'b', 'c'], [], ['a', 'c'])).toBeNull();
  });
});
