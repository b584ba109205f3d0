import groupBy from 'lodash/groupBy';
import round from 'lodash/round';
import uniq from 'lodash/uniq';

import type { Place } from '@/domain/places/place';
import {
  COORDINATE_OFFSET,
  COORDINATE_PRECISION,
  FIELD_WIDTHS,
  RADIX,
  UNITS_PER_DEGREE,
  ZIP_DISTRICT_LENGTH,
  type PlaceList,
} from '@/domain/places/placeList';

type Position = Omit<Place, 'name'>;

interface TownEntry extends Position {
  name: string;
  regionCode: string;
}

interface ZipCodeEntry extends Position {
  zipCode: string;
  townIndex: number;
}

const ESCAPED_CHARACTER_PATTERN = /%|[^ -~]/gu;

export function encodePlaceList(towns: TownEntry[], zipCodes: ZipCodeEntry[]): PlaceList {
  const timeZones = uniq([...zipCodes, ...towns].map(({ timeZone }) => timeZone));

  function encodePosition({ lat, lng, timeZone }: Position): string {
    const timeZoneIndex = encodeInteger(timeZones.indexOf(timeZone), FIELD_WIDTHS.timeZoneIndex);
    return encodeCoordinate(lat) + encodeCoordinate(lng) + timeZoneIndex;
  }

  function encodeTown(town: TownEntry): string {
    const name = town.name.replace(ESCAPED_CHARACTER_PATTERN, encodeURIComponent);
    return encodePosition(town) + town.regionCode + name;
  }

  function encodeZipCode(entry: ZipCodeEntry): string {
    const townIndex = encodeInteger(entry.townIndex, FIELD_WIDTHS.townIndex);
    return entry.zipCode.slice(ZIP_DISTRICT_LENGTH) + townIndex + encodePosition(entry);
  }

  const entriesByDistrict = groupBy(zipCodes, ({ zipCode }) =>
    zipCode.slice(0, ZIP_DISTRICT_LENGTH),
  );
  const zipDistricts = Object.entries(entriesByDistrict).map(
    ([district, entries]) => district + entries.map(encodeZipCode).sort().join(''),
  );
  return { timeZones, towns: towns.map(encodeTown).join('\n'), zipDistricts: zipDistricts.sort() };
}

function encodeCoordinate(degrees: number): string {
  // Rounding before scaling keeps floating-point error from deciding a tie such as 40.715.
  const units = Math.round(round(degrees, COORDINATE_PRECISION) * UNITS_PER_DEGREE);
  return encodeInteger(units + COORDINATE_OFFSET, FIELD_WIDTHS.coordinate);
}

function encodeInteger(value: number, width: number): string {
  if (value < 0 || value >= RADIX ** width) {
    throw new RangeError(`value ${value} does not fit in ${width} base-${RADIX} digits`);
  }
  return value.toString(RADIX).padStart(width, '0');
}
