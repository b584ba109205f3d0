import NetInfo from '@react-native-community/netinfo';
import { enableNetwork, onSnapshot, runTransaction } from 'firebase/firestore';
import { AppState } from 'react-native';

import { ConnectionMonitor } from '@/services/ConnectionMonitor';

jest.mock('firebase/firestore', () => ({
  disableNetwork: jest.fn().mockResolvedValue(undefined),
  enableNetwork: jest.fn(),
  doc: jest.fn(),
  onSnapshot: jest.fn(() => jest.fn()),
  runTransaction: jest.fn(),
}));

const WIFI = { type: 'wifi', isConnected: true };
const PROBE_INTERVAL_MS = 2000;

const listener = { onOnlineChange: jest.fn(), onReconnect: jest.fn() };
let monitor: ConnectionMonitor;

const emitNetwork = (network) => jest.mocked(NetInfo.addEventListener).mock.lastCall[0](network);
const emitAppState = (appState) =>
  jest.mocked(AppState.addEventListener).mock.lastCall[1](appState);
const emitSnapshot = (metadata) => jest.mocked(onSnapshot).mock.lastCall[2]({ metadata });

async function countReconnects() {
  await jest.advanceTimersByTimeAsync(0);
  expect(enableNetwork).toHaveBeenCalledTimes(listener.onReconnect.mock.calls.length);
  return listener.onReconnect.mock.calls.length;
}

async function simulateUnreportedOutage() {
  jest.mocked(runTransaction).mockRejectedValue(new Error('No route'));
  emitSnapshot({ fromCache: true });
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  monitor = new ConnectionMonitor({}, listener);
  monitor.start();
  monitor.setUserId('a1');
  emitNetwork(WIFI);
});

afterEach(() => monitor.setUserId(null));

test('an unchanged network causes no reconnect', async () => {
  emitNetwork(WIFI);
  expect(await countReconnects()).toBe(0);
});

test('leaving airplane mode reconnects', async () => {
  emitNetwork({ type: 'none', isConnected: false });
  emitNetwork(WIFI);
  expect(listener.onOnlineChange.mock.calls).toEqual([[true], [false], [true]]);
  expect(await countReconnects()).toBe(1);
});

test('the network state is polled only while there is no network', async () => {
  emitNetwork({ type: 'none', isConnected: false });
  await jest.advanceTimersByTimeAsync(3000);
  emitNetwork(WIFI);
  await jest.advanceTimersByTimeAsync(3000);
  expect(NetInfo.refresh).toHaveBeenCalledTimes(3);
});

test('moving from Wi-Fi to cellular reconnects', async () => {
  emitNetwork({ type: 'cellular', isConnected: true });
  expect(await countReconnects()).toBe(1);
});

test('returning to the foreground reconnects', async () => {
  emitAppState('background');
  emitAppState('active');
  expect(await countReconnects()).toBe(1);
});

test('a connected network that carries no data counts as offline', async () => {
  await simulateUnreportedOutage();
  expect(listener.onOnlineChange).toHaveBeenLastCalledWith(false);
});

test('the first answered probe reconnects', async () => {
  await simulateUnreportedOutage();
  jest.mocked(runTransaction).mockResolvedValue(true);
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
  expect(listener.onOnlineChange).toHaveBeenLastCalledWith(true);
  expect(await countReconnects()).toBe(1);
});

test('no probe is sent while the listeners are current', async () => {
  emitSnapshot({ fromCache: true });
  emitSnapshot({ fromCache: false });
  await jest.advanceTimersByTimeAsync(10 * PROBE_INTERVAL_MS);
  expect(runTransaction).not.toHaveBeenCalled();
});
