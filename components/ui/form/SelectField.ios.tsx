import { Picker } from '@react-native-picker/picker';

import { useAppTheme } from '@/hooks/useAppTheme';

import type { OptionValue, SelectFieldProps } from './fieldTypes';
import { WheelField } from './WheelField';

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { colors } = useAppTheme();
  const selectedIndex = options.findIndex((option) => option.value === value);

  function selectOption(index: number) {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <WheelField
      {...fieldProps}
      icon="chevron-down"
      placeholder={placeholder}
      valueText={options[selectedIndex]?.label ?? null}
      initialValue={Math.max(0, selectedIndex)}
      onChange={selectOption}
      renderPicker={(draftIndex, setDraftIndex) => (
        <Picker
          accessibilityLabel={fieldProps.label}
          selectedValue={draftIndex}
          onValueChange={(_, index) => setDraftIndex(index)}
          itemStyle={{ color: colors.text }}
        >
          {options.map((option, index) => (
            <Picker.Item key={option.value} label={option.label} value={index} />
          ))}
        </Picker>
      )}
    />
  );
}
