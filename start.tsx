import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ServicesContext } from '@/context/ServicesContext';
import type { AppServices } from '@/services/appServices';
import { createStore } from '@/store';

/** Boots the app with the services that an entry point provides. */
export function startApp(services: AppServices): void {
  const { store, persistor } = createStore(services);
  const routeContext = require.context('./app');

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <PersistGate persistor={persistor}>
            <ExpoRoot context={routeContext} />
          </PersistGate>
        </StoreProvider>
      </ServicesContext>
    );
  });
}
