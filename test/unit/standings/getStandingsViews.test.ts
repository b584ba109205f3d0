import { expect, test } from 'vitest';

import type { LeagueSettings } from '@/domain/events/leagueSettings';
import type { Standings } from '@/domain/standings/standings';
import { buildLeagueScope } from '@/test/fixtures/eventDocuments';
import { getStandingsViews } from '@/utils/getStandingsViews';

function getViews(settings: Partial<LeagueSettings>, standings: Partial<Standings> = {}) {
  const { competition } = buildLeagueScope(settings);
  return getStandingsViews(competition, { rankedBy: 'team', playedCount: 1, ...standings });
}

test.each([
  ['round_robin', 'singles', []],
  ['round_robin', 'shuffle', []],
  ['round_robin', 'doubles', ['team', 'player']],
  ['ladder', 'singles', ['ladder', 'team']],
  ['ladder', 'doubles', ['ladder', 'team', 'player']],
] as const)('a %s played as %s offers %j', (format, teamFormat, expected) => {
  expect(getViews({ format, teamFormat }).options.map(({ value }) => value)).toEqual(expected);
});

test('a ladder offers no table before its first result', () => {
  expect(getViews({ format: 'ladder' }, { playedCount: 0 }).options).toEqual([]);
});

test.each([
  ['round_robin', 'player'],
  ['ladder', 'ladder'],
] as const)('a %s with rotating partners opens on the %s view', (format, expected) => {
  const { defaultView } = getViews({ format, teamFormat: 'doubles' }, { rankedBy: 'player' });
  expect(defaultView).toBe(expected);
});
