import AsyncStorage from '@react-native-async-storage/async-storage';

import { countUnsentItems } from '@/services/scoreSync/matchQueue';
import { getQueryCacheKey } from '@/slices/defineLiveQuery';
import { selectSavedValue } from '@/slices/savedQueriesSlice';
import { createStore } from '@/store';
import { readSamplePart } from '@/test/storedData/sampleFiles';

const mockTransport = { writeSequences: jest.fn(), sendCommand: jest.fn() };

// Neither Auth nor Firestore answers, so all state comes from storage.
jest.mock('firebase/auth', () => ({ onIdTokenChanged: jest.fn() }));
jest.mock('firebase/firestore', () => ({ doc: jest.fn(), onSnapshot: () => jest.fn() }));
jest.mock('@/services/scoreSync/firebaseTransport', () => ({
  createFirebaseTransport: () => mockTransport,
}));

const STORED_VALUES = readSamplePart('v1', 'phone');
const { users, league } = readSamplePart('v1', 'world');
const MATCH_ID = league.matchIds.scheduled;
const STORED_QUEUE = JSON.parse(STORED_VALUES[`outbox/v1/${users.player.id}/${MATCH_ID}`]);

/** redux-persist stores an object of separately serialized fields. */
function parsePersistedState(key: string) {
  const fields = Object.entries<string>(JSON.parse(STORED_VALUES[key]));
  return Object.fromEntries(fields.map(([name, json]) => [name, JSON.parse(json)]));
}

async function restoreState(valueOverrides = {}) {
  await AsyncStorage.multiSet(Object.entries({ ...STORED_VALUES, ...valueOverrides }));
  const { store } = createStore({ firebase: {} });
  await jest.advanceTimersByTimeAsync(100);
  return store.getState();
}

beforeEach(() => {
  jest.useFakeTimers();
  mockTransport.writeSequences.mockRejectedValue(new Error('The network is unreachable'));
});

afterEach(() => jest.clearAllTimers());

test('the v1 cache is restored whole', async () => {
  expect(await restoreState()).toMatchObject(parsePersistedState('persist:cache'));
});

test('the v1 profile is found under the current cache key', async () => {
  const cacheKey = getQueryCacheKey('getMyProfile', users.player.id, undefined);

  expect(selectSavedValue(await restoreState(), cacheKey)).toMatchObject({ id: users.player.id });
});

test('the v1 preferences are restored whole', async () => {
  const { preferences } = await restoreState();

  expect(preferences).toMatchObject({
    ...parsePersistedState('persist:preferences'),
    appearance: 'dark',
  });
});

test('the v1 outbox is restored whole', async () => {
  expect((await restoreState()).outbox.queues).toEqual([STORED_QUEUE]);
});

test('the v1 outbox sends its points and its queued command', async () => {
  mockTransport.writeSequences.mockResolvedValue(undefined);

  const { outbox } = await restoreState();

  const [{ sequence }] = STORED_QUEUE.sequences;
  expect(mockTransport.writeSequences).toHaveBeenLastCalledWith(MATCH_ID, [sequence]);
  expect(mockTransport.sendCommand.mock.calls).toEqual([[STORED_QUEUE.commands[0]]]);
  expect(outbox.queues.map(countUnsentItems)).toEqual([0]);
});

test.each(['', '{"appearance":"\\"da', 'null', '7', '{"appearance":"{}"}'])(
  'preferences damaged to %p are reset without affecting the outbox',
  async (damagedValue) => {
    const { preferences, outbox } = await restoreState({ 'persist:preferences': damagedValue });

    expect(preferences.appearance).toBe('system');
    expect(outbox.queues).toEqual([STORED_QUEUE]);
  },
);
