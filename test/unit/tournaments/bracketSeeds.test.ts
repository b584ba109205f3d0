import fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { expect, test } from 'vitest';

import { seedBracket } from '@/domain/engine/seedBracket';
import type { TeamRow } from '@/domain/standings/standings';
import { seedQualifiers } from '@/domain/tournaments/bracketSeeds';

/** Team ids are the pool's label and the row's rank, such as `A1`. */
function seedPools(rowsByLabel: Record<string, Partial<TeamRow>[]>, advancePerPool: number) {
  const tables = Object.entries(rowsByLabel).map(([poolLabel, rows]) => ({
    poolLabel,
    rows: rows.map((row, index): TeamRow => {
      const teamId = `${poolLabel}${index + 1}`;
      const totals = { wins: 2, losses: 1, gamesWon: 2, gamesLost: 1, pointsFor: 30, pointDiff: 0 };
      const team = { teamId, name: teamId, memberIds: [], hasWithdrawn: false };
      return { ...team, ...totals, rank: index + 1, tieBreak: null, ...row };
    }),
  }));
  return seedQualifiers({ tables, advancePerPool });
}

function listSeededIds(...parameters: Parameters<typeof seedPools>): string[] {
  return seedPools(...parameters).map(({ teamId }) => teamId);
}

const seedsArbitrary = fc
  .tuple(
    fc.oneof(fc.integer({ min: 2, max: 5 }), fc.integer({ min: 2, max: 85 })),
    fc.integer({ min: 1, max: 8 }),
    fc.infiniteStream(fc.integer({ min: -30, max: 30 })),
  )
  .filter(([poolCount, advancePerPool]) => poolCount * advancePerPool <= 256)
  .map(([poolCount, advancePerPool, pointDiffs]) => {
    const createRows = () =>
      range(advancePerPool).map(() => ({ pointDiff: pointDiffs.next().value }));
    return seedPools(
      Object.fromEntries(range(poolCount).map((index) => [`P${index}-`, createRows()])),
      advancePerPool,
    );
  });

test('the two qualifiers of the third of three pools do not meet in the first round', () => {
  const rows = [{}, {}, {}];
  expect(listSeededIds({ A: rows, B: rows, C: rows }, 2)).toEqual([
    'A1',
    'B1',
    'C1',
    'A2',
    'C2',
    'B2',
  ]);
});

test('the share of matches won outranks the number of wins', () => {
  const pools = { A: [{ wins: 3, losses: 1 }], B: [{ wins: 2, losses: 0 }] };
  expect(listSeededIds(pools, 1)).toEqual(['B1', 'A1']);
});

test('point differential counts per match', () => {
  const pools = {
    A: [{ wins: 3, losses: 0, pointDiff: 12 }],
    B: [{ wins: 2, losses: 0, pointDiff: 10 }],
  };
  expect(listSeededIds(pools, 1)).toEqual(['B1', 'A1']);
});

test('a withdrawn team does not advance', () => {
  expect(listSeededIds({ A: [{}, { hasWithdrawn: true }], B: [{}] }, 2)).toEqual(['A1', 'B1']);
});

test('pool-mates never meet in the first round when there are several pools', () => {
  fc.assert(
    fc.property(seedsArbitrary, (seeds) => {
      const lines = seedBracket(seeds.map(({ poolLabel }) => poolLabel));
      expect(lines.filter((label, index) => index % 2 === 0 && label === lines[index + 1])).toEqual(
        [],
      );
    }),
    { numRuns: 500 },
  );
});

test('trades never seed a team above a better pool rank', () => {
  fc.assert(
    fc.property(seedsArbitrary, (seeds) => {
      expect(seeds).toEqual(sortBy(seeds, 'poolRank'));
    }),
  );
});
