import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type Spacing } from '@/constants/layout';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  /** The space between wrapped lines. In a browser, `gap` would override one set in `style`. */
  rowGap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  isWrapping?: boolean;
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  rowGap,
  align,
  justify,
  isWrapping,
  isFlexible,
  style,
  ...viewProps
}: FlexProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        rowGap && { rowGap: spacing[rowGap] },
        isWrapping && styles.wrapping,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', style, ...flexProps }: FlexProps) {
  return <Column {...flexProps} gap={gap} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});
