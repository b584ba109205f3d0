import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { DAY_MS } from '@/domain/core/durations';
import { createPublishedMatch, playMatch, publishMatch } from '@/test/fixtures/matches';
import { writeSequence } from '@/test/fixtures/scoring';
import { expect, test } from '@/test/support/e2e/fixtures';
import { getButton } from '@/test/support/e2e/scoreboard';
import { createWatchPairing, setOutOfReach, tapRallies } from '@/test/support/e2e/watch';

/** The face has one size and one color scheme. `text` identifies the state to wait for. */
async function captureFace(watch: Page, name: string, text: string | RegExp) {
  await watch.getByText(text).scrollIntoViewIfNeeded();
  await watch.getByRole('main').screenshot({ path: `screenshots/watch/${name}.png` });
  const { violations } = await new AxeBuilder({ page: watch })
    .withTags(['wcag2a', 'wcag2aa'])
    .setLegacyMode()
    .analyze();
  expect.soft(violations, `accessibility violations in ${name}`).toEqual([]);
}

test('the stand-in watch through a match', async ({ server, openDevice }) => {
  const league = await createPublishedMatch(server, { teamFormat: 'doubles' });
  const { match, players, teams } = league;
  const longNamedTeam = {
    ...teams.B,
    name: 'The Extraordinarily Patient Third Shot Drop Society of Texas',
  };
  const laterMatch = await publishMatch(server, league, teams.A, longNamedTeam, {
    court: 12,
    scheduledAt: match.scheduledAt + 7 * DAY_MS,
  });
  const { phoneOptions, watchUrl } = createWatchPairing();
  const watch = await openDevice(null, watchUrl, { deviceScaleFactor: 2 });
  await captureFace(watch, 'no-phone', 'Phone out of reach');

  const phone = await openDevice(players.A[0], '/', phoneOptions);
  await captureFace(watch, 'next-match', 'vs Net Gains');
  await captureFace(watch, 'later-match', /Extraordinarily/);

  await writeSequence(server, match, { ownerId: players.B[0].id, entries: 'AAAsBBBBBssAAAs' });
  await captureFace(watch, 'following', /phone is scoring/);

  await getButton(watch, 'Take over').click();
  await tapRallies(watch, 'Us');
  await captureFace(watch, 'scoring', /serves from/);

  await setOutOfReach(watch, true);
  await tapRallies(watch, 'Us', 'Us', 'Us', 'Us');
  await captureFace(watch, 'out-of-reach', 'Out of reach · 4 saved');

  await setOutOfReach(watch, false);
  await captureFace(watch, 'won', 'Submit on your phone');

  await setOutOfReach(watch, true);
  await getButton(watch, 'Undo').click();
  await playMatch(server, match);
  await expect(phone.getByText(/^Next match/)).toBeVisible();
  await setOutOfReach(watch, false);
  await captureFace(watch, 'not-counted', '1 tap not counted');

  await getButton(watch, 'OK').click();
  await captureFace(watch, 'long-name', 'Court 12');

  await playMatch(server, laterMatch);
  await captureFace(watch, 'empty', 'No matches ahead');
});
