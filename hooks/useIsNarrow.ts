import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

const NARROW_WINDOW_WIDTH = 360;

/** True if a line holds less text than on a typical phone: the window is small or the text large. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < NARROW_WINDOW_WIDTH;
}
