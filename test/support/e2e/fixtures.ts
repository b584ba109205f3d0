import { setTimeout } from 'node:timers/promises';

import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import type { LocalServer } from '@/dev/LocalServer';
import { MINUTE_MS, SECOND_MS } from '@/domain/core/durations';
import { getVenueDate, getVenueDayEnd } from '@/domain/events/venueTime';
import { VENUE_TIME_ZONE } from '@/test/fixtures/eventSettings';
import { recordIndexUsage } from '@/test/support/indexUsage';

import { createDevice, signIn } from './device';
import { deleteAllDocuments, removeStaleListeners } from './resetFirestore';
import { createStackServer } from './stackServer';

/** Opens `path` on a new device, signed in as `user`, or signed out if it is null. */
type OpenDevice = (
  user: { email: string } | null,
  path?: string,
  options?: BrowserContextOptions & { initScript?: string },
) => Promise<Page>;

// Logged by Chromium and Firestore for refused commands and while a device is offline.
const NETWORK_ERROR_PATTERN =
  /Failed to load resource|Could not reach Cloud Firestore|HTTP error has no status|net::ERR_/;

function collectErrors(page: Page, errorMessages: string[]) {
  page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
      errorMessages.push(message.text());
    }
  });
}

/** Waits out the last minute of the venue's day, so that today's date is constant during a test. */
async function waitForStableDate() {
  const now = Date.now();
  const remainingMs = getVenueDayEnd(getVenueDate(now, VENUE_TIME_ZONE), VENUE_TIME_ZONE) - now;
  if (remainingMs < MINUTE_MS) await setTimeout(remainingMs + SECOND_MS);
}

let previousTestFile: string | undefined;

export const test = baseTest.extend<{ server: LocalServer; openDevice: OpenDevice }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async server({}, provide, { file }) {
    if (file !== previousTestFile) await removeStaleListeners();
    previousTestFile = file;
    await waitForStableDate();

    const server = createStackServer();
    await provide(server);
    await server.close();
    await recordIndexUsage(server.projectId);
    await deleteAllDocuments();
  },

  // Depends on `server`, so that the pages close before their documents are deleted.
  async openDevice({ browser, server: _server }, provide) {
    const pages: Page[] = [];
    const errorMessages: string[] = [];
    await provide(async (user, path = '/', { initScript, ...contextOptions } = {}) => {
      const page = await createDevice(browser, contextOptions);
      pages.push(page);
      collectErrors(page, errorMessages);
      if (initScript) await page.context().addInitScript(initScript);
      await (user ? signIn(page, user, path) : page.goto(path));
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errorMessages, 'browser console errors').toEqual([]);
  },
});

export { expect };
