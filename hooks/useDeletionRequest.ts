import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { accountCommands } from '@/domain/account/commands';
import { revokeProviderAccess } from '@/lib/firebase/socialAuth';
import { logError } from '@/lib/logError';
import { showErrorToast } from '@/lib/toast';

import { useCommand } from './useCommand';

/** Apple's token is revoked with the request, because only the phone can authorize that. */
export function useDeletionRequest(): { requestDeletion(): Promise<void>; isRunning: boolean } {
  const { firebase, identityProviders } = useServices();
  const { run } = useCommand(accountCommands.requestDeletion);
  const [isRunning, setIsRunning] = useState(false);

  async function requestDeletion() {
    setIsRunning(true);
    const shouldContinue = await revokeProviderAccess(firebase.auth, identityProviders).catch(
      handleRevocationFailure,
    );
    if (shouldContinue) await run({});
    setIsRunning(false);
  }

  return { requestDeletion, isRunning };
}

/** A provider's outage must not block the user's right to deletion. */
function handleRevocationFailure(error: unknown): true {
  logError('Revoking provider access', error);
  showErrorToast(
    'We couldn’t disconnect Apple. Remove Dinkwell under Sign in with Apple, in Settings.',
  );
  return true;
}
