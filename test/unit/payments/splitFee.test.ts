import fc from 'fast-check';
import sum from 'lodash/sum';
import { describe, expect, test } from 'vitest';

import {
  splitEvenly,
  splitFee,
  splitProportionally,
  splitRemainder,
} from '@/domain/payments/splitFee';

const centsArbitrary = fc.nat(100_000);

describe('splitFee', () => {
  test.each([
    [4000, [2000, 2000]],
    [4001, [2001, 2000]],
    [1, [1, 0]],
    [0, [0, 0]],
  ])('splits %i cents', (feeCents, expected) => {
    expect(splitFee(feeCents)).toEqual(expected);
  });

  test('gives the odd cent of any fee to the first payer', () => {
    fc.assert(
      fc.property(centsArbitrary, (feeCents) => {
        const [first, second] = splitFee(feeCents);
        expect([first + second, first - second]).toEqual([feeCents, feeCents % 2]);
      }),
    );
  });

  test.each([-1, 0.5, NaN, Infinity])('rejects %d', (feeCents) => {
    expect(() => splitFee(feeCents)).toThrow(RangeError);
  });
});

test('splitEvenly returns descending parts within one cent of each other', () => {
  fc.assert(
    fc.property(centsArbitrary, fc.integer({ min: 1, max: 6 }), (totalCents, partCount) => {
      const parts = splitEvenly(totalCents, partCount);
      expect(parts).toEqual(parts.toSorted((left, right) => right - left));
      expect(parts[0] - parts.at(-1)).toBeLessThanOrEqual(1);
    }),
  );
});

test('splitProportionally loses no cent', () => {
  const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 100_000 }), { minLength: 1 });
  fc.assert(
    fc.property(centsArbitrary, weightsArbitrary, (totalCents, weights) => {
      expect(sum(splitProportionally(totalCents, weights))).toBe(totalCents);
    }),
  );
});

describe('splitRemainder', () => {
  const paidArbitrary = fc.array(centsArbitrary, { minLength: 1, maxLength: 6 });

  test('assigns exactly the remainder, and nothing negative', () => {
    fc.assert(
      fc.property(centsArbitrary, paidArbitrary, (remainingCents, paidCents) => {
        const owedCents = splitRemainder(remainingCents, paidCents);
        expect(sum(owedCents)).toBe(remainingCents);
        expect(Math.min(...owedCents)).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  test('takes nobody more than one cent above the lowest total', () => {
    fc.assert(
      fc.property(centsArbitrary, paidArbitrary, (remainingCents, paidCents) => {
        const owedCents = splitRemainder(remainingCents, paidCents);
        const totals = paidCents.map((cents, index) => cents + owedCents[index]);
        const owingTotals = totals.filter((_total, index) => owedCents[index] > 0);
        expect(Math.max(...owingTotals)).toBeLessThanOrEqual(Math.min(...totals) + 1);
      }),
    );
  });
});
