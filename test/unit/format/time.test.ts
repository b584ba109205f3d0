import { Settings } from 'luxon';
import { afterEach, describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/core/durations';
import { formatDateRange, formatPlayingDays, formatTimeRange } from '@/domain/format/calendar';
import { formatTimeAgo, formatTimeLeft, formatTimeUntil } from '@/domain/format/duration';
import { formatDeadline, formatRelativeDateTime } from '@/domain/format/instant';
import { formatVenueTime, formatVenueTimeLabel } from '@/utils/formatVenueTime';

const CHICAGO = 'America/Chicago';

test.each([
  ['2027-04-01', '2027-05-20', 'Apr 1 – May 20'],
  ['2027-03-09', '2027-03-09', 'Tue, Mar 9'],
  ['2027-11-02', '2028-01-25', 'Nov 2 – Jan 25, 2028'],
])('formatDateRange(%s, %s) is %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test.each([
  ['18:00', '20:00', '6–8 PM'],
  ['11:30', '13:00', '11:30 AM–1 PM'],
  ['00:00', null, '12 AM'],
])('formatTimeRange(%s, %s) is %s', (startTime, endTime, expected) => {
  expect(formatTimeRange(startTime, endTime)).toBe(expected);
});

test.each([
  [[], 'Any day'],
  [[4], 'Thursdays'],
  [[5, 1, 3], 'Mon, Wed & Fri'],
  [[7, 6], 'Weekends'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('formatPlayingDays(%j) is %s', (weekdays, expected) => {
  expect(formatPlayingDays(weekdays)).toBe(expected);
});

describe('formatRelativeDateTime, late on the evening before clocks go forward', () => {
  const now = Date.parse('2027-03-13T23:00-06:00');

  test.each([
    ['2027-03-12T18:00-06:00', 'Yesterday 6:00 PM'],
    ['2027-03-13T09:00-06:00', 'Today 9:00 AM'],
    ['2027-03-14T23:30-05:00', 'Tomorrow 11:30 PM'],
    ['2027-03-15T00:00-05:00', 'Mon, Mar 15, 12:00 AM'],
  ])('formats %s as %s', (isoTime, expected) => {
    expect(formatRelativeDateTime(Date.parse(isoTime), CHICAGO, now)).toBe(expected);
  });
});

test.each([
  ['2027-03-09T18:30-06:00', CHICAGO, 'Tue, Mar 9, 6:30 PM CST'],
  ['2027-03-16T18:30-05:00', CHICAGO, 'Tue, Mar 16, 6:30 PM CDT'],
  ['2027-03-09T18:30-03:30', 'America/St_Johns', 'Tue, Mar 9, 6:30 PM GMT-3:30'],
])('formatDeadline(%s, %s) is %s', (isoTime, timeZone, expected) => {
  expect(formatDeadline(Date.parse(isoTime), timeZone)).toBe(expected);
});

describe('formatVenueTime', () => {
  afterEach(() => {
    Settings.defaultZone = 'system';
  });

  test.each([
    [CHICAGO, '6:30 PM'],
    ['America/Winnipeg', '6:30 PM'],
    ['America/New_York', '6:30 PM CST'],
  ])('on a device in %s gives %s', (deviceZone, expected) => {
    Settings.defaultZone = deviceZone;
    expect(formatVenueTime(Date.parse('2027-03-09T18:30-06:00'), CHICAGO)).toBe(expected);
  });

  test.each([
    [CHICAGO, 'Start time'],
    ['America/New_York', 'Start time (CST)'],
  ])('on a device in %s labels a field %s', (deviceZone, expected) => {
    Settings.defaultZone = deviceZone;
    const timestamp = Date.parse('2027-03-09T18:30-06:00');
    expect(formatVenueTimeLabel('Start time', timestamp, CHICAGO)).toBe(expected);
  });

  test('gives the whole offset of a zone that has no abbreviation', () => {
    Settings.defaultZone = CHICAGO;
    const timestamp = Date.parse('2027-03-09T18:30-03:30');
    expect(formatVenueTime(timestamp, 'America/St_Johns')).toBe('6:30 PM GMT-3:30');
  });
});

test.each([
  [0, 'Time is up'],
  [SECOND_MS, '1 min left'],
  [HOUR_MS - SECOND_MS, '1 h left'],
  [48 * HOUR_MS, '48 h left'],
  [23 * DAY_MS, '23 days left'],
])('formatTimeLeft of %i ms is %s', (deadline, expected) => {
  expect(formatTimeLeft(deadline, 0)).toBe(expected);
});

test.each([
  ['2027-01-09T05:00-06:00', '2027-01-16T18:00-06:00', '7 days'],
  ['2027-01-09T23:00-06:00', '2027-01-16T09:00-06:00', '7 days'],
  ['2027-01-09T23:00-06:00', '2027-01-10T09:00-06:00', '10 h'],
])('formatTimeUntil from %s to %s is %s', (now, timestamp, expected) => {
  expect(formatTimeUntil(Date.parse(timestamp), CHICAGO, Date.parse(now))).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'Just now'],
  [59 * SECOND_MS, 'Just now'],
  [5 * MINUTE_MS, '5 min ago'],
])('formatTimeAgo after %i ms is %s', (now, expected) => {
  expect(formatTimeAgo(0, now)).toBe(expected);
});
