import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/v2/https';

import { createFunctions } from '@/functions/createFunctions';
import { runSweeps } from '@/functions/runSweeps';

import { createStandInAdapters } from './serverStandIns';
import { getRunningStack } from './stack/stackEnvironment';

// Both keep Google's auth library from probing the cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
delete process.env.K_SERVICE;

const app = initializeApp();

const server = {
  firestore: getFirestore(app),
  auth: getAuth(app),
  getNow: Date.now,
  ...createStandInAdapters(getRunningStack()),
};

module.exports = {
  ...createFunctions(server),
  runSweepsNow: onRequest(async (_request, response) => {
    await runSweeps(server);
    response.end();
  }),
};
