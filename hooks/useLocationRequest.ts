import { useEffect, useRef, useState } from 'react';

import type { Coordinates } from '@/domain/places/place';
import { locateDevice } from '@/services/deviceLocation';

export type LocationFailure = 'denied' | 'unavailable';

interface LocationRequest {
  /** Asks for permission if necessary, so the caller must explain the purpose beforehand. */
  requestLocation(): Promise<void>;
  isLocating: boolean;
  failure: LocationFailure | null;
}

export function useLocationRequest(onLocate: (coordinates: Coordinates) => void): LocationRequest {
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function requestLocation() {
    if (isLocating) return;
    setIsLocating(true);
    setFailure(null);
    const result = await locateDevice({ canPrompt: true });
    // A late position must not replace a place that the user chose in the meantime.
    if (!isMounted.current) return;

    setIsLocating(false);
    if (result.status === 'located') onLocate(result.coordinates);
    else setFailure(result.status === 'unavailable' ? 'unavailable' : 'denied');
  }

  return { requestLocation, isLocating, failure };
}
