import { getUserAccountKey } from '@/domain/account/user';
import { CommandError } from '@/domain/core/CommandError';
import { paymentCommands } from '@/domain/payments/commands';
import { defineHandler } from '@/functions/core/commandHandler';
import { runAtomically } from '@/functions/core/runAtomically';

import { savePayoutAccount } from './payoutAccount';
import { callProviderOrRefuse, getProviderOrRefuse } from './providerAccess';

export const connectPayoutAccount = defineHandler(
  paymentCommands.connectPayoutAccount,
  async (server, { callerId }) => {
    getProviderOrRefuse(server);
    const { email, emailVerified } = await server.auth.getUser(callerId);
    if (!email || !emailVerified) {
      throw new CommandError('failed-precondition', 'Verify your e-mail address first.');
    }

    const accountId = await runAtomically(server, async (unit) => {
      const accountKey = getUserAccountKey(callerId);
      const { payoutAccountId } = await unit.getOrRefuse(accountKey, 'Set up your profile first.');
      if (payoutAccountId !== null) return payoutAccountId;

      // The call is idempotent per user, so repeating this unit creates no second account.
      const account = await callProviderOrRefuse(server, (provider) =>
        provider.createPayoutAccount(callerId, email),
      );
      savePayoutAccount(unit, callerId, account);
      return account.accountId;
    });
    const page = await callProviderOrRefuse(server, (provider) =>
      provider.createOnboardingPage(accountId),
    );
    return { page };
  },
);
