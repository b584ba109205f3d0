import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type Auth,
} from 'firebase/auth';

import type { Credentials } from '@/domain/account/credentials';
import { logError } from '@/lib/logError';

export async function signInWithEmail(auth: Auth, { email, password }: Credentials): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}

export async function signUpWithEmail(auth: Auth, { email, password }: Credentials): Promise<void> {
  const { user } = await createUserWithEmailAndPassword(auth, email, password);
  // The account is usable without verification, and the mail can be requested again.
  sendEmailVerification(user).catch((error: unknown) => logError('sendEmailVerification', error));
}

/** Succeeds for an unknown address too, so the result does not reveal who has an account. */
export async function requestPasswordReset(auth: Auth, email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    const isUnknownAddress = error instanceof FirebaseError && error.code === 'auth/user-not-found';
    if (!isUnknownAddress) throw error;
  }
}
