import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { Coordinates } from '@/domain/places/place';
import { useLocationRequest } from '@/hooks/useLocationRequest';

interface DeviceLocationRowProps {
  onLocate(coordinates: Coordinates): void;
  /** A trailing control. */
  action?: ReactNode;
}

/** Explains why the location is needed, and asks for permission only when pressed. */
export function DeviceLocationRow({ onLocate, action }: DeviceLocationRowProps) {
  const { requestLocation, isLocating, failureMessage } = useLocationRequest(onLocate);
  return (
    <>
      <ListRow
        icon="crosshairs-gps"
        title="Use my location"
        subtitle="Only to find what’s nearby. Other players never see it."
        right={isLocating && <ActivityIndicator aria-label="Finding your location" />}
        action={action}
        onPress={requestLocation}
      />
      {failureMessage && <Notice tone="warning" message={failureMessage} />}
    </>
  );
}
