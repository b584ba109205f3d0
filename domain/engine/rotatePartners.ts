import sortBy from 'lodash/sortBy';

import { assertIntegerAtLeast, assertUniqueIds } from './assertions';
import { getItem } from './getItem';

export type RotationMatch = { round: number; sideA: string[]; sideB: string[] };

export type RotationPlan = {
  courtCount: number;
  /** How many rounds to plan, not counting those in `playedMatches`. */
  rounds: number;
  /** The number of the first planned round. Defaults to the one after `playedMatches`. */
  firstRound?: number;
  /** Matches that count toward partners, opponents and games. They may name players who left. */
  playedMatches?: readonly RotationMatch[];
  /** The round numbers that a player misses. A late arrival misses the rounds before arriving. */
  absences?: readonly { playerId: string; rounds: readonly number[] }[];
  /** Another seed gives another schedule under the same guarantees. */
  seed?: number;
};

/** Plans doubles rounds with rotating partners, and returns the new matches in round order. */
export function rotatePartners(playerIds: readonly string[], plan: RotationPlan): RotationMatch[] {
  const { playedMatches = [], absences = [] } = plan;
  assertUniqueIds('playerIds', playerIds);
  assertIntegerAtLeast('courtCount', plan.courtCount, 1);
  const firstRound = plan.firstRound ?? Math.max(0, ...playedMatches.map(({ round }) => round)) + 1;
  const sides = playedMatches.flatMap(({ sideA, sideB }) => [sideA, sideB]);
  const countSidesWith = (...ids: string[]) =>
    sides.filter((side) => ids.every((id) => side.includes(id))).length;

  const matches: RotationMatch[] = [];
  for (let round = firstRound; round < firstRound + plan.rounds; round++) {
    const presentIds = playerIds.filter(
      (id) => !absences.some(({ playerId, rounds }) => playerId === id && rounds.includes(round)),
    );
    const seatCount = 4 * Math.min(plan.courtCount, Math.floor(presentIds.length / 4));
    let unpairedIds = sortBy(presentIds, (id) => countSidesWith(id)).slice(0, seatCount);
    const takeSide = () => {
      const first = getItem(unpairedIds, 0);
      const partners = sortBy(unpairedIds.slice(1), (id) => countSidesWith(first, id));
      const side = [first, getItem(partners, 0)];
      unpairedIds = partners.slice(1);
      sides.push(side);
      return side;
    };
    while (unpairedIds.length > 0) matches.push({ round, sideA: takeSide(), sideB: takeSide() });
  }
  return matches;
}
