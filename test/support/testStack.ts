import path from 'node:path';

import getPort, { portNumbers } from 'get-port';
import random from 'lodash/random';

import { startEmulators } from '@/dev/stack/emulators';
import { getStackDefines, setStackEnvironment } from '@/dev/stack/stackEnvironment';
import { startStandInServers } from '@/dev/stack/standInServers';
import { DEV_STACK, LOOPBACK_HOST } from '@/dev/stackAddress';
import { bundleFunctions } from '@/scripts/functionsBundle';
import { CACHE_DIRECTORY } from '@/scripts/projectPaths';

import { exportWebApp, serveWebApp } from './webApp';

// Below the ephemeral range, where an outgoing connection could take a port before it is bound.
const MIN_PORT = 11_000;
const MAX_PORT = 32_000;

async function allocateStack() {
  const firstPort = random(MIN_PORT, MAX_PORT - 100);
  const ports = { ...DEV_STACK.ports };
  for (const service of Object.keys(ports)) {
    ports[service] = await getPort({ host: LOOPBACK_HOST, port: portNumbers(firstPort, MAX_PORT) });
  }
  const stack = { projectId: 'demo-dinkwell-test', host: LOOPBACK_HOST, ports };
  setStackEnvironment(stack);
  // In a run this short, the JVM's optimizing compiler uses more CPU time than it saves.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1';
  return stack;
}

/** Starts the Auth and Firestore emulators on free ports. Resolves to the stop function. */
export async function startDatabaseStack() {
  return startEmulators(await allocateStack(), {});
}

/** Starts all emulators, the stand-ins and the built web app. Resolves to the stop function. */
export async function startFullStack() {
  const stack = await allocateStack();
  const functionsDirectory = path.join(CACHE_DIRECTORY, 'test-functions');
  await bundleFunctions('dev/functionsEntry.ts', functionsDirectory, getStackDefines(stack));
  const stopFunctions = await Promise.all([
    startEmulators(stack, { functionsDirectory }),
    startStandInServers(stack, null),
    exportWebApp().then(() => serveWebApp(stack)),
  ]);
  return async () => {
    await Promise.all(stopFunctions.map((stop) => stop()));
  };
}
