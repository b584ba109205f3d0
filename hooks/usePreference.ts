import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { updatePreferences, type Preferences } from '@/slices/preferencesSlice';

/** Reads and writes one persisted setting of this device. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const dispatch = useDispatch();
  const value = useSelector((state: { preferences: Preferences }) => state.preferences[key]);
  const setValue = useCallback(
    (nextValue: Preferences[Key]) => {
      dispatch(updatePreferences({ [key]: nextValue }));
    },
    [dispatch, key],
  );
  return [value, setValue];
}
