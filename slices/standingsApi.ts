import { standingsCollection } from '@/domain/standings/standings';
import { observeDocument } from '@/lib/firebase/liveSource';

import { defineLiveQuery } from './defineLiveQuery';

/** `data` is null until the competition has a confirmed team. */
export const useStandings = defineLiveQuery(
  'getStandings',
  ({ firestore }, competitionId: string) =>
    observeDocument(firestore, standingsCollection.getKey(competitionId)),
);
