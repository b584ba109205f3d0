import { createWriteStream, rmSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { execa, type ResultPromise } from 'execa';
import sortBy from 'lodash/sortBy';

import type { StackAddress } from '@/dev/stackAddress';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '@/scripts/projectPaths';

export type StopFunction = () => Promise<void>;

interface EmulatorOptions {
  /** The functions bundle to serve. Without it, only Auth and Firestore start. */
  functionsDirectory?: string;
  /** Imported at start and exported at stop. */
  dataDirectory?: string;
  onOutput?(text: string): void;
}

const READY_MESSAGE = 'All emulators ready';
const SHUTDOWN_TIMEOUT_MS = 60_000;

/** Starts the Firebase emulators and resolves once they accept requests. */
export async function startEmulators(
  stack: StackAddress,
  { functionsDirectory, dataDirectory, onOutput }: EmulatorOptions,
): Promise<StopFunction> {
  // The CLI refuses paths outside the configuration file's directory, so the file is in the root.
  const configPath = path.join(ROOT_DIRECTORY, `firebase.emulators-${stack.ports.hub}.json`);
  await writeFile(configPath, JSON.stringify(createEmulatorConfig(stack, functionsDirectory)));
  process.once('exit', () => rmSync(configPath, { force: true }));
  const logDirectory = path.join(CACHE_DIRECTORY, 'logs', stack.projectId);
  await mkdir(logDirectory, { recursive: true });

  const cliArguments = [
    'emulators:start',
    `--config=${configPath}`,
    `--project=${stack.projectId}`,
    `--only=${functionsDirectory ? 'auth,firestore,functions' : 'auth,firestore'}`,
    ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
  ];
  const subprocess = execa('firebase', cliArguments, {
    cwd: logDirectory,
    // CI stops the CLI from fetching its message of the day.
    env: { PATH: getPathPreferringGlobalBinaries(), CI: 'true' },
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
    // In its own process group the CLI gets exactly one SIGINT. A second one aborts the export.
    detached: true,
    killSignal: 'SIGINT',
    forceKillAfterDelay: SHUTDOWN_TIMEOUT_MS,
  });
  process.once('exit', () => subprocess.killed || subprocess.kill());
  subprocess.all.pipe(createWriteStream(path.join(logDirectory, 'emulators.log')));
  subprocess.all.on('data', (chunk: Buffer) => onOutput?.(chunk.toString()));

  await waitUntilReady(subprocess);
  return async () => {
    subprocess.kill();
    await subprocess;
  };
}

function waitUntilReady(subprocess: ResultPromise): Promise<void> {
  return new Promise((resolve, reject) => {
    let output = '';
    subprocess.all?.on('data', function appendOutput(chunk: Buffer) {
      output += chunk.toString();
      if (!output.includes(READY_MESSAGE)) return;
      subprocess.all?.off('data', appendOutput);
      resolve();
    });
    void subprocess.then(() => reject(new Error(`The emulators failed to start:\n${output}`)));
  });
}

/** A globally installed CLI already has the Firestore emulator; the local one downloads it. */
function getPathPreferringGlobalBinaries(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return sortBy(directories, (directory) => directory.includes('node_modules')).join(
    path.delimiter,
  );
}

function createEmulatorConfig({ host, ports }: StackAddress, functionsDirectory?: string) {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: functionsDirectory && {
      source: path.relative(ROOT_DIRECTORY, functionsDirectory),
      runtime: 'nodejs22',
    },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      // Server tests isolate their data by project id.
      singleProjectMode: false,
    },
  };
}
