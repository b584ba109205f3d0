import { Linking, Platform } from 'react-native';

import type { SportEvent } from '@/domain/events/event';
import { logError } from '@/lib/logError';
import { showErrorToast } from '@/lib/toast';

type Venue = Pick<SportEvent, 'venueName' | 'address' | 'placeName'>;

/** Opens the device's maps app by address, because an event's coordinates may be its town's. */
export async function openDirections({ venueName, address, placeName }: Venue): Promise<void> {
  const destination = encodeURIComponent(`${address || venueName}, ${placeName}`);
  const url = Platform.select({
    android: `geo:0,0?q=${destination}`,
    default: `https://maps.apple.com/?daddr=${destination}`,
  });
  try {
    await Linking.openURL(url);
  } catch (error) {
    logError('Opening directions', error);
    showErrorToast('We couldn’t open a maps app on this phone.');
  }
}
