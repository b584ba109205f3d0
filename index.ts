import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createFirebaseClient } from '@/lib/firebase/firebaseClient';
import { FIREBASE_OPTIONS, listMissingFirebaseVariables } from '@/lib/firebase/firebaseOptions';
import { ConfigurationErrorScreen } from '@/screens/app/ConfigurationErrorScreen';
import { listIdentityProviders } from '@/services/identity/listIdentityProviders';
import { loadWatchLink } from '@/services/watch/loadWatchLink';
import { startApp } from '@/start';

const missingNames = listMissingFirebaseVariables();

if (missingNames.length > 0) {
  registerRootComponent(() => createElement(ConfigurationErrorScreen, { missingNames }));
} else {
  // A deployer passes the push adapter here.
  startApp({
    firebase: createFirebaseClient(FIREBASE_OPTIONS),
    pushReceiver: null,
    watchLink: loadWatchLink(),
    identityProviders: listIdentityProviders(),
  });
}
