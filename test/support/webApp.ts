import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import { execa } from 'execa';
import sirv from 'sirv';

import { ROOT_DIRECTORY } from '@/scripts/projectPaths';

const DEV_PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Builds the optimized web app from the dev entry point. */
export async function exportWebApp() {
  await execa('expo', ['export', '--platform=web'], {
    cwd: DEV_PROJECT_DIRECTORY,
    preferLocal: true,
    env: { NODE_ENV: 'production', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

export async function serveWebApp(stack) {
  const server = createServer(
    sirv(path.join(DEV_PROJECT_DIRECTORY, 'dist'), { single: true, dev: true }),
  );
  await once(server.listen(stack.ports.app, stack.host), 'listening');
  return async () => {
    server.close();
    server.closeAllConnections();
  };
}
