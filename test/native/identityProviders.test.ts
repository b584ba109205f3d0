import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { appleProvider } from '@/services/identity/appleProvider';
import { createGoogleProvider } from '@/services/identity/googleProvider';
import { listIdentityProviders } from '@/services/identity/listIdentityProviders';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-apple-authentication');
jest.mock('expo-web-browser');
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (_algorithm, text) => `sha256-of-${text}`,
}));

const fetchMock = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  globalThis.fetch = fetchMock;
});

describe('listIdentityProviders', () => {
  const listIds = (googleIosClientId, appleSignIn) => {
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = googleIosClientId;
    process.env.EXPO_PUBLIC_APPLE_SIGN_IN = appleSignIn;
    return listIdentityProviders().map(({ id }) => id);
  };

  test('is empty without configuration', () => {
    expect(listIds('', '')).toEqual([]);
  });

  test('applies the iOS configuration only to iOS', () => {
    expect(listIds('ios-client', 'true')).toEqual(
      Platform.OS === 'ios' ? ['apple.com', 'google.com'] : [],
    );
  });
});

describe('Google', () => {
  const client = { clientId: 'client', redirectUri: 'app.dinkwell:/sign-in' };
  const requestIdentity = () => createGoogleProvider(client).requestIdentity();

  function mockRedirect(query: string) {
    openAuthSessionAsync.mockImplementation(async (url) => {
      const state = new URL(url).searchParams.get('state');
      return { type: 'success', url: `${client.redirectUri}?state=${state}&${query}` };
    });
  }

  test('exchanges the code, with its PKCE verifier, for an ID token', async () => {
    mockRedirect('code=auth-code');
    exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });
    expect(await requestIdentity()).toMatchObject({ credential: { idToken: 'id-token' } });
    expect(exchangeCodeAsync.mock.calls[0][0]).toEqual({
      ...client,
      code: 'auth-code',
      extraParams: { code_verifier: expect.stringMatching(/^\w{43,}$/) },
    });
  });

  test('closing the page cancels', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
    expect(await requestIdentity()).toBeNull();
  });

  test('declining consent cancels', async () => {
    mockRedirect('error=access_denied');
    expect(await requestIdentity()).toBeNull();
  });

  test('any other error rejects', async () => {
    mockRedirect('error=invalid_request');
    await expect(requestIdentity()).rejects.toThrow('Google authorization failed');
  });
});

describe('Apple', () => {
  const auth = {
    config: { apiScheme: 'http', apiHost: '127.0.0.1', apiKey: 'api-key' },
    currentUser: { getIdToken: async () => 'firebase-token' },
  };

  test('sends Apple the hashed nonce, and Firebase the raw one', async () => {
    signInAsync.mockResolvedValue({
      identityToken: 'id-token',
      fullName: { givenName: 'Dana', familyName: 'Reyes' },
    });
    expect(await appleProvider.requestIdentity()).toMatchObject({
      credential: { idToken: 'id-token', nonce: 'raw-nonce' },
      displayName: 'Dana Reyes',
    });
    expect(signInAsync.mock.calls[0][0].nonce).toBe('sha256-of-raw-nonce');
  });

  test('dismissing the sheet cancels', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
    expect(await appleProvider.requestIdentity()).toBeNull();
  });

  test('revokes with a fresh authorization code', async () => {
    signInAsync.mockResolvedValue({ authorizationCode: 'auth-code' });
    fetchMock.mockResolvedValue({ ok: true });
    expect(await appleProvider.revokeAccess(auth)).toBe(true);

    const [[url, { body }]] = fetchMock.mock.calls;
    expect(url).toBe('http://127.0.0.1/v2/accounts:revokeToken?key=api-key');
    expect(JSON.parse(body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'auth-code',
      idToken: 'firebase-token',
    });
  });
});
