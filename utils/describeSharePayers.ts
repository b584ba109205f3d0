import { formatList, getFirstName } from '@/domain/format/text';
import type { Balance } from '@/domain/payments/balance';
import { getRetainedCents } from '@/domain/payments/payment';
import { getCoveredCents } from '@/domain/payments/shares';
import type { Team } from '@/domain/roster/team';

/** "paid by Sam", or null unless a teammate's card paid for the share of `playerId`. */
export function describeSharePayers(
  { members }: Team,
  { payments }: Balance,
  playerId: string,
  viewerId: string,
): string | null {
  const payerIds = payments
    .filter((payment) => getCoveredCents(payment.coverage, getRetainedCents(payment), playerId) > 0)
    .map(({ payerId }) => payerId);
  const payers = members.filter(({ id }) => payerIds.includes(id));
  if (payers.every(({ id }) => id === playerId)) return null;

  const names = payers.map(({ id, displayName }) =>
    id === viewerId ? 'you' : getFirstName(displayName),
  );
  return `paid by ${formatList(names)}`;
}
