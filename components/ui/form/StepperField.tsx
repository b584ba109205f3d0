import clamp from 'lodash/clamp';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

import type { FieldProps } from './fieldTypes';
import { InlineFieldFrame } from './InlineFieldFrame';

interface StepperFieldProps extends FieldProps<number> {
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
}

export function StepperField({
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  ...labels
}: StepperFieldProps) {
  return (
    <InlineFieldFrame {...labels}>
      <Row gap="xs">
        <IconButton
          icon="minus"
          variant="filled"
          label={`Decrease ${labels.label}`}
          isDisabled={value <= min}
          onPress={() => onChange(clamp(value - step, min, max))}
        />
        <Text aria-live="polite" variant="value" align="center" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon="plus"
          variant="filled"
          label={`Increase ${labels.label}`}
          isDisabled={value >= max}
          onPress={() => onChange(clamp(value + step, min, max))}
        />
      </Row>
    </InlineFieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 36, paddingHorizontal: 2 },
});
