import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import type { Coordinates } from '@/domain/places/place';
import { useLocationRequest } from '@/hooks/useLocationRequest';

import { LocationFailureNotice } from './LocationFailureNotice';

interface DeviceLocationRowProps {
  onLocate(coordinates: Coordinates): void;
  /** A trailing control. */
  action?: ReactNode;
}

/** Explains why the location is needed, and asks for permission only when pressed. */
export function DeviceLocationRow({ onLocate, action }: DeviceLocationRowProps) {
  const { requestLocation, isLocating, failure } = useLocationRequest(onLocate);
  return (
    <>
      <ListRow
        icon="crosshairs-gps"
        title="Use my location"
        subtitle="Only to find what’s nearby. Other players never see it."
        right={isLocating && <Spinner aria-label="Finding your location" />}
        action={action}
        onPress={requestLocation}
      />
      {failure && <LocationFailureNotice failure={failure} />}
    </>
  );
}
