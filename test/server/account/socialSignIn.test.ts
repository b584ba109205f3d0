import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  initializeAuth,
  OAuthProvider,
  signOut,
} from 'firebase/auth';
import { beforeEach, expect, test, vi } from 'vitest';

import { getRunningStack } from '@/dev/stack/stackEnvironment';
import { getServiceUrl } from '@/dev/stackAddress';
import { getErrorMessage } from '@/lib/errorMessages';
import { revokeProviderAccess, signInWithProvider } from '@/lib/firebase/socialAuth';

let auth, email;

beforeEach(() => {
  const stack = getRunningStack();
  auth = initializeAuth(
    initializeApp({ projectId: stack.projectId, apiKey: 'emulator' }, randomUUID()),
  );
  connectAuthEmulator(auth, getServiceUrl(stack, 'auth'), { disableWarnings: true });
  email = `${randomUUID()}@example.com`;
});

/** The Auth emulator accepts plain claims as an ID token. */
function createProvider(id, { isEmailVerified = true, displayName = undefined } = {}) {
  const idToken = JSON.stringify({ sub: randomUUID(), email, email_verified: isEmailVerified });
  const credential = new OAuthProvider(id).credential({ idToken });
  return { id, requestIdentity: async () => ({ credential, displayName }) };
}

async function createPasswordAccount(): Promise<string> {
  const { user } = await createUserWithEmailAndPassword(auth, email, randomUUID());
  await signOut(auth);
  return user.uid;
}

test.each(['google.com', 'apple.com'])('a %s token is exchanged for a session', async (id) => {
  await signInWithProvider(auth, createProvider(id));
  expect(auth.currentUser).toMatchObject({ email, providerData: [{ providerId: id }] });
});

test('a name that the provider discloses outside its token is kept', async () => {
  await signInWithProvider(auth, createProvider('apple.com', { displayName: 'Dana Reyes' }));
  expect(auth.currentUser.displayName).toBe('Dana Reyes');
});

test('cancelling leaves the user signed out, without an error', async () => {
  await signInWithProvider(auth, { id: 'google.com', requestIdentity: async () => null });
  expect(auth.currentUser).toBeNull();
});

test('a verified address signs in to the account that already has it', async () => {
  const userId = await createPasswordAccount();
  await signInWithProvider(auth, createProvider('google.com'));
  expect(auth.currentUser.uid).toBe(userId);
});

test('an unverified address that already has an account is refused with the next step', async () => {
  await createPasswordAccount();
  const provider = createProvider('google.com', { isEmailVerified: false });
  expect(await signInWithProvider(auth, provider).catch(getErrorMessage)).toBe(
    'That e-mail already has an account. Sign in the way you did before.',
  );
});

test('a provider that is not linked is not revoked', async () => {
  await signInWithProvider(auth, createProvider('google.com'));
  const revokeAccess = vi.fn();
  expect(await revokeProviderAccess(auth, [{ id: 'apple.com', revokeAccess }])).toBe(true);
  expect(revokeAccess).not.toHaveBeenCalled();
});

test('cancelling the revocation of a linked provider is reported', async () => {
  const provider = { ...createProvider('apple.com'), revokeAccess: async () => false };
  await signInWithProvider(auth, provider);
  expect(await revokeProviderAccess(auth, [provider])).toBe(false);
});
