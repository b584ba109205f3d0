import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { spacing } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { useBottomInset, usePagePadding } from './screenLayout';

/** Docks a screen's main action above the bottom safe area. */
export function ActionBar({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  const pagePadding = usePagePadding();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  if (!children) return null;
  return (
    <Column
      gap="sm"
      style={[
        styles.bar,
        pagePadding,
        { paddingBottom, backgroundColor: colors.card, borderColor: colors.line },
      ]}
    >
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.md, borderTopWidth: 1 },
});
