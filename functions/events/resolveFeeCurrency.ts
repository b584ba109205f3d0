import { getUserAccountKey } from '@/domain/account/user';
import { CommandError } from '@/domain/core/CommandError';
import { DEFAULT_CURRENCY, type Competition } from '@/domain/events/competition';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

/**
 * Returns the currency in which `feeCents` is charged. Refuses a new or changed fee unless the
 * server has a payment provider and the event's owner has an active payout account.
 */
export async function resolveFeeCurrency(
  unit: UnitOfWork,
  ownerId: string,
  feeCents: number,
  previous?: Competition,
): Promise<string> {
  if (feeCents === 0 || feeCents === previous?.feeCents) {
    return previous?.currency ?? DEFAULT_CURRENCY;
  }
  if (!unit.server.paymentProvider) {
    throw createFeeError('Entry fees aren’t available in this app, so the event has to be free.');
  }
  const account = await unit.get(getUserAccountKey(ownerId));
  if (account?.payoutAccountStatus !== 'active' || account.payoutCurrency === null) {
    throw createFeeError('The event’s owner needs a connected payout account to charge a fee.');
  }
  return account.payoutCurrency;
}

function createFeeError(message: string): CommandError {
  return new CommandError('failed-precondition', message, 'feeCents');
}
