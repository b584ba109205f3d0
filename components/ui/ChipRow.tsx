import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

interface ChipRowProps {
  children: ReactNode;
  role?: 'tablist';
  ref?: Ref<ScrollView>;
}

/** Scrolls chips horizontally, through the page padding to the edges of the screen. */
export function ChipRow(props: ChipRowProps) {
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: 6, paddingHorizontal: spacing.lg },
});
