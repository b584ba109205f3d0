import { getMatchPath, getScoreboardPath } from '@/domain/core/routes';
import { buildGames } from '@/test/fixtures/matchDocuments';
import { createPublishedMatch, reloadMatch } from '@/test/fixtures/matches';
import { writeSequence } from '@/test/fixtures/scoring';
import { expect, test } from '@/test/support/e2e/fixtures';
import { dropSignalSilently } from '@/test/support/e2e/network';
import { expectScore, getButton } from '@/test/support/e2e/scoreboard';
import {
  createWatchPairing,
  expectHeading,
  setOutOfReach,
  tapRallies,
} from '@/test/support/e2e/watch';

/** Covers the outbox's retry delay, since no network event announces the restored signal. */
const RECOVERY_TIMEOUT_MS = 45_000;

test('rallies tapped on the watch reach a second phone', async ({ server, openDevice }) => {
  const { match, players } = await createPublishedMatch(server, { teamFormat: 'doubles' });
  const { phoneOptions, watchUrl } = createWatchPairing();
  await openDevice(players.A[0], '/profile', phoneOptions);
  const secondPhone = await openDevice(players.B[0], getMatchPath(match.id));
  const watch = await openDevice(null, watchUrl);

  await expect(watch.getByText('vs Net Gains')).toBeVisible();
  await getButton(watch, 'Keep score').click();
  await tapRallies(watch, 'Us', 'Us', 'Them', 'Them');
  await expectHeading(watch, '1 – 2 – 1');
  await expectScore(secondPhone, 2, 1);

  await getButton(watch, 'Undo').click();
  await expectScore(secondPhone, 2, 0);
});

test('taps wait on the watch, then in the outbox of an offline phone', async ({
  server,
  openDevice,
}) => {
  const { match, players } = await createPublishedMatch(server, { teamFormat: 'doubles' });
  const { phoneOptions, watchUrl } = createWatchPairing();
  const phone = await openDevice(players.A[0], getScoreboardPath(match.id), phoneOptions);
  const watch = await openDevice(null, watchUrl);
  await getButton(watch, 'Keep score').click();

  await setOutOfReach(watch, true);
  await tapRallies(watch, 'Us', 'Us', 'Us');
  await expect(watch.getByText('Out of reach · 3 saved')).toBeVisible();

  const restoreSignal = await dropSignalSilently(phone);
  await setOutOfReach(watch, false);
  await expectHeading(watch, '3 – 0 – 2');
  expect(await reloadMatch(server, match)).toMatchObject({ status: 'scheduled' });

  await restoreSignal();
  await expect
    .poll(() => reloadMatch(server, match), { timeout: RECOVERY_TIMEOUT_MS })
    .toMatchObject({ gameScores: buildGames([3, 0]) });
});

test('the watch follows another scorer until its wearer takes over', async ({
  server,
  openDevice,
}) => {
  const { match, players } = await createPublishedMatch(server, { teamFormat: 'doubles' });
  await writeSequence(server, match, { entries: 'AA' });
  const { phoneOptions, watchUrl } = createWatchPairing();
  await openDevice(players.B[0], '/', phoneOptions);
  const watch = await openDevice(null, watchUrl);
  await expect(getButton(watch, 'Them: 2, serving')).toBeDisabled();

  await getButton(watch, 'Take over').click();
  await tapRallies(watch, 'Us', 'Us');
  await expect
    .poll(() => reloadMatch(server, match))
    .toMatchObject({ status: 'live', gameScores: buildGames([2, 1]) });
});

test('signing out clears the watch', async ({ server, openDevice }) => {
  const { players } = await createPublishedMatch(server, { teamFormat: 'doubles' });
  const { phoneOptions, watchUrl } = createWatchPairing();
  const phone = await openDevice(players.A[0], '/profile', phoneOptions);
  const watch = await openDevice(null, watchUrl);
  await expect(watch.getByText('vs Net Gains')).toBeVisible();

  await getButton(phone, 'Sign out').click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expectHeading(watch, 'Signed out');
});
