import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';

const MAX_SAVED_QUERY_COUNT = 80;

/** Allows for JSON escaping within 1 MB. Android cannot read a value of about 2 MB. */
const MAX_SAVED_JSON_LENGTH = 700_000;

const savedQuerySchema = z.object({
  cacheKey: z.string(),
  /** Essential results are evicted after all others. */
  isEssential: z.boolean(),
  value: z.unknown(),
});
export type SavedQuery = z.infer<typeof savedQuerySchema>;

export const savedQueriesStateSchema = z.array(savedQuerySchema);

const initialState: SavedQuery[] = [];

/** The last server result of each live query, most recently updated first, for offline use. */
export const savedQueriesSlice = createSlice({
  name: 'savedQueries',
  initialState,
  reducers: {
    saveQuery(state, { payload }: PayloadAction<SavedQuery>) {
      const others = (original(state) ?? []).filter(
        ({ cacheKey }) => cacheKey !== payload.cacheKey,
      );
      const byPriority = sortBy([payload, ...others], ({ isEssential }) => !isEssential);
      return byPriority.slice(0, MAX_SAVED_QUERY_COUNT);
    },
    removeSavedQuery: (state, action: PayloadAction<string>) =>
      state.filter(({ cacheKey }) => cacheKey !== action.payload),
    clearSavedQueries: () => initialState,
  },
  selectors: {
    selectSavedValue: (state, cacheKey: string | null) =>
      state.find((savedQuery) => savedQuery.cacheKey === cacheKey)?.value,
  },
});

export const { saveQuery, removeSavedQuery, clearSavedQueries } = savedQueriesSlice.actions;
export const { selectSavedValue } = savedQueriesSlice.selectors;

const jsonLengthByQuery = new WeakMap<SavedQuery, number>();

/** Returns the queries that fit the storage budget, in priority order. */
export function limitSavedQuerySize(savedQueries: SavedQuery[]): SavedQuery[] {
  let remainingLength = MAX_SAVED_JSON_LENGTH;
  return savedQueries.filter((savedQuery) => {
    const jsonLength = jsonLengthByQuery.get(savedQuery) ?? JSON.stringify(savedQuery).length;
    jsonLengthByQuery.set(savedQuery, jsonLength);
    if (jsonLength > remainingLength) return false;
    remainingLength -= jsonLength;
    return true;
  });
}
