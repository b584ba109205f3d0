import { expect, test } from 'vitest';

import { FORMAT_FILTERS, matchesFilters } from '@/domain/discover/filters';
import { buildLeagueScope, buildTournamentScope } from '@/test/fixtures/eventDocuments';

const listMatchingFormats = (event) =>
  FORMAT_FILTERS.filter((format) => matchesFilters(event, { format, skillRating: null }));

const { event: tournament } = buildTournamentScope({
  divisions: [
    { teamFormat: 'singles', skillMin: 4.5, skillMax: 5.5 },
    { teamFormat: 'doubles', skillMin: 2.5, skillMax: 3 },
  ],
});

test.each([
  ['singles', 'singles', ['singles']],
  ['ladder', 'singles', ['singles', 'ladder']],
  ['mixed_doubles', 'doubles', ['doubles', 'mixed_doubles']],
  ['round_robin', 'doubles', ['doubles', 'round_robin']],
  ['round_robin', 'shuffle', ['doubles', 'round_robin', 'shuffle']],
])('a %s league of %s matches %j', (format, teamFormat, expected) => {
  expect(listMatchingFormats(buildLeagueScope({ format, teamFormat }).event)).toEqual(expected);
});

test('a tournament matches the formats of its divisions', () => {
  expect(listMatchingFormats(tournament)).toEqual(['singles', 'doubles', 'tournament']);
});

test.each([
  [2.5, false],
  [3, true],
  [3.5, true],
  [4, false],
])('rating %d against a 3.0–3.5 league is %s', (skillRating, expected) => {
  const { event } = buildLeagueScope({ skillMin: 3, skillMax: 3.5 });
  expect(matchesFilters(event, { format: null, skillRating })).toBe(expected);
});

test('a rating between two divisions does not match', () => {
  expect(matchesFilters(tournament, { format: null, skillRating: 3.5 })).toBe(false);
});

test('format and rating must match in the same division', () => {
  expect(matchesFilters(tournament, { format: 'singles', skillRating: 3 })).toBe(false);
});
