import { LocalServer } from '@/dev/LocalServer';
import type { StackAddress } from '@/dev/stackAddress';
import { getUserSettingsKey } from '@/domain/account/user';

import { startPushServer } from './pushServer';

export async function startPushStandIn({ projectId, host, ports }: StackAddress) {
  const database = new LocalServer(projectId, { paymentProvider: null, pushSender: null });
  const { stop } = await startPushServer({
    host,
    port: ports.push,
    listTokens: async (userId) =>
      (await database.find(getUserSettingsKey(userId)))?.pushTokens ?? [],
  });
  return async () => {
    await stop();
    await database.close();
  };
}
