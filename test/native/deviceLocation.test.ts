import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { locateDevice } from '@/services/deviceLocation';

jest.mock('expo-location');

const POSITION = { coords: { latitude: 30.27, longitude: -97.74 } };
const LOCATED = { status: 'located', coordinates: { lat: 30.27, lng: -97.74 } };

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
});

test('does not show the permission dialog unless canPrompt is true', async () => {
  expect(await locateDevice({ canPrompt: false })).toEqual({ status: 'undetermined' });
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a denied permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await locateDevice({ canPrompt: true })).toEqual({ status: 'denied' });
});

test('uses a recent position without waiting for a new one', async () => {
  getLastKnownPositionAsync.mockResolvedValue(POSITION);
  expect(await locateDevice({ canPrompt: true })).toEqual(LOCATED);
});

test('requests a position when no recent one exists', async () => {
  getCurrentPositionAsync.mockResolvedValue(POSITION);
  expect(await locateDevice({ canPrompt: true })).toEqual(LOCATED);
});

test('reports disabled location services as unavailable', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await locateDevice({ canPrompt: true })).toEqual({ status: 'unavailable' });
});

test('times out after 10 seconds', async () => {
  const resultPromise = locateDevice({ canPrompt: true });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await resultPromise).toEqual({ status: 'unavailable' });
});
