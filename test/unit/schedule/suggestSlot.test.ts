import { expect, test } from 'vitest';

import { getVenueInstant } from '@/domain/events/venueTime';
import { suggestSlot, suggestSlotAfter } from '@/domain/schedule/suggestSlot';

import { buildSeasonScope } from './planFixtures';

// Tuesdays from 9 March.
const scope = buildSeasonScope(4, {
  courtCount: 2,
  startTime: '18:00',
  endTime: '19:00',
  endDate: '2027-03-23',
  skippedDates: ['2027-03-16'],
});

test.each([
  ['before the season', '2027-03-01', '12:00', { date: '2027-03-09', time: '18:00' }],
  ['during a slot', '2027-03-09', '18:10', { date: '2027-03-09', time: '18:30' }],
  ['after the season', '2027-03-25', '12:00', { date: '2027-03-25', time: '18:00' }],
])('the slot suggested %s', (_, date, time, expected) => {
  const earliestStart = getVenueInstant(date, time, scope.event.timeZone);
  expect(suggestSlot(scope, earliestStart)).toEqual({ ...expected, court: 1 });
});

test.each([
  ['court', '18:00', 1, { date: '2027-03-09', time: '18:00', court: 2 }],
  ['time', '18:00', 2, { date: '2027-03-09', time: '18:30', court: 1 }],
  ['playing date', '18:30', 2, { date: '2027-03-23', time: '18:00', court: 1 }],
])('the next %s follows a match at %s on court %i', (_, time, court, expected) => {
  expect(suggestSlotAfter(scope, { date: '2027-03-09', time, court })).toEqual(expected);
});
