import { formatMoney, parseMoney } from '@/domain/format/money';

import { NumericInput, type NumericFieldProps } from './NumericInput';

/** Edits an amount in cents. */
export function MoneyField(props: NumericFieldProps) {
  return (
    <NumericInput
      inputMode="decimal"
      icon="currency-usd"
      {...props}
      parseText={parseMoney}
      formatValue={(cents) => formatMoney(cents).replace('$', '')}
    />
  );
}
