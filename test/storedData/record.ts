// Records a sample of the stored formats: npx tsx test/storedData/record.ts VERSION
import { chromium, type Page } from '@playwright/test';
import uniqBy from 'lodash/uniqBy';

import { getMatchPath, getScoreboardPath } from '@/domain/core/routes';
import { seedWorld, type World } from '@/test/fixtures/world/seedWorld';
import { getLaunchOptions } from '@/test/support/e2e/chromium';
import { createDevice, signIn } from '@/test/support/e2e/device';
import { pressButton } from '@/test/support/e2e/pressButton';
import { createStackServer } from '@/test/support/e2e/stackServer';
import { readAllDocuments } from '@/test/support/searchDocuments';
import { startFullStack } from '@/test/support/testStack';

import { writeSamplePart } from './sampleFiles';

/** Excludes the keys of Firebase Auth, which hold tokens, and those of the stand-ins. */
const APP_KEY_PATTERN = /^(persist:|outbox\/|pushRegistration$)/;

const ACTION_TIMEOUT_MS = 120_000;

/** Keeps one receipt for each output shape, and one notification for each user and kind. */
function omitRepeatedDocuments(documentsByPath) {
  const entries = uniqBy(Object.entries(documentsByPath), ([path, { output, userId, kind }]) => {
    if (path.startsWith('commandReceipts/')) return Object.keys(output ?? {}).join();
    return path.startsWith('notifications/') ? `${userId} ${kind}` : path;
  });
  return Object.fromEntries(entries);
}

/** As the player: chooses dark mode, then scores an 11–1 win offline and submits it. */
async function recordPhoneStorage(page: Page, { now, users: { player, opponent }, league }: World) {
  const matchId = league.matchIds.scheduled;
  const waitUntilCached = (text: string) =>
    page.waitForFunction((expected) => localStorage['persist:cache']?.includes(expected), text);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.clock.setSystemTime(now);

  await signIn(page, player);
  await waitUntilCached(matchId);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await waitUntilCached(player.home.name);

  await page.goto(getScoreboardPath(matchId));
  await page.getByRole('button', { name: `Point for ${opponent.displayName}` }).waitFor();
  await page.context().setOffline(true);
  for (const { displayName } of [opponent, ...Array(11).fill(player)]) {
    await pressButton(page, `Point for ${displayName}`);
  }
  await pressButton(page, 'Submit');
  await pressButton(page, 'Submit result');
  await page.waitForURL(getMatchPath(matchId));

  const entries = await page.evaluate(() => Object.entries(localStorage));
  return Object.fromEntries(entries.filter(([key]) => APP_KEY_PATTERN.test(key)));
}

async function recordSample(version: string | undefined) {
  if (!version) throw new Error('The VERSION argument is required, for example v2');
  const stopStack = await startFullStack();
  const server = createStackServer();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const world = await seedWorld(server);
    const documentsByPath = omitRepeatedDocuments(await readAllDocuments(server.firestore));
    writeSamplePart(version, 'world', world);
    writeSamplePart(version, 'firestore', documentsByPath);
    writeSamplePart(version, 'phone', await recordPhoneStorage(await createDevice(browser), world));
  } finally {
    await browser.close();
    await server.close();
    await stopStack();
  }
}

void recordSample(process.argv[2]);
