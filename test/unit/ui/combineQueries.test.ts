import { expect, test, vi } from 'vitest';

import { combineQueries } from '@/hooks/combineQueries';

function createQuery(data: unknown, errorMessage: string | null = null) {
  return { data, isSynced: data !== undefined, errorMessage, retry: vi.fn() };
}

test('data is keyed by query name once every query has loaded', () => {
  const combined = combineQueries({ count: createQuery(0), teams: createQuery([]) });
  expect(combined).toMatchObject({ data: { count: 0, teams: [] }, isSynced: true });
});

test('data is undefined while one query is loading', () => {
  const combined = combineQueries({ event: createQuery({}), roster: createQuery(undefined) });
  expect(combined.data).toBeUndefined();
});

test('a missing document takes precedence over a query that depends on it', () => {
  const combined = combineQueries({ event: createQuery(null), roster: createQuery(undefined) });
  expect(combined.data).toBeNull();
});

test('a failed query supplies the message and is retried', () => {
  const roster = createQuery(undefined, 'No access');
  const combined = combineQueries({ event: createQuery({}), roster });
  combined.retry();
  expect(combined.errorMessage).toBe('No access');
  expect(roster.retry).toHaveBeenCalledOnce();
});
