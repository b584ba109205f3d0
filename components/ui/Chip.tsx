import { Platform, StyleSheet, type ViewProps } from 'react-native';

import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { CountBadge } from './CountBadge';
import { InlineIcon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  /** Shows a chevron, for a chip that opens a list of choices. */
  hasMenu?: boolean;
  count?: number;
  accessibilityLabel?: string;
  role?: 'button' | 'tab';
}

export function Chip({
  label,
  isSelected,
  icon,
  hasMenu = false,
  count = 0,
  accessibilityLabel,
  role = 'button',
  ...touchableProps
}: ChipProps) {
  const { colors } = useAppTheme();
  const contentColor = isSelected ? colors.onPrimary : colors.text;
  // ARIA allows aria-selected on tabs but not on buttons; phones have no pressed state.
  const stateName = Platform.OS === 'web' && role === 'button' ? 'aria-pressed' : 'aria-selected';

  return (
    <Touchable
      {...touchableProps}
      {...{ [stateName]: isSelected }}
      role={role}
      label={accessibilityLabel}
      style={[
        styles.chip,
        role === 'tab' && styles.tab,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.card, borderColor: colors.buttonBorder },
      ]}
    >
      {icon && (
        <InlineIcon name={icon} size={18} tint={isSelected ? contentColor : colors.primary} />
      )}
      <Text variant="label" numberOfLines={1} style={[styles.label, { color: contentColor }]}>
        {label}
      </Text>
      <CountBadge count={count} />
      {hasMenu && <InlineIcon name="chevron-down" size={18} tint={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  tab: { paddingHorizontal: 11 },
  label: { flexShrink: 1 },
});
