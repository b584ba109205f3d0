import Constants from 'expo-constants';

import { DEV_STACK, type StackAddress } from './stackAddress';

declare global {
  /** Set by browser tests, whose stack listens on random ports. */
  var dinkwellTestStack: StackAddress | undefined;
}

/** Returns the stack that the app connects to, which runs on the host that served the bundle. */
export function getAppStack(): StackAddress {
  if (globalThis.dinkwellTestStack) return globalThis.dinkwellTestStack;
  const bundlerHostAndPort = Constants.expoConfig?.hostUri ?? window.location.host;
  return { ...DEV_STACK, host: bundlerHostAndPort.replace(/:\d+$/, '') };
}
