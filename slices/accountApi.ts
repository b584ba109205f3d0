import { EMPTY_RECORD, playerRecordCollection } from '@/domain/account/playerRecord';
import { getUserAccountKey, getUserSettingsKey, userCollection } from '@/domain/account/user';
import { mapSource, observeDocument } from '@/lib/firebase/liveSource';

import { defineLiveQuery } from './defineLiveQuery';

/** `data` is null until the user has completed first run. */
export const useMyProfile = defineLiveQuery(
  'getMyProfile',
  ({ firestore, userId }) => observeDocument(firestore, userCollection.getKey(userId)),
  'essential',
);

export const useMySettings = defineLiveQuery(
  'getMySettings',
  ({ firestore, userId }) => observeDocument(firestore, getUserSettingsKey(userId)),
  'essential',
);

export const useMyAccount = defineLiveQuery(
  'getMyAccount',
  ({ firestore, userId }) => observeDocument(firestore, getUserAccountKey(userId)),
  'essential',
);

export const useMyRecord = defineLiveQuery('getMyRecord', ({ firestore, userId }) =>
  mapSource(
    observeDocument(firestore, playerRecordCollection.getKey(userId)),
    (record) => record ?? EMPTY_RECORD,
  ),
);
