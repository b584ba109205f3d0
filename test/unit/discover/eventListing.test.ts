import { describe, expect, test } from 'vitest';

import {
  describeAvailability,
  describeFee,
  describeFormat,
  describeSkillRange,
} from '@/domain/discover/eventListing';
import {
  buildLeagueScope,
  buildTournamentScope,
  EVENT_CREATED_AT,
} from '@/test/fixtures/eventDocuments';

const { event: league, competition: season } = buildLeagueScope({
  format: 'doubles',
  capacity: 12,
  feeCents: 4000,
});
const { event: tournament } = buildTournamentScope({
  divisions: [
    { teamFormat: 'singles', capacity: 8, feeCents: 2000, skillMin: 3, skillMax: 3.5 },
    { teamFormat: 'doubles', capacity: 16, feeCents: 4000, skillMin: 4, skillMax: 4.5 },
  ],
});

describe('describeAvailability', () => {
  test('counts the open spots', () => {
    expect(
      describeAvailability({ ...league, spotsTaken: { [season.id]: 9 } }, EVENT_CREATED_AT),
    ).toEqual({
      headline: '3 spots left',
      detail: 'of 12 teams',
      takenFraction: 0.75,
      hasOpenSpots: true,
    });
  });

  test('ignores the spots of an earlier season', () => {
    const event = { ...league, spotsTaken: { 'season-0': 12 } };
    expect(describeAvailability(event, EVENT_CREATED_AT).headline).toBe('12 spots left');
  });

  test('offers the waitlist of a full event', () => {
    const event = { ...league, spotsTaken: { [season.id]: 12 } };
    expect(describeAvailability(event, EVENT_CREATED_AT)).toMatchObject({
      headline: 'Full',
      detail: '· waitlist open',
    });
  });

  test('offers no spot once registration has closed', () => {
    expect(describeAvailability(league, season.registrationClosesAt).headline).toBe(
      'Registration closed',
    );
  });

  test('offers no spot in a cancelled event', () => {
    const event = { ...league, summary: { ...league.summary, phase: 'cancelled' } };
    expect(describeAvailability(event, EVENT_CREATED_AT).hasOpenSpots).toBe(false);
  });

  test('totals the divisions of a tournament', () => {
    const event = { ...tournament, spotsTaken: { 'division-1': 8, 'division-2': 15 } };
    expect(describeAvailability(event, EVENT_CREATED_AT)).toMatchObject({
      headline: '1 spot left',
      detail: 'of 24 entries',
    });
  });
});

test.each([
  ['Free', buildLeagueScope().event],
  ['$12.50 / player', buildLeagueScope({ feeCents: 1250 }).event],
  ['$40 / team', league],
  ['$20–$40', tournament],
])('describes a fee as "%s"', (expected, event) => {
  expect(describeFee(event)).toBe(expected);
});

test('the skill range of a tournament spans its divisions', () => {
  expect(describeSkillRange(tournament)).toBe('3.0–4.5');
});

test('the format of a tournament counts its divisions', () => {
  expect(describeFormat(tournament)).toBe('Tournament · 2 divisions');
});
