import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';

import { Row } from '@/components/ui/Flex';
import { WEEKDAY_NAMES } from '@/domain/format/calendar';

import { ChoiceButton } from './ChoiceButton';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldTypes';

/** Edits a sorted list of ISO weekday numbers. */
export function WeekdayField({ value, onChange, ...labels }: FieldProps<number[]>) {
  return (
    <FieldFrame {...labels}>
      <Row role="group" aria-label={labels.label} gap="xs" justify="space-between" isWrapping>
        {WEEKDAY_NAMES.map((name, index) => (
          <ChoiceButton
            key={name}
            role="checkbox"
            label={name}
            text={name.slice(0, 3)}
            isChecked={value.includes(index + 1)}
            onPress={() => onChange(sortBy(xor(value, [index + 1])))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
