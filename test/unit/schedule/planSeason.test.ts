import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';
import { describe, expect, test } from 'vitest';

import { MINUTE_MS } from '@/domain/core/durations';
import { getVenueInstant } from '@/domain/events/venueTime';
import { formatDateTime } from '@/domain/format/instant';
import { getMatchDate } from '@/domain/schedule/matchTimes';
import { buildPreview } from '@/domain/schedule/preview';
import { getLastRound } from '@/domain/schedule/remainingRounds';
import { describePreview } from '@/utils/describePreview';

import { buildSeasonScope, planMatches } from './planFixtures';

const CHICAGO = 'America/Chicago';

function describePlan(scope, overrides?) {
  const { matches, byes } = planMatches(scope, overrides);
  const lines = describePreview(
    buildPreview(matches, byes),
    scope.competition,
    scope.roster.teams.length,
  );
  return lines.map(({ text }) => text);
}

describe('a round robin', () => {
  test('gives three teams three matches and one bye each', () => {
    const { matches, byes } = planMatches(buildSeasonScope(3));
    expect(matches).toHaveLength(3);
    expect(countBy(byes, 'teamId')).toEqual({ t0: 1, t1: 1, t2: 1 });
  });

  test('starts at 6 PM on both sides of a clock change', () => {
    const { matches } = planMatches(buildSeasonScope(2), { length: 'twice' });
    expect(matches.map(({ scheduledAt }) => new Date(scheduledAt).toISOString())).toEqual([
      '2027-03-10T00:00:00.000Z',
      '2027-03-16T23:00:00.000Z',
    ]);
  });

  test('avoids skipped dates', () => {
    const { matches } = planMatches(buildSeasonScope(3, { skippedDates: ['2027-03-16'] }));
    expect(matches.map(getMatchDate)).toEqual(['2027-03-09', '2027-03-23', '2027-03-30']);
  });

  test('when compact, fills a date at the slot length before using the next', () => {
    const scope = buildSeasonScope(3, { slotMinutes: 45, endTime: '20:00' });
    const { matches } = planMatches(scope, { isCompact: true });
    expect(matches.map(({ scheduledAt }) => formatDateTime(scheduledAt, CHICAGO))).toEqual([
      'Tue, Mar 9, 6:00 PM',
      'Tue, Mar 9, 6:45 PM',
      'Tue, Mar 16, 6:00 PM',
    ]);
  });

  test('uses no slot that has begun', () => {
    const now = getVenueInstant('2027-03-09', '18:10', CHICAGO);
    expect(planMatches(buildSeasonScope(2), { now }).matches[0].scheduledAt).toBe(
      now + 20 * MINUTE_MS,
    );
  });

  test('gives 20 teams equal games on each of 12 nights', () => {
    const { matches } = planMatches(buildSeasonScope(20, { endDate: '2027-05-25' }));
    const dates = uniq(matches.map(getMatchDate));
    expect(dates).toHaveLength(12);
    for (const date of dates) {
      const nightMatches = matches.filter((match) => getMatchDate(match) === date);
      const gameCounts = Object.values(countBy(nightMatches.flatMap(({ playerIds }) => playerIds)));
      expect(gameCounts).toEqual(Array(20).fill(gameCounts[0]));
    }
  });

  test('fields each pair of a rotating team once before any repeats', () => {
    const { matches } = planMatches(buildSeasonScope(7, { teamSize: 4 }));
    const pairs = matches
      .map(({ playerIds }) => playerIds.filter((id) => id.startsWith('t0')).join())
      .filter(Boolean);
    expect(uniq(pairs)).toHaveLength(6);
  });

  test('spreads a late joiner’s missed rounds over the remaining nights', () => {
    const now = getVenueInstant('2027-03-24', '09:00', CHICAGO);
    const keptMatches = planMatches(buildSeasonScope(7)).matches.filter(({ round }) => round <= 3);
    const { matches } = planMatches(buildSeasonScope(8), { keptMatches, now });
    const joinerMatches = matches.filter(({ playerIds }) => playerIds.includes('t7p0'));
    expect(Object.values(countBy(joinerMatches, getMatchDate))).toEqual([2, 2, 2, 1]);
  });

  test('lists no byes for the catch-up rounds after a late join', () => {
    const now = getVenueInstant('2027-03-31', '09:00', CHICAGO);
    const keptMatches = planMatches(buildSeasonScope(10)).matches.filter(({ round }) => round <= 4);
    const { matches, byes } = planMatches(buildSeasonScope(11), { keptMatches, now });
    expect(getLastRound(matches)).toBeGreaterThan(11);
    expect(getLastRound(byes)).toBe(11);
  });

  test.each([
    [1, 'singles', 'at least 2 confirmed players'],
    [3, 'shuffle', 'at least 4 confirmed players'],
    [65, 'singles', 'holds up to 64 players'],
  ] as const)('refuses %i entrants in %s', (teamCount, teamFormat, expectedMessage) => {
    expect(() => planMatches(buildSeasonScope(teamCount, { teamFormat }))).toThrow(expectedMessage);
  });
});

