import { randomUUID } from 'node:crypto';

import { onTestFinished } from 'vitest';

import { createHttpPushSender } from '@/dev/push/httpPushSender';
import { PollingPushReceiver } from '@/dev/push/PollingPushReceiver';
import { startPushServer } from '@/dev/push/pushServer';
import { LOOPBACK_HOST } from '@/dev/stackAddress';
import { describePushServiceContract } from '@/test/contracts/pushServiceContract';
import { createKeyValueStorage } from '@/test/support/createKeyValueStorage';
import { tapLastPush } from '@/test/support/e2e/push';

describePushServiceContract('the stand-in', async () => {
  const tokensByUserId: Record<string, string[]> = {};
  const listTokens = async (userId: string) => tokensByUserId[userId] ?? [];
  const { origin, stop } = await startPushServer({ host: LOOPBACK_HOST, port: 0, listTokens });
  onTestFinished(stop);
  return {
    sender: createHttpPushSender(origin),
    createDevice: () => new PollingPushReceiver(origin, createKeyValueStorage(), randomUUID),
    storeToken: async (userId, token) => void (tokensByUserId[userId] ??= []).push(token),
    tapLastPush: (userId) => tapLastPush(userId, origin),
  };
});
