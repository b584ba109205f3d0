import type { ReactNode } from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@/hooks/useAppTheme';

export interface TouchableProps extends AccessibilityProps, Pick<ViewProps, 'onLayout' | 'testID'> {
  onPress(): void;
  /** The accessible name. Defaults to the text of `children`. */
  label?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a pressable area with a role and a pressed state. */
export function Touchable({
  onPress,
  label,
  role = 'button',
  isDisabled = false,
  style,
  children,
  ...pressableProps
}: TouchableProps) {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      aria-label={label}
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      borderless
      style={[styles.clipped, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
});
