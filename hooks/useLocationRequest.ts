import { useEffect, useRef, useState } from 'react';

import type { Coordinates } from '@/domain/places/place';
import { locateDevice } from '@/services/deviceLocation';

const DENIED_MESSAGE = 'Location is off for Dinkwell. Allow it in Settings, or type a place.';
const UNAVAILABLE_MESSAGE = 'We couldn’t find where you are. Try again, or type a place.';

interface LocationRequest {
  /** Asks for permission if necessary, so the caller must explain the purpose beforehand. */
  requestLocation(): Promise<void>;
  isLocating: boolean;
  failureMessage: string | null;
}

export function useLocationRequest(onLocate: (coordinates: Coordinates) => void): LocationRequest {
  const [isLocating, setIsLocating] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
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
    setFailureMessage(null);
    const result = await locateDevice({ canPrompt: true });
    // A late position must not replace a place that the user chose in the meantime.
    if (!isMounted.current) return;

    setIsLocating(false);
    if (result.status === 'located') onLocate(result.coordinates);
    else setFailureMessage(result.status === 'unavailable' ? UNAVAILABLE_MESSAGE : DENIED_MESSAGE);
  }

  return { requestLocation, isLocating, failureMessage };
}
