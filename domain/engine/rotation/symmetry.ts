import range from 'lodash/range';

import { getPairKey, type Round } from './problem';

/** A group of permutations of the players. `permutation[player]` is that player's image. */
export type Symmetry = number[][];

/** The classes of keys (players or pairs) that a symmetry maps onto each other. */
export type Orbits = {
  /** The index in `list` of each key's orbit. A pair is found under both orders of its players. */
  indexByKey: Int32Array;
  /** `multiplicity` is how often each member occurs in the images of one occurrence. */
  list: { firstKey: number; multiplicity: number }[];
};

/**
 * Builds the group Z(rowCount) × Z(columnCount). Players fill as many grids of that shape as they
 * can, and each permutation shifts all grids cyclically by the same rows and columns. The players
 * left over are fixed. A 1 × 1 grid gives the identity alone.
 */
export function createSymmetry(
  playerCount: number,
  rowCount: number,
  columnCount: number,
): Symmetry {
  const order = rowCount * columnCount;
  const firstFixedPlayer = playerCount - (playerCount % order);
  return range(order).map((shift) =>
    range(playerCount).map((player) => {
      if (player >= firstFixedPlayer) return player;
      const cell = player % order;
      const row = (Math.floor(cell / columnCount) + Math.floor(shift / columnCount)) % rowCount;
      const column = (cell + shift) % columnCount;
      return player - cell + row * columnCount + column;
    }),
  );
}

/** Lists the groups of `order` that are cyclic or a product of two cyclic groups, each once. */
export function listSymmetries(playerCount: number, order: number): Symmetry[] {
  return range(1, order + 1)
    .filter((rowCount) => order % rowCount ** 2 === 0)
    .map((rowCount) => createSymmetry(playerCount, rowCount, order / rowCount));
}

export function expandRounds(symmetry: Symmetry, baseRounds: Round[]): Round[] {
  return baseRounds.flatMap((round) =>
    symmetry.map((permutation) => round.map((player) => permutation[player] ?? player)),
  );
}

export function findPlayerOrbits(playerCount: number, symmetry: Symmetry): Orbits {
  const orbits: Orbits = { indexByKey: new Int32Array(playerCount).fill(-1), list: [] };
  for (let player = 0; player < playerCount; player++) {
    if (orbits.indexByKey[player] !== -1) continue;
    let multiplicity = 0;
    for (const permutation of symmetry) {
      const image = permutation[player] ?? player;
      orbits.indexByKey[image] = orbits.list.length;
      if (image === player) multiplicity++;
    }
    orbits.list.push({ firstKey: player, multiplicity });
  }
  return orbits;
}

export function findPairOrbits(playerCount: number, symmetry: Symmetry): Orbits {
  const orbits: Orbits = { indexByKey: new Int32Array(playerCount ** 2).fill(-1), list: [] };
  for (let first = 0; first < playerCount; first++) {
    for (let second = first + 1; second < playerCount; second++) {
      const firstKey = getPairKey(playerCount, first, second);
      if (orbits.indexByKey[firstKey] !== -1) continue;
      let multiplicity = 0;
      for (const permutation of symmetry) {
        const firstImage = permutation[first] ?? first;
        const secondImage = permutation[second] ?? second;
        orbits.indexByKey[firstImage * playerCount + secondImage] = orbits.list.length;
        orbits.indexByKey[secondImage * playerCount + firstImage] = orbits.list.length;
        if (getPairKey(playerCount, firstImage, secondImage) === firstKey) multiplicity++;
      }
      orbits.list.push({ firstKey, multiplicity });
    }
  }
  return orbits;
}
