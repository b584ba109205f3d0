import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '@/constants/layout';

/** True if the screen's content spans a wide window instead of forming a centered column. */
export const FullWidthContext = createContext(false);

/** True if a tab bar or an action bar lies between the content and the bottom of the window. */
export const BottomBarContext = createContext(false);

/** False directly inside a non-scrolling screen, where content supplies its own padding. */
export const PaddedContentContext = createContext(true);

/** Side padding that clears the safe area and centers the column in a wide window. */
export function usePagePadding(): { paddingLeft: number; paddingRight: number } {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const margin = useContext(FullWidthContext) ? 0 : (width - MAX_CONTENT_WIDTH) / 2;
  return {
    paddingLeft: Math.max(left, margin) + spacing.lg,
    paddingRight: Math.max(right, margin) + spacing.lg,
  };
}

/** The part of the bottom safe area that no bar covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomBarContext) ? 0 : bottom;
}

export function useScrollContentPadding(hasFooter: boolean) {
  const bottomInset = useBottomInset();
  return {
    ...usePagePadding(),
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl + (hasFooter ? 0 : bottomInset),
  };
}
