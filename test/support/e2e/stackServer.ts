import { LocalServer } from '@/dev/LocalServer';
import { createStandInAdapters } from '@/dev/serverStandIns';
import { getRunningStack } from '@/dev/stack/stackEnvironment';

/** Creates an in-process server on the project and stand-ins that the running app uses. */
export function createStackServer() {
  const stack = getRunningStack();
  return new LocalServer(stack.projectId, createStandInAdapters(stack));
}
