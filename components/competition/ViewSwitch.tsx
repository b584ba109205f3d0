import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import type { FieldOption } from '@/components/ui/form/fieldTypes';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';

interface ViewSwitchProps<Value> {
  label: string;
  options: readonly FieldOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Chooses a view within a tab. It is underlined, so that it does not compete with the chip tabs. */
export function ViewSwitch<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ViewSwitchProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" align="stretch" isWrapping>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.option, { borderColor: isChecked ? colors.primary : colors.line }]}
          >
            <Text
              variant="label"
              color={isChecked ? 'primary' : 'muted'}
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
  },
});
