import sumBy from 'lodash/sumBy';

import { getItem } from '@/domain/engine/getItem';

import type { Orbits } from './symmetry';
import type { Target } from './targets';

/** The count that all keys of one orbit share. */
type Counter = { count: number; min: number; max: number; multiplicity: number };

/**
 * Counts one measure. Its cost is `weight` times the sum of each count's squared distance from its
 * target, so two counts that are one too high cost less than one count that is two too high.
 */
export class Tally {
  private surplus = 0;
  private deficit = 0;
  private readonly indexByKey: Int32Array;
  private readonly counters: Counter[];
  private readonly additionCosts: Int32Array;
  private readonly removalCosts: Int32Array;

  constructor(
    { indexByKey, list }: Orbits,
    initialCounts: Int32Array,
    target: Target,
    private readonly weight: number,
  ) {
    this.indexByKey = indexByKey;
    this.additionCosts = new Int32Array(list.length);
    this.removalCosts = new Int32Array(list.length);
    this.counters = list.map(({ firstKey, multiplicity }) => ({
      count: initialCounts[firstKey] ?? 0,
      min: target.getMin(firstKey),
      max: target.getMax(firstKey),
      multiplicity,
    }));
    this.counters.forEach((counter, index) => {
      this.deficit += getDeficit(counter, counter.count);
      this.cacheCosts(counter, index);
    });
  }

  get cost(): number {
    return this.weight * (this.surplus + this.deficit);
  }

  update(key: number, sign: 1 | -1): void {
    const index = this.indexByKey[key] ?? 0;
    const counter = getItem(this.counters, index);
    const count = counter.count + sign * counter.multiplicity;
    this.surplus += getSurplus(counter, count) - getSurplus(counter, counter.count);
    this.deficit += getDeficit(counter, count) - getDeficit(counter, counter.count);
    counter.count = count;
    this.cacheCosts(counter, index);
  }

  /** Returns the change in `cost` that `update(key, 1)` would cause. */
  getAdditionCost(key: number): number {
    return this.additionCosts[this.indexByKey[key] ?? 0] ?? 0;
  }

  /** Returns the change in `cost` that `update(key, -1)` would cause. */
  getRemovalCost(key: number): number {
    return this.removalCosts[this.indexByKey[key] ?? 0] ?? 0;
  }

  /** True if the key is over its maximum, or can spare a count that another key lacks. */
  isOverused(key: number): boolean {
    return this.getRemovalCost(key) < (this.deficit > 0 ? 1 : 0);
  }

  /** False if no distribution of the present occurrences over the orbits meets the target. */
  isSatisfiable(): boolean {
    const { counters } = this;
    const getFewest = ({ min, multiplicity }: Counter) => Math.ceil(min / multiplicity);
    const getMost = ({ max, multiplicity }: Counter) => Math.floor(max / multiplicity);
    const occurrenceCount = sumBy(counters, ({ count, multiplicity }) => count / multiplicity);
    return (
      counters.every((counter) => getFewest(counter) <= getMost(counter)) &&
      sumBy(counters, getFewest) <= occurrenceCount &&
      occurrenceCount <= sumBy(counters, getMost)
    );
  }

  private cacheCosts(counter: Counter, index: number): void {
    const { count, multiplicity } = counter;
    const cost = this.weight * getViolation(counter, count);
    this.additionCosts[index] = this.weight * getViolation(counter, count + multiplicity) - cost;
    this.removalCosts[index] = this.weight * getViolation(counter, count - multiplicity) - cost;
  }
}

function getSurplus({ max }: Counter, count: number): number {
  return count > max ? (count - max) * (count - max) : 0;
}

function getDeficit({ min }: Counter, count: number): number {
  return count < min ? (min - count) * (min - count) : 0;
}

function getViolation(counter: Counter, count: number): number {
  return getSurplus(counter, count) + getDeficit(counter, count);
}
