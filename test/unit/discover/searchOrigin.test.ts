import { describe, expect, test } from 'vitest';

import { getHomeOrigin, resolveSearchOrigin } from '@/domain/discover/searchOrigin';
import {
  discoverSlice,
  setDeviceLocation,
  storedDiscoverStateSchema,
} from '@/slices/discoverSlice';
import { clearSavedQueries } from '@/slices/savedQueriesSlice';

const DEVICE = { lat: 30.3, lng: -97.7 };
const HOME = getHomeOrigin({ homeLat: 32.8, homeLng: -96.8, homePlaceName: 'Dallas, TX' });
const DENVER = { name: 'Denver, CO', lat: 39.7, lng: -105, timeZone: 'America/Denver' };

describe('resolveSearchOrigin', () => {
  test('prefers the device to home', () => {
    expect(resolveSearchOrigin('device', DEVICE, HOME)).toMatchObject(DEVICE);
  });

  test('falls back to home without a device location', () => {
    expect(resolveSearchOrigin('device', null, HOME).name).toBe('Dallas, TX');
  });

  test('has no origin without a device location or a home', () => {
    const homeOrigin = getHomeOrigin({ homeLat: null, homeLng: null, homePlaceName: null });
    expect(resolveSearchOrigin('device', null, homeOrigin)).toBeNull();
  });

  test.each([
    ['Dallas, TX', 'home'],
    ['Denver, CO', DENVER],
  ])('lets the choice of %s override the device', (expectedName, choice) => {
    expect(resolveSearchOrigin(choice, DEVICE, HOME).name).toBe(expectedName);
  });
});

describe('the stored device location', () => {
  const locatedState = discoverSlice.reducer(undefined, setDeviceLocation(DEVICE));
  const reduceLocation = (action) => discoverSlice.reducer(locatedState, action).deviceLocation;

  test('ignores position noise', () => {
    expect(reduceLocation(setDeviceLocation({ ...DEVICE, lat: 30.301 }))).toEqual(DEVICE);
  });

  test('follows a real move', () => {
    expect(reduceLocation(setDeviceLocation({ ...DEVICE, lat: 30.31 })).lat).toBe(30.31);
  });

  test('is cleared with the account’s cache', () => {
    expect(reduceLocation(clearSavedQueries())).toBeNull();
  });

  test('is discarded if storage is damaged', () => {
    const damagedState = { ...locatedState, deviceLocation: { lat: 'north' } };
    expect(storedDiscoverStateSchema.parse(damagedState)).toEqual(discoverSlice.getInitialState());
  });
});
