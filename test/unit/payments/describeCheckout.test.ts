import { expect, test } from 'vitest';

import type { Balance } from '@/domain/payments/balance';
import {
  buildBalance,
  collectShare,
  NOW,
  reportCheckout,
  reserveShare,
} from '@/test/fixtures/balanceDocuments';
import { describeCheckout } from '@/utils/describeCheckout';

function getNoticeTitle(balance: Balance, overrides = {}) {
  const viewer = {
    userId: 'ann',
    now: NOW,
    isOnline: true,
    needsPartner: false,
    errorMessage: null,
  };
  return describeCheckout(balance, { ...viewer, ...overrides })?.title;
}

test.each([
  ['open', undefined],
  ['cancelled', 'You weren’t charged'],
  ['declined', 'Your card was declined'],
  ['processing', 'Waiting for your bank'],
  ['succeeded', 'Your share is paid'],
] as const)('a checkout that is %s shows "%s"', (status, expectedTitle) => {
  const balance = reportCheckout(reserveShare(buildBalance(), 'ann'), 'ann', status);
  expect(getNoticeTitle(balance)).toBe(expectedTitle);
});

test('a partner’s declined card is not reported as the viewer’s', () => {
  const balance = reportCheckout(reserveShare(buildBalance(), 'bob'), 'bob', 'declined');
  expect(getNoticeTitle(balance)).toBeUndefined();
});

test('a partner’s checkout of the full fee explains why the viewer cannot pay', () => {
  expect(getNoticeTitle(reserveShare(buildBalance(), 'bob', 'rest'))).toBe(
    'A teammate is paying now',
  );
});

test('a hold that the sweep has not released yet shows as expired', () => {
  expect(getNoticeTitle({ ...buildBalance(), holdExpiresAt: NOW })).toBe(
    'The time to pay has run out',
  );
});

test('an unpaid fee asks for a connection while offline', () => {
  expect(getNoticeTitle(buildBalance(), { isOnline: false })).toBe('Paying needs a connection');
});

test('an open checkout is not called unpaid while offline', () => {
  expect(getNoticeTitle(reserveShare(buildBalance(), 'ann'), { isOnline: false })).toBe(
    'We can’t check your payment yet',
  );
});

test('a paid fee stays confirmed while offline', () => {
  expect(getNoticeTitle(collectShare(buildBalance(), 'bob', 'rest'), { isOnline: false })).toBe(
    'You’re in',
  );
});

test('a paid fee is not called confirmed while the team lacks a partner', () => {
  const balance = collectShare(buildBalance(4000, ['ann']), 'ann');
  expect(getNoticeTitle(balance, { needsPartner: true })).toBeUndefined();
});
