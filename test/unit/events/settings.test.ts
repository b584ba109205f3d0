import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getLeagueSettings, getTournamentSettings } from '@/domain/events/currentSettings';
import {
  getDefaultLeagueSettings,
  getDefaultTournamentSettings,
  suggestDivisionName,
  suggestSeasonName,
} from '@/domain/events/defaultSettings';
import { leagueSettingsSchema } from '@/domain/events/leagueSettings';
import { divisionSettingsSchema, newTournamentSchema } from '@/domain/events/tournamentSettings';
import { addDays } from '@/domain/events/venueTime';
import {
  buildLeagueScope,
  buildTournamentScope,
  EVENT_CREATED_AT,
} from '@/test/fixtures/eventDocuments';
import { buildLeagueSettings, buildTournamentSettings } from '@/test/fixtures/eventSettings';

const timeZoneArbitrary = fc.constantFrom(
  'America/Chicago',
  'America/St_Johns',
  'Pacific/Honolulu',
);

function listInvalidFields(schema, input): string[] {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return [...new Set<string>(issues.map(({ path }) => path.join('.')))];
}

describe('league settings', () => {
  test.each([
    ['a blank name', { name: '  ' }, 'name'],
    ['no place', { placeName: '' }, 'placeName'],
    ['an inverted skill range', { skillMin: 4, skillMax: 3 }, 'skillMax'],
    ['a shuffle ladder', { format: 'ladder', teamFormat: 'shuffle' }, 'teamFormat'],
    ['singles in a doubles league', { format: 'doubles', teamFormat: 'singles' }, 'teamFormat'],
    ['an end before the start', { endDate: '2027-03-07' }, 'endDate'],
    ['a season longer than a year', { endDate: '2028-06-01' }, 'endDate'],
    ['a malformed end date', { endDate: '2027-02-30' }, 'endDate'],
    ['no playing day', { playingDays: [] }, 'playingDays'],
    ['every date skipped', { endDate: '2027-03-10', skippedDates: ['2027-03-09'] }, 'playingDays'],
    ['hours shorter than one slot', { endTime: '18:20' }, 'endTime'],
    ['a closing date after the end', { closingDate: '2027-12-01' }, 'closingDate'],
    ['a refund date after the end', { refundDate: '2027-12-01' }, 'refundDate'],
    ['an automatic round robin of 65', { capacity: 65 }, 'capacity'],
    ['257 teams', { schedulingMode: 'manual', capacity: 257 }, 'capacity'],
    ['a fee over $1,000', { feeCents: 100_001 }, 'feeCents'],
  ])('rejects %s', (_, overrides, field) => {
    const settings = buildLeagueSettings(EVENT_CREATED_AT, overrides);
    expect(listInvalidFields(leagueSettingsSchema, settings)).toEqual([field]);
  });

  test.each([
    { capacity: 64 },
    { capacity: 256, schedulingMode: 'manual' },
    { capacity: 256, format: 'ladder' },
  ])('accepts %o', (overrides) => {
    const settings = buildLeagueSettings(EVENT_CREATED_AT, overrides);
    expect(listInvalidFields(leagueSettingsSchema, settings)).toEqual([]);
  });

  test('accepts a ladder without playing days', () => {
    const settings = buildLeagueSettings(EVENT_CREATED_AT, { format: 'ladder', playingDays: [] });
    expect(listInvalidFields(leagueSettingsSchema, settings)).toEqual([]);
  });

  test('are recovered unchanged from the stored league and season', () => {
    const deadline = fc.option(fc.nat(55).map((offset) => addDays('2027-03-08', offset)));
    const overridesArbitrary = fc.record({
      timeZone: timeZoneArbitrary,
      closingDate: deadline.filter((date) => date !== '2027-05-02'),
      refundDate: deadline,
    });
    fc.assert(
      fc.property(overridesArbitrary, (overrides) => {
        const { event, competition } = buildLeagueScope(overrides);
        expect(getLeagueSettings(event, competition)).toEqual(
          buildLeagueSettings(EVENT_CREATED_AT, overrides),
        );
      }),
    );
  });
});

describe('tournament settings', () => {
  test.each([
    ['no division', { divisions: [] }, 'divisions'],
    ['33 divisions', { divisions: Array(33).fill({}) }, 'divisions'],
    ['repeated division names', { divisions: [{ name: 'Open' }, { name: 'open' }] }, 'divisions'],
    ['pools of 2', { divisions: [{ poolSize: 2 }] }, 'divisions.0.poolSize'],
    ['5 advancing from 4', { divisions: [{ advancePerPool: 5 }] }, 'divisions.0.advancePerPool'],
    ['a shuffle division', { divisions: [{ teamFormat: 'shuffle' }] }, 'divisions.0.teamFormat'],
    ['an auto-confirm wait over 24 h', { autoConfirmMinutes: 1441 }, 'autoConfirmMinutes'],
  ])('rejects %s', (_, overrides, field) => {
    const settings = buildTournamentSettings(EVENT_CREATED_AT, overrides);
    expect(listInvalidFields(newTournamentSchema, settings)).toEqual([field]);
  });

  test('are recovered unchanged from the stored tournament and divisions', () => {
    const overrides = { closingDate: '2027-03-05', divisions: [{}, { poolSize: 5 }] };
    const { event, competition, divisions } = buildTournamentScope(overrides);
    expect({
      ...getTournamentSettings(event, competition),
      divisions: divisions.map((division) => divisionSettingsSchema.parse(division)),
    }).toEqual(buildTournamentSettings(EVENT_CREATED_AT, overrides));
  });
});

describe('default settings', () => {
  const nowArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2040, 0) });

  test.each([
    ['league', leagueSettingsSchema, getDefaultLeagueSettings],
    ['tournament', newTournamentSchema, getDefaultTournamentSettings],
  ])('a %s lacks only a name, a venue and a place', (_, schema, getDefaults) => {
    fc.assert(
      fc.property(nowArbitrary, timeZoneArbitrary, (now, timeZone) => {
        const invalidFields = listInvalidFields(schema, getDefaults(now, timeZone));
        expect(invalidFields).toEqual(['name', 'venueName', 'placeName']);
      }),
    );
  });

  test.each([
    ['2027-02-28', 'Winter 2027'],
    ['2027-03-01', 'Spring 2027'],
    ['2027-08-31', 'Summer 2027'],
    ['2027-11-30', 'Fall 2027'],
    ['2027-12-01', 'Winter 2027'],
  ])('a season that starts on %s is named %s', (startDate, expectedName) => {
    expect(suggestSeasonName(startDate)).toBe(expectedName);
  });

  test.each([
    [{ teamFormat: 'doubles', skillMin: 2, skillMax: 5.5 }, 'Open Doubles'],
    [{ teamFormat: 'singles', skillMin: 3, skillMax: 3.5 }, 'Singles 3.0–3.5'],
  ])('a division of %o is named %s', (settings, expectedName) => {
    expect(suggestDivisionName(settings)).toBe(expectedName);
  });
});
