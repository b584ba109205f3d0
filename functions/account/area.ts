import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import isEqual from 'lodash/isEqual';

import type { ServerArea } from '@/functions/core/serverArea';

import { cancelDeletion } from './cancelDeletion';
import { createProfile } from './createProfile';
import { requestDeletion } from './requestDeletion';
import { sweepDeletions } from './sweepDeletions';
import { syncPlayerCopies } from './syncPlayerCopies';

export const accountArea: ServerArea = {
  handlers: [createProfile, requestDeletion, cancelDeletion],
  sweeps: [sweepDeletions],
  createEndpoints: (server) => ({
    syncPlayerCopies: onDocumentUpdated(
      { document: 'users/{userId}', retry: true, timeoutSeconds: 540 },
      async ({ data, params }) => {
        // The sync guards the profile by rewriting its values, which must not start another.
        if (isEqual(data?.before.data(), data?.after.data())) return;
        await syncPlayerCopies(server, params.userId);
      },
    ),
  }),
};
