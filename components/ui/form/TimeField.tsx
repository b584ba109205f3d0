import { DateTimeField } from './DateTimeField';
import type { DateTimeFieldProps } from './fieldTypes';

/** Edits a wall-clock time as HH:mm. */
export function TimeField(props: Omit<DateTimeFieldProps, 'mode' | 'minimumDate'>) {
  return <DateTimeField {...props} mode="time" />;
}
