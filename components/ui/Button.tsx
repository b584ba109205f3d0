import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, DISABLED_OPACITY, MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import type { AppTheme, ColorName } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { InlineIcon, type IconName } from './Icon';
import { InstantTouchable } from './InstantTouchable';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  ball: 'onBall',
  outline: 'text',
  onHero: 'onHero',
  warning: 'warning',
  danger: 'danger',
  text: 'primary',
} satisfies Record<string, ColorName>;

type ButtonVariant = keyof typeof CONTENT_COLORS;

export interface ButtonAction {
  label: string;
  onPress(): void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
  /** Uses `InstantTouchable`, for controls that are tapped between rallies. */
  isInstant?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  isFlexible = false,
  isInstant = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const theme = useAppTheme();
  // Fading a filled button would leave its label illegible.
  const isGrayedOut = isDisabled && variant === 'primary';
  const colorName = isGrayedOut ? 'muted' : CONTENT_COLORS[variant];
  const Surface = isInstant ? InstantTouchable : Touchable;

  return (
    <Surface
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        size === 'small' && styles.small,
        getSurfaceStyle(variant, theme),
        isFlexible && styles.flexible,
        isGrayedOut && { backgroundColor: theme.tones.neutral.background },
        isDisabled && !isGrayedOut && styles.faded,
        style,
      ]}
    >
      {isLoading && <Spinner aria-hidden color={colorName} />}
      {!isLoading && icon && <InlineIcon name={icon} color={colorName} />}
      <Text
        variant={size === 'small' ? 'label' : 'bodyStrong'}
        color={colorName}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Surface>
  );
}

function getSurfaceStyle(variant: ButtonVariant, { colors, tones }: AppTheme): ViewStyle {
  switch (variant) {
    case 'primary':
    case 'ball':
      return { backgroundColor: colors[variant] };
    case 'warning':
    case 'danger':
      return { backgroundColor: tones[variant].background };
    case 'onHero':
      return { backgroundColor: colors.heroOverlay };
    case 'outline':
      return { borderWidth: 1, borderColor: colors.buttonBorder };
    case 'text':
      return { paddingHorizontal: spacing.sm };
  }
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: CONTROL_HEIGHT / 2,
  },
  small: { minHeight: MIN_TOUCH_SIZE },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
  faded: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
