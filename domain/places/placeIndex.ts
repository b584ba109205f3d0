import minBy from 'lodash/minBy';

import { getDistanceMiles } from './distance';
import type { Coordinates, Place } from './place';
import { expandAbbreviation, splitIntoWords } from './searchWords';

export const FIELD_SEPARATOR = '|';

/** The generated file. Rows are strings, because they compile to less bytecode than arrays. */
export interface PlaceList {
  timeZones: string[];
  /** "name|regionCode|lat|lng|timeZoneIndex", by descending population. */
  towns: string[];
  /** "zipCode|townIndex|lat|lng|timeZoneIndex", by ascending ZIP code. */
  zipCodes: string[];
}

export interface IndexedTown {
  place: Place;
  regionCode: string;
  /** The normalized name without spaces, so that "La Grange" equals "LaGrange". */
  compactName: string;
  /** The normalized name, with one space between words. */
  spacedName: string;
}

export interface PlaceIndex {
  towns: IndexedTown[];
  zipCodes: { zipCode: string; place: Place }[];
}

const MAX_NEAREST_PLACE_MILES = 50;

export function buildPlaceIndex(placeList: PlaceList): PlaceIndex {
  function decodePlace(name: string, [lat, lng, timeZoneIndex]: string[]): Place {
    const timeZone = placeList.timeZones[Number(timeZoneIndex)];
    if (!timeZone) throw new Error(`timeZoneIndex ${timeZoneIndex} of ${name} is out of range`);
    return { name, lat: Number(lat), lng: Number(lng), timeZone };
  }

  const towns = placeList.towns.map((row) => {
    const [townName = '', regionCode = '', ...placeFields] = row.split(FIELD_SEPARATOR);
    const words = splitIntoWords(townName).map(expandAbbreviation);
    return {
      place: decodePlace(`${townName}, ${regionCode}`, placeFields),
      regionCode,
      compactName: words.join(''),
      spacedName: words.join(' '),
    };
  });
  const zipCodes = placeList.zipCodes.map((row) => {
    const [zipCode = '', townIndex, ...placeFields] = row.split(FIELD_SEPARATOR);
    const town = towns[Number(townIndex)];
    if (!town) throw new Error(`townIndex ${townIndex} of ${zipCode} is out of range`);
    return { zipCode, place: decodePlace(town.place.name, placeFields) };
  });
  return { towns, zipCodes };
}

/** Returns null outside the area that the list covers. */
export function findNearestPlace(index: PlaceIndex, point: Coordinates): Place | null {
  const places = [...index.towns, ...index.zipCodes].map(({ place }) => place);
  const nearestPlace = minBy(places, (place) => getDistanceMiles(place, point));
  if (!nearestPlace || getDistanceMiles(nearestPlace, point) > MAX_NEAREST_PLACE_MILES) return null;
  return nearestPlace;
}
