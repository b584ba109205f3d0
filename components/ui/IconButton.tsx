import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { OnHeroContext } from '@/context/ThemeContext';
import { useAppTheme } from '@/hooks/useAppTheme';

import { CountBadge, formatBadgeCount } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'plain' | 'filled' | 'outline';
  badgeCount?: number;
  maxBadgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  maxBadgeCount,
  isDisabled = false,
}: IconButtonProps) {
  const { colors, tones } = useAppTheme();
  const fillColor = useContext(OnHeroContext) ? colors.heroOverlay : tones.neutral.background;

  return (
    <View>
      <Touchable
        label={
          badgeCount > 0 ? `${label}, ${formatBadgeCount(badgeCount, maxBadgeCount)} new` : label
        }
        isDisabled={isDisabled}
        onPress={onPress}
        style={[
          styles.button,
          variant === 'filled' && { backgroundColor: fillColor, borderRadius: radii.row },
          variant === 'outline' && { borderWidth: 1, borderColor: colors.buttonBorder },
          isDisabled && styles.disabled,
        ]}
      >
        <Icon name={icon} size={icon.startsWith('chevron') ? 30 : 24} />
      </Touchable>
      <View aria-hidden style={styles.badge}>
        <CountBadge count={badgeCount} maxCount={maxBadgeCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: DISABLED_OPACITY },
  // Anchored at its inner corner, so that a larger badge grows away from the icon.
  badge: { position: 'absolute', bottom: 28, left: 24, pointerEvents: 'none' },
});
