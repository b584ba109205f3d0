import { useEffect, useState } from 'react';

import type { PlaceIndex } from '@/domain/places/placeIndex';
import { loadPlaceIndex } from '@/services/loadPlaceIndex';

interface PlaceIndexState {
  /** Null until loaded. */
  placeIndex: PlaceIndex | null;
  /** Possible only in a browser, which fetches the list from the network. */
  hasFailed: boolean;
  retry(): void;
}

export function usePlaceIndex(): PlaceIndexState {
  const [placeIndex, setPlaceIndex] = useState<PlaceIndex | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) loadPlaceIndex().then(setPlaceIndex, () => setHasFailed(true));
  }, [hasFailed]);

  return { placeIndex, hasFailed, retry: () => setHasFailed(false) };
}
