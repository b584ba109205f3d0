import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { DateField } from '@/components/ui/form/DateField';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { SkillRatingField } from '@/components/ui/form/SkillRatingField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TimeField } from '@/components/ui/form/TimeField';
import { WeekdayField } from '@/components/ui/form/WeekdayField';
import { OverlayProvider } from '@/components/ui/overlay/OverlayProvider';

const isIos = Platform.OS === 'ios';

/** Renders a controlled field labelled "Field", and returns its change listener. */
function renderField(Field, initialValue) {
  const onChange = jest.fn();
  function ControlledField() {
    const [value, setValue] = useState(initialValue);
    return <Field label="Field" value={value} onChange={onChange.mockImplementation(setValue)} />;
  }
  render(<ControlledField />, { wrapper: OverlayProvider });
  return onChange;
}

/** Opens the platform's date or time picker, and returns the props that it was given. */
function openDateTimePicker() {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  fireEvent.press(screen.getByRole('button', { name: /^Field/ }));
  return isIos ? screen.UNSAFE_getByType(DateTimePicker).props : openDialog.mock.lastCall[0];
}

function pickDateTime(date: Date, { isConfirmed } = { isConfirmed: true }) {
  const { onChange } = openDateTimePicker();
  act(() => void onChange({ type: isIos || isConfirmed ? 'set' : 'dismissed' }, date));
  if (isIos) fireEvent.press(screen.getByRole('button', { name: isConfirmed ? 'Done' : 'Close' }));
}

describe('DateField', () => {
  test('opens the picker on its value', () => {
    renderField(DateField, '2027-03-09');
    expect(openDateTimePicker().value.toDateString()).toBe('Tue Mar 09 2027');
  });

  test('opens the picker on a future minimum date while empty', () => {
    renderField((props) => <DateField {...props} minimumDate="2099-05-01" />, null);
    expect(openDateTimePicker().value.toDateString()).toBe('Fri May 01 2099');
  });

  test('reports the picked calendar date', () => {
    const onChange = renderField(DateField, null);
    pickDateTime(new Date(2027, 2, 16, 23, 30));
    expect(onChange).toHaveBeenCalledWith('2027-03-16');
  });

  test('keeps its value when the picker is dismissed', () => {
    const onChange = renderField(DateField, '2027-03-09');
    pickDateTime(new Date(2027, 2, 16), { isConfirmed: false });
    expect(onChange).not.toHaveBeenCalled();
  });
});

test('TimeField reports the picked time as HH:mm', () => {
  const onChange = renderField(TimeField, '09:00');
  pickDateTime(new Date(2027, 0, 1, 18, 5));
  expect(onChange).toHaveBeenCalledWith('18:05');
});

test('SkillRatingField reports the picked rating as a number', () => {
  const onChange = renderField(SkillRatingField, null);
  if (isIos) fireEvent.press(screen.getByRole('button', { name: /^Field/ }));
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '3.5', 3);
  if (isIos) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange).toHaveBeenCalledWith(3.5);
});

test.each([
  ['$40', 4000],
  ['40.', 4000],
  ['', null],
  ['forty', NaN],
])('MoneyField keeps the text %j and reports %d', (text, expectedCents) => {
  const onChange = renderField(MoneyField, 2500);
  fireEvent.changeText(screen.getByDisplayValue('25'), text);
  expect(onChange).toHaveBeenCalledWith(expectedCents);
  expect(screen.getByLabelText('Field')).toHaveDisplayValue(text);
});

test.each([
  ['USD', 'Fee'],
  ['CAD', 'Fee (CAD)'],
  [null, 'Fee'],
])('MoneyField in %s is labelled %s', (currency, expectedLabel) => {
  render(<MoneyField label="Fee" currency={currency} value={2500} onChange={jest.fn()} />);
  expect(screen.getByLabelText(expectedLabel)).toHaveDisplayValue('25');
});

test('WeekdayField keeps the days in order', () => {
  const onChange = renderField(WeekdayField, [4]);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Tuesday' }));
  expect(onChange).toHaveBeenCalledWith([2, 4]);
});

test('SwitchField is a single switch that toggles', () => {
  renderField(SwitchField, false);
  fireEvent.press(screen.getByRole('switch'));
  expect(screen.getByRole('switch')).toBeChecked();
});
