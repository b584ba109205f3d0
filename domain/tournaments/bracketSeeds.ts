import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { getItem } from '@/domain/engine/getItem';
import { buildStandings } from '@/domain/standings/buildStandings';
import type { ResultRecord } from '@/domain/standings/resultRecord';
import type { Standings } from '@/domain/standings/standings';

import type { Bracket, Qualifier } from './bracket';
import { countByes } from './bracketNodes';

type PoolTables = Pick<Standings, 'tables' | 'advancePerPool'>;

/** Returns the teams that advance from the pool tables as they stand, seed 1 first. */
export function seedQualifiers(standings: PoolTables): Qualifier[] {
  return separatePoolMates(rankQualifiers(standings));
}

/**
 * Returns the seeds after a pool result was corrected. Once elimination play has started or the
 * organizer has swapped seeds, each pool rank keeps its line, so that the fewest matches change.
 */
export function reseedBracket(
  { seeds, isSeededByHand }: Bracket,
  record: ResultRecord,
  hasPlayStarted: boolean,
): Qualifier[] {
  // A team that withdrew after qualifying keeps its pool rank.
  const seededIds = new Set(seeds.map(({ teamId }) => teamId));
  const teams = record.teams.map((team) => ({
    ...team,
    isActive: team.isActive || seededIds.has(team.id),
  }));
  const qualifiers = rankQualifiers(buildStandings({ ...record, teams })).filter((qualifier) =>
    seeds.some((seed) => hasSamePoolRank(seed, qualifier)),
  );
  if (!isSeededByHand && !hasPlayStarted) return separatePoolMates(qualifiers);
  return seeds.map((seed) => qualifiers.find((other) => hasSamePoolRank(seed, other)) ?? seed);
}

export function swapItems<Item>(items: Item[], firstIndex: number, secondIndex: number): Item[] {
  const swappedItems = [...items];
  swappedItems[firstIndex] = getItem(items, secondIndex);
  swappedItems[secondIndex] = getItem(items, firstIndex);
  return swappedItems;
}

function hasSamePoolRank(first: Qualifier, second: Qualifier): boolean {
  return first.poolLabel === second.poolLabel && first.poolRank === second.poolRank;
}

/** Pools can differ in size, so teams of one pool rank are compared per match played. */
function rankQualifiers({ tables, advancePerPool }: PoolTables): Qualifier[] {
  const entries = tables.flatMap(({ poolLabel, rows }) => {
    if (poolLabel === null || advancePerPool === null) return [];
    const advancingRows = rows.filter(({ hasWithdrawn }) => !hasWithdrawn).slice(0, advancePerPool);
    return advancingRows.map(({ teamId, wins, losses, pointDiff }, index) => {
      const poolMatchCount = wins + losses;
      return {
        qualifier: { teamId, poolLabel, poolRank: index + 1, poolMatchCount },
        winShare: wins / Math.max(1, poolMatchCount),
        pointDiffPerMatch: pointDiff / Math.max(1, poolMatchCount),
      };
    });
  });
  return sortBy(entries, [
    ({ qualifier }) => qualifier.poolRank,
    ({ winShare }) => -winShare,
    ({ pointDiffPerMatch }) => -pointDiffPerMatch,
  ]).map(({ qualifier }) => qualifier);
}

/** Resolves each first-round rematch by the nearest trade within a pool rank, lowest seed first. */
function separatePoolMates(qualifiers: Qualifier[]): Qualifier[] {
  const byeCount = countByes(qualifiers.length);
  const playingIndexes = range(byeCount, qualifiers.length).reverse();
  function hasRematch(seeds: Qualifier[], index: number): boolean {
    const opponentIndex = seeds.length + byeCount - 1 - index;
    return getItem(seeds, index).poolLabel === getItem(seeds, opponentIndex).poolLabel;
  }

  return playingIndexes.reduce((seeds, index) => {
    if (!hasRematch(seeds, index)) return seeds;
    for (const otherIndex of sortBy(playingIndexes, (other) => Math.abs(other - index))) {
      if (getItem(seeds, otherIndex).poolRank !== getItem(seeds, index).poolRank) continue;
      const traded = swapItems(seeds, index, otherIndex);
      if (!hasRematch(traded, index) && !hasRematch(traded, otherIndex)) return traded;
    }
    return seeds;
  }, qualifiers);
}
