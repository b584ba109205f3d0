import escape from 'lodash/escape';

import { formatCount } from '@/domain/format/text';

import type { GatewayPush } from './PushGateway';

const SHOWN_PUSH_COUNT = 100;

/** Lists the latest pushes. Those that reached a device can be tapped. */
export function renderTrayPage(pushes: GatewayPush[]): string {
  const items = pushes.map(renderPush).slice(-SHOWN_PUSH_COUNT).reverse();
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Push stand-in</title>
<body style="font: 16px system-ui; max-width: 40rem; margin: auto; padding: 1rem">
<h1>Push stand-in</h1>
${items.join('<hr>') || '<p>Nothing has been sent yet.</p>'}
</body>
</html>`;
}

function renderPush({ userId, kind, payload, tokens }: GatewayPush, index: number): string {
  return `<form method="post" action="/tap?index=${index}">
<strong>${escape(payload.title)}</strong>
<p>${escape(payload.body)}</p>
<small>${kind} to ${escape(userId)}, on ${formatCount(tokens.length, 'device')}</small>
${tokens.length > 0 ? '<button>Tap</button>' : ''}
</form>`;
}
