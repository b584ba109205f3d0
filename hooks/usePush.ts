import AsyncStorage from '@react-native-async-storage/async-storage';
import memoize from 'lodash/memoize';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { getErrorMessage } from '@/lib/errorMessages';
import { logError } from '@/lib/logError';
import { showErrorToast, showSuccessToast } from '@/lib/toast';
import type { AppServices } from '@/services/appServices';
import { PushRegistrar } from '@/services/PushRegistrar';
import { createPushTokenApi } from '@/services/pushTokenApi';
import { useMyProfile } from '@/slices/accountApi';

import { usePreference } from './usePreference';
import { useIsOnline } from './useSession';

const getRegistrar = memoize(
  ({ pushReceiver, firebase }: AppServices) =>
    pushReceiver && new PushRegistrar(pushReceiver, createPushTokenApi(firebase), AsyncStorage),
);

/** Moves this device's token with the session. It never causes the first permission prompt. */
export function usePushTokenSync(): void {
  const registrar = getRegistrar(useServices());
  const [permission, setPermission] = usePreference('pushPermission');
  const hasAsked = permission !== 'undetermined';
  // The settings document, which holds the tokens, is created with the profile.
  const userId = useMyProfile().data?.id;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!registrar || !isOnline) return;
    const syncToken = () => {
      const operation =
        userId && hasAsked
          ? registrar.register(userId).then((isGranted) => setPermission(toPermission(isGranted)))
          : registrar.unregister();
      operation.catch((error: unknown) => logError('Syncing the push token', error));
    };
    syncToken();
    // The permission may have changed in the system settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') syncToken();
    });
    return () => subscription.remove();
  }, [registrar, userId, hasAsked, isOnline, setPermission]);
}

/** `permission` is `unsupported` in a build without a push adapter. */
export function usePushPermission() {
  const registrar = getRegistrar(useServices());
  const [permission, setPermission] = usePreference('pushPermission');
  const userId = useMyProfile().data?.id;
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestPermission() {
    if (!registrar || !userId) return;
    setIsRequesting(true);
    try {
      const isGranted = await registrar.register(userId);
      setPermission(toPermission(isGranted));
      if (isGranted) showSuccessToast('Notifications are on.');
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    } finally {
      setIsRequesting(false);
    }
  }

  return {
    permission: registrar ? permission : ('unsupported' as const),
    isRequesting,
    requestPermission,
  };
}

function toPermission(isGranted: boolean) {
  return isGranted ? 'granted' : 'denied';
}
