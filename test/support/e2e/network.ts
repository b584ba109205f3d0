import type { Page } from '@playwright/test';

import { getRunningStack } from '@/dev/stack/stackEnvironment';
import { getServiceUrl } from '@/dev/stackAddress';

/** An init script that withholds the `online` event, as a phone does, from the Firestore SDK. */
export const HIDE_ONLINE_EVENT = `addEventListener('online', (event) => event.stopImmediatePropagation(), true);`;

/** Restarts an offline app at `path`. Only its own files load, as they are installed on a phone. */
export async function restartOffline(page: Page, path: string) {
  const { origin } = new URL(page.url());
  // A fulfilled document has no address, so Chromium asks before it may reach the emulators.
  await page.context().grantPermissions(['local-network-access'], { origin });
  await page.route(`${origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.goto(path);
}

/** Leaves every new Firestore request unanswered, so that queries stay in their loading state. */
export async function stallFirestore(page: Page) {
  await page.route(`${getServiceUrl(getRunningStack(), 'firestore')}/**`, () => undefined);
}

/** Fails every new request to a server while the device still reports a network. */
export async function dropSignalSilently(page: Page) {
  const { origin } = new URL(page.url());
  const isServerUrl = (url: URL) => url.origin !== origin;
  await page.route(isServerUrl, (route) => route.abort('timedout'));
  return function restoreSignal() {
    return page.unroute(isServerUrl);
  };
}
