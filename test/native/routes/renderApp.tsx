import { ExpoRoot } from 'expo-router';
import { act, getMockContext, render, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ServicesContext } from '@/context/ServicesContext';
import { createStore } from '@/store';

/** Exceeds the longest chain of queries in which each needs the previous result. */
const RENDER_PASS_COUNT = 8;

/** Renders the app as start.tsx does. Requires fake timers and mocked Firebase modules. */
export async function renderApp(url: string, user: { id: string; email: string } | null) {
  const currentUser = user && {
    uid: user.id,
    email: user.email,
    emailVerified: true,
    providerData: [],
    reload: jest.fn(),
  };
  const services = {
    firebase: { auth: { currentUser, authStateReady: jest.fn() } },
    pushReceiver: null,
    watchLink: null,
    identityProviders: [{ id: Platform.OS === 'ios' ? 'apple.com' : 'google.com' }],
  };
  const { store, persistor } = createStore(services);
  render(
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PersistGate persistor={persistor}>
          <ExpoRoot context={getMockContext('app')} location={url} />
        </PersistGate>
      </StoreProvider>
    </ServicesContext>,
  );
  await flushUpdates();
  await act(async () => reportLayouts());
}

/** Some views draw nothing until they know their size. */
function reportLayouts() {
  const event = {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
    persist: jest.fn(),
  };
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  for (const view of views) view.props.onLayout(event);
}

export async function flushUpdates() {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}
