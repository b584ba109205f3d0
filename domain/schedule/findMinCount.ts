/** Bisects, because each probe lays out a whole season. Any count that it returns was probed. */
export function findMinCount(
  min: number,
  max: number,
  isSufficient: (count: number) => boolean,
): number | undefined {
  if (min > max) return undefined;
  const count = Math.floor((min + max) / 2);
  return isSufficient(count)
    ? (findMinCount(min, count - 1, isSufficient) ?? count)
    : findMinCount(count + 1, max, isSufficient);
}
