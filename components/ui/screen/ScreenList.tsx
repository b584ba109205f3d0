import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Spacing } from '@/constants/layout';

import { ActionBar } from './ActionBar';
import { ListCell } from './ListCell';
import { PaddedContentContext, useScrollContentPadding } from './screenLayout';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  footer?: ReactNode;
  /** Space between items, and between the items and the list's header and footer. */
  gap?: Spacing;
}

/** The virtualized counterpart of ScreenBody, for lists of unbounded length. */
export function ScreenList<Item>({ footer, gap = 'md', ...listProps }: ScreenListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const padding = useScrollContentPadding(Boolean(footer));
  const gapSize = spacing[gap];
  const Separator = useCallback(() => <View style={{ height: gapSize }} />, [gapSize]);
  useScrollToTop(listRef);

  return (
    <PaddedContentContext value>
      <FlashList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Separator}
        ListHeaderComponentStyle={[styles.section, { paddingBottom: gapSize }]}
        ListFooterComponentStyle={[styles.section, { paddingTop: gapSize }]}
        // By default the list anchors to a row, which hides rows that a live query inserts above.
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
      />
      <ActionBar>{footer}</ActionBar>
    </PaddedContentContext>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
