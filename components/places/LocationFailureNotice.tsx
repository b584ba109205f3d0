import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { LocationFailure } from '@/hooks/useLocationRequest';

const MESSAGES_BY_FAILURE: Record<LocationFailure, string> = {
  denied: 'Location is off for Dinkwell. Allow it in Settings, or type a place.',
  unavailable: 'We couldn’t find where you are. Try again, or type a place.',
};

export function LocationFailureNotice({ failure }: { failure: LocationFailure }) {
  const canOpenSettings = failure === 'denied' && Platform.OS !== 'web';
  return (
    <Notice
      tone="warning"
      message={MESSAGES_BY_FAILURE[failure]}
      action={canOpenSettings ? { label: 'Open Settings', onPress: openSettings } : undefined}
    />
  );
}
