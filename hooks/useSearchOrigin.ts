import { useSelector } from 'react-redux';

import {
  getHomeOrigin,
  resolveSearchOrigin,
  type SearchOrigin,
} from '@/domain/discover/searchOrigin';
import { useMySettings } from '@/slices/accountApi';
import { selectDeviceLocation, selectOriginChoice } from '@/slices/discoverSlice';

/** Discover's current place, or null if none is known. */
export function useSearchOrigin(): SearchOrigin | null {
  const choice = useSelector(selectOriginChoice);
  const deviceLocation = useSelector(selectDeviceLocation);
  const { data: settings } = useMySettings();
  return resolveSearchOrigin(choice, deviceLocation, getHomeOrigin(settings));
}
