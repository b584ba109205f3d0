import {
  arrayRemove,
  arrayUnion,
  collection,
  doc,
  getDocsFromServer,
  query,
  updateDoc,
  where,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';
import chunk from 'lodash/chunk';

import { getUserSettingsKey, userCollection, type ProfileEdit } from '@/domain/account/user';
import { notificationCollection, type NotificationKind } from '@/domain/notifications/notification';
import type { Place } from '@/domain/places/place';

// The writes that firestore.rules allows to a user's own documents.

const WRITE_BATCH_SIZE = 400;

export interface OwnerContext {
  firestore: Firestore;
  userId: string;
}

export function saveProfile({ firestore, userId }: OwnerContext, profile: ProfileEdit) {
  return updateDoc(doc(firestore, userCollection.getKey(userId).path), profile);
}

export function saveHomePlace({ firestore, userId }: OwnerContext, place: Place | null) {
  return updateDoc(doc(firestore, getUserSettingsKey(userId).path), {
    homeLat: place?.lat ?? null,
    homeLng: place?.lng ?? null,
    homePlaceName: place?.name ?? null,
  });
}

export function saveKindMuted(
  { firestore, userId }: OwnerContext,
  { kind, isMuted }: { kind: NotificationKind; isMuted: boolean },
) {
  return updateDoc(doc(firestore, getUserSettingsKey(userId).path), {
    mutedKinds: isMuted ? arrayUnion(kind) : arrayRemove(kind),
  });
}

export function markNotificationRead({ firestore }: OwnerContext, notificationId: string) {
  const { path } = notificationCollection.getKey(notificationId);
  return updateDoc(doc(firestore, path), { readAt: Date.now() });
}

export async function markAllNotificationsRead({ firestore, userId }: OwnerContext) {
  const { docs } = await getDocsFromServer(
    query(
      collection(firestore, notificationCollection.path),
      where('userId', '==', userId),
      where('readAt', '==', null),
    ),
  );
  for (const documents of chunk(docs, WRITE_BATCH_SIZE)) {
    const batch = writeBatch(firestore);
    for (const { ref } of documents) batch.update(ref, { readAt: Date.now() });
    await batch.commit();
  }
}
