import { expect, test } from 'vitest';

import { placeSchema } from '@/domain/places/place';
import { findNearestPlace, findZipCodes } from '@/domain/places/placeIndex';
import { REGION_NAMES_BY_CODE } from '@/domain/places/regions';
import { loadPlaceIndex } from '@/services/loadPlaceIndex';

const index = await loadPlaceIndex();

test('every place has valid coordinates and a time zone', () => {
  const entries = [...index.towns, ...findZipCodes(index, '')];
  expect(entries.length).toBeGreaterThan(50_000);
  expect(entries.filter(({ place }) => !placeSchema.safeParse(place).success)).toEqual([]);
});

test('every town is in a known state or province', () => {
  expect(index.towns.filter(({ regionCode }) => !REGION_NAMES_BY_CODE[regionCode])).toEqual([]);
});

test.each([
  ['El Paso, TX', 'America/Denver'],
  ['Phoenix, AZ', 'America/Phoenix'],
  ['Pensacola, FL', 'America/Chicago'],
  ["St. John's, NL", 'America/St_Johns'],
])('%s is in %s', (name, timeZone) => {
  expect(index.towns.find(({ place }) => place.name === name).place.timeZone).toBe(timeZone);
});

test('a position resolves to the nearest place', () => {
  expect(findNearestPlace(index, { lat: 30.2405, lng: -97.7182 }).name).toBe('Austin, TX');
});

test('a position outside the US and Canada has no nearest place', () => {
  expect(findNearestPlace(index, { lat: 48.86, lng: 2.35 })).toBeNull();
});
