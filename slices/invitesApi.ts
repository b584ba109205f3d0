import { getEventSecretsKey } from '@/domain/events/event';
import { mapSource, observeDocument } from '@/lib/firebase/liveSource';

import { defineLiveQuery } from './defineLiveQuery';

/** Only the event's organizers may read the code. */
export const useInviteCode = defineLiveQuery('getInviteCode', ({ firestore }, eventId: string) =>
  mapSource(
    observeDocument(firestore, getEventSecretsKey(eventId)),
    (secrets) => secrets?.inviteCode ?? null,
  ),
);
