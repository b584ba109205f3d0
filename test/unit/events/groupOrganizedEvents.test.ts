import { expect, test } from 'vitest';

import { groupOrganizedEvents } from '@/domain/events/groupOrganizedEvents';
import { buildLeagueScope } from '@/test/fixtures/eventDocuments';

function groupStartDates(startDates: string[]) {
  const events = startDates.map((startDate) => buildLeagueScope({ startDate }).event);
  return groupOrganizedEvents(events).map((group) => [
    group.title,
    group.events.map(({ summary }) => summary.startDate),
  ]);
}

test('groups events by phase, nearest start first', () => {
  const startDates = ['2026-01-05', '2027-05-03', '2027-02-15', '2026-09-07', '2027-04-05'];
  expect(groupStartDates(startDates)).toEqual([
    ['In play', ['2027-02-15']],
    ['Upcoming', ['2027-04-05', '2027-05-03']],
    ['Past', ['2026-09-07', '2026-01-05']],
  ]);
});

test('omits empty groups', () => {
  expect(groupStartDates(['2027-04-05'])).toEqual([['Upcoming', ['2027-04-05']]]);
});
