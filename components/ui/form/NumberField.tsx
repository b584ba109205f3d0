import { NumericInput, type NumericFieldProps } from './NumericInput';

/** Edits a non-negative integer. */
export function NumberField(props: NumericFieldProps) {
  return (
    <NumericInput inputMode="numeric" {...props} parseText={parseInteger} formatValue={String} />
  );
}

function parseInteger(text: string): number {
  return /^\d+$/.test(text) ? Number(text) : NaN;
}
