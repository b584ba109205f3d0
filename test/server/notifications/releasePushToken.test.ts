import { expect, test } from 'vitest';

import { getUserSettingsKey } from '@/domain/account/user';
import { releasePushToken } from '@/functions/notifications/releasePushToken';
import { createTestServer } from '@/test/support/testServer';

test('removes the token from every account, and keeps their other tokens', async () => {
  const server = createTestServer();
  const settingsKeys = (await server.createUsers(2)).map(({ id }) => getUserSettingsKey(id));
  for (const { path } of settingsKeys) {
    await server.firestore.doc(path).update({ pushTokens: ['shared-phone', 'tablet'] });
  }

  await releasePushToken(server, 'shared-phone');

  for (const key of settingsKeys) expect((await server.get(key)).pushTokens).toEqual(['tablet']);
});
