import { signOut } from 'firebase/auth';

import { useServices } from '@/context/ServicesContext';
import { getErrorMessage } from '@/lib/errorMessages';
import { showErrorToast } from '@/lib/toast';

/** The store clears the account's cached data when Auth reports the sign-out. */
export function useSignOut(): () => Promise<void> {
  const { auth } = useServices().firebase;
  return () => signOut(auth).catch((error: unknown) => showErrorToast(getErrorMessage(error)));
}
