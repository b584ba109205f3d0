import { assertIntegerAtLeast } from './assertions';
import { getItem } from './getItem';

/**
 * Deals teams, best seed first, back and forth into ceil(teams / poolSize) pools. Pool sizes differ
 * by at most one, and each pool is in seed order.
 */
export function snakePools(seededTeamIds: readonly string[], poolSize: number): string[][] {
  assertIntegerAtLeast('poolSize', poolSize, 2);
  const poolCount = Math.ceil(seededTeamIds.length / poolSize);
  const pools = Array.from({ length: poolCount }, (): string[] => []);
  seededTeamIds.forEach((teamId, seedIndex) => {
    const column = seedIndex % poolCount;
    const isReversedRow = Math.floor(seedIndex / poolCount) % 2 === 1;
    getItem(pools, isReversedRow ? poolCount - 1 - column : column).push(teamId);
  });
  return pools;
}
