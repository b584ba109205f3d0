import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from './createFunctions';

const app = initializeApp();

// Production entry point. A deployer passes the payment and push adapters here.
module.exports = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  getNow: Date.now,
  paymentProvider: null,
  pushSender: null,
});
