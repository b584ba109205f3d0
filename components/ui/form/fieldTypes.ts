export interface FieldLabels {
  label: string;
  /** Replaces the hint while set. */
  error?: string | null;
  hint?: string | null;
}

/** `Value` differs from `ChangedValue` for a field that starts empty but cannot be cleared. */
export interface FieldProps<Value, ChangedValue = Value> extends FieldLabels {
  value: Value;
  onChange(value: ChangedValue): void;
}

export type OptionValue = string | number;

export interface FieldOption<Value> {
  value: Value;
  label: string;
}

export interface SelectFieldProps<Value> extends FieldProps<Value | null, Value> {
  options: readonly FieldOption<Value>[];
  placeholder?: string;
  isDisabled?: boolean;
}

export interface DateTimeFieldProps extends FieldProps<string | null, string> {
  /** A date is YYYY-MM-DD and a time is HH:mm. */
  mode: 'date' | 'time';
  minimumDate?: string;
}
