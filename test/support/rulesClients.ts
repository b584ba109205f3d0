import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import memoize from 'lodash/memoize';

import { addFileCleanup } from './fileCleanup';

// The SDK logs every denied write, and these tests cause them on purpose.
setLogLevel('silent');

/**
 * Loads firestore.rules into the project of `server`. The returned function gives the client SDK's
 * Firestore for a user id, or for null, a signed-out one.
 */
export async function createRulesClients(server) {
  const environment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  addFileCleanup(() => environment.cleanup());
  return memoize((userId) =>
    userId === null
      ? environment.unauthenticatedContext().firestore()
      : environment.authenticatedContext(userId).firestore(),
  );
}
