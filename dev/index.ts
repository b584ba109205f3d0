import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient } from '@/lib/firebase/firebaseClient';
import { startApp } from '@/start';

import { getAppStack } from './appStack';
import { PollingPushReceiver } from './push/PollingPushReceiver';
import { getServiceUrl } from './stackAddress';
import { standInGoogleProvider } from './standInGoogleProvider';
import { createStandInWatchLink } from './watch/standInWatchLink';

const stack = getAppStack();

const firebase = createFirebaseClient({ projectId: stack.projectId, apiKey: 'emulator' });
connectAuthEmulator(firebase.auth, getServiceUrl(stack, 'auth'), { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, stack.host, stack.ports.firestore);
connectFirestoreLiteEmulator(firebase.firestoreLite, stack.host, stack.ports.firestore);
connectFunctionsEmulator(firebase.functions, stack.host, stack.ports.functions);

startApp({
  firebase,
  pushReceiver: new PollingPushReceiver(getServiceUrl(stack, 'push'), AsyncStorage, randomUUID),
  identityProviders: [standInGoogleProvider],
  watchLink: createStandInWatchLink(stack),
});
