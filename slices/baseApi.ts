import { createApi, fakeBaseQuery as createEmptyBaseQuery } from '@reduxjs/toolkit/query/react';

/** Holds the live queries. Each area injects its endpoints through `defineLiveQuery`. */
export const baseApi = createApi({
  baseQuery: createEmptyBaseQuery(),
  // Seconds that a listener outlives its last subscriber, so that going back costs no reads.
  keepUnusedDataFor: 30,
  endpoints: () => ({}),
});
