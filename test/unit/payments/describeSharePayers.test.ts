import { expect, test } from 'vitest';

import {
  buildBalance,
  buildPaidTeam,
  collectShare,
  reportCheckout,
  reserveShare,
} from '@/test/fixtures/balanceDocuments';
import { describeSharePayers } from '@/utils/describeSharePayers';

const team = buildPaidTeam();

test.each([
  ['ann', 'paid by you'],
  ['bob', 'paid by ann'],
])('to %s, a share that the partner covered is "%s"', (viewerId, expected) => {
  const balance = collectShare(buildBalance(), 'ann', 'rest');
  expect(describeSharePayers(team, balance, 'bob', viewerId)).toBe(expected);
});

test('a share that its own player paid names no payer', () => {
  const balance = collectShare(collectShare(buildBalance(), 'ann'), 'bob');
  expect(describeSharePayers(team, balance, 'bob', 'ann')).toBeNull();
});

test('a declined payment names no payer', () => {
  const balance = reportCheckout(reserveShare(buildBalance(), 'ann', 'rest'), 'ann', 'declined');
  expect(describeSharePayers(team, balance, 'bob', 'bob')).toBeNull();
});
