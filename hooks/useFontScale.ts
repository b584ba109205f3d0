import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/typography';

/** The factor by which body text is enlarged. The system's own factor exceeds 3 on iOS. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
