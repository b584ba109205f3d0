import { useState } from 'react';

import type { FieldProps } from './fieldTypes';
import { TextField, type TextFieldProps } from './TextField';

/** The value is null while the text is blank, and NaN while it cannot be parsed. */
export type NumericFieldProps = Omit<TextFieldProps, 'value' | 'onChange' | 'kind'> &
  FieldProps<number | null>;

interface NumericInputProps extends NumericFieldProps {
  parseText(text: string): number;
  formatValue(value: number): string;
}

/** Edits a number as text. What was typed stays on screen for as long as it denotes `value`. */
export function NumericInput({
  value = null,
  onChange,
  parseText,
  formatValue,
  ...textFieldProps
}: NumericInputProps) {
  const [typedText, setTypedText] = useState('');
  const parseOptionalText = (text: string) => (text.trim() === '' ? null : parseText(text.trim()));

  function getText(): string {
    if (Object.is(parseOptionalText(typedText), value)) return typedText;
    return value === null || Number.isNaN(value) ? '' : formatValue(value);
  }

  function handleChange(text: string) {
    setTypedText(text);
    onChange(parseOptionalText(text));
  }

  return <TextField {...textFieldProps} value={getText()} onChange={handleChange} />;
}
