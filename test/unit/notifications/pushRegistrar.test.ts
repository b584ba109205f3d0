import times from 'lodash/times';
import { beforeEach, expect, test, vi } from 'vitest';

import { appendPushToken } from '@/domain/notifications/pushToken';
import { PushRegistrar } from '@/services/PushRegistrar';
import { createKeyValueStorage } from '@/test/support/createKeyValueStorage';

let serverTokens, receiver, api, storage, registrar;

beforeEach(() => {
  serverTokens = [];
  receiver = { register: vi.fn(async () => 'token-1') };
  api = {
    addToken: async (userId, token) => void serverTokens.push({ userId, token }),
    releaseToken: vi.fn(async (token) => {
      serverTokens = serverTokens.filter((entry) => entry.token !== token);
    }),
  };
  storage = createKeyValueStorage();
  registrar = new PushRegistrar(receiver, api, storage);
});

test('an unregistered device neither prompts nor calls the server', async () => {
  await registrar.unregister();
  expect(receiver.register).not.toHaveBeenCalled();
  expect(api.releaseToken).not.toHaveBeenCalled();
});

test('a sign-out during registration leaves no token', async () => {
  await Promise.all([registrar.register('dana'), registrar.unregister()]);
  expect(serverTokens).toEqual([]);
});

test('a failed release is completed after a restart', async () => {
  await registrar.register('dana');
  api.releaseToken.mockRejectedValueOnce(new Error('offline'));
  await expect(registrar.unregister()).rejects.toThrow('offline');
  await new PushRegistrar(receiver, api, storage).unregister();
  expect(serverTokens).toEqual([]);
});

test('the next account takes the token from the previous one', async () => {
  await registrar.register('dana');
  await registrar.register('sam');
  expect(serverTokens).toEqual([{ userId: 'sam', token: 'token-1' }]);
});

test('a rotated token replaces the old one', async () => {
  await registrar.register('dana');
  receiver.register.mockResolvedValue('token-2');
  await registrar.register('dana');
  expect(serverTokens).toEqual([{ userId: 'dana', token: 'token-2' }]);
});

test('a revoked permission releases the token', async () => {
  await registrar.register('dana');
  receiver.register.mockResolvedValue(null);
  expect(await registrar.register('dana')).toBe(false);
  expect(serverTokens).toEqual([]);
});

test('a 21st token evicts the oldest', () => {
  const tokens = times(21, String);
  expect(appendPushToken(tokens.slice(0, 20), '20')).toEqual(tokens.slice(1));
});

test('a damaged stored registration does not prevent a new one', async () => {
  await storage.setItem('pushRegistration', '{"userId":"da');
  await registrar.register('dana');
  expect(serverTokens).toEqual([{ userId: 'dana', token: 'token-1' }]);
});
