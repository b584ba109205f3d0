import { LocalServer } from '@/dev/LocalServer';
import { StandInProvider } from '@/dev/payments/StandInProvider';
import { RecordingPushSender } from '@/dev/push/RecordingPushSender';
import { generateId } from '@/functions/core/ids';

import { addFileCleanup } from './fileCleanup';
import { recordIndexUsage } from './indexUsage';

/** Monday 1 March 2027, 9 AM in Chicago. */
export const TEST_NOW = Date.parse('2027-03-01T09:00:00-06:00');

/** Creates an in-process server on an empty project of its own, with the clock at `TEST_NOW`. */
export function createTestServer(adapterOverrides = {}) {
  const server = new LocalServer(`demo-${generateId()}`, {
    paymentProvider: new StandInProvider(),
    pushSender: new RecordingPushSender(),
    ...adapterOverrides,
  });
  server.setNow(TEST_NOW);
  addFileCleanup(async () => {
    await server.close();
    await recordIndexUsage(server.projectId);
  });
  return server;
}
