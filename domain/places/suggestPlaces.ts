import type { Place } from './place';
import { findZipCodes, type IndexedTown, type PlaceIndex } from './placeIndex';
import { ZIP_DISTRICT_LENGTH } from './placeList';
import { REGION_NAMES_BY_CODE } from './regions';
import { expandAbbreviation, splitIntoWords } from './searchWords';

interface PlaceSuggestion {
  /** Unique among the suggestions: a town with its state, or a ZIP code. */
  title: string;
  subtitle: string;
  place: Place;
}

type TownPredicate = (town: IndexedTown) => boolean;

/** Exceeds the number of towns that share the most common name. */
const MAX_SUGGESTION_COUNT = 30;

const COUNTRY_SUFFIX_PATTERN = / (usa?|u s( a)?|united states|canada)$/;
/** A final ZIP or partial ZIP+4 (group 1), or text that is only a partial ZIP (group 2). */
const ZIP_CODE_PATTERN = /\b(\d{5}) ?\d{0,4}$|^(\d{1,4})$/;

const REGIONS = Object.entries(REGION_NAMES_BY_CODE).map(([code, name]) => ({
  code,
  searchKeys: [code.toLowerCase(), splitIntoWords(name).join('')],
}));

/** Returns the best matches for partly typed `text`. Equally good matches are largest first. */
export function suggestPlaces(index: PlaceIndex, text: string): PlaceSuggestion[] {
  const query = splitIntoWords(text).join(' ');
  if (query === '') return [];

  // The full query goes first, because a name can end in a country: "Little Canada".
  const suggestions = searchPlaces(index, query);
  if (suggestions.length > 0 || !COUNTRY_SUFFIX_PATTERN.test(query)) return suggestions;
  return searchPlaces(index, query.replace(COUNTRY_SUFFIX_PATTERN, ''));
}

function searchPlaces(index: PlaceIndex, query: string): PlaceSuggestion[] {
  const zipCodeMatch = ZIP_CODE_PATTERN.exec(query);
  const digits = zipCodeMatch?.[1] ?? zipCodeMatch?.[2];
  return digits ? suggestZipCodes(index, digits) : suggestTowns(index, query);
}

function suggestZipCodes(index: PlaceIndex, digits: string): PlaceSuggestion[] {
  const matches = findZipCodes(index, digits, MAX_SUGGESTION_COUNT);
  // The Census omits ZIP codes of PO boxes and single buildings, so offer others in the district.
  if (matches.length === 0 && digits.length > ZIP_DISTRICT_LENGTH) {
    return suggestZipCodes(index, digits.slice(0, -1));
  }
  return matches.map(({ zipCode, place }) => ({
    title: zipCode,
    subtitle: `Near ${place.name}`,
    place,
  }));
}

function suggestTowns(index: PlaceIndex, query: string): PlaceSuggestion[] {
  const candidateTowns = index.townsByInitial.get(query.charAt(0)) ?? [];
  const matches = new Set<IndexedTown>();
  for (const isMatch of createTownPredicates(query.split(' '))) {
    for (const town of candidateTowns) {
      if (matches.size === MAX_SUGGESTION_COUNT) break;
      if (isMatch(town)) matches.add(town);
    }
  }
  return [...matches].map(({ place, regionCode }) => ({
    title: place.name,
    subtitle: REGION_NAMES_BY_CODE[regionCode] ?? regionCode,
    place,
  }));
}

/** Returns the ways in which a town can match `words`, best first. */
function createTownPredicates(words: string[]): TownPredicate[] {
  const expandedWords = words.map(expandAbbreviation);
  const name = expandedWords.join('');
  // The last word may be unfinished: "st" starts "Stockton" as well as "St. Louis".
  const unfinishedName = [...expandedWords.slice(0, -1), words.at(-1)].join('');
  const innerWords = ` ${expandedWords.join(' ')}`;

  const namesWithRegion = words
    .map((_, splitIndex) => ({
      name: expandedWords.slice(0, splitIndex).join(''),
      regionCodes: findRegionCodes(words.slice(splitIndex).join('')),
    }))
    .filter((split) => split.name !== '' && split.regionCodes.size > 0);

  return [
    (town) => town.compactName === name,
    ...namesWithRegion.map(
      (split): TownPredicate =>
        (town) =>
          town.compactName === split.name && split.regionCodes.has(town.regionCode),
    ),
    (town) => town.compactName.startsWith(unfinishedName) || town.compactName.startsWith(name),
    ...namesWithRegion.map(
      (split): TownPredicate =>
        (town) =>
          town.compactName.startsWith(split.name) && split.regionCodes.has(town.regionCode),
    ),
    (town) => town.spacedName.includes(innerWords),
  ];
}

function findRegionCodes(prefix: string): Set<string> {
  const regions = REGIONS.filter(({ searchKeys }) =>
    searchKeys.some((key) => key.startsWith(prefix)),
  );
  return new Set(regions.map(({ code }) => code));
}
