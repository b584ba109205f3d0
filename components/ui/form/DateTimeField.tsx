import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { Platform, StyleSheet } from 'react-native';

import { formatLocalDay, formatLocalTime } from '@/domain/format/calendar';
import { useAppTheme } from '@/hooks/useAppTheme';

import { FieldButton } from './FieldButton';
import type { DateTimeFieldProps } from './fieldTypes';
import { WheelField } from './WheelField';

// The native pickers work with Date objects in the device's zone. A date is placed at noon and a
// time on a fixed winter day, so that no daylight saving transition can shift either.
const MODES = {
  date: {
    icon: 'calendar-blank-outline',
    placeholder: 'Choose a date',
    iosDisplay: 'inline',
    valueFormat: 'yyyy-MM-dd',
    formatValue: formatLocalDay,
    toDate: (localDate: string) => DateTime.fromISO(`${localDate}T12:00`).toJSDate(),
  },
  time: {
    icon: 'clock-outline',
    placeholder: 'Choose a time',
    iosDisplay: 'spinner',
    valueFormat: 'HH:mm',
    formatValue: formatLocalTime,
    toDate: (localTime: string) => DateTime.fromISO(`2026-01-15T${localTime}`).toJSDate(),
  },
} as const;

export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  ...labels
}: DateTimeFieldProps) {
  const { colors } = useAppTheme();
  const { icon, placeholder, iosDisplay, valueFormat, formatValue, toDate } = MODES[mode];
  const buttonProps = {
    ...labels,
    icon,
    placeholder,
    valueText: value ? formatValue(value) : null,
  };
  const earliest = minimumDate ? DateTime.fromISO(minimumDate) : undefined;
  const currentHour = DateTime.now().startOf('hour');
  const initialDate = value
    ? toDate(value)
    : DateTime.max(currentHour, earliest ?? currentHour).toJSDate();

  function commitDate(date: Date) {
    onChange(DateTime.fromJSDate(date).setLocale('en-US').toFormat(valueFormat));
  }

  function openAndroidDialog() {
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      minimumDate: earliest?.toJSDate(),
      onChange: (event, date) => event.type === 'set' && date && commitDate(date),
    });
  }

  if (Platform.OS === 'android')
    return <FieldButton {...buttonProps} onPress={openAndroidDialog} />;
  return (
    <WheelField
      {...buttonProps}
      initialValue={initialDate}
      onChange={commitDate}
      renderPicker={(draft, setDraft) => (
        <DateTimePicker
          mode={mode}
          display={iosDisplay}
          value={draft}
          minimumDate={earliest?.toJSDate()}
          accentColor={colors.primary}
          onChange={(_, date) => date && setDraft(date)}
          style={styles.picker}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
