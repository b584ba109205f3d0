import { FirebaseError } from 'firebase/app';
import { useEffect, useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { logError } from '@/lib/logError';

const EXPECTED_ERROR_CODES = ['auth/user-token-expired', 'auth/network-request-failed'];

/**
 * Reloads the sign-in account of a user who has no profile, which signs a deleted one out.
 * `onDisplayName` receives the name that a social provider supplied, if any.
 */
export function useSignInAccount(onDisplayName: (displayName: string) => void): void {
  const { auth } = useServices().firebase;
  const initialListener = useRef(onDisplayName);

  useEffect(() => {
    async function reloadAccount() {
      await auth.authStateReady();
      await auth.currentUser?.reload();
      if (auth.currentUser?.displayName) initialListener.current(auth.currentUser.displayName);
    }
    reloadAccount().catch((error: unknown) => {
      const isExpected =
        error instanceof FirebaseError && EXPECTED_ERROR_CODES.includes(error.code);
      if (!isExpected) logError('Reloading the sign-in account', error);
    });
  }, [auth]);
}
