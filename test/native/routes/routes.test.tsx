import { readdirSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { readSamplePart } from '@/test/storedData/sampleFiles';

import { flushUpdates, renderApp } from './renderApp';
import { VISITS_BY_ROUTE } from './routeTable';

const { now, league } = readSamplePart('v1', 'world');
const mockOutputsByCommand = {
  redeemInviteCode: { eventId: league.eventId },
  getFeeAvailability: { isAvailable: true },
};

jest.mock('firebase/firestore', () => jest.requireActual('./sampleFirestore'));
jest.mock('firebase/auth', () => ({
  onIdTokenChanged: ({ currentUser }, listener) => listener(currentUser),
}));
jest.mock('firebase/functions', () => ({
  httpsCallable:
    () =>
    async ({ name }) => ({ data: mockOutputsByCommand[name] }),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Metro resolves this to its source. Babel finds no worklets in the CommonJS build that Jest picks.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// Nothing is laid out under Jest. In a viewport this tall, a list renders all of its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 5000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 5000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

function listRoutes(): string[] {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map(
      (filePath) => `/${filePath.replace(/\([\w-]+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`,
    );
}

function buildUrl(route: string, { competitionId, ...pathParameters }: Record<string, string>) {
  const path = route.replace(/\[(\w+)\]/g, (_, name) => pathParameters[name]);
  return competitionId ? `${path}?competitionId=${competitionId}` : path;
}

/** Lists each rendered string with the type of the native view that holds it. */
function listStrings(node, parentType = 'root'): { text: string; parentType: string }[] {
  if (typeof node === 'string') return [{ text: node, parentType }];
  if (Array.isArray(node)) return node.flatMap((child) => listStrings(child, parentType));
  return node?.children ? listStrings(node.children, node.type) : [];
}

function getScreenText(): string {
  return listStrings(screen.toJSON())
    .map(({ text }) => text.replace(/\s/g, ' '))
    .join('');
}

function expectCleanRender() {
  expect(jest.mocked(console.error).mock.calls).toEqual([]);
  // A browser tolerates a string outside <Text>, but a phone does not.
  expect(listStrings(screen.toJSON()).filter(({ parentType }) => parentType !== 'Text')).toEqual(
    [],
  );
  expect(screen.UNSAFE_queryAllByType(Skeleton).length).toBe(0);
  expect(screen.UNSAFE_queryAllByType(ErrorState).length).toBe(0);
}

async function pressControl(name: string) {
  fireEvent.press(screen.queryAllByLabelText(name)[0] ?? screen.getAllByText(name)[0]);
  await flushUpdates();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers({ now });
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => jest.clearAllTimers());

test('the table lists every route in app/', () => {
  expect(Object.keys(VISITS_BY_ROUTE).sort()).toEqual(listRoutes().sort());
});

describe.each(Object.entries(VISITS_BY_ROUTE))('%s', (route, visits) => {
  for (const [
    index,
    [user, expectedText, parameters = {}, controlNames = []],
  ] of visits.entries()) {
    test(`visit ${index + 1} shows "${expectedText}"`, async () => {
      await renderApp(buildUrl(route, parameters), user);

      expectCleanRender();
      expect(getScreenText()).toContain(expectedText);
      for (const name of controlNames) {
        const previousText = getScreenText();
        await pressControl(name);
        expectCleanRender();
        expect(getScreenText()).not.toBe(previousText);
      }
    });
  }
});
