import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { WEEKDAY_NAMES } from '@/domain/format/calendar';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { ChoiceButton } from './ChoiceButton';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldTypes';

/** Edits a sorted list of ISO weekday numbers. */
export function WeekdayField({ value, onChange, ...labels }: FieldProps<number[]>) {
  const isNarrow = useIsNarrow();
  return (
    <FieldFrame {...labels}>
      <Row
        role="group"
        aria-label={labels.label}
        gap="xs"
        justify={isNarrow ? 'flex-start' : 'space-between'}
        isWrapping
      >
        {WEEKDAY_NAMES.map((name, index) => (
          <ChoiceButton
            key={name}
            role="checkbox"
            label={name}
            text={name.slice(0, 3)}
            isChecked={value.includes(index + 1)}
            onPress={() => onChange(sortBy(xor(value, [index + 1])))}
            style={isNarrow && styles.quarterWidth}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  quarterWidth: { width: '23.5%' },
});
