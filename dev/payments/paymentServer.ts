import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { getFunctionUrl, type StackAddress } from '@/dev/stackAddress';
import { MINUTE_MS } from '@/domain/core/durations';

import { routeRequest, type RouteContext } from './paymentRoutes';
import type { ProviderRecords } from './ProviderRecords';
import { StandInProvider } from './StandInProvider';
import { WebhookSender } from './WebhookSender';

interface PaymentServerOptions {
  host: string;
  port: number;
  webhookUrl: string;
  /** Where the records survive a restart. Null keeps them in memory. */
  dataDirectory: string | null;
}

export async function startPaymentStandIn(stack: StackAddress, dataDirectory: string | null) {
  const { host, ports } = stack;
  const webhookUrl = getFunctionUrl(stack, 'paymentWebhook');
  const server = await startPaymentServer({
    host,
    port: ports.payments,
    webhookUrl,
    dataDirectory,
  });
  return server.stop;
}

/** Serves a `StandInProvider` over HTTP, with its hosted pages and webhooks. */
export async function startPaymentServer(options: PaymentServerOptions) {
  const httpServer = createServer().listen(options.port, options.host);
  await once(httpServer, 'listening');
  const origin = `http://${options.host}:${(httpServer.address() as AddressInfo).port}`;

  const provider = new StandInProvider(origin);
  const context = { provider, webhookSender: new WebhookSender(options.webhookUrl) };
  const saveRecords = restoreRecords(provider.records, options.dataDirectory);
  httpServer.on('request', (request, response) => {
    void handleRequest(context, request, response).finally(saveRecords);
  });
  const bankTimer = startCardApprovalTimer(context);

  async function stopServer() {
    clearInterval(bankTimer);
    context.webhookSender.stop();
    saveRecords();
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
  }
  return { origin, stop: stopServer };
}

async function handleRequest(
  context: RouteContext,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  try {
    const postBody = request.method === 'POST' ? await text(request) : null;
    const result = await routeRequest(context, request.url ?? '/', postBody);
    const headers = { 'content-type': result.contentType, 'cache-control': 'no-store' };
    response.writeHead(result.statusCode, headers).end(result.body);
  } catch (error) {
    response.writeHead(500, { 'content-type': 'text/plain' }).end(String(error));
  }
}

/** Approves each processing card at the second tick that sees it: after one to two minutes. */
function startCardApprovalTimer({ provider, webhookSender }: RouteContext) {
  let waitingIds: string[] = [];
  return setInterval(() => {
    for (const id of waitingIds) {
      void provider.finishProcessing(id, 'succeeded').then((event) => webhookSender.send(event));
    }
    waitingIds = provider.records.payments
      .filter(({ status }) => status === 'processing')
      .map(({ providerPaymentId }) => providerPaymentId);
  }, MINUTE_MS);
}

/** Loads the saved records into `records`, and returns the function that saves them. */
function restoreRecords(records: ProviderRecords, dataDirectory: string | null): () => void {
  if (dataDirectory === null) return () => undefined;

  const filePath = path.join(dataDirectory, 'payment-records.json');
  if (existsSync(filePath)) Object.assign(records, JSON.parse(readFileSync(filePath, 'utf8')));
  return () => {
    mkdirSync(dataDirectory, { recursive: true });
    writeFileSync(`${filePath}.tmp`, JSON.stringify(records));
    renameSync(`${filePath}.tmp`, filePath);
  };
}
