import { ActivityIndicator } from 'react-native-paper';

import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { Coordinates } from '@/domain/places/place';
import { useLocationRequest } from '@/hooks/useLocationRequest';

/** Explains why the location is needed, and asks for permission only when pressed. */
export function DeviceLocationRow({ onLocate }: { onLocate(coordinates: Coordinates): void }) {
  const { requestLocation, isLocating, failureMessage } = useLocationRequest(onLocate);
  return (
    <>
      <ListRow
        icon="crosshairs-gps"
        title="Use my location"
        subtitle="Only to find what’s nearby. Other players never see where you are."
        right={isLocating && <ActivityIndicator aria-label="Finding your location" />}
        onPress={requestLocation}
      />
      {failureMessage && <Notice tone="warning" message={failureMessage} />}
    </>
  );
}
