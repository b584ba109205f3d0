import { rankNearbyEvents, type SearchArea } from '@/domain/discover/nearbyEvents';
import { mapSource } from '@/lib/firebase/liveSource';
import { observeListedEvents } from '@/lib/firebase/observeListedEvents';

import { defineLiveQuery } from './defineLiveQuery';

/** Format and skill are filtered on the phone, so changing them costs no reads. */
export const useNearbyEvents = defineLiveQuery(
  'getNearbyEvents',
  ({ firestore }, area: SearchArea) =>
    mapSource(observeListedEvents(firestore, area), (events) => rankNearbyEvents(events, area)),
);
