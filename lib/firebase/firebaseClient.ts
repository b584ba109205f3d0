import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import {
  getFirestore as getFirestoreLite,
  type Firestore as FirestoreLite,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

import { authPersistence } from './authPersistence';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  /** Sends each write at once as one request, with no queue, retry or timer. */
  firestoreLite: FirestoreLite;
  functions: Functions;
}

export function createFirebaseClient(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
  };
}
