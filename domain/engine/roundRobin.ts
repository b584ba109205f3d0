import { assertIntegerAtLeast, assertUniqueIds } from './assertions';
import { getItem } from './getItem';

export type Pairing = { round: number; sideA: string; sideB: string };

type RoundRobinOptions = {
  /** How many times each two teams meet. Sides swap from one cycle to the next. */
  cycleCount?: number;
  /** Omits every round after this one. */
  maxRounds?: number;
};

/** Returns the number of rounds in which every two of `teamCount` teams meet once. */
export function countRoundRobinRounds(teamCount: number): number {
  if (teamCount < 2) return 0;
  return teamCount % 2 === 0 ? teamCount - 1 : teamCount;
}

/**
 * Pairs teams by the circle method, in round order from round 1. With an odd team count, the team
 * that is missing from a round has the bye.
 */
export function roundRobin(teamIds: readonly string[], options: RoundRobinOptions = {}): Pairing[] {
  const cycleLength = countRoundRobinRounds(teamIds.length);
  const { cycleCount = 1, maxRounds = cycleLength * cycleCount } = options;
  assertUniqueIds('teamIds', teamIds);
  assertIntegerAtLeast('cycleCount', cycleCount, 1);
  assertIntegerAtLeast('maxRounds', maxRounds, 0);

  // The circle holds an odd number of teams. With an even count, the last team stays outside it
  // and meets the team that would otherwise have the bye.
  const fixedTeamId = teamIds[cycleLength];
  const getCircleTeamId = (position: number) =>
    getItem(teamIds, (position + cycleLength) % cycleLength);

  const pairings: Pairing[] = [];
  const roundCount = Math.min(maxRounds, cycleLength * cycleCount);
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    const cycleIndex = Math.floor(roundIndex / cycleLength);
    const pivot = roundIndex % cycleLength;
    // Alternating sides by `parity` keeps each team's side A and side B counts within one.
    const addPairing = (first: string, second: string, parity: number) => {
      const [sideA, sideB] = (parity + cycleIndex) % 2 === 0 ? [first, second] : [second, first];
      pairings.push({ round: roundIndex + 1, sideA, sideB });
    };

    if (fixedTeamId !== undefined) addPairing(getCircleTeamId(pivot), fixedTeamId, pivot);
    for (let distance = 1; distance < cycleLength / 2; distance++) {
      addPairing(getCircleTeamId(pivot + distance), getCircleTeamId(pivot - distance), distance);
    }
  }
  return pairings;
}
