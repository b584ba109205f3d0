import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import times from 'lodash/times';
import { beforeAll, describe, expect, test } from 'vitest';

import { accountCommands } from '@/domain/account/commands';
import {
  notificationCollection,
  notificationKindSchema,
} from '@/domain/notifications/notification';
import { sendNotification } from '@/test/fixtures/notifications';
import { createRulesClients } from '@/test/support/rulesClients';
import { createTestServer } from '@/test/support/testServer';

let getClient, ownerId, strangerId, notification, pathsByName;

beforeAll(async () => {
  const server = createTestServer();
  [ownerId, strangerId] = (await server.createUsers(2)).map(({ id }) => id);
  await server.run(ownerId, accountCommands.requestDeletion, {});
  await sendNotification(server, ownerId);
  [notification] = await server.list(notificationCollection);
  getClient = await createRulesClients(server);
  pathsByName = {
    profile: `users/${ownerId}`,
    settings: `users/${ownerId}/private/settings`,
    account: `users/${ownerId}/private/account`,
    record: `playerRecords/${ownerId}`,
    deletionJob: `deletionJobs/${ownerId}`,
    username: 'usernames/anyone',
    notification: `notifications/${notification.id}`,
  };
});

const getReference = (userId, name) => doc(getClient(userId), pathsByName[name]);

describe('reading', () => {
  test('a profile needs a signed-in user', async () => {
    await assertSucceeds(getDoc(getReference(strangerId, 'profile')));
    await assertFails(getDoc(getReference(null, 'profile')));
  });

  test.each(['settings', 'account', 'record', 'notification'])(
    'only the owner reads their %s',
    async (name) => {
      await assertSucceeds(getDoc(getReference(ownerId, name)));
      await assertFails(getDoc(getReference(strangerId, name)));
    },
  );

  test.each(['deletionJob', 'username'])('nobody reads a %s', async (name) => {
    await assertFails(getDoc(getReference(ownerId, name)));
  });

  test.each(['users', 'private', 'playerRecords', 'notifications'])(
    'nobody lists all of %s',
    async (name) => {
      await assertFails(getDocs(collection(getClient(ownerId), name)));
      await assertFails(getDocs(collectionGroup(getClient(ownerId), name)));
    },
  );

  test('only the owner lists their notifications', async () => {
    const listAs = (userId) =>
      getDocs(
        query(collection(getClient(userId), 'notifications'), where('userId', '==', ownerId)),
      );
    expect((await listAs(ownerId)).size).toBe(1);
    await assertFails(listAs(strangerId));
  });
});

describe('writing', () => {
  test.each([
    ['profile', { displayName: 'Dana Reyes', skillRating: 4 }],
    ['profile', { displayName: 'Zoë 李 👩‍🚀' }],
    ['settings', { homeLat: 30.3, homeLng: -97.7, homePlaceName: 'Austin, TX' }],
    ['settings', { homeLat: null, homeLng: null, homePlaceName: null }],
    ['settings', { pushTokens: ['token'] }],
    ['settings', { mutedKinds: notificationKindSchema.options }],
    ['notification', { readAt: 1 }],
  ])('only the owner updates their %s with %j', async (name, fields) => {
    await assertFails(updateDoc(getReference(strangerId, name), fields));
    await assertSucceeds(updateDoc(getReference(ownerId, name), fields));
  });

  test.each([
    ['profile', { username: 'other' }],
    ['profile', { isAdmin: true }],
    ['profile', { displayName: ' ' }],
    ['profile', { displayName: '\x1B[31mDana' }],
    ['profile', { displayName: 'Dana \u202EseyeR' }],
    ['profile', { displayName: 'x'.repeat(61) }],
    ['profile', { skillRating: 3.2 }],
    ['profile', { skillRating: 6 }],
    ['settings', { homeLat: 91, homeLng: 0, homePlaceName: 'Nowhere' }],
    ['settings', { mutedKinds: ['unknown'] }],
    ['settings', { pushTokens: times(21, String) }],
    ['settings', { payoutAccountId: 'account' }],
    ['account', { payoutAccountStatus: 'active' }],
    ['account', { deletionRequestedAt: null }],
    ['record', { wins: 99 }],
    ['deletionJob', { dueAt: 0 }],
    ['username', { userId: 'anyone' }],
    ['notification', { userId: 'anyone', readAt: 1 }],
    ['notification', { readAt: 'now' }],
  ])('the owner cannot write their %s with %j', async (name, fields) => {
    await assertFails(setDoc(getReference(ownerId, name), fields, { merge: true }));
  });

  test.each(['profile', 'settings', 'account', 'deletionJob', 'notification'])(
    'the owner cannot delete their %s',
    async (name) => {
      await assertFails(deleteDoc(getReference(ownerId, name)));
    },
  );

  test('a user cannot create their own profile', async () => {
    const profile = { id: 'newcomer', displayName: 'New', username: 'new', skillRating: 3 };
    await assertFails(setDoc(doc(getClient('newcomer'), 'users/newcomer'), profile));
  });

  test('a user cannot create a notification', async () => {
    await assertFails(setDoc(doc(getClient(ownerId), 'notifications/new'), notification));
  });
});
