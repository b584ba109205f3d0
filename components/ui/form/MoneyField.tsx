import { formatMoney, parseMoney } from '@/domain/format/money';

import { NumericInput, type NumericFieldProps } from './NumericInput';

interface MoneyFieldProps extends NumericFieldProps {
  /** An ISO 4217 code, or null if it is unknown. */
  currency: string | null;
}

/** Edits an amount in cents. The label names any currency but US dollars. */
export function MoneyField({ currency, label, ...props }: MoneyFieldProps) {
  const isUsd = currency === 'USD';
  return (
    <NumericInput
      inputMode="decimal"
      icon={isUsd ? 'currency-usd' : 'cash'}
      label={currency && !isUsd ? `${label} (${currency})` : label}
      {...props}
      parseText={parseMoney}
      formatValue={(cents) => formatMoney(cents).replace('$', '')}
    />
  );
}
