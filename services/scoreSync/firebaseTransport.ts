import { doc, runTransaction } from 'firebase/firestore';
import { doc as liteDoc, updateDoc } from 'firebase/firestore/lite';
import { z } from 'zod';

import { CommandError } from '@/domain/core/CommandError';
import { getSequenceCollection } from '@/domain/scoring/sequence';
import { isPermissionDenied } from '@/lib/errorMessages';
import { callCommand } from '@/lib/firebase/callCommand';
import type { FirebaseClient } from '@/lib/firebase/firebaseClient';

import type { SyncTransport } from './syncRequests';

const SEQUENCE_REFUSAL =
  'You can’t score this match any more. It may have been removed, or its players changed.';

export function createFirebaseTransport(firebase: FirebaseClient, userId: string): SyncTransport {
  const { auth, firestore, firestoreLite, functions } = firebase;

  /** The saved session opens the outbox before Auth has restored, or replaced, the account. */
  async function assertSignedIn(): Promise<void> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) throw new Error(`User ${userId} is not signed in`);
  }

  return {
    async writeSequences(matchId, sequences) {
      await assertSignedIn();
      const { path } = getSequenceCollection(matchId);
      // A write-only transaction is one request that fails when offline. `setDoc` would wait in
      // the SDK's in-memory queue, behind other matches and a backoff of up to a minute.
      await runTransaction(
        firestore,
        async (transaction) => {
          for (const sequence of sequences) {
            transaction.set(doc(firestore, path, sequence.id), sequence);
          }
        },
        { maxAttempts: 1 },
      ).catch(rethrowWriteError);
    },

    async updateEntries(matchId, { id, entries }) {
      await assertSignedIn();
      const reference = liteDoc(firestoreLite, getSequenceCollection(matchId).path, id);
      await updateDoc(reference, { entries }).catch(rethrowWriteError);
    },

    async sendCommand({ area, name, commandId, input }) {
      await assertSignedIn();
      const command = { area, name, input: z.unknown(), output: z.unknown() };
      await callCommand(functions, command, input, commandId);
    },
  };
}

function rethrowWriteError(error: unknown): never {
  throw isPermissionDenied(error) ? new CommandError('permission-denied', SEQUENCE_REFUSAL) : error;
}
