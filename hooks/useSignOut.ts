import { signOut } from 'firebase/auth';
import { useDispatch } from 'react-redux';

import { useServices } from '@/context/ServicesContext';
import { getErrorMessage } from '@/lib/errorMessages';
import { showErrorToast } from '@/lib/toast';
import { markSignOutRequested } from '@/slices/sessionSlice';

/** The store clears the account's cached data when Auth reports the sign-out. */
export function useSignOut(): () => Promise<void> {
  const { auth } = useServices().firebase;
  const dispatch = useDispatch();
  return () => {
    dispatch(markSignOutRequested());
    return signOut(auth).catch((error: unknown) => showErrorToast(getErrorMessage(error)));
  };
}
