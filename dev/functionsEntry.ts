import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import once from 'lodash/once';

import { createFunctions } from '@/functions/createFunctions';
import { runSweeps } from '@/functions/runSweeps';

import { createStandInAdapters } from './serverStandIns';
import { getRunningStack } from './stack/stackEnvironment';

// Both keep Google's auth library from probing the cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
delete process.env.K_SERVICE;

const app = initializeApp();

// Deferred, because the emulator discovers functions in a process without DINKWELL_STACK.
const getAdapters = once(() => createStandInAdapters(getRunningStack()));

const server = {
  firestore: getFirestore(app),
  auth: getAuth(app),
  getNow: Date.now,
  get paymentProvider() {
    return getAdapters().paymentProvider;
  },
  get pushSender() {
    return getAdapters().pushSender;
  },
};

module.exports = {
  ...createFunctions(server),
  runSweepsNow: onRequest(async (_request, response) => {
    await runSweeps(server);
    response.end();
  }),
};
