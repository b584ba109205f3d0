import fc from 'fast-check';
import { expect, test } from 'vitest';

import { RESERVATION_MS } from '@/domain/payments/checkout';
import { getPaymentOptions, getUnreservedShares } from '@/domain/payments/shares';
import { splitEvenly } from '@/domain/payments/splitFee';
import {
  buildBalance,
  collectShare,
  NOW,
  reportCheckout,
  reserveShare,
} from '@/test/fixtures/balanceDocuments';

function getAmounts(balance, payerId: string, now = NOW) {
  return getPaymentOptions(balance, payerId, now).map(({ amountCents }) => amountCents);
}

test('a partner chooses between the full fee and half', () => {
  expect(getAmounts(buildBalance(4001), 'bob')).toEqual([4001, 2001]);
});

test('a singles player pays the full fee', () => {
  expect(getAmounts(buildBalance(2500, ['ann']), 'ann')).toEqual([2500]);
});

test('a non-member has no option', () => {
  expect(getAmounts(buildBalance(), 'eve')).toEqual([]);
});

test('a reservation blocks the partner until it expires', () => {
  const balance = reserveShare(buildBalance(), 'ann', 'rest');
  expect(getAmounts(balance, 'bob')).toEqual([]);
  expect(getAmounts(balance, 'bob', NOW + RESERVATION_MS)).toEqual([4000, 2000]);
});

test('the odd cent stays with a first payer whose card was declined after the partner paid', () => {
  const balance = collectShare(reserveShare(buildBalance(4001), 'ann'), 'bob');
  expect(getAmounts(reportCheckout(balance, 'ann', 'declined'), 'ann')).toEqual([2001]);
});

test('players who join a pool later share what is left', () => {
  const balance = { ...collectShare(buildBalance(6000), 'ann'), memberIds: ['ann', 'bob', 'cat'] };
  expect(getUnreservedShares(balance).map(({ owedCents }) => owedCents)).toEqual([0, 1500, 1500]);
});

test('a pool pays evenly, odd cents first, in any order of checkouts', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 6, max: 100_000 }),
      fc.shuffledSubarray(['ann', 'bob', 'cat', 'dan', 'eve', 'fay'], { minLength: 2 }),
      fc.func(fc.boolean()),
      (feeCents, payerIds, isCollectedAtOnce) => {
        const balance = payerIds.reduce(
          (current, id) => (isCollectedAtOnce(id) ? collectShare : reserveShare)(current, id),
          buildBalance(feeCents, payerIds.toSorted()),
        );
        expect(balance.payments.map(({ amountCents }) => amountCents)).toEqual(
          splitEvenly(feeCents, payerIds.length),
        );
      },
    ),
  );
});
