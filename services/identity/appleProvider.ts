import {
  AppleAuthenticationScope,
  signInAsync,
  type AppleAuthenticationSignInOptions,
} from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider, type Auth } from 'firebase/auth';

import type { IdentityProvider } from '@/lib/firebase/socialAuth';

const PROVIDER_ID = 'apple.com';

export const appleProvider: IdentityProvider = { id: PROVIDER_ID, requestIdentity, revokeAccess };

async function requestIdentity() {
  const rawNonce = randomUUID();
  const response = await promptUser({
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
  });
  if (!response) return null;

  const { identityToken: idToken, fullName } = response;
  if (!idToken) throw new Error('The Apple response has no identityToken');
  return {
    credential: new OAuthProvider(PROVIDER_ID).credential({ idToken, rawNonce }),
    displayName: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' '),
  };
}

/** Calls Firebase's REST API, because the SDK revokes only access tokens and iOS provides none. */
async function revokeAccess({ config, currentUser }: Auth): Promise<boolean> {
  const authorization = await promptUser({});
  if (!authorization) return false;

  const url = `${config.apiScheme}://${config.apiHost}/v2/accounts:revokeToken?key=${config.apiKey}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Ios-Bundle-Identifier': Constants.expoConfig?.ios?.bundleIdentifier ?? '',
    },
    body: JSON.stringify({
      providerId: PROVIDER_ID,
      tokenType: 'CODE',
      token: authorization.authorizationCode,
      idToken: await currentUser?.getIdToken(),
    }),
  });
  if (!response.ok) throw new Error(`accounts:revokeToken answered ${response.status}`);
  return true;
}

/** Resolves to null if the user cancels. */
async function promptUser(options: AppleAuthenticationSignInOptions) {
  try {
    return await signInAsync(options);
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? error.code : null;
    if (code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
