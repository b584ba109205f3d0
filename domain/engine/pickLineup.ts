import sortBy from 'lodash/sortBy';

import { assertUniqueIds } from './assertions';
import { getItem } from './getItem';

type Pair = [string, string];
type GameCounts = ReadonlyMap<string, number>;

/**
 * Picks the pair that a rotating team fields next: the available pair that has played together
 * least, then the one with the least court time. Returns null if fewer than two are available.
 * `earlierLineups` is in playing order and may name substitutes or former members.
 */
export function pickLineup(
  memberIds: readonly string[],
  earlierLineups: readonly (readonly string[])[],
  absentIds: readonly string[] = [],
): Pair | null {
  assertUniqueIds('memberIds', memberIds);
  const availableIds = memberIds.filter((id) => !absentIds.includes(id));
  if (availableIds.length < 2) return null;

  const countLineupsWith = (...ids: string[]) =>
    earlierLineups.filter((lineup) => ids.every((id) => lineup.includes(id))).length;
  const pairs = availableIds.flatMap((first, index) =>
    availableIds.slice(index + 1).map((second): Pair => [first, second]),
  );
  const fewestTogether = Math.min(...pairs.map((pair) => countLineupsWith(...pair)));
  const previousLineup = earlierLineups.at(-1) ?? [];
  const candidates = sortBy(
    pairs.filter((pair) => countLineupsWith(...pair) === fewestTogether),
    ([first, second]) => countLineupsWith(first) + countLineupsWith(second),
    (pair) => pair.filter((id) => previousLineup.includes(id)).length,
  );

  // A purely greedy choice can leave unused pairs that all share a member, so look ahead.
  const gameCounts = new Map(availableIds.map((id) => [id, countLineupsWith(id)]));
  return findEvenStart(candidates, gameCounts) ?? getItem(candidates, 0);
}

/**
 * Finds the first pair of an order of all `pairs` that keeps game counts within one throughout.
 * `failedKeys` memoizes the sets of pairs that have no such order. Without it the search would try
 * every order, not every subset, when substitutes have made an even finish impossible.
 */
function findEvenStart(
  pairs: Pair[],
  gameCounts: GameCounts,
  failedKeys = new Set<string>(),
): Pair | undefined {
  const key = JSON.stringify(pairs);
  if (failedKeys.has(key)) return undefined;
  const firstPair = pairs.find((pair) => {
    const nextCounts = new Map(gameCounts);
    for (const id of pair) nextCounts.set(id, (gameCounts.get(id) ?? 0) + 1);
    if (Math.max(...nextCounts.values()) - Math.min(...nextCounts.values()) > 1) return false;
    const otherPairs = pairs.filter((other) => other !== pair);
    return (
      otherPairs.length === 0 || findEvenStart(otherPairs, nextCounts, failedKeys) !== undefined
    );
  });
  if (!firstPair) failedKeys.add(key);
  return firstPair;
}
