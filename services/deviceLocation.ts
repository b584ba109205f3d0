import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

import { MINUTE_MS, SECOND_MS } from '@/domain/core/durations';
import type { Coordinates } from '@/domain/places/place';

/** `undetermined` means that the user has not been asked for permission. */
export type LocationResult =
  | { status: 'located'; coordinates: Coordinates }
  | { status: 'undetermined' | 'denied' | 'unavailable' };

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

/** Shows the system's permission dialog only if `canPrompt` is true. Never rejects. */
export async function locateDevice({ canPrompt }: { canPrompt: boolean }): Promise<LocationResult> {
  try {
    const { status } = canPrompt
      ? await requestForegroundPermissionsAsync()
      : await getForegroundPermissionsAsync();
    if (status === PermissionStatus.UNDETERMINED) return { status: 'undetermined' };
    if (status === PermissionStatus.DENIED) return { status: 'denied' };

    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getPositionWithTimeout());
    return { status: 'located', coordinates: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    // Disabled location services, no signal and a timeout all have the same remedy.
    return { status: 'unavailable' };
  }
}

/** expo-location has no timeout option, and indoors a request can stay pending for minutes. */
function getPositionWithTimeout(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
