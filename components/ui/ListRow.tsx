import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The default size of an avatar, so that rows with either one line up. */
const COMPACT_TILE_SIZE = 36;

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  left?: ReactNode;
  /** Non-interactive trailing content. Replaces the chevron of a pressable row. */
  right?: ReactNode;
  onPress?(): void;
  /** A trailing control, rendered outside the pressable area. */
  action?: ReactNode;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  left,
  right,
  onPress,
  action,
  accessibilityLabel,
}: ListRowProps) {
  const isStacked = useIsLargeText();
  const isCompact = useIsNarrow() && !isStacked;
  const contentStyle = [
    styles.content,
    isCompact && styles.compactContent,
    isStacked && styles.stackedContent,
  ];
  const content = (
    <>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={isCompact ? COMPACT_TILE_SIZE : undefined} />
      ) : (
        left
      )}
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {right && isStacked ? <View style={styles.stackedRight}>{right}</View> : null}
      </Column>
      {right && !isStacked ? <View style={styles.trailing}>{right}</View> : null}
      {onPress && !right && !action && <Icon name="chevron-right" color="muted" size={22} />}
    </>
  );

  return (
    <Row isWrapping={isStacked} style={isStacked && styles.stackedRow}>
      {onPress ? (
        <Touchable
          label={accessibilityLabel}
          onPress={onPress}
          style={[contentStyle, styles.pressable]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? (
        <View style={isStacked ? styles.stackedAction : styles.trailing}>{action}</View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 2,
  },
  compactContent: { gap: spacing.sm },
  // Extends the pressed highlight beyond the content without moving the content.
  pressable: { marginHorizontal: -6, paddingHorizontal: 6, borderRadius: radii.row },
  trailing: { maxWidth: '55%' },
  stackedRow: { paddingVertical: spacing.xs },
  // An icon button still fits beside the content. A wider action wraps below it.
  stackedContent: { minWidth: '75%' },
  stackedRight: { marginTop: spacing.xs },
  stackedAction: { maxWidth: '100%', marginLeft: 'auto' },
});
