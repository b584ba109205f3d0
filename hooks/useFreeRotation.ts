import { useFocusEffect } from 'expo-router';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { logError } from '@/lib/logError';

/** Lets the phone rotate while the calling screen has focus. The rest of the app is portrait. */
export function useFreeRotation(): void {
  useFocusEffect(unlockOrientation);
}

function unlockOrientation(): (() => void) | undefined {
  // A browser always rotates, and refuses a lock outside full screen.
  if (Platform.OS === 'web') return undefined;
  unlockAsync().catch(reportOrientationError);
  return () => void lockAsync(OrientationLock.PORTRAIT_UP).catch(reportOrientationError);
}

function reportOrientationError(error: unknown): void {
  logError('Changing the orientation lock', error);
}
