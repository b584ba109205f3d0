import { expect, test } from 'vitest';

import { limitSavedQuerySize, savedQueriesSlice, saveQuery } from '@/slices/savedQueriesSlice';

function createQuery(cacheKey, overrides = {}) {
  return { cacheKey, isEssential: false, value: cacheKey, ...overrides };
}

function saveQueries(queries) {
  return queries.map(saveQuery).reduce(savedQueriesSlice.reducer, []);
}

function createQueries(count) {
  return Array.from({ length: count }, (_, index) => createQuery(`query${index}`));
}

test('saving a query again replaces its value', () => {
  const state = saveQueries([createQuery('event'), createQuery('event', { value: 'updated' })]);

  expect(state).toEqual([createQuery('event', { value: 'updated' })]);
});

test('the least recently updated queries are evicted first', () => {
  const state = saveQueries(createQueries(100));

  expect(state).toEqual(createQueries(100).slice(20).reverse());
});

test('an essential query outlasts newer ones', () => {
  const essentialQuery = createQuery('myMatches', { isEssential: true });

  expect(saveQueries([essentialQuery, ...createQueries(100)])).toContainEqual(essentialQuery);
});

test('an oversized query is left out of storage without displacing the others', () => {
  const oversizedQuery = createQuery('schedule', { value: 'x'.repeat(1_000_000) });

  expect(limitSavedQuerySize([oversizedQuery, ...createQueries(3)])).toEqual(createQueries(3));
});
