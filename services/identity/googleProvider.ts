import { AuthRequest, exchangeCodeAsync, Prompt, ResponseType } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { GoogleAuthProvider } from 'firebase/auth';
import { Platform } from 'react-native';

import type { IdentityProvider } from '@/lib/firebase/socialAuth';

const REQUEST_OPTIONS = { scopes: ['openid', 'email', 'profile'], prompt: Prompt.SelectAccount };

interface OAuthClient {
  clientId: string;
  redirectUri: string;
}

export function createGoogleProvider(client: OAuthClient): IdentityProvider {
  // In a browser, Google redirects a pop-up to this app, which must pass on the result and close.
  maybeCompleteAuthSession();
  const requestIdToken = Platform.OS === 'web' ? runImplicitFlow : runCodeFlow;
  return {
    id: 'google.com',
    async requestIdentity() {
      const response = await requestIdToken(client);
      if (!response) return null;
      if (!response.idToken) throw new Error('The Google response has no id_token');
      return { credential: GoogleAuthProvider.credential(response.idToken) };
    },
  };
}

/** Google's web clients cannot exchange a code without the client secret. */
async function runImplicitFlow(client: OAuthClient) {
  const request = new AuthRequest({
    ...client,
    ...REQUEST_OPTIONS,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: randomUUID() },
  });
  const params = await promptUser(request);
  return params && { idToken: params.id_token };
}

async function runCodeFlow(client: OAuthClient) {
  const request = new AuthRequest({ ...client, ...REQUEST_OPTIONS });
  const params = await promptUser(request);
  if (!params?.code) return null;
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  return exchangeCodeAsync({ ...client, code: params.code, extraParams }, discovery);
}

/** Resolves to the redirect's parameters, or to null if the user closes or declines the page. */
async function promptUser(request: AuthRequest): Promise<Record<string, string> | null> {
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error('Google authorization failed', { cause: result.error });
  }
  return result.type === 'success' ? result.params : null;
}
