import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

/** Halves a fee. The odd cent goes to the first payer. */
export function splitFee(feeCents: number): [first: number, second: number] {
  const [firstCents = 0, secondCents = 0] = splitEvenly(feeCents, 2);
  return [firstCents, secondCents];
}

/** Splits `totalCents` into `partCount` parts that differ by at most one cent, larger first. */
export function splitEvenly(totalCents: number, partCount: number): number[] {
  return splitProportionally(totalCents, new Array<number>(partCount).fill(1));
}

/** Splits `totalCents` in proportion to positive `weights`. The first parts take the odd cents. */
export function splitProportionally(totalCents: number, weights: number[]): number[] {
  if (!Number.isSafeInteger(totalCents) || totalCents < 0) {
    throw new RangeError(`totalCents must be a non-negative integer, got ${totalCents}`);
  }
  const totalWeight = sum(weights);
  const parts = weights.map((weight) => Math.floor((totalCents * weight) / totalWeight));
  const oddCents = totalCents - sum(parts);
  return parts.map((part, index) => (index < oddCents ? part + 1 : part));
}

/**
 * Splits `remainingCents` among players who have already paid `paidCents`, so that their totals
 * end as equal as possible. Odd cents go to whoever has paid least, then to the lower index.
 */
export function splitRemainder(remainingCents: number, paidCents: number[]): number[] {
  const payers = sortBy(
    paidCents.map((cents, index) => ({ cents, index })),
    'cents',
  );
  const getPooledCents = () => remainingCents + sumBy(payers, 'cents');
  // A player who has paid more than the average of the pool owes nothing further.
  while (payers.some(({ cents }) => cents * payers.length > getPooledCents())) payers.pop();

  const totals = splitEvenly(getPooledCents(), payers.length);
  return paidCents.map((cents, index) => {
    const rank = payers.findIndex((payer) => payer.index === index);
    return (totals[rank] ?? cents) - cents;
  });
}
