import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatMiles } from '@/domain/format/distance';
import { getBoundingBox, getDistanceMiles } from '@/domain/places/distance';

const createDegreesArbitrary = (limit: number) =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
const pointArbitrary = fc.record({
  lat: createDegreesArbitrary(89),
  lng: createDegreesArbitrary(179),
});
const offsetArbitrary = createDegreesArbitrary(1);

test('New York is 2,446 miles from Los Angeles', () => {
  const miles = getDistanceMiles({ lat: 40.7128, lng: -74.006 }, { lat: 34.0522, lng: -118.2437 });
  expect(miles).toBeCloseTo(2446, 0);
});

describe('getBoundingBox', () => {
  test('contains every point within the radius', () => {
    fc.assert(
      fc.property(
        pointArbitrary,
        offsetArbitrary,
        offsetArbitrary,
        (center, latOffset, lngOffset) => {
          const point = { lat: center.lat + latOffset, lng: center.lng + lngOffset };
          const box = getBoundingBox(center, getDistanceMiles(center, point) + 1e-6);
          expect(point.lat).toBeGreaterThanOrEqual(box.minLat);
          expect(point.lat).toBeLessThanOrEqual(box.maxLat);
          expect(point.lng).toBeGreaterThanOrEqual(box.minLng);
          expect(point.lng).toBeLessThanOrEqual(box.maxLng);
        },
      ),
      { numRuns: 1000 },
    );
  });

  test('extends no farther than the radius', () => {
    const anchorage = { lat: 61.22, lng: -149.9 };
    const { maxLat, maxLng } = getBoundingBox(anchorage, 50);
    expect(getDistanceMiles(anchorage, { ...anchorage, lat: maxLat })).toBeCloseTo(50, 1);
    expect(getDistanceMiles(anchorage, { ...anchorage, lng: maxLng })).toBeCloseTo(50, 1);
  });

  test('covers every longitude across the antimeridian', () => {
    expect(getBoundingBox({ lat: 52, lng: 179.9 }, 25)).toMatchObject({
      minLng: -180,
      maxLng: 180,
    });
  });
});

test.each([
  [0, 'Under 1 mi'],
  [2.44, '2.4 mi'],
  [9.97, '10 mi'],
  [18.4, '18 mi'],
])('formats %d miles as "%s"', (miles, expected) => {
  expect(formatMiles(miles)).toBe(expected);
});
