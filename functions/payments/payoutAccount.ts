import { getUserAccountKey } from '@/domain/account/user';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

import type { ProviderAccount } from './PaymentProvider';
import { callProviderOrRefuse } from './providerAccess';

/** The account document of `userId` must already be loaded in `unit`. */
export function savePayoutAccount(
  unit: UnitOfWork,
  userId: string,
  account: ProviderAccount,
): void {
  unit.update(getUserAccountKey(userId), {
    payoutAccountId: account.accountId,
    payoutAccountStatus: account.status,
    payoutCurrency: account.currency,
  });
}

/** Copies the account's current state from the provider, so webhook order is irrelevant. */
export function syncPayoutAccount(server: ServerContext, userId: string): Promise<void> {
  return runAtomically(server, async (unit) => {
    const accountKey = getUserAccountKey(userId);
    const accountId = (await unit.get(accountKey))?.payoutAccountId;
    if (!accountId) return;

    const account = await callProviderOrRefuse(server, (provider) =>
      provider.getPayoutAccount(accountId),
    );
    savePayoutAccount(unit, userId, account);
    // Without a write, a concurrent sync that fetched an older state could commit after this one.
    unit.guardDocument(accountKey);
  });
}
