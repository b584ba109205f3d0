import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { PushGateway } from './PushGateway';
import type { RecordedPush } from './RecordingPushSender';
import { renderTrayPage } from './trayPage';

interface PushServerOptions {
  host: string;
  port: number;
  listTokens(userId: string): Promise<string[]>;
}

/** Serves a `PushGateway` over HTTP. */
export async function startPushServer({ host, port, listTokens }: PushServerOptions) {
  const gateway = new PushGateway();

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const { pathname, searchParams } = new URL(request.url ?? '/', `http://${host}`);
    switch (`${request.method} ${pathname}`) {
      case 'GET /':
        return response.setHeader('content-type', 'text/html').end(renderTrayPage(gateway.pushes));
      case 'GET /pushes':
        return response.end(JSON.stringify(gateway.pushes));
      case 'POST /pushes': {
        const push = (await json(request)) as RecordedPush;
        gateway.send({ ...push, tokens: await listTokens(push.userId) });
        return response.end();
      }
      case 'POST /tap':
        gateway.tap(Number(searchParams.get('index')));
        return response.writeHead(303, { location: '/' }).end();
      case 'POST /poll':
        response.setHeader('access-control-allow-origin', '*');
        return response.end(
          JSON.stringify(gateway.dequeueMessages(searchParams.get('token') ?? '')),
        );
      default:
        return response.writeHead(404).end();
    }
  }

  const httpServer = createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.writeHead(500).end(String(error)));
  }).listen(port, host);
  await once(httpServer, 'listening');

  async function stopServer() {
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
  }
  return {
    origin: `http://${host}:${(httpServer.address() as AddressInfo).port}`,
    stop: stopServer,
  };
}
