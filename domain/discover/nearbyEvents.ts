import sortBy from 'lodash/sortBy';

import type { SportEvent } from '@/domain/events/event';
import { getDistanceMiles } from '@/domain/places/distance';
import type { Coordinates } from '@/domain/places/place';

export interface SearchArea extends Coordinates {
  radiusMiles: number;
}

export interface NearbyEvent {
  event: SportEvent;
  distanceMiles: number;
}

/** Returns the events inside `area`, nearest first. Events at one venue are soonest first. */
export function rankNearbyEvents(events: SportEvent[], area: SearchArea): NearbyEvent[] {
  const nearbyEvents = events
    .map((event) => ({ event, distanceMiles: getDistanceMiles(area, event) }))
    .filter(({ distanceMiles }) => distanceMiles <= area.radiusMiles);
  return sortBy(nearbyEvents, [
    ({ distanceMiles }) => distanceMiles,
    ({ event }) => event.summary.startDate,
    ({ event }) => event.id,
  ]);
}
