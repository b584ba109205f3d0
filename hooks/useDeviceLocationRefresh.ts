import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { locateDevice, type LocationResult } from '@/services/deviceLocation';
import { selectDeviceLocation, setDeviceLocation } from '@/slices/discoverSlice';

import { useIsOnline } from './useSession';

export type LocationStatus = LocationResult['status'] | 'locating';

/** Updates the stored device location whenever the screen comes into view. It never prompts. */
export function useDeviceLocationRefresh(): LocationStatus {
  const dispatch = useDispatch();
  const [status, setStatus] = useState<LocationStatus>('locating');
  const hasStoredLocation = useSelector(selectDeviceLocation) !== null;
  // Saved results belong to the stored location, so moving it while offline would hide them.
  const isPaused = !useIsOnline() && hasStoredLocation;

  useFocusEffect(
    useCallback(() => {
      if (isPaused) return;

      async function refreshLocation() {
        const result = await locateDevice({ canPrompt: false });
        if (result.status === 'located') dispatch(setDeviceLocation(result.coordinates));
        else if (result.status !== 'unavailable') dispatch(setDeviceLocation(null));
        setStatus(result.status);
      }

      void refreshLocation();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void refreshLocation();
      });
      return () => subscription.remove();
    }, [dispatch, isPaused]),
  );

  return status;
}
