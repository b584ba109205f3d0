import memoize from 'lodash/memoize';

const CENTS_PER_UNIT = 100;

/** An optional "$", digits with optional thousands separators, and up to two decimals. */
const MONEY_PATTERN = /^\$?\s*(?=\.?\d)(\d{1,3}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?$/;

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format one amount per row.
const getCurrencyFormat = memoize(
  (currency: string) => new Intl.NumberFormat('en-US', { style: 'currency', currency }),
);

/** Always shows cents: "$40.00". */
export function formatExactMoney(cents: number, currency = 'USD'): string {
  return getCurrencyFormat(currency).format(cents / CENTS_PER_UNIT);
}

/** Omits zero cents: "$40", "$20.50". */
export function formatMoney(cents: number, currency = 'USD'): string {
  return formatExactMoney(cents, currency).replace(/\.00$/, '');
}

export function formatFee(feeCents: number, currency = 'USD'): string {
  return feeCents === 0 ? 'Free' : formatMoney(feeCents, currency);
}

/** Returns whole cents, or NaN if `text` is not an amount. Accepts a decimal comma. */
export function parseMoney(text: string): number {
  const match = MONEY_PATTERN.exec(text.trim());
  if (!match) return NaN;
  const [, units = '', fraction = ''] = match;
  return Number(units.replaceAll(',', '')) * CENTS_PER_UNIT + Number(fraction.padEnd(2, '0'));
}
