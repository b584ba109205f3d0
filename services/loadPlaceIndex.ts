import { buildPlaceIndex, type PlaceIndex } from '@/domain/places/placeIndex';

let cachedIndex: PlaceIndex | null = null;

/** The dynamic import keeps the list out of launch: only the place picker needs it. */
export async function loadPlaceIndex(): Promise<PlaceIndex> {
  const { default: placeList } = await import('@/constants/places/placeList.json');
  cachedIndex ??= buildPlaceIndex(placeList);
  return cachedIndex;
}
