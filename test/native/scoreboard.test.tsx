import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import * as Speech from 'expo-speech';
import { AccessibilityInfo } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { Provider as StoreProvider } from 'react-redux';

import { Scoreboard } from '@/components/scoring/Scoreboard';
import { OverlayProvider } from '@/components/ui/overlay/OverlayProvider';
import { createStore } from '@/store';
import { buildMatch } from '@/test/fixtures/matchDocuments';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-keep-awake');
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn().mockResolvedValue(undefined),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(undefined),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
}));

// A signed-in player whose phone has no signal.
jest.mock('firebase/auth', () => ({
  onIdTokenChanged: (_, listener) => listener({ uid: 'a1', email: null, emailVerified: true }),
}));
jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  doc: jest.fn(),
  query: jest.fn(),
  onSnapshot: () => jest.fn(),
}));
jest.mock('@/services/scoreSync/firebaseTransport', () => ({
  createFirebaseTransport: () => ({ writeSequences: () => Promise.reject(new Error('No signal')) }),
}));

const MATCH = buildMatch();

/** The first `act` renders the digits, and the second the parts that follow a frame later. */
async function flushRenders() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function renderScoreboard() {
  jest.useFakeTimers();
  const { store } = createStore({ firebase: {}, pushReceiver: null });
  renderRouter(
    {
      _layout: () => <Stack screenOptions={{ orientation: 'portrait_up' }} />,
      index: () => <Scoreboard match={MATCH} canScore />,
      other: () => null,
    },
    {
      wrapper: ({ children }) => (
        <StoreProvider store={store}>
          <OverlayProvider>{children}</OverlayProvider>
        </StoreProvider>
      ),
    },
  );
  await flushRenders();
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushRenders();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  await renderScoreboard();
});

afterEach(() => jest.clearAllTimers());

test('a point is drawn and saved with no signal', async () => {
  await pressButton('Point for Net Gains');
  expect(screen.getByLabelText('Net Gains: 1 point')).toBeOnTheScreen();
  expect(screen.getByText('1 saved here')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('outbox/v1/a1/match-1')).toContain('"entries":"B"');
});

test('a point feels heavier than a side-out', async () => {
  await pressButton('Point for Lob City');
  await pressButton('Side out');
  expect(jest.mocked(Haptics.impactAsync).mock.calls).toEqual([['heavy'], ['light']]);
});

test('a rejected Submit vibrates a warning', async () => {
  await pressButton('Submit');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('warning');
});

test('the call is not spoken by default', async () => {
  await pressButton('Point for Lob City');
  expect(Speech.speak).not.toHaveBeenCalled();
});

test('each call is spoken once speech is on', async () => {
  await pressButton('Speak the call');
  await pressButton('Point for Lob City');
  await pressButton('Side out');
  const spokenTexts = jest.mocked(Speech.speak).mock.calls.map(([text]) => text);
  expect(spokenTexts).toEqual(['0, 0, 2.', '1, 0, 2.', 'Side out. 0, 1, 1.']);
});

test('a screen reader hears the score and the server', async () => {
  await pressButton('Point for Lob City');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Lob City 1, Net Gains 0. Player a1 serves from the left. Second server.',
  );
});

test('the screen stays awake', () => {
  expect(useKeepAwake).toHaveBeenCalled();
});

test('the phone rotates only while the scoreboard is shown', () => {
  const listOrientations = () =>
    screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props.screenOrientation);
  act(() => router.push('/other'));
  expect(listOrientations().slice(-2)).toEqual(['default', 'portrait_up']);
});
