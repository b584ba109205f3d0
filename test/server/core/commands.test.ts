import { expect, test } from 'vitest';

import { accountCommands } from '@/domain/account/commands';
import { userCollection } from '@/domain/account/user';
import { executeCommand } from '@/functions/executeCommand';
import { createTestServer } from '@/test/support/testServer';

const PROFILE = { displayName: 'Dana Reyes', username: 'dana', skillRating: 3.5, home: null };

async function setUpAccount() {
  const server = createTestServer();
  const { uid } = await server.auth.createUser({ email: 'dana@example.com' });
  const createProfile = (commandId, overrides = {}) =>
    server.run(uid, accountCommands.createProfile, { ...PROFILE, ...overrides }, commandId);
  return { server, createProfile };
}

test('concurrent requests with one commandId all succeed and take effect once', async () => {
  const { server, createProfile } = await setUpAccount();

  await Promise.all(Array.from({ length: 6 }, () => createProfile('first')));

  expect(await server.list(userCollection)).toHaveLength(1);
});

test('a request with a new commandId runs the handler again', async () => {
  const { createProfile } = await setUpAccount();
  await createProfile('first');

  await expect(createProfile('second')).rejects.toMatchObject({ code: 'already-exists' });
});

test('invalid input is refused with the field and its message', async () => {
  const { createProfile } = await setUpAccount();

  await expect(createProfile('first', { displayName: 'x'.repeat(61) })).rejects.toMatchObject({
    code: 'invalid-argument',
    field: 'displayName',
    message: 'Use 60 characters or fewer.',
  });
});

test('an unknown command name is refused', async () => {
  const request = { name: 'constructor', commandId: 'first', input: {} };

  await expect(
    executeCommand(createTestServer(), 'account', 'user', request),
  ).rejects.toMatchObject({
    code: 'not-found',
  });
});
