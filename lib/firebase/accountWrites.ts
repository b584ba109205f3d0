import {
  arrayRemove,
  arrayUnion,
  collection,
  doc,
  getDocs,
  getDocsFromServer,
  query,
  runTransaction,
  updateDoc,
  where,
  writeBatch,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';

import { getUserSettingsKey, userCollection, type ProfileEdit } from '@/domain/account/user';
import { notificationCollection, type NotificationKind } from '@/domain/notifications/notification';
import type { PushMessage } from '@/domain/notifications/PushService';
import type { Place } from '@/domain/places/place';

// The writes that firestore.rules allows to a user's own documents.

const WRITE_BATCH_SIZE = 400;

export interface OwnerContext {
  firestore: Firestore;
  userId: string;
}

export function saveProfile({ firestore, userId }: OwnerContext, profile: ProfileEdit) {
  return updateOnServer(firestore, userCollection.getKey(userId).path, profile);
}

export function saveHomePlace({ firestore, userId }: OwnerContext, place: Place | null) {
  return updateOnServer(firestore, getUserSettingsKey(userId).path, {
    homeLat: place?.lat ?? null,
    homeLng: place?.lng ?? null,
    homePlaceName: place?.name ?? null,
  });
}

export function saveKindMuted(
  { firestore, userId }: OwnerContext,
  { kind, isMuted }: { kind: NotificationKind; isMuted: boolean },
) {
  return updateOnServer(firestore, getUserSettingsKey(userId).path, {
    mutedKinds: isMuted ? arrayUnion(kind) : arrayRemove(kind),
  });
}

export function markNotificationRead({ firestore }: OwnerContext, notificationId: string) {
  const { path } = notificationCollection.getKey(notificationId);
  return updateDoc(doc(firestore, path), { readAt: Date.now() });
}

export async function markAllNotificationsRead(context: OwnerContext) {
  const { docs } = await getDocsFromServer(createUnreadQuery(context));
  await markDocumentsRead(context.firestore, docs);
}

/** A push carries no id, so its notification is found by content. */
export async function markPushRead(context: OwnerContext, { kind, payload }: PushMessage) {
  const { docs } = await getDocs(query(createUnreadQuery(context), where('kind', '==', kind)));
  const matchingDocuments = docs.filter((document) => isEqual(document.get('payload'), payload));
  await markDocumentsRead(context.firestore, matchingDocuments);
}

/**
 * Sends one request, and rejects if Firestore is unreachable. `updateDoc` would show the change as
 * saved while it waits in the SDK's write queue, which does not survive a restart.
 */
function updateOnServer(firestore: Firestore, path: string, fields: DocumentData): Promise<void> {
  return runTransaction(
    firestore,
    async (transaction) => {
      transaction.update(doc(firestore, path), fields);
    },
    { maxAttempts: 1 },
  );
}

function createUnreadQuery({ firestore, userId }: OwnerContext) {
  const notifications = collection(firestore, notificationCollection.path);
  return query(notifications, where('userId', '==', userId), where('readAt', '==', null));
}

async function markDocumentsRead(firestore: Firestore, documents: DocumentSnapshot[]) {
  for (const batchDocuments of chunk(documents, WRITE_BATCH_SIZE)) {
    const batch = writeBatch(firestore);
    for (const { ref } of batchDocuments) batch.update(ref, { readAt: Date.now() });
    await batch.commit();
  }
}
