import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '@/domain/core/durations';
import { getLockoutMs } from '@/domain/invites/guessLimit';

function buildGuesses(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${index}`,
    failedAt: index * SECOND_MS,
  }));
}

test('allows a guess after 9 failures', () => {
  expect(getLockoutMs(buildGuesses(9), MINUTE_MS)).toBe(0);
});

test('locks out after 10 failures until the first is 10 minutes old', () => {
  expect(getLockoutMs(buildGuesses(10), MINUTE_MS)).toBe(9 * MINUTE_MS);
});

test('allows a guess as soon as the first failure leaves the window', () => {
  expect(getLockoutMs(buildGuesses(10), 10 * MINUTE_MS)).toBe(0);
});

test('admits at most 10 failures in any 10 minutes', () => {
  const delaysArbitrary = fc.array(fc.nat(MINUTE_MS), { minLength: 60, maxLength: 120 });
  fc.assert(
    fc.property(delaysArbitrary, (delays) => {
      const guesses = [];
      let now = 0;
      for (const delayMs of delays) {
        now += delayMs;
        if (getLockoutMs(guesses, now) === 0) guesses.push({ id: `${now}`, failedAt: now });
        const windowStart = now - 10 * MINUTE_MS;
        expect(guesses.filter(({ failedAt }) => failedAt > windowStart).length).toBeLessThan(11);
      }
    }),
  );
});
