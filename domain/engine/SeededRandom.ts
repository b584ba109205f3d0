import sortBy from 'lodash/sortBy';

import { getItem } from './getItem';

/** The Mulberry32 generator: one seed gives one sequence on every platform. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = seed | 0;
  }

  /** Returns a number in [0, 1). */
  nextFloat(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Returns an integer in [0, bound). */
  nextInteger(bound: number): number {
    return Math.floor(this.nextFloat() * bound);
  }

  pick<T>(items: readonly T[]): T {
    return getItem(items, this.nextInteger(items.length));
  }

  shuffle<T>(items: readonly T[]): T[] {
    return sortBy(items, () => this.nextFloat());
  }
}
