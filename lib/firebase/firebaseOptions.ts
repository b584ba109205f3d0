import type { FirebaseOptions } from 'firebase/app';

// Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

export const FIREBASE_OPTIONS: FirebaseOptions = {
  apiKey: ENVIRONMENT.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: ENVIRONMENT.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: ENVIRONMENT.EXPO_PUBLIC_FIREBASE_APP_ID,
};

export function listMissingFirebaseVariables(): string[] {
  return Object.entries(ENVIRONMENT)
    .filter(([, value]) => !value)
    .map(([name]) => name);
}
