import { z } from 'zod';

import type { UserSettings } from '@/domain/account/user';
import { placeSchema, type Coordinates } from '@/domain/places/place';

/** The user's last choice in Discover's place picker. */
export const originChoiceSchema = z.union([z.enum(['device', 'home']), placeSchema]);
export type OriginChoice = z.infer<typeof originChoiceSchema>;

/** The point from which Discover measures distances. */
export interface SearchOrigin extends Coordinates {
  source: 'device' | 'home' | 'typed';
  name: string;
}

export function getHomeOrigin(settings: UserSettings | null | undefined): SearchOrigin | null {
  if (!settings || settings.homeLat === null || settings.homeLng === null) return null;
  const name = settings.homePlaceName ?? 'Home';
  return { source: 'home', name, lat: settings.homeLat, lng: settings.homeLng };
}

/** If the chosen one of the device and home is unknown, the other replaces it. */
export function resolveSearchOrigin(
  choice: OriginChoice,
  deviceLocation: Coordinates | null,
  homeOrigin: SearchOrigin | null,
): SearchOrigin | null {
  if (typeof choice === 'object') {
    return { source: 'typed', name: choice.name, lat: choice.lat, lng: choice.lng };
  }
  const deviceOrigin: SearchOrigin | null = deviceLocation && {
    source: 'device',
    name: 'Near me',
    ...deviceLocation,
  };
  return choice === 'home' ? (homeOrigin ?? deviceOrigin) : (deviceOrigin ?? homeOrigin);
}
