import { useState } from 'react';

import type { UserAccount } from '@/domain/account/user';
import { paymentCommands } from '@/domain/payments/commands';
import type { HostedPage } from '@/domain/payments/hostedPage';

import { useCommand } from './useCommand';

/** Drives the provider's onboarding page, which closes once the account is active. */
export function usePayoutOnboarding(status: UserAccount['payoutAccountStatus']) {
  const connectAccount = useCommand(paymentCommands.connectPayoutAccount);
  const refreshAccount = useCommand(paymentCommands.refreshPayoutAccount);
  const [session, setSession] = useState<{ page: HostedPage; wasActive: boolean } | null>(null);
  if (session && !session.wasActive && status === 'active') setSession(null);

  async function openOnboarding() {
    const outcome = await connectAccount.run({});
    if (outcome.ok) setSession({ page: outcome.output.page, wasActive: status === 'active' });
  }

  /** Also fetches the account's status, in case its webhook is late or lost. */
  async function closeOnboarding() {
    setSession(null);
    await refreshAccount.run({});
  }

  return {
    page: session?.page ?? null,
    isBusy: connectAccount.isRunning || refreshAccount.isRunning,
    openOnboarding,
    closeOnboarding,
  };
}