describe('a schedule that does not fit', () => {
  test('adds only the dates that a late joiner’s matches need', () => {
    const settings = { courtCount: 8, endTime: '19:30', endDate: '2027-04-27' };
    const now = getVenueInstant('2027-03-24', '09:00', CHICAGO);
    const keptMatches = planMatches(buildSeasonScope(16, settings)).matches.filter(
      ({ scheduledAt }) => scheduledAt < now,
    );
    const { shortfall } = planMatches(buildSeasonScope(17, settings), { keptMatches, now });
    // The joiner's 16 matches take 6 dates of 3 slots, and 5 dates remain.
    expect(shortfall.remedies.extension).toEqual({ endDate: '2027-05-04', addedDateCount: 1 });
  });

  test('reports the overflow and the smallest remedy of each type', () => {
    const scope = buildSeasonScope(8, { courtCount: 2, endTime: '19:00', endDate: '2027-04-06' });
    expect(planMatches(scope).shortfall).toEqual({
      roundCount: 7,
      matchCount: 28,
      overflowCount: 8,
      remedies: {
        courtCount: 3,
        extension: { endDate: '2027-04-20', addedDateCount: 2 },
        roundCount: 5,
      },
    });
  });

  test('offers no courts when every team already plays in every slot', () => {
    const scope = buildSeasonScope(4, { courtCount: 2, endTime: '18:30', endDate: '2027-03-16' });
    expect(planMatches(scope).shortfall.remedies.courtCount).toBeNull();
  });

  test('offers only dates once the season has ended', () => {
    const now = getVenueInstant('2027-05-03', '09:00', CHICAGO);
    expect(planMatches(buildSeasonScope(4), { now }).shortfall.remedies).toEqual({
      courtCount: null,
      extension: { endDate: '2027-05-04', addedDateCount: 1 },
      roundCount: null,
    });
  });
});

describe('the preview', () => {
  test('words a round robin', () => {
    expect(describePlan(buildSeasonScope(5, { teamSize: 2 }), { isCompact: true })).toEqual([
      'Each team plays 4 matches, 4 a night.',
      'The longest wait is 30 minutes.',
      'Each team has 1 bye.',
    ]);
  });

  test('omits the wait when nobody plays twice in a night', () => {
    expect(describePlan(buildSeasonScope(4))).toEqual([
      'Each player plays 3 matches, 1 a night.',
      'There are no byes.',
    ]);
  });

  test('words a shuffle', () => {
    const scope = buildSeasonScope(5, { teamFormat: 'shuffle' });
    expect(describePlan(scope, { isCompact: true })).toEqual([
      'Each player plays 4 matches, 4 a night.',
      'The longest wait is 30 minutes.',
      'Nobody has the same partner twice.',
      'Each player sits out 1 round.',
    ]);
  });
});

test('a 12-week shuffle of 40 on 4 courts has even nights and no repeated partner', () => {
  const scope = buildSeasonScope(40, { teamFormat: 'shuffle', endDate: '2027-05-25' });
  expect(buildPreview(planMatches(scope, { length: 'fill' }).matches, [])).toMatchObject({
    matchesPerEntrant: { min: 28, max: 29 },
    matchesPerDate: { min: 2, max: 3 },
    rotation: { repeatedPartnerships: 0 },
  });
});

test('a preview counts the confirmed teams that have no match', () => {
  const scope = buildSeasonScope(5, { teamSize: 2 });
  const preview = buildPreview(planMatches(scope).matches.slice(0, 1), []);
  expect(describePreview(preview, scope.competition, 5).slice(0, 2)).toMatchObject([
    { text: 'Each scheduled team plays 1 match, 1 a night.' },
    { text: '3 teams have no match in this draft.' },
  ]);
});
