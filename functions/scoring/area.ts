import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import type { ServerArea } from '@/functions/core/serverArea';

import { reconcileMatch } from './reconcileMatch';

export const scoringArea: ServerArea = {
  createEndpoints: (server) => ({
    reconcileMatch: onDocumentWritten(
      { document: 'matches/{matchId}/sequences/{sequenceId}', retry: true },
      ({ params }) => reconcileMatch(server, params.matchId),
    ),
  }),
};
