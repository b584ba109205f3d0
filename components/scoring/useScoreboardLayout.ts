import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 740;

export function useScoreboardLayout(): { isLandscape: boolean; isCompact: boolean } {
  const { width, height } = useWindowDimensions();
  return { isLandscape: width > height, isCompact: height < COMPACT_WINDOW_HEIGHT };
}
