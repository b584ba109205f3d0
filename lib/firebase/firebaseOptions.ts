import type { FirebaseOptions } from 'firebase/app';

/** Reads the Firebase project from the build's environment. Throws, naming each missing variable. */
export function readFirebaseOptions(): FirebaseOptions {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
  const environment = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const missingNames = Object.entries(environment)
    .filter(([, value]) => !value)
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(
      `No Firebase project is configured. Set ${missingNames.join(', ')} and rebuild.`,
    );
  }
  return {
    apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
