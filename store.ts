import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { onIdTokenChanged } from 'firebase/auth';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import { logError } from '@/lib/logError';
import type { AppServices } from '@/services/appServices';
import { reconnectFirestore, subscribeToConnectivity } from '@/services/connectivity';
import { baseApi } from '@/slices/baseApi';
import { cachePersistConfig } from '@/slices/cachePersistence';
import { connectionSlice, selectIsOnline, setOnline } from '@/slices/connectionSlice';
import { retryFailedQueries } from '@/slices/defineLiveQuery';
import { clearSavedQueries, savedQueriesSlice } from '@/slices/savedQueriesSlice';
import { selectUserId, sessionSlice, setSessionUser } from '@/slices/sessionSlice';

const rootReducer = combineSlices(baseApi, sessionSlice, connectionSlice, savedQueriesSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof configureAppStore>;

/** Creates the store, restores saved state, and then follows Auth and the network. */
export function createStore(services: AppServices): { store: AppStore; persistor: Persistor } {
  const store = configureAppStore(services);
  const persistor = persistStore(store, null, () => {
    syncSession(store, persistor, services);
    syncConnectivity(store, services);
  });
  return { store, persistor };
}

function configureAppStore(services: AppServices) {
  return configureStore({
    reducer: persistReducer<RootState>(cachePersistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole state on every action, which stalls large schedules.
        serializableCheck: false,
        immutableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });
}

function syncSession(store: AppStore, persistor: Persistor, { firebase }: AppServices): void {
  onIdTokenChanged(firebase.auth, (user) => {
    const previousUserId = selectUserId(store.getState());
    if (previousUserId !== null && previousUserId !== user?.uid) {
      store.dispatch(baseApi.util.resetApiState());
      store.dispatch(clearSavedQueries());
    }
    store.dispatch(
      setSessionUser(
        user && { id: user.uid, email: user.email, isEmailVerified: user.emailVerified },
      ),
    );
    persistor.flush().catch((error: unknown) => logError('Saving the session', error));
  });
}

function syncConnectivity(store: AppStore, { firebase }: AppServices): void {
  subscribeToConnectivity((isOnline) => {
    if (isOnline === selectIsOnline(store.getState())) return;
    store.dispatch(setOnline(isOnline));
    if (!isOnline) return;
    store.dispatch(retryFailedQueries());
    reconnectFirestore(firebase.firestore).catch((error: unknown) =>
      logError('reconnectFirestore', error),
    );
  });
}
