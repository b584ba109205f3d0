import '@expo/metro-runtime';

import { createFirebaseClient } from '@/lib/firebase/firebaseClient';
import { readFirebaseOptions } from '@/lib/firebase/firebaseOptions';
import { start } from '@/start';

// Production entry point. A deployer passes the push adapter here.
start({ firebase: createFirebaseClient(readFirebaseOptions()), pushReceiver: null });
