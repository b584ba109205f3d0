import fc from 'fast-check';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { describe, expect, it } from 'vitest';

import { seedBracket } from '@/domain/engine/seedBracket';
import { snakePools } from '@/domain/engine/snakePools';
import { createIds } from '@/test/fixtures/engine';

const createSeeds = (count: number) => createIds(count, '');

describe('snakePools', () => {
  const assertDrawProperty = (check: (seeds: string[], poolSize: number) => void) =>
    fc.assert(
      fc.property(
        fc.integer({ min: 2, max: 256 }).map(createSeeds),
        fc.integer({ min: 3, max: 16 }),
        check,
      ),
    );

  it('deals seeds back and forth', () => {
    expect(snakePools(createSeeds(10), 4).map((pool) => pool.join(' '))).toEqual([
      '1 6 7',
      '2 5 8',
      '3 4 9 10',
    ]);
  });

  it('places every team once', () => {
    assertDrawProperty((seeds, poolSize) => {
      expect(snakePools(seeds, poolSize).flat().sort()).toEqual(seeds.toSorted());
    });
  });

  it('makes the fewest pools that hold all teams', () => {
    assertDrawProperty((seeds, poolSize) => {
      expect(snakePools(seeds, poolSize)).toHaveLength(Math.ceil(seeds.length / poolSize));
    });
  });

  it('keeps pool sizes within one of each other', () => {
    assertDrawProperty((seeds, poolSize) => {
      const sizes = snakePools(seeds, poolSize).map((pool) => pool.length);
      expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    });
  });

  it('rejects a pool size of zero', () => {
    expect(() => snakePools(createSeeds(4), 0)).toThrow('poolSize must be at least 2');
  });
});

describe('seedBracket', () => {
  const seedLists = range(2, 257).map(createSeeds);

  it('has seed 1 of six wait for the winner of 4 v 5', () => {
    expect(seedBracket(createSeeds(6))).toEqual(['1', null, '4', '5', '2', null, '3', '6']);
  });

  it('places every team once', () => {
    for (const seeds of seedLists) {
      expect(seedBracket(seeds).filter(Boolean).sort()).toEqual(seeds.toSorted());
    }
  });

  it('gives the byes to the top seeds', () => {
    for (const seeds of seedLists) {
      const byeCount = 2 ** Math.ceil(Math.log2(seeds.length)) - seeds.length;
      const byeSeeds = chunk(seedBracket(seeds), 2)
        .filter((lines) => lines.includes(null))
        .map(([upper, lower]) => upper ?? lower);
      expect(byeSeeds.sort()).toEqual(seeds.slice(0, byeCount).sort());
    }
  });

  it('pairs best against worst in every round if the better seeds win', () => {
    let seeds = seedBracket(createSeeds(256)).map(Number);
    while (seeds.length > 1) {
      const pairs = chunk(seeds, 2);
      expect(new Set(pairs.map(([upper, lower]) => upper + lower))).toEqual(
        new Set([seeds.length + 1]),
      );
      seeds = pairs.map((pair) => Math.min(...pair));
    }
  });

  it('rejects a single team', () => {
    expect(() => seedBracket(['1'])).toThrow('seededTeamIds.length must be at least 2');
  });
});
