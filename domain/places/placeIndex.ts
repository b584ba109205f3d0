import minBy from 'lodash/minBy';
import sortedIndex from 'lodash/sortedIndex';
import uniq from 'lodash/uniq';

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
  /** ZIP code rows stay encoded until a search matches them, which shortens the load. */
  placeList: PlaceList;
  towns: IndexedTown[];
  /** Each town is under the first character of each of its words, largest first. */
  townsByInitial: Map<string, IndexedTown[]>;
}

const MAX_NEAREST_PLACE_MILES = 50;

export function buildPlaceIndex(placeList: PlaceList): PlaceIndex {
  const towns: IndexedTown[] = [];
  const townsByInitial = new Map<string, IndexedTown[]>();
  for (const row of placeList.towns) {
    const [townName = '', regionCode = '', ...placeFields] = row.split(FIELD_SEPARATOR);
    const words = splitIntoWords(townName).map(expandAbbreviation);
    const town = {
      place: decodePlace(placeList, `${townName}, ${regionCode}`, placeFields),
      regionCode,
      compactName: words.join(''),
      spacedName: words.join(' '),
    };
    towns.push(town);
    for (const initial of uniq(words.map((word) => word.charAt(0)))) {
      const bucket = townsByInitial.get(initial);
      if (bucket) bucket.push(town);
      else townsByInitial.set(initial, [town]);
    }
  }
  return { placeList, towns, townsByInitial };
}

/** Returns the first `maxCount` ZIP codes that start with `prefix`, in ascending order. */
export function findZipCodes(
  { placeList, towns }: PlaceIndex,
  prefix: string,
  maxCount = Infinity,
): { zipCode: string; place: Place }[] {
  const startIndex = sortedIndex(placeList.zipCodes, prefix);
  return placeList.zipCodes
    .slice(startIndex, startIndex + maxCount)
    .filter((row) => row.startsWith(prefix))
    .map((row) => {
      const [zipCode = '', townIndex, ...placeFields] = row.split(FIELD_SEPARATOR);
      const town = towns[Number(townIndex)];
      if (!town) throw new Error(`townIndex ${townIndex} of ${zipCode} is out of range`);
      return { zipCode, place: decodePlace(placeList, town.place.name, placeFields) };
    });
}

/** Returns null outside the area that the list covers. */
export function findNearestPlace(index: PlaceIndex, point: Coordinates): Place | null {
  const places = [...index.towns, ...findZipCodes(index, '')].map(({ place }) => place);
  const nearestPlace = minBy(places, (place) => getDistanceMiles(place, point));
  if (!nearestPlace || getDistanceMiles(nearestPlace, point) > MAX_NEAREST_PLACE_MILES) return null;
  return nearestPlace;
}

function decodePlace(
  placeList: PlaceList,
  name: string,
  [lat, lng, timeZoneIndex]: string[],
): Place {
  const timeZone = placeList.timeZones[Number(timeZoneIndex)];
  if (!timeZone) throw new Error(`timeZoneIndex ${timeZoneIndex} of ${name} is out of range`);
  return { name, lat: Number(lat), lng: Number(lng), timeZone };
}
