import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';

import { createLeague } from '@/test/fixtures/events';
import { findGuest, importList } from '@/test/fixtures/guests';
import { createRulesClients } from '@/test/support/rulesClients';
import { createTestServer } from '@/test/support/testServer';

let getClient, organizer, usernameInvitee, emailInvitee, stranger, eventId, roster;

beforeAll(async () => {
  const server = createTestServer();
  [organizer, usernameInvitee, emailInvitee, stranger] = await server.createUsers(4);
  const league = await createLeague(server, organizer.id, { visibility: 'invite' });
  eventId = league.event.id;
  const text = `Pat @${usernameInvitee.username}\nKim ${emailInvitee.email}\nAl nobody@example.com`;
  roster = await importList(server, league, text);
  getClient = await createRulesClients(server);
});

function listInvites(userId: string | null, filter: Record<string, string>) {
  const constraints = Object.entries(filter).map(([field, value]) => where(field, '==', value));
  return getDocs(query(collection(getClient(userId), 'guestInvites'), ...constraints));
}

function getInviteReference(userId: string, guestName: string) {
  return doc(getClient(userId), 'guestInvites', findGuest(roster, guestName).id);
}

test('an invitee lists their own invites', async () => {
  expect((await listInvites(emailInvitee.id, { inviteeId: emailInvitee.id })).size).toBe(1);
});

test('an invitee reads the invite-only event', async () => {
  await assertSucceeds(getDoc(doc(getClient(emailInvitee.id), 'leagues', eventId)));
});

test('an organizer lists the invites by username', async () => {
  expect((await listInvites(organizer.id, { eventId, addressedBy: 'username' })).size).toBe(1);
});

test('an organizer cannot list the invites by e-mail', async () => {
  await assertFails(listInvites(organizer.id, { eventId }));
  await assertFails(listInvites(organizer.id, { eventId, addressedBy: 'email' }));
});

test('an organizer is denied alike whether or not an address has an account', async () => {
  await assertFails(getDoc(getInviteReference(organizer.id, 'Kim')));
  await assertFails(getDoc(getInviteReference(organizer.id, 'Al')));
});

test('nobody else reads an invite', async () => {
  for (const userId of [stranger.id, emailInvitee.id, null]) {
    await assertFails(listInvites(userId, { inviteeId: usernameInvitee.id }));
    await assertFails(listInvites(userId, { eventId, addressedBy: 'username' }));
  }
});

test('no client writes an invite', async () => {
  for (const { id } of [organizer, usernameInvitee, stranger]) {
    await assertFails(setDoc(getInviteReference(id, 'Al'), { eventId, inviteeId: id }));
    await assertFails(updateDoc(getInviteReference(id, 'Pat'), { inviteeId: stranger.id }));
    await assertFails(deleteDoc(getInviteReference(id, 'Pat')));
  }
});
