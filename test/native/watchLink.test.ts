import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { waitFor } from '@testing-library/react-native';

import { loadWatchLink } from '@/services/watch/loadWatchLink';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  updateApplicationContext: jest.fn(),
  dequeueUserInfo: jest.fn(),
  getReachability: jest.fn(async () => true),
  getQueuedUserInfo: jest.fn(async () => ({})),
  sendMessage: jest.fn(async () => ({})),
};

afterEach(() => {
  delete NativeModules.WatchConnectivity;
  jest.clearAllMocks();
});

function loadWithNativeModule() {
  NativeModules.WatchConnectivity = nativeModule;
  return loadWatchLink();
}

test('there is no link without the native module', () => {
  expect(loadWatchLink()).toBeNull();
});

test('only iOS has a link', () => {
  expect(loadWithNativeModule() !== null).toBe(Platform.OS === 'ios');
});

if (Platform.OS === 'ios') {
  test('a snapshot for a reachable watch is sent as a message', async () => {
    loadWithNativeModule().publish('snapshot');
    await waitFor(() =>
      expect(nativeModule.sendMessage).toHaveBeenCalledWith({ json: 'snapshot' }),
    );
  });

  test('a snapshot for an unreachable watch is only stored as the application context', async () => {
    nativeModule.getReachability.mockResolvedValueOnce(false);
    loadWithNativeModule().publish('snapshot');
    await new Promise(setImmediate);
    expect(nativeModule.updateApplicationContext).toHaveBeenCalledWith({ json: 'snapshot' });
    expect(nativeModule.sendMessage).not.toHaveBeenCalled();
  });

  test('messages reach the listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = loadWithNativeModule().subscribe(listener);
    DeviceEventEmitter.emit('WatchReceiveMessage', { json: 'first' });
    unsubscribe();
    DeviceEventEmitter.emit('WatchReceiveMessage', { json: 'second' });
    expect(listener.mock.calls).toEqual([['first']]);
  });

  test('a transfer that arrived before the subscription reaches the listener', async () => {
    nativeModule.getQueuedUserInfo.mockResolvedValueOnce({ 1000: { json: 'queued' } });
    const listener = jest.fn();
    const unsubscribe = loadWithNativeModule().subscribe(listener);
    await waitFor(() => expect(listener).toHaveBeenCalledWith('queued'));
    unsubscribe();
  });
}
