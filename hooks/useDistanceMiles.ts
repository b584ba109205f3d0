import { getDistanceMiles } from '@/domain/places/distance';
import type { Coordinates } from '@/domain/places/place';

import { useSearchOrigin } from './useSearchOrigin';

/** The distance from Discover's current place to `venue`, or null if no place is known. */
export function useDistanceMiles(venue: Coordinates): number | null {
  const origin = useSearchOrigin();
  return origin && getDistanceMiles(origin, venue);
}
