import type { BrowserContext } from '@playwright/test';

import { getRunningStack } from '@/dev/stack/stackEnvironment';
import { getServiceUrl } from '@/dev/stackAddress';

/**
 * Ends the context's Firestore streams when it closes. A closed or reloaded page cannot end them,
 * and the emulator then evaluates its queries on every later write until commits time out.
 */
export function terminateChannelsOnClose(context: BrowserContext) {
  const emulatorOrigin = getServiceUrl(getRunningStack(), 'firestore');
  const terminationUrls = new Set<string>();

  context.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const sessionId = searchParams.get('SID');
    if (origin !== emulatorOrigin || sessionId === null) return;
    const query = new URLSearchParams({ VER: '8', SID: sessionId, RID: '1', TYPE: 'terminate' });
    terminationUrls.add(`${origin}${pathname}?${query}`);
  });

  // A request fails harmlessly if its session, or the emulator, has already ended.
  context.on('close', () =>
    Promise.allSettled(
      [...terminationUrls].map(async (url) => (await fetch(url, { method: 'POST' })).text()),
    ),
  );
}
