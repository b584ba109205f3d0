import { assertIntegerAtLeast } from './assertions';

/**
 * Returns the first-round lines of a single-elimination bracket, top to bottom. Lines 2i and 2i + 1
 * meet, and null is a bye. If no upset happens, every round pairs its best seed with its worst.
 */
export function seedBracket(seededTeamIds: readonly string[]): (string | null)[] {
  assertIntegerAtLeast('seededTeamIds.length', seededTeamIds.length, 2);
  let seedIndexes = [0];
  while (seedIndexes.length < seededTeamIds.length) {
    const lastSeedIndex = seedIndexes.length * 2 - 1;
    seedIndexes = seedIndexes.flatMap((seedIndex) => [seedIndex, lastSeedIndex - seedIndex]);
  }
  // Seeds past the team count do not exist, which gives the byes to the top seeds.
  return seedIndexes.map((seedIndex) => seededTeamIds[seedIndex] ?? null);
}
