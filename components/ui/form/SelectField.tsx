import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { inputTextStyle } from '@/constants/typography';

import { FieldFrame } from './FieldFrame';
import type { OptionValue, SelectFieldProps } from './fieldTypes';
import { FIELD_PADDING, useFieldBoxStyle } from './useFieldBoxStyle';

/** For Android and browsers. The picker cannot be themed, so it lies invisibly over the field. */
export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  isDisabled = false,
  ...labels
}: SelectFieldProps<Value>) {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(labels.error), isFocused, isDisabled });
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(pickerValue: string) {
    const option = options.find((candidate) => String(candidate.value) === pickerValue);
    if (option) onChange(option.value);
  }

  return (
    <FieldFrame {...labels}>
      <View style={boxStyle}>
        <Row aria-hidden isFlexible style={styles.content}>
          <Text color={selectedOption ? 'text' : 'muted'} style={styles.text}>
            {selectedOption?.label ?? placeholder}
          </Text>
          <Icon name="chevron-down" color="muted" />
        </Row>
        <Picker
          accessibilityLabel={labels.label}
          prompt={labels.label}
          enabled={!isDisabled}
          selectedValue={selectedOption ? String(selectedOption.value) : ''}
          onValueChange={selectOption}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.picker]}
        >
          {!selectedOption && <Picker.Item label={placeholder} value="" enabled={false} />}
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: FIELD_PADDING, paddingVertical: spacing.md },
  text: { ...inputTextStyle, flex: 1 },
  picker: {
    ...inputTextStyle,
    width: '100%',
    height: '100%',
    // Android's screen reader skips a fully transparent view.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});
