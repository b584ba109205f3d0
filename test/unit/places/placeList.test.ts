import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { expect, test } from 'vitest';

import placeList from '@/constants/places/placeList.json';
import { buildPlaceIndex, findZipCodes } from '@/domain/places/placeIndex';
import { decodeTowns } from '@/domain/places/placeList';
import { encodePlaceList } from '@/scripts/places/encodePlaceList';

const AUSTIN_POSITION = { lat: 30.27, lng: -97.74, timeZone: 'America/Chicago' };
const AUSTIN = { name: 'Austin', regionCode: 'TX', ...AUSTIN_POSITION };

const createCoordinateArbitrary = (maxDegrees: number) =>
  fc.integer({ min: -maxDegrees * 100, max: maxDegrees * 100 }).map((units) => units / 100);

const positionFields = {
  lat: createCoordinateArbitrary(90),
  lng: createCoordinateArbitrary(180),
  timeZone: fc.constantFrom('America/Chicago', 'America/Toronto', 'Pacific/Guam'),
};

test('towns decode to what was encoded, in the same order', () => {
  const townArbitrary = fc.record({
    name: fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
    regionCode: fc.constantFrom('TX', 'QC'),
    ...positionFields,
  });
  fc.assert(
    fc.property(fc.array(townArbitrary, { minLength: 1 }), (towns) => {
      expect(decodeTowns(encodePlaceList(towns, []))).toEqual(
        towns.map(({ name, regionCode, ...position }) => ({
          name,
          regionCode,
          place: { name: `${name}, ${regionCode}`, ...position },
        })),
      );
    }),
  );
});

test('ZIP codes decode to what was encoded, in ascending order', () => {
  const entryArbitrary = fc.record({
    zipCode: fc.stringMatching(/^[07]8[67]\d\d$/),
    townIndex: fc.constant(0),
    ...positionFields,
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(entryArbitrary, { selector: ({ zipCode }) => zipCode }),
      (entries) => {
        const index = buildPlaceIndex(encodePlaceList([AUSTIN], entries));
        expect(findZipCodes(index, '')).toEqual(
          sortBy(entries, 'zipCode').map(({ zipCode, lat, lng, timeZone }) => ({
            zipCode,
            place: { name: 'Austin, TX', lat, lng, timeZone },
          })),
        );
      },
    ),
  );
});

test('a number that overflows its field is rejected', () => {
  const entry = { zipCode: '78704', townIndex: 36 ** 3, ...AUSTIN_POSITION };
  expect(() => encodePlaceList([AUSTIN], [entry])).toThrow(RangeError);
});

test('the generated file is ASCII, which Hermes stores at one byte per character', () => {
  expect(JSON.stringify(placeList).match(/[^ -~]/g)).toBeNull();
});
