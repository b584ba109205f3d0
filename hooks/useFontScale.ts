import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';

/** The factor by which body text is enlarged. The system's own factor can exceed 3 on iOS. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));
}
