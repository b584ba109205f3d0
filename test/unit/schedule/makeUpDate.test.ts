import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, getWeekday } from '@/domain/events/venueTime';
import { suggestMakeUpDate } from '@/domain/schedule/seasonDates';

import { buildSeasonScope } from './planFixtures';

// Tuesdays from 9 March.
const { competition: season } = buildSeasonScope(4, {
  endDate: '2027-04-27',
  skippedDates: ['2027-04-06'],
});

test.each([
  ['a spare date within the season', '2027-03-23', '2027-03-09', '2027-03-30'],
  ['the date after a skipped one', '2027-03-30', '2027-03-09', '2027-04-13'],
  ['an added date if the schedule runs to the last one', '2027-04-27', '2027-03-09', '2027-05-04'],
  ['a date to come if the last match is overdue', '2027-04-27', '2027-05-06', '2027-05-11'],
  ['nothing beyond the longest allowed season', '2028-03-07', '2027-03-09', null],
])('a rain-out suggests %s', (_, lastMatchDate, today, expectedDate) => {
  expect(suggestMakeUpDate(season, lastMatchDate, today)).toBe(expectedDate);
});

test('the suggestion is a playing day after both today and the last match', () => {
  const dateArbitrary = fc.nat(90).map((dayCount) => addDays(season.startDate, dayCount));
  const property = fc.property(dateArbitrary, dateArbitrary, (lastMatchDate, today) => {
    const date = suggestMakeUpDate(season, lastMatchDate, today);
    expect([getWeekday(date), date > lastMatchDate, date > today]).toEqual([2, true, true]);
  });
  fc.assert(property, { numRuns: 25 });
});
