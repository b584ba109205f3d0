import { expect, test } from 'vitest';

import { buildReturnPath, resolveAppPath } from '@/utils/returnPath';

test('buildReturnPath keeps the query and omits the values of dynamic segments', () => {
  const segments = ['(signed-in)', 'event', '[id]', 'team'];
  const params = { id: 'league-1', competitionId: 'season-1' };
  expect(buildReturnPath('/event/league-1/team', segments, params)).toBe(
    '/event/league-1/team?competitionId=season-1',
  );
});

test('resolveAppPath accepts a path inside the app', () => {
  expect(resolveAppPath('/invite/K7M2QX')).toBe('/invite/K7M2QX');
});

test.each([
  undefined,
  '',
  'https://example.com',
  '//example.com',
  'tel:5550100',
  '/event/..//example.com',
  '/\\example.com',
])('resolveAppPath replaces %j with Home', (returnTo) => {
  expect(resolveAppPath(returnTo)).toBe('/');
});
