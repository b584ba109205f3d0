import { sendEmailVerification, type Auth } from 'firebase/auth';

export async function resendVerificationEmail({ currentUser }: Auth): Promise<void> {
  if (currentUser) await sendEmailVerification(currentUser);
}

/** Refreshing the ID token notifies the store, which then updates the session. */
export async function refreshEmailVerification({ currentUser }: Auth): Promise<void> {
  await currentUser?.reload();
  await currentUser?.getIdToken(true);
}
