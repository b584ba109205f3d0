import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';

interface ChoiceButtonProps {
  role: 'radio' | 'checkbox';
  text: string;
  /** The accessible name, if `text` is abbreviated. */
  label?: string;
  isChecked: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** One cell of a segmented or weekday field. It is filled while checked. */
export function ChoiceButton({ text, isChecked, style, ...touchableProps }: ChoiceButtonProps) {
  const { colors, tones } = useAppTheme();
  const backgroundColor = isChecked ? colors.primary : tones.neutral.background;
  return (
    <Touchable
      {...touchableProps}
      aria-checked={isChecked}
      style={[styles.button, { backgroundColor }, style]}
    >
      <Text
        variant="label"
        align="center"
        color={isChecked ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
