import fc from 'fast-check';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { expect, test } from 'vitest';

import { listPlayingDates } from '@/domain/events/playingDates';
import { addDays, getVenueTime } from '@/domain/events/venueTime';
import { getEndTime, getMatchDate } from '@/domain/schedule/matchTimes';

import { buildSeasonScope, getPairKey, listClashes, planMatches } from './planFixtures';

const RUNS = { numRuns: 25 };

const settingsArbitrary = fc.record({
  courtCount: fc.integer({ min: 1, max: 6 }),
  playingDays: fc.subarray([2, 4, 6], { minLength: 1 }),
  endTime: fc.constantFrom('19:00', '20:00', '21:15'),
  slotMinutes: fc.constantFrom(30, 45, 60),
  skippedDates: fc.subarray(['2027-03-16', '2027-03-18']),
  endDate: fc.integer({ min: 6, max: 40 }).map((dayCount) => addDays('2027-03-08', dayCount)),
});

const optionsArbitrary = fc.record({
  length: fc.constantFrom('once', 'twice'),
  isCompact: fc.boolean(),
});

const scopeArbitrary = fc
  .tuple(fc.integer({ min: 2, max: 12 }), settingsArbitrary)
  .map(([teamCount, settings]) => buildSeasonScope(teamCount, settings));

/** Runs `check` on round robins that fit their season. */
function checkPlans(check) {
  const property = fc.property(scopeArbitrary, optionsArbitrary, (scope, options) => {
    const plan = planMatches(scope, options);
    fc.pre(plan.shortfall === null);
    check({ ...plan, ...options, scope });
  });
  fc.assert(property, RUNS);
}

function getGameSpread({ roster }, matches): number {
  const gamesByPlayerId = countBy(matches.flatMap(({ playerIds }) => playerIds));
  const gameCounts = roster.teams.map(({ memberIds }) => gamesByPlayerId[memberIds[0]] ?? 0);
  return Math.max(...gameCounts) - Math.min(...gameCounts);
}

test('every two teams meet once a cycle', () => {
  checkPlans(({ scope, matches, length }) => {
    const teamCount = scope.roster.teams.length;
    const expectedCounts = Array((teamCount * (teamCount - 1)) / 2).fill(length === 'once' ? 1 : 2);
    expect(Object.values(countBy(matches, getPairKey))).toEqual(expectedCounts);
  });
});

test('no court or player is double-booked', () => {
  checkPlans(({ matches }) => expect(listClashes(matches)).toEqual([]));
});

test('every match is within the season’s dates, hours and courts', () => {
  checkPlans(({ scope: { event, competition }, matches }) => {
    const playingDates = listPlayingDates(competition);
    for (const match of matches) {
      expect(playingDates).toContain(getMatchDate(match));
      expect(getVenueTime(match.scheduledAt, event.timeZone) >= competition.startTime).toBe(true);
      expect(getVenueTime(getEndTime(match), event.timeZone) <= competition.endTime).toBe(true);
      expect(match.court).toBeLessThanOrEqual(event.courtCount);
    }
  });
});

test('on one date, teams’ games differ by at most two', () => {
  checkPlans(({ scope, matches }) => {
    for (const dateMatches of Object.values(groupBy(matches, getMatchDate))) {
      expect(getGameSpread(scope, dateMatches)).toBeLessThanOrEqual(2);
    }
  });
});

test('every remedy on offer makes the schedule fit', () => {
  const property = fc.property(scopeArbitrary, optionsArbitrary, (scope, options) => {
    const { shortfall } = planMatches(scope, options);
    fc.pre(shortfall !== null);
    const { courtCount, extension, roundCount } = shortfall.remedies;
    const remedies = [
      courtCount && { courtCount },
      extension && { season: { ...scope.competition, endDate: extension.endDate } },
      roundCount && { length: 'fill' },
    ];
    for (const remedy of remedies.filter(Boolean)) {
      expect(planMatches(scope, { ...options, ...remedy }).shortfall).toBeNull();
    }
  });
  fc.assert(property, RUNS);
});

test('planning again around any played matches and new teams completes one round robin', () => {
  const property = fc.property(
    fc.integer({ min: 3, max: 10 }),
    fc.nat(2),
    fc.array(fc.boolean(), { maxLength: 44, size: 'max' }),
    (teamCount, joinerCount, isPlayedByIndex) => {
      const firstMatches = planMatches(buildSeasonScope(teamCount)).matches.slice(0, -1);
      const keptMatches = firstMatches.filter((_, index) => isPlayedByIndex[index]);
      const finalCount = teamCount + joinerCount;
      const newMatches = planMatches(buildSeasonScope(finalCount), { keptMatches }).matches;

      const matches = [...keptMatches, ...newMatches];
      expect(matches).toHaveLength((finalCount * (finalCount - 1)) / 2);
      expect(uniq(matches.map(getPairKey))).toHaveLength(matches.length);
      expect(listClashes(matches)).toEqual([]);
      const appearances = matches.flatMap(({ round, playerIds }) =>
        playerIds.map((id) => `${round} ${id}`),
      );
      expect(uniq(appearances)).toHaveLength(appearances.length);
    },
  );
  fc.assert(property, RUNS);
});

test('a shuffle double-books nobody, and keeps season games within one', () => {
  const property = fc.property(
    fc.integer({ min: 4, max: 18 }),
    settingsArbitrary,
    (playerCount, settings) => {
      const scope = buildSeasonScope(playerCount, { ...settings, teamFormat: 'shuffle' });
      const { matches } = planMatches(scope, { length: 'fill' });
      expect(listClashes(matches)).toEqual([]);
      expect(getGameSpread(scope, matches)).toBeLessThanOrEqual(1);
    },
  );
  fc.assert(property, { numRuns: 15 });
});
