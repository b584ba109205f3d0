import { getRunningStack } from '@/dev/stack/stackEnvironment';
import { recordIndexUsage } from '@/test/support/indexUsage';
import { startFullStack } from '@/test/support/testStack';

export default async function setUpStack() {
  const stopStack = await startFullStack();
  return async () => {
    await recordIndexUsage(getRunningStack().projectId).finally(stopStack);
  };
}
