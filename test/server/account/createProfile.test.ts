import { expect, test } from 'vitest';

import { accountCommands } from '@/domain/account/commands';
import { getUserAccountKey, getUserSettingsKey, userCollection } from '@/domain/account/user';
import { createTestServer, TEST_NOW } from '@/test/support/testServer';

const { createProfile } = accountCommands;
const home = { name: 'Austin, TX', lat: 30.27, lng: -97.74 };
const input = { displayName: 'Dana Reyes', username: 'dana', skillRating: 3.5, home };

test('the public profile holds the normalized name, username and rating, and nothing private', async () => {
  const server = createTestServer();
  await server.run('user-1', createProfile, {
    ...input,
    displayName: ' Dana  Reyes ',
    username: '@Dana',
  });
  expect(await server.get(userCollection.getKey('user-1'))).toEqual({
    id: 'user-1',
    displayName: 'Dana Reyes',
    username: 'dana',
    skillRating: 3.5,
    createdAt: TEST_NOW,
  });
});

test('the home location is stored in the private settings', async () => {
  const server = createTestServer();
  await server.run('user-1', createProfile, input);
  expect(await server.get(getUserSettingsKey('user-1'))).toMatchObject({
    homePlaceName: home.name,
    homeLat: home.lat,
    homeLng: home.lng,
  });
});

test('the caller cannot supply a payout account', async () => {
  const server = createTestServer();
  await server.run('user-1', createProfile, { ...input, payoutAccountId: 'account-1' });
  expect(await server.get(getUserAccountKey('user-1'))).toMatchObject({ payoutAccountId: null });
});

test('a signed-out caller is refused', async () => {
  await expect(createTestServer().run(null, createProfile, input)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a username is taken regardless of case', async () => {
  const server = createTestServer();
  await server.run('user-1', createProfile, input);
  await expect(
    server.run('user-2', createProfile, { ...input, username: 'DANA' }),
  ).rejects.toMatchObject({ code: 'already-exists', field: 'username' });
});

test('concurrent requests for one username create one profile', async () => {
  const server = createTestServer();
  await Promise.allSettled(
    ['user-1', 'user-2', 'user-3'].map((userId) => server.run(userId, createProfile, input)),
  );
  expect(await server.list(userCollection)).toHaveLength(1);
});

test('an account cannot create a second profile', async () => {
  const server = createTestServer();
  await server.run('user-1', createProfile, input);
  await expect(
    server.run('user-1', createProfile, { ...input, username: 'dana2' }),
  ).rejects.toMatchObject({ code: 'already-exists' });
});

test.each([
  ['displayName', ' '],
  ['displayName', 'x'.repeat(61)],
  ['username', 'ab'],
  ['username', 'dana/reyes'],
  ['skillRating', 1.5],
  ['skillRating', 3.25],
  ['skillRating', 6],
])('%s of %j is refused', async (field, value) => {
  await expect(
    createTestServer().run('user-1', createProfile, { ...input, [field]: value }),
  ).rejects.toMatchObject({ code: 'invalid-argument', field });
});
