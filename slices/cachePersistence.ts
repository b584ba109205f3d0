import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTransform, type PersistedState } from 'redux-persist';
import { z } from 'zod';

import { logError } from '@/lib/logError';

import { storedDiscoverStateSchema } from './discoverSlice';
import { limitSavedQuerySize, savedQueriesStateSchema } from './savedQueriesSlice';
import { sessionStateSchema } from './sessionSlice';

const CACHE_FORMAT_VERSION = 1;

const storedCacheSchema = z.object({
  _persist: z.object({ version: z.literal(CACHE_FORMAT_VERSION), rehydrated: z.boolean() }),
  session: sessionStateSchema,
  savedQueries: savedQueriesStateSchema.catch([]),
  discover: storedDiscoverStateSchema,
});

/** Persists the session and the browsing cache under one key, so they always agree. */
export const cachePersistConfig = {
  key: 'cache',
  version: CACHE_FORMAT_VERSION,
  storage: AsyncStorage,
  whitelist: ['session', 'savedQueries', 'discover'],
  transforms: [createTransform(limitSavedQuerySize, null, { whitelist: ['savedQueries'] })],
  throttle: 250,
  // By default a read slower than 5 s is abandoned, and the stored value is then overwritten.
  timeout: 0,
  // The cache only mirrors the server, so a damaged one is discarded.
  migrate: async (storedState: PersistedState) => storedCacheSchema.safeParse(storedState).data,
  writeFailHandler: (error: Error) => logError('Saving the cache', error),
};
