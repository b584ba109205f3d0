import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, ScrollView, View } from 'react-native';

import { spacing } from '@/constants/layout';

/** Scrolls the enclosing screen to a view that is not fully visible. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

/** Returns the value for ScrollIntoViewContext, and the scroll handler that it depends on. */
export function useScrollIntoView(scrollRef: RefObject<ScrollView | null>) {
  const scrollOffset = useRef(0);
  const hasRequestInFrame = useRef(false);

  const scrollIntoView = useCallback(
    (view: View) => {
      // Effects run in document order, so the first request of a frame is the topmost view.
      if (hasRequestInFrame.current) return;
      hasRequestInFrame.current = true;
      requestAnimationFrame(() => {
        hasRequestInFrame.current = false;
        const scrollView = scrollRef.current;
        scrollView
          ?.getNativeScrollRef()
          ?.measureInWindow((_x, viewportTop, _width, viewportHeight) =>
            view.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) => {
              const relativeTop = viewTop - viewportTop;
              if (relativeTop >= 0 && relativeTop + viewHeight <= viewportHeight) return;
              scrollView.scrollTo({
                y: Math.max(0, scrollOffset.current + relativeTop - spacing.lg),
              });
            }),
          );
      });
    },
    [scrollRef],
  );

  function handleScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  return { scrollIntoView, handleScroll };
}
