import { signInWithCredential, updateProfile, type Auth, type AuthCredential } from 'firebase/auth';

import { logError } from '@/lib/logError';

interface Identity {
  credential: AuthCredential;
  /** Set when the provider discloses the name outside its token. */
  displayName?: string;
}

export interface IdentityProvider {
  /** Firebase's provider id. */
  id: 'google.com' | 'apple.com';
  /** Shows the provider's sign-in. Resolves to null if the user cancels. */
  requestIdentity(): Promise<Identity | null>;
  /** Revokes the app's access to the signed-in user. Resolves to false if the user cancels. */
  revokeAccess?(auth: Auth): Promise<boolean>;
}

/** Cancelling is not an error, and leaves the user signed out. */
export async function signInWithProvider(auth: Auth, provider: IdentityProvider): Promise<void> {
  const identity = await provider.requestIdentity();
  if (!identity) return;

  const { credential, displayName } = identity;
  const { user } = await signInWithCredential(auth, credential);
  if (!displayName || user.displayName) return;
  // The name only prefills the first-run form.
  await updateProfile(user, { displayName }).catch((error: unknown) =>
    logError('Saving the provider’s display name', error),
  );
}

/** Revokes each linked provider that supports it. Resolves to false if the user cancels. */
export async function revokeProviderAccess(
  auth: Auth,
  providers: IdentityProvider[],
): Promise<boolean> {
  const linkedIds = auth.currentUser?.providerData.map(({ providerId }) => providerId) ?? [];
  for (const { id, revokeAccess } of providers) {
    if (revokeAccess && linkedIds.includes(id) && !(await revokeAccess(auth))) return false;
  }
  return true;
}
