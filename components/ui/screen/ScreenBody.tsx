import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { ActionBar } from './ActionBar';
import { PaddedContentContext, useScrollContentPadding } from './screenLayout';
import { ScrollIntoViewContext, useScrollIntoView } from './useScrollIntoView';

interface ScreenBodyProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** A screen's padded, scrolling content, with an optional docked action bar. */
export function ScreenBody({ children, footer }: ScreenBodyProps) {
  const scrollRef = useRef<ScrollView>(null);
  const padding = useScrollContentPadding(Boolean(footer));
  const { scrollIntoView, handleScroll } = useScrollIntoView(scrollRef);
  useScrollToTop(scrollRef);

  return (
    <PaddedContentContext value>
      <ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </ScrollView>
      <ActionBar>{footer}</ActionBar>
    </PaddedContentContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
