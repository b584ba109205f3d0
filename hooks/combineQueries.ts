import mapValues from 'lodash/mapValues';

import type { LiveQueryResult } from '@/slices/defineLiveQuery';

type QueriesByName = Record<string, LiveQueryResult<unknown>>;

type CombinedData<Queries extends QueriesByName> = {
  [Name in keyof Queries]: NonNullable<Queries[Name]['data']>;
};

/** Merges queries. `data` is null if any is null, and otherwise undefined until all have loaded. */
export function combineQueries<Queries extends QueriesByName>(
  queriesByName: Queries,
): LiveQueryResult<CombinedData<Queries> | null> {
  const queries = Object.values(queriesByName);

  function combineData() {
    if (queries.some(({ data }) => data === null)) return null;
    if (queries.some(({ data }) => data === undefined)) return undefined;
    return mapValues(queriesByName, ({ data }) => data) as CombinedData<Queries>;
  }

  return {
    data: combineData(),
    isSynced: queries.every(({ isSynced }) => isSynced),
    errorMessage: queries.find(({ errorMessage }) => errorMessage !== null)?.errorMessage ?? null,
    retry: () => queries.forEach((query) => query.retry()),
  };
}
