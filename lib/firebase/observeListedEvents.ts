import { orderBy, where, type Firestore } from 'firebase/firestore';

import type { SearchArea } from '@/domain/discover/nearbyEvents';
import { leagueCollection, tournamentCollection, type SportEvent } from '@/domain/events/event';
import { getBoundingBox } from '@/domain/places/distance';

import { concatSources, observeQuery, type LiveSource } from './liveSource';

/** Emits the listed events in the bounding box of `area`, which includes some beyond its radius. */
export function observeListedEvents(
  firestore: Firestore,
  area: SearchArea,
): LiveSource<SportEvent[]> {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(area, area.radiusMiles);
  const constraints = [
    // `isListed` implies it, but the security rules need the explicit filter.
    where('visibility', '==', 'public'),
    where('isListed', '==', true),
    where('lat', '>=', minLat),
    where('lat', '<=', maxLat),
    where('lng', '>=', minLng),
    where('lng', '<=', maxLng),
    orderBy('lat'),
    orderBy('lng'),
  ];
  return concatSources<SportEvent>(
    observeQuery(firestore, leagueCollection, ...constraints),
    observeQuery(firestore, tournamentCollection, ...constraints),
  );
}
