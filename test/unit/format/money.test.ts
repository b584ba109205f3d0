import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatExactMoney, formatFee, formatMoney, parseMoney } from '@/domain/format/money';

test.each([
  [4000, 'USD', '$40'],
  [2050, 'USD', '$20.50'],
  [146_000, 'USD', '$1,460'],
  [4000, 'CAD', 'CA$40'],
])('formatMoney(%i, %s) is %s', (cents, currency, expected) => {
  expect(formatMoney(cents, currency)).toBe(expected);
});

test('formatExactMoney keeps zero cents', () => {
  expect(formatExactMoney(4000)).toBe('$40.00');
});

test('formatFee calls a zero fee free', () => {
  expect(formatFee(0)).toBe('Free');
});

describe('parseMoney', () => {
  test.each([
    ['$40', 4000],
    ['40.00', 4000],
    [' $ 40.5 ', 4050],
    ['40.', 4000],
    ['.99', 99],
    ['19.99', 1999],
    ['40,50', 4050],
    ['1,000', 100_000],
  ])('parses %j as %i cents', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  test.each(['', '$', '.', '-5', '4O', '1e3', '40.005', '1,00,0', '4 0'])('rejects %j', (text) => {
    expect(parseMoney(text)).toBeNaN();
  });

  test('inverts formatMoney', () => {
    fc.assert(
      fc.property(fc.nat(100_000_000), (cents) => {
        expect(parseMoney(formatMoney(cents))).toBe(cents);
      }),
    );
  });
});
