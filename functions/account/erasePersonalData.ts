import type { WhereFilterOp } from 'firebase-admin/firestore';

import { copyPlayerToMatch, createDeletedPlayer } from '@/domain/account/playerCopies';
import { playerRecordCollection } from '@/domain/account/playerRecord';
import { getUserSettingsKey, userCollection } from '@/domain/account/user';
import { usernameCollection } from '@/domain/account/username';
import type { Collection } from '@/domain/core/collections';
import { announcementCollection } from '@/domain/events/announcement';
import { membershipCollection } from '@/domain/events/membership';
import { guestInviteCollection } from '@/domain/guests/guestInvite';
import { inviteGuessLogCollection } from '@/domain/invites/guessLimit';
import { matchCollection } from '@/domain/matches/match';
import { notificationCollection } from '@/domain/notifications/notification';
import { absenceCollection } from '@/domain/schedule/absence';
import { commandReceiptCollection } from '@/functions/core/commandHandler';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { sweepDocuments } from '@/functions/core/sweepDocuments';
import { loadMatch } from '@/functions/results/loadMatch';

import { loadOrganizedEvents } from './loadUserActivity';
import { syncPlayerCopies } from './syncPlayerCopies';

const DELETE_BATCH_SIZE = 400;

/** Removes the sign-in account, the profile with all its copies, and the user's free text. */
export async function erasePersonalData(server: ServerContext, userId: string): Promise<void> {
  await deleteSignInAccount(server, userId);
  await runAtomically(server, async (unit) => {
    const user = await unit.get(userCollection.getKey(userId));
    if (!user) return;
    unit.delete(userCollection.getKey(userId));
    unit.delete(usernameCollection.getKey(user.username));
    unit.delete(getUserSettingsKey(userId));
  });
  await syncPlayerCopies(server, userId);
  await clearOrganizerNotes(server, userId);
  await deleteWhere(server, announcementCollection, 'authorId', '==', userId);
  // A notification may quote an earlier name of the user, so it is deleted rather than edited.
  await deleteWhere(server, notificationCollection, 'mentionedUserIds', 'array-contains', userId);
}

/** Deletes the documents that serve only `userId`. Leaving events and refunds create more. */
export async function deleteUserDocuments(server: ServerContext, userId: string): Promise<void> {
  await deleteWhere(server, notificationCollection, 'userId', '==', userId);
  await deleteWhere(server, guestInviteCollection, 'inviteeId', '==', userId);
  await deleteWhere(server, membershipCollection, 'userId', '==', userId);
  await deleteWhere(server, absenceCollection, 'playerId', '==', userId);
  await deleteWhere(server, commandReceiptCollection, 'callerId', '==', userId);
  await runAtomically(server, async (unit) => {
    unit.delete(playerRecordCollection.getKey(userId));
    unit.delete(inviteGuessLogCollection.getKey(userId));
  });
}

async function deleteSignInAccount({ auth }: ServerContext, userId: string): Promise<void> {
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (users.length > 0) await auth.deleteUser(userId);
}

/** An organizer also writes notes on matches that they do not play in. */
async function clearOrganizerNotes(server: ServerContext, userId: string): Promise<void> {
  for (const event of await loadOrganizedEvents(server, userId)) {
    await sweepDocuments(
      server,
      matchCollection,
      (matches) => matches.where('eventId', '==', event.id),
      async ({ id, resultLog }) => {
        if (!resultLog.some(({ actorId, note }) => actorId === userId && note !== '')) return;
        await runAtomically(server, async (unit) => {
          const match = copyPlayerToMatch(await loadMatch(unit, id), createDeletedPlayer(userId));
          unit.set(matchCollection.getKey(id), match);
        });
      },
    );
  }
}

async function deleteWhere<Data>(
  { firestore }: ServerContext,
  collection: Collection<Data>,
  field: keyof Data & string,
  operator: WhereFilterOp,
  value: string,
): Promise<void> {
  const query = firestore.collection(collection.path).where(field, operator, value);
  while (true) {
    const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
    if (docs.length === 0) return;
    const batch = firestore.batch();
    for (const { ref } of docs) batch.delete(ref);
    await batch.commit();
  }
}
