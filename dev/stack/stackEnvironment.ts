import type { StackAddress } from '@/dev/stackAddress';

/** Points this process, and the processes that it starts, at `stack` and at nothing remote. */
export function setStackEnvironment(stack: StackAddress): void {
  Object.assign(process.env, {
    DINKWELL_STACK: JSON.stringify(stack),
    FIRESTORE_EMULATOR_HOST: `${stack.host}:${stack.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${stack.host}:${stack.ports.auth}`,
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
}

export function getRunningStack(): StackAddress {
  const stackJson = process.env.DINKWELL_STACK;
  if (!stackJson) throw new Error('DINKWELL_STACK is unset: start this through an npm script');
  return JSON.parse(stackJson) as StackAddress;
}

/** Constants for the dev functions bundle. Function discovery does not inherit the environment. */
export function getStackDefines(stack: StackAddress): Record<string, string> {
  return { 'process.env.DINKWELL_STACK': JSON.stringify(JSON.stringify(stack)) };
}
