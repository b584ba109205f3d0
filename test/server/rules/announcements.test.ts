import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';

import { eventCommands } from '@/domain/events/commands';
import { inviteCommands } from '@/domain/invites/commands';
import { createLeague } from '@/test/fixtures/events';
import { createRulesClients } from '@/test/support/rulesClients';
import { createTestServer } from '@/test/support/testServer';

let getClient, owner, member, stranger, eventId, announcementId;

beforeAll(async () => {
  const server = createTestServer();
  [owner, member, stranger] = await server.createUsers(3);
  const { event, inviteCode } = await createLeague(server, owner.id, { visibility: 'invite' });
  eventId = event.id;
  await server.run(member.id, inviteCommands.redeemInviteCode, { inviteCode });
  const input = { eventId, message: 'The gate code is 4321.' };
  ({ announcementId } = await server.run(owner.id, eventCommands.postAnnouncement, input));
  getClient = await createRulesClients(server);
});

function listAnnouncements(userId: string | null) {
  const announcements = collection(getClient(userId), 'announcements');
  return getDocs(
    query(announcements, where('eventId', '==', eventId), orderBy('createdAt', 'desc')),
  );
}

test('a member reads the announcements of an invite-only event', async () => {
  expect((await listAnnouncements(member.id)).size).toBe(1);
});

test('a stranger cannot read them', async () => {
  await assertFails(listAnnouncements(stranger.id));
});

test('a signed-out client cannot read them', async () => {
  await assertFails(listAnnouncements(null));
});

test('the owner cannot write one directly', async () => {
  const announcement = { eventId, authorId: owner.id, message: 'Hello' };
  await assertFails(setDoc(doc(getClient(owner.id), 'announcements/new'), announcement));
});

test('the owner cannot delete one directly', async () => {
  await assertFails(deleteDoc(doc(getClient(owner.id), 'announcements', announcementId)));
});
