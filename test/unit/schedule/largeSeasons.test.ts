import { afterEach, expect, test, vi } from 'vitest';

import { assignCourts, packCourts } from '@/domain/engine/assignCourts';

import { buildSeasonScope, listClashes, planMatches } from './planFixtures';

vi.mock('@/domain/engine/assignCourts', { spy: true });

const DATE_COUNT = 8;
const SETTINGS = { courtCount: 12, endTime: '19:30', endDate: '2027-04-27' };

// Two teams join after the first three rounds, so the remaining rounds are uneven.
const keptMatches = planMatches(buildSeasonScope(22, SETTINGS)).matches.filter(
  ({ round }) => round <= 3,
);
const scope = buildSeasonScope(24, SETTINGS);
const options = { keptMatches, now: keptMatches.at(-1).scheduledAt };

afterEach(() => vi.clearAllMocks());

test('filling the season plays the number of rounds that the shortfall offered', () => {
  const { roundCount } = planMatches(scope, options).shortfall.remedies;
  const { matches } = planMatches(scope, { ...options, length: 'fill' });
  expect(matches.filter(({ playerIds }) => playerIds.includes('t23p0'))).toHaveLength(roundCount);
});

test('matches that are carried to a later date clash with none', () => {
  const { matches } = planMatches(scope, { ...options, length: 'fill' });
  expect(listClashes([...keptMatches, ...matches])).toEqual([]);
});

test('a season that does not fit never runs the rest optimizer', () => {
  planMatches(scope, options);
  expect(assignCourts).not.toHaveBeenCalled();
});

test('filling the season optimizes each remaining date once', () => {
  planMatches(scope, { ...options, length: 'fill' });
  expect(assignCourts).toHaveBeenCalledTimes(DATE_COUNT - 1);
});

test('filling the season bisects the round count', () => {
  planMatches(scope, { ...options, length: 'fill' });
  const layoutCount = vi.mocked(packCourts).mock.calls.length / (DATE_COUNT - 1);
  expect(layoutCount).toBeLessThanOrEqual(2 + Math.ceil(Math.log2(24)));
});
