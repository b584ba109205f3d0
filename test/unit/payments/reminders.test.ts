import { expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/core/durations';
import {
  getFirstReminderAt,
  getNextReminderAt,
  getRemindablePlayerIds,
} from '@/domain/payments/reminders';
import { buildBalance, NOW } from '@/test/fixtures/balanceDocuments';

test('a 48 h hold has reminders at 24 h and at 46 h', () => {
  const getNext = (hours: number) => getNextReminderAt(48 * HOUR_MS, hours * HOUR_MS);
  expect([0, 24, 46].map(getNext)).toEqual([24 * HOUR_MS, 46 * HOUR_MS, null]);
});

test('a one-hour hold has a reminder halfway through', () => {
  expect(getFirstReminderAt(HOUR_MS, 0)).toBe(HOUR_MS / 2);
});

test('a guest cannot be reminded', () => {
  expect(getRemindablePlayerIds(buildBalance(4000, ['ann', 'guest-1']), NOW)).toEqual(['ann']);
});
