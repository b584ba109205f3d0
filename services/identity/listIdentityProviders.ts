import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { IdentityProvider } from '@/lib/firebase/socialAuth';

import { appleProvider } from './appleProvider';
import { createGoogleProvider } from './googleProvider';

/** Android also passes the redirect to the router, so its path is an existing route. */
const REDIRECT_PATH = '/sign-in';

/** Lists the providers that are configured for this platform. */
export function listIdentityProviders(): IdentityProvider[] {
  // Both providers bind their tokens to the application id, which Expo Go does not share.
  if (isRunningInExpoGo()) return [];

  const hasApple = Platform.OS === 'ios' && process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true';
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  });
  return [
    ...(hasApple ? [appleProvider] : []),
    ...(clientId ? [createGoogleProvider({ clientId, redirectUri: getRedirectUri() })] : []),
  ];
}

function getRedirectUri(): string {
  if (Platform.OS === 'web') return `${window.location.origin}${REDIRECT_PATH}`;
  const { ios, android } = Constants.expoConfig ?? {};
  return `${Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package}:${REDIRECT_PATH}`;
}
