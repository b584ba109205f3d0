import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { NotificationRow } from '@/components/notifications/NotificationRow';
import { PushStatusCard } from '@/components/notifications/PushStatusCard';
import { ServicesContext } from '@/context/ServicesContext';
import { usePushTokenSync } from '@/hooks/usePush';
import { usePushMessages } from '@/hooks/usePushMessages';
import { markNotificationRead } from '@/lib/firebase/accountWrites';
import { preferencesReducer } from '@/slices/preferencesSlice';

jest.mock('@/hooks/useSession', () => ({ useUserId: () => 'dana', useIsOnline: () => true }));
jest.mock('@/slices/accountApi', () => ({ useMyProfile: () => ({ data: { id: 'dana' } }) }));
jest.mock('@/services/pushTokenApi', () => ({
  createPushTokenApi: () => ({ addToken: jest.fn(), releaseToken: jest.fn() }),
}));
jest.mock('@/lib/firebase/accountWrites', () => ({
  markPushRead: jest.fn().mockResolvedValue(undefined),
  markNotificationRead: jest.fn(),
}));

const PAYLOAD = { title: 'New court', body: 'You’re on Court 4.', path: '/schedule' };

function Layout() {
  usePushTokenSync();
  usePushMessages();
  return <Stack />;
}

const flushEffects = () => act(() => jest.advanceTimersByTimeAsync(100));

async function renderApp(receiverOverrides = {}, IndexScreen = PushStatusCard) {
  jest.useFakeTimers();
  const pushReceiver = { register: jest.fn(), onReceive: jest.fn(), ...receiverOverrides };
  const services = { firebase: {}, pushReceiver };
  const store = configureStore({ reducer: { preferences: preferencesReducer } });
  renderRouter(
    { _layout: Layout, index: IndexScreen, schedule: () => null },
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <StoreProvider store={store}>{children}</StoreProvider>
        </ServicesContext>
      ),
    },
  );
  await flushEffects();
  return pushReceiver;
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushEffects();
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('launch does not ask for permission', async () => {
  expect((await renderApp()).register).not.toHaveBeenCalled();
});

test('a denied permission offers the system settings', async () => {
  await renderApp({ register: async () => null });
  await pressButton('Turn on notifications');
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a permission granted in the system settings applies on return', async () => {
  const { register } = await renderApp({ register: jest.fn().mockResolvedValue(null) });
  await pressButton('Turn on notifications');

  register.mockResolvedValue('token');
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  handleAppState('active');
  await flushEffects();

  expect(screen.getByText('On for this phone')).toBeOnTheScreen();
});

test.each([
  ['/schedule', '/schedule'],
  ['otherapp:schedule', '/'],
])('a launch tap with path %s opens %s', async (path, expectedPath) => {
  const message = { kind: 'result', payload: { ...PAYLOAD, path }, wasOpened: true };
  await renderApp({ onReceive: jest.fn().mockImplementationOnce((handler) => handler(message)) });
  expect(screen).toHavePathname(expectedPath);
});

test('a notification can be marked read without a swipe', async () => {
  const notification = { id: 'n1', kind: 'result', payload: PAYLOAD, createdAt: 0, readAt: null };
  await renderApp({}, () => <NotificationRow notification={notification} now={0} />);
  await pressButton('Mark as read: New court');
  expect(markNotificationRead).toHaveBeenCalledWith(expect.anything(), 'n1');
});
