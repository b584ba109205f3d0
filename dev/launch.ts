import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { execa } from 'execa';
import once from 'lodash/once';

import { SECOND_MS } from '@/domain/core/durations';
import { createFunctionsBundler } from '@/scripts/functionsBundle';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '@/scripts/projectPaths';

import { LocalServer } from './LocalServer';
import { seedSampleData } from './sampleData/seedSampleData';
import { createStandInAdapters } from './serverStandIns';
import { printRelevantOutput } from './stack/emulatorOutput';
import { startEmulators, type StopFunction } from './stack/emulators';
import { findStartupProblems } from './stack/prerequisites';
import { getStackDefines, setStackEnvironment } from './stack/stackEnvironment';
import { startStandInServers } from './stack/standInServers';
import {
  DEV_STACK,
  getFunctionUrl,
  getServiceUrl,
  LOOPBACK_HOST,
  type StackAddress,
} from './stackAddress';

const DATA_DIRECTORY = path.join(CACHE_DIRECTORY, 'dev-data');
const EMULATOR_DATA_DIRECTORY = path.join(DATA_DIRECTORY, 'emulators');
/** Exists while the sample town is incomplete. */
const SEEDING_MARKER_PATH = path.join(DATA_DIRECTORY, 'seeding');
// The Functions emulator does not watch a path that has a hidden directory, such as .cache.
const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist', 'dev-functions');
const SWEEP_INTERVAL_MS = 20 * SECOND_MS;

const stopFunctions: StopFunction[] = [];

const shutDown = once(async (exitCode: number) => {
  if (stopFunctions.length > 0) console.log('\nSaving the data and stopping…');
  for (const stop of stopFunctions.toReversed()) await stop();
  process.exit(exitCode);
});

async function main(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  const stack = { ...DEV_STACK, host: flags.lan ? getLanAddress() : LOOPBACK_HOST };
  const problems = await findStartupProblems(stack);
  if (problems.length > 0) throw new Error(problems.join('\n'));

  setStackEnvironment(stack);
  if (flags.reset || existsSync(SEEDING_MARKER_PATH)) {
    await rm(DATA_DIRECTORY, { recursive: true, force: true });
  }
  await startBackend(stack);
  await seedIfEmpty(stack);
  startSweepTimer(stack);

  console.log(`\nDinkwell: ${getServiceUrl(stack, 'app')}`);
  console.log('Sample logins and stand-ins: dev/README.md. Ctrl-C stops and keeps the data.\n');
  await runExpo(stack);
}

function getLanAddress(): string {
  if (process.env.REACT_NATIVE_PACKAGER_HOSTNAME) return process.env.REACT_NATIVE_PACKAGER_HOSTNAME;
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

async function startBackend(stack: StackAddress): Promise<void> {
  console.log('Starting the Firebase emulators…');
  await mkdir(EMULATOR_DATA_DIRECTORY, { recursive: true });
  const bundler = await createFunctionsBundler(
    'dev/functionsEntry.ts',
    FUNCTIONS_DIRECTORY,
    getStackDefines(stack),
  );
  await bundler.rebuild();
  await bundler.watch();

  stopFunctions.push(await startStandInServers(stack, DATA_DIRECTORY));
  stopFunctions.push(
    await startEmulators(stack, {
      functionsDirectory: FUNCTIONS_DIRECTORY,
      dataDirectory: EMULATOR_DATA_DIRECTORY,
      onOutput: printRelevantOutput,
    }),
  );
}

async function seedIfEmpty(stack: StackAddress): Promise<void> {
  const server = new LocalServer(stack.projectId, createStandInAdapters(stack));
  const { users } = await server.auth.listUsers(1);
  if (users.length === 0) {
    console.log('Creating the sample town (first run only)…');
    await writeFile(SEEDING_MARKER_PATH, '');
    await seedSampleData(server);
    await rm(SEEDING_MARKER_PATH);
  }
  await server.close();
}

/** The emulator never fires scheduled functions. */
function startSweepTimer(stack: StackAddress): void {
  const timer = setInterval(() => {
    fetch(getFunctionUrl(stack, 'runSweepsNow'), { method: 'POST' }).catch((error: unknown) =>
      console.error('The sweep request failed:', error),
    );
  }, SWEEP_INTERVAL_MS);
  stopFunctions.push(async () => clearInterval(timer));
}

/** Resolves when the Expo dev server exits. */
async function runExpo({ host, ports }: StackAddress): Promise<void> {
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const subprocess = execa('expo', ['start', 'dev', hostFlag, `--port=${ports.app}`], {
    env: {
      // Makes "localhost" bind 127.0.0.1, where the emulators listen, instead of ::1.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
      // The app looks for the emulators on the host that Expo advertises.
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    stdio: 'inherit',
    reject: false,
  });
  stopFunctions.push(async () => {
    subprocess.kill();
    await subprocess;
  });
  await subprocess;
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(0));

main().then(
  () => shutDown(0),
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    return shutDown(1);
  },
);
