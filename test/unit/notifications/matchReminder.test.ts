import { expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/core/durations';
import { createMatchReminder, isReminderDue } from '@/domain/notifications/matchReminder';
import { buildMatch } from '@/test/fixtures/matchDocuments';

const { scheduledAt } = buildMatch();

test.each([
  [HOUR_MS + 1, false],
  [HOUR_MS, true],
  [1, true],
  [0, false],
])('%i ms before the start, isReminderDue is %s', (leadMs, expected) => {
  expect(isReminderDue(buildMatch(), scheduledAt - leadMs)).toBe(expected);
});

test.each([{ published: false }, { isCancelled: true }, { status: 'live' }, { isReminded: true }])(
  'no reminder is due for %j',
  (overrides) => {
    expect(isReminderDue(buildMatch(overrides), scheduledAt - HOUR_MS)).toBe(false);
  },
);

test('a reminder omits a court that is not assigned', () => {
  expect(createMatchReminder(buildMatch({ court: null, eventName: 'Sunrise Ladder' }))).toEqual({
    title: 'You play at 6:00 PM',
    body: 'Lob City vs Net Gains, in Sunrise Ladder.',
    path: '/match/match-1',
  });
});
