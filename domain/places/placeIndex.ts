import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

import { getDistanceMiles } from './distance';
import type { Coordinates, Place } from './place';
import {
  decodeTowns,
  decodeZipDistrict,
  ZIP_DISTRICT_LENGTH,
  type PlaceList,
  type ZipCodePlace,
} from './placeList';
import { expandAbbreviation, splitIntoWords } from './searchWords';

export interface IndexedTown {
  place: Place;
  regionCode: string;
  /** The normalized name without spaces, so that "La Grange" equals "LaGrange". */
  compactName: string;
  /** The normalized name, with one space between words. */
  spacedName: string;
}

export interface PlaceIndex {
  /** ZIP codes stay encoded until a search matches them, which shortens the load. */
  placeList: PlaceList;
  towns: IndexedTown[];
  /** Each town is under the first character of each of its words, largest first. */
  townsByInitial: Map<string, IndexedTown[]>;
}

const MAX_NEAREST_PLACE_MILES = 50;

export function buildPlaceIndex(placeList: PlaceList): PlaceIndex {
  const towns: IndexedTown[] = [];
  const townsByInitial = new Map<string, IndexedTown[]>();
  for (const { name, regionCode, place } of decodeTowns(placeList)) {
    const words = splitIntoWords(name).map(expandAbbreviation);
    const town = { place, regionCode, compactName: words.join(''), spacedName: words.join(' ') };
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
): ZipCodePlace[] {
  const districtPrefix = prefix.slice(0, ZIP_DISTRICT_LENGTH);
  const matches: ZipCodePlace[] = [];
  for (const zipDistrict of placeList.zipDistricts) {
    if (matches.length >= maxCount) break;
    if (!zipDistrict.startsWith(districtPrefix)) continue;
    const zipCodes = decodeZipDistrict(zipDistrict, towns, placeList.timeZones);
    matches.push(...zipCodes.filter(({ zipCode }) => zipCode.startsWith(prefix)));
  }
  return matches.slice(0, maxCount);
}

/** Returns null outside the area that the list covers. */
export function findNearestPlace(index: PlaceIndex, point: Coordinates): Place | null {
  const places = [...index.towns, ...findZipCodes(index, '')].map(({ place }) => place);
  const nearestPlace = minBy(places, (place) => getDistanceMiles(place, point));
  if (!nearestPlace || getDistanceMiles(nearestPlace, point) > MAX_NEAREST_PLACE_MILES) return null;
  return nearestPlace;
}
