import type { Page } from '@playwright/test';

import { getMatchPath, getScoreboardPath } from '@/domain/core/routes';
import { createPublishedMatch } from '@/test/fixtures/matches';
import { expect, test as baseTest } from '@/test/support/e2e/fixtures';
import { expectLive, expectScore, getButton, tapPoints } from '@/test/support/e2e/scoreboard';

const test = baseTest.extend<{ scoreboard: Page }>({
  async scoreboard({ server, openDevice }, provide) {
    const { match, players } = await createPublishedMatch(server, { teamFormat: 'doubles' });
    const page = await openDevice(players.A[0], getScoreboardPath(match.id));
    await expectLive(page);
    await provide(page);
  },
});

/** Leaves the finger on the screen, and returns the function that lifts it. */
async function dragFromButton(page: Page, name: string, distanceX: number) {
  const { x, y, width, height } = await getButton(page, name).boundingBox();
  const startPoint = { x: x + width / 2, y: y + height / 2 };
  const endPoint = { ...startPoint, x: startPoint.x + distanceX };
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [startPoint],
  });
  await expect(getButton(page, name)).not.toHaveCSS('opacity', '1');
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [endPoint] });
  return () => devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('each tap counts once', async ({ scoreboard }) => {
  for (let count = 0; count < 3; count += 1)
    await getButton(scoreboard, 'Point for Lob City').tap();
  await getButton(scoreboard, 'Undo').tap();
  await getButton(scoreboard, 'Point for Net Gains').tap();
  await expectScore(scoreboard, 2, 1);
});

test('a touch that leaves the button adds no point', async ({ scoreboard }) => {
  const endTouch = await dragFromButton(scoreboard, 'Point for Lob City', -120);
  await endTouch();
  await tapPoints(scoreboard, 'B');
  await expectScore(scoreboard, 0, 1);
});

test('a button stops looking pressed once its touch becomes a scroll', async ({ scoreboard }) => {
  await dragFromButton(scoreboard, 'Point for Lob City', -120);
  await expect(getButton(scoreboard, 'Point for Lob City')).toHaveCSS('opacity', '1');
});

test('Enter and Space each add one point', async ({ scoreboard }) => {
  await getButton(scoreboard, 'Point for Lob City').press('Enter');
  await getButton(scoreboard, 'Point for Net Gains').press('Space');
  await expectScore(scoreboard, 1, 1);
});

test('the Match screen shows the new score on return', async ({ server, openDevice }) => {
  const { match, players } = await createPublishedMatch(server, { teamFormat: 'doubles' });
  const page = await openDevice(players.A[0], getMatchPath(match.id));
  await getButton(page, 'Keep score').click();
  await expectLive(page);
  await page.context().setOffline(true);
  await tapPoints(page, 'AAB');
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL(getMatchPath(match.id));
  await expectScore(page, 2, 1);
});
