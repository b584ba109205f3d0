import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { onIdTokenChanged } from 'firebase/auth';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import { logError } from '@/lib/logError';
import type { AppServices } from '@/services/appServices';
import { ConnectionMonitor } from '@/services/ConnectionMonitor';
import { ScoreSync } from '@/services/scoreSync/ScoreSync';
import { baseApi } from '@/slices/baseApi';
import { cachePersistConfig } from '@/slices/cachePersistence';
import { connectionSlice, selectIsOnline, setOnline } from '@/slices/connectionSlice';
import { retryFailedQueries } from '@/slices/defineLiveQuery';
import { discoverSlice } from '@/slices/discoverSlice';
import { markLoadError, outboxSlice, setQueues, setStalled } from '@/slices/outboxSlice';
import { retryQueues } from '@/slices/outboxThunks';
import { preferencesReducer } from '@/slices/preferencesSlice';
import { clearSavedQueries, savedQueriesSlice } from '@/slices/savedQueriesSlice';
import { selectUserId, sessionSlice, setSessionUser } from '@/slices/sessionSlice';

const rootReducer = combineSlices(
  baseApi,
  sessionSlice,
  connectionSlice,
  outboxSlice,
  savedQueriesSlice,
  discoverSlice,
  { preferences: preferencesReducer },
);

type RootState = ReturnType<typeof rootReducer>;
type AppStore = ReturnType<typeof configureAppStore>;

interface StoreServices extends AppServices {
  scoreSync: ScoreSync;
}

/** Creates the store, restores saved state, and then follows Auth and the network. */
export function createStore(services: AppServices): { store: AppStore; persistor: Persistor } {
  const storeServices = { ...services, scoreSync: new ScoreSync(services.firebase) };
  const store = configureAppStore(storeServices);
  const persistor = persistStore(store, null, () => {
    syncSession(store, persistor, services);
    startBackgroundSync(store, storeServices);
  });
  return { store, persistor };
}

function configureAppStore(services: StoreServices) {
  return configureStore({
    reducer: persistReducer<RootState>(cachePersistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole state on every action, which stalls large schedules.
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseApi.middleware),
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

/** Follows the network, and runs the outbox of whoever is signed in. */
function startBackgroundSync(store: AppStore, { firebase, scoreSync }: StoreServices): void {
  const { dispatch, getState } = store;
  const connectionMonitor = new ConnectionMonitor(firebase.firestore, {
    onOnlineChange: (isOnline) => dispatch(setOnline(isOnline)),
    onReconnect() {
      void dispatch(retryQueues());
      dispatch(retryFailedQueries());
    },
  });
  connectionMonitor.start();

  let followedUserId: string | null = null;
  function followUser() {
    const userId = selectUserId(getState());
    if (userId === followedUserId) return;
    followedUserId = userId;
    connectionMonitor.setUserId(userId);
    scoreSync.setUserId(userId, {
      isOnline: () => selectIsOnline(getState()),
      onQueuesChange: (queues) => dispatch(setQueues(queues)),
      onLoadError: () => dispatch(markLoadError()),
      onStallChange(matchId, isStalled) {
        dispatch(setStalled({ matchId, isStalled }));
        // Whatever stalled the writes may have broken the listeners' stream without an error.
        if (!isStalled) connectionMonitor.restartListeners();
      },
    });
  }
  store.subscribe(followUser);
  followUser();
}
