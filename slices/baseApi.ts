import { createApi, fakeBaseQuery as createEmptyBaseQuery } from '@reduxjs/toolkit/query/react';

/** Holds the live queries. Each area injects its endpoints through `defineLiveQuery`. */
export const baseApi = createApi({
  baseQuery: createEmptyBaseQuery(),
  endpoints: () => ({}),
});
