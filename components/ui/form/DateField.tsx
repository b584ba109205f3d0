import { DateTimeField } from './DateTimeField';
import type { DateTimeFieldProps } from './fieldTypes';

/** Edits a calendar date as YYYY-MM-DD. */
export function DateField(props: Omit<DateTimeFieldProps, 'mode'>) {
  return <DateTimeField {...props} mode="date" />;
}
