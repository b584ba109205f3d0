import range from 'lodash/range';

import type { Place } from './place';

/**
 * The generated file. It ships inside the app's bytecode, which stores a table entry for every
 * string, so records are concatenated and their numbers are fixed-width base-36 integers.
 * A position is lat, lng and timeZoneIndex.
 */
export interface PlaceList {
  timeZones: string[];
  /**
   * One line for each town, by descending population: position, regionCode, name. Non-ASCII
   * characters are percent-encoded, because one of them makes Hermes store the string as UTF-16.
   */
  towns: string;
  /**
   * One string for each postal district, in ascending order: its digits, then a record for each of
   * its ZIP codes: the remaining digits, townIndex, position.
   */
  zipDistricts: string[];
}

export interface ZipCodePlace {
  zipCode: string;
  place: Place;
}

export const RADIX = 36;
export const FIELD_WIDTHS = { coordinate: 3, timeZoneIndex: 2, townIndex: 3 };
/** Two decimals are within half a mile. */
export const COORDINATE_PRECISION = 2;
export const UNITS_PER_DEGREE = 10 ** COORDINATE_PRECISION;
/** Added to a coordinate so that it needs no sign. */
export const COORDINATE_OFFSET = 180 * UNITS_PER_DEGREE;
/** The first three digits of a ZIP code identify its postal district. */
export const ZIP_DISTRICT_LENGTH = 3;

const ZIP_SUFFIX_LENGTH = 2;
const REGION_CODE_LENGTH = 2;
const POSITION_LENGTH = 2 * FIELD_WIDTHS.coordinate + FIELD_WIDTHS.timeZoneIndex;
const ZIP_RECORD_LENGTH = ZIP_SUFFIX_LENGTH + FIELD_WIDTHS.townIndex + POSITION_LENGTH;

export function decodeTowns({ towns, timeZones }: PlaceList) {
  const nameOffset = POSITION_LENGTH + REGION_CODE_LENGTH;
  const lines = decodeURIComponent(towns).split('\n');
  return lines.map((line) => {
    const position = line.slice(0, POSITION_LENGTH);
    const regionCode = line.slice(POSITION_LENGTH, nameOffset);
    const name = line.slice(nameOffset);
    return { name, regionCode, place: decodePlace(`${name}, ${regionCode}`, position, timeZones) };
  });
}

/** Decodes one element of `zipDistricts`. Each ZIP code takes its name from one of `towns`. */
export function decodeZipDistrict(
  zipDistrict: string,
  towns: { place: Place }[],
  timeZones: string[],
): ZipCodePlace[] {
  return range(ZIP_DISTRICT_LENGTH, zipDistrict.length, ZIP_RECORD_LENGTH).map((offset) => {
    const record = zipDistrict.slice(offset, offset + ZIP_RECORD_LENGTH);
    const zipCode = zipDistrict.slice(0, ZIP_DISTRICT_LENGTH) + record.slice(0, ZIP_SUFFIX_LENGTH);
    const townIndex = parseInt(record.slice(ZIP_SUFFIX_LENGTH, -POSITION_LENGTH), RADIX);
    const position = record.slice(-POSITION_LENGTH);
    const town = towns[townIndex];
    if (!town) throw new Error(`townIndex ${townIndex} of ${zipCode} is out of range`);
    return { zipCode, place: decodePlace(town.place.name, position, timeZones) };
  });
}

function decodePlace(name: string, position: string, timeZones: string[]): Place {
  const width = FIELD_WIDTHS.coordinate;
  const lat = decodeCoordinate(position.slice(0, width));
  const lng = decodeCoordinate(position.slice(width, 2 * width));
  const timeZoneIndex = parseInt(position.slice(2 * width), RADIX);
  const timeZone = timeZones[timeZoneIndex];
  if (!timeZone) throw new Error(`timeZoneIndex ${timeZoneIndex} of ${name} is out of range`);
  return { name, lat, lng, timeZone };
}

function decodeCoordinate(digits: string): number {
  return (parseInt(digits, RADIX) - COORDINATE_OFFSET) / UNITS_PER_DEGREE;
}
