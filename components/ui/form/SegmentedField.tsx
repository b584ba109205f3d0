import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { CONTROL_HEIGHT, spacing } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { ChoiceButton } from './ChoiceButton';
import { FieldFrame } from './FieldFrame';
import type { FieldOption, FieldProps, OptionValue } from './fieldTypes';

interface SegmentedFieldProps<Value> extends FieldProps<Value | null, Value> {
  options: readonly FieldOption<Value>[];
  isLabelHidden?: boolean;
}

export function SegmentedField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...frameProps
}: SegmentedFieldProps<Value>) {
  const { tones } = useAppTheme();
  return (
    <FieldFrame {...frameProps}>
      <Row
        role="radiogroup"
        aria-label={frameProps.label}
        gap="none"
        align="stretch"
        isWrapping
        style={[styles.track, { backgroundColor: tones.neutral.background }]}
      >
        {options.map((option) => (
          <ChoiceButton
            key={option.value}
            role="radio"
            text={option.label}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xs, borderRadius: CONTROL_HEIGHT / 2 },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
