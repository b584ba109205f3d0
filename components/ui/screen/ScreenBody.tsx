import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { ActionBar } from './ActionBar';
import { PaddedContentContext, useScrollContentPadding } from './screenLayout';

interface ScreenBodyProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** A screen's padded, scrolling content, with an optional docked action bar. */
export function ScreenBody({ children, footer }: ScreenBodyProps) {
  const scrollRef = useRef<ScrollView>(null);
  const padding = useScrollContentPadding(Boolean(footer));
  useScrollToTop(scrollRef);

  return (
    <PaddedContentContext value>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </ScrollView>
      <ActionBar>{footer}</ActionBar>
    </PaddedContentContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
