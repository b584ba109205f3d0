import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'esbuild';
import memoize from 'lodash/memoize';
import sirv from 'sirv';
import WebSocket from 'ws';

import type { StopFunction } from '@/dev/stack/emulators';
import { getServiceUrl, type StackAddress } from '@/dev/stackAddress';

import { RelayChannel } from './RelayChannel';

/** Serves the stand-in watch face, and relays messages between it and the app. */
export async function startWatchStandIn(stack: StackAddress): Promise<StopFunction> {
  const faceDirectory = await buildFace();
  const httpServer = createServer(sirv(faceDirectory)).listen(stack.ports.watch, stack.host);
  await once(httpServer, 'listening');

  const getChannel = memoize((_name: string) => new RelayChannel());
  const relay = new WebSocket.Server({ server: httpServer });
  relay.on('connection', (socket, request) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', getServiceUrl(stack, 'watch'));
    const channel = getChannel(searchParams.get('channel') ?? '');
    socket.on('error', (error) => console.error('A watch relay socket failed:', error));
    if (pathname === '/phone') channel.addPhone(socket);
    else channel.addWatch(socket);
  });

  return async function stop() {
    relay.close();
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
    await rm(faceDirectory, { recursive: true });
  };
}

async function buildFace(): Promise<string> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'dinkwell-watch-'));
  await build({
    entryPoints: ['index.html', 'face.css', 'main.ts'].map((name) => `dev/watch/face/${name}`),
    outdir: outputDirectory,
    bundle: true,
    loader: { '.html': 'copy', '.ttf': 'file' },
  });
  return outputDirectory;
}
