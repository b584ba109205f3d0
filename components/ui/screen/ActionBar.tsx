import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { spacing } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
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
      <FontScaleLimit max={COMPACT_MAX_FONT_SCALE}>{children}</FontScaleLimit>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.md, borderTopWidth: 1 },
});
