import type { Page } from '@playwright/test';

import type { LocalServer } from '@/dev/LocalServer';
import { getCompetitionPath, getMatchPath, getScoreboardPath } from '@/domain/core/routes';
import { matchCollection, type Match } from '@/domain/matches/match';
import { DEFAULT_SCORING_RULES } from '@/domain/scoring/scoringRules';
import { buildGames } from '@/test/fixtures/matchDocuments';
import { createPublishedMatch, reloadMatch } from '@/test/fixtures/matches';
import { expect, test } from '@/test/support/e2e/fixtures';
import { dropSignalSilently, HIDE_ONLINE_EVENT, restartOffline } from '@/test/support/e2e/network';
import {
  expectLive,
  expectScore,
  getButton,
  takeOverScoring,
  tapPoints,
} from '@/test/support/e2e/scoreboard';

const SYNC_DEADLINE_MS = 5000;

async function createDoublesMatch(server: LocalServer, bestOf: 1 | 3 = 1) {
  const { match, players } = await createPublishedMatch(server, {
    teamFormat: 'doubles',
    scoringRules: { ...DEFAULT_SCORING_RULES, bestOf },
  });
  return { match, path: getScoreboardPath(match.id), player: players.A[0], opponent: players.B[0] };
}

function expectStoredMatch(server: LocalServer, match: Match, expected: Partial<Match>) {
  return expect.poll(() => reloadMatch(server, match)).toMatchObject(expected);
}

test('acceptance 3: 10–10 is rejected and 12–10 is accepted', async ({ server, openDevice }) => {
  const { match, path, player } = await createDoublesMatch(server);
  const page = await openDevice(player, path);
  await tapPoints(page, 'A'.repeat(9) + 'B'.repeat(10));
  await expectStoredMatch(server, match, { status: 'live', gameScores: buildGames([9, 10]) });

  await tapPoints(page, 'A');
  await getButton(page, 'Submit').click();
  await expect(page.getByText('10–10 isn’t finished. Play to 11, win by 2.')).toBeVisible();

  await tapPoints(page, 'AA');
  await getButton(page, 'Submit').click();
  await getButton(page, 'Submit result').click();
  await expectStoredMatch(server, match, { status: 'submitted', gameScores: buildGames([12, 10]) });
  await expect(page).toHaveURL(getMatchPath(match.id));
});

for (const { variant, initScript, restarts } of [
  { variant: 'in airplane mode' },
  { variant: 'with no online event for Firestore', initScript: HIDE_ONLINE_EVENT },
  { variant: 'across a restart', initScript: HIDE_ONLINE_EVENT, restarts: true },
]) {
  test(`acceptance 9: five offline points sync ${variant}`, async ({ server, openDevice }) => {
    const { match, path, player, opponent } = await createDoublesMatch(server);
    const scorer = await openDevice(player, path, { initScript });
    const watcher = await openDevice(opponent, getMatchPath(match.id));
    await tapPoints(scorer, 'A');
    await expectScore(watcher, 1, 0);
    await expectStoredMatch(server, match, { status: 'live' });

    await scorer.context().setOffline(true);
    await tapPoints(scorer, 'AABBA');
    if (restarts) await restartOffline(scorer, path);
    await expectScore(scorer, 4, 2);
    await expect(scorer.getByText('5 saved here')).toBeVisible();
    await expectScore(watcher, 1, 0);

    await scorer.context().setOffline(false);
    await expectScore(watcher, 4, 2, SYNC_DEADLINE_MS);
    await expectStoredMatch(server, match, { gameScores: buildGames([4, 2]) });
    await expectLive(scorer);
  });
}

test('points sync after an outage that the device never reported', async ({
  server,
  openDevice,
}) => {
  const { match, path, player } = await createDoublesMatch(server);
  const page = await openDevice(player, path);
  await expectLive(page);

  const restoreSignal = await dropSignalSilently(page);
  await tapPoints(page, 'AAB');
  await expect(page.getByText('3 saved here')).toBeVisible();

  await restoreSignal();
  await expectStoredMatch(server, match, { gameScores: buildGames([2, 1]) });
  await expectLive(page);
});

async function scoreOfflineAndGoBack(page: Page, points: string) {
  await expectLive(page);
  await page.context().setOffline(true);
  await tapPoints(page, points);
  await getButton(page, 'Back').click();
}

test('the Scores tab includes unsent points', async ({ server, openDevice }) => {
  const { player } = await createDoublesMatch(server);
  const page = await openDevice(player, '/');
  await getButton(page, 'Keep score').click();
  await scoreOfflineAndGoBack(page, 'AAB');

  await page.getByRole('tab', { name: 'Scores' }).click();
  await expect(getButton(page, /^Lob City vs Net Gains 2–1/)).toBeVisible();
});

test('My schedule includes unsent points', async ({ server, openDevice }) => {
  const { player } = await createDoublesMatch(server);
  const page = await openDevice(player, '/');
  await getButton(page, 'Keep score').click();
  await scoreOfflineAndGoBack(page, 'AAB');

  await getButton(page, 'My schedule').click();
  await expect(getButton(page, /^Lob City vs Net Gains 2–1/)).toBeVisible();
});

test('an event’s Matches tab includes unsent points', async ({ server, openDevice }) => {
  const { match, player } = await createDoublesMatch(server);
  const page = await openDevice(player, getCompetitionPath(match.eventId, 'matches'));
  await getButton(page, /^Lob City vs Net Gains/).click();
  await getButton(page, 'Keep score').click();
  await scoreOfflineAndGoBack(page, 'AAB');

  await expect(page).toHaveURL(getMatchPath(match.id));
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Lob City vs Net Gains 2–1/)).toBeVisible();
});

test('a whole match is started, scored and submitted offline', async ({ server, openDevice }) => {
  const { match, path, player } = await createDoublesMatch(server, 3);
  const page = await openDevice(player, '/');
  await page.waitForFunction((id) => localStorage['persist:cache']?.includes(id), match.id);

  await page.context().setOffline(true);
  await restartOffline(page, path);
  await tapPoints(page, `B${'A'.repeat(11)}`);
  await getButton(page, 'End game').click();
  await tapPoints(page, 'A'.repeat(11));
  await getButton(page, 'Submit').click();
  await getButton(page, 'Submit result').click();
  await expect(page).toHaveURL(getMatchPath(match.id));
  await expect(page.getByText('Your result is saved on this phone')).toBeVisible();

  await restartOffline(page, '/discover');
  await page.context().setOffline(false);
  const gameScores = buildGames([11, 1], [11, 0]);
  await expectStoredMatch(server, match, { status: 'submitted', gameScores });
});

test('a point after the winning one is flagged until it is undone', async ({
  server,
  openDevice,
}) => {
  const { path, player } = await createDoublesMatch(server, 3);
  const page = await openDevice(player, path);
  await tapPoints(page, 'A'.repeat(12));
  await expect(page.getByText('Too many points')).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(page.getByText('Won the game', { exact: true })).toBeVisible();
});

test('taking over makes the first scorer a watcher', async ({ server, openDevice }) => {
  const { match, path, player, opponent } = await createDoublesMatch(server);
  const first = await openDevice(player, path);
  const second = await openDevice(opponent, path);
  await tapPoints(first, 'AAA');
  await expectScore(second, 3, 0);

  await takeOverScoring(second);
  await getButton(second, 'Undo').click();
  await tapPoints(second, 'B');

  await expectScore(first, 2, 1);
  await expect(getButton(first, 'Take over scoring')).toBeVisible();
  await expectStoredMatch(server, match, { status: 'live', gameScores: buildGames([2, 1]) });
});

test('a conflict is disputed until the players choose a score', async ({ server, openDevice }) => {
  const { match, path, player, opponent } = await createDoublesMatch(server);
  const first = await openDevice(player, path);
  const second = await openDevice(opponent, path);
  await expectLive(second);
  await second.context().setOffline(true);
  await tapPoints(first, 'AAA');
  await tapPoints(second, 'ABB');

  await second.context().setOffline(false);
  await expectStoredMatch(server, match, { status: 'disputed' });
  await getButton(first, 'Scores differ').click();
  await expect(first.getByText('The phones agree up to 1–0')).toBeVisible();

  const [opponentName] = opponent.displayName.split(' ');
  await getButton(first, `Use this score from ${opponentName}’s phone`).click();
  await expectScore(first, 1, 2);
  await expectStoredMatch(server, match, { status: 'live', gameScores: buildGames([1, 2]) });
});

test('refused points stay on the phone until discarded', async ({ server, openDevice }) => {
  const { match, path, player } = await createDoublesMatch(server);
  const page = await openDevice(player, path);
  await expectLive(page);
  await page.context().setOffline(true);
  await tapPoints(page, 'AAB');
  await server.firestore.doc(matchCollection.getKey(match.id).path).delete();

  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toContainText('You can’t score this match any more');
  await page.reload();
  await expect(page.getByText('Lob City vs Net Gains: 2–1')).toBeVisible();

  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard score').click();
  await expect(page.getByText('Your score wasn’t sent')).toBeHidden();
});

test('the chosen first server opens the game', async ({ server, openDevice }) => {
  const { match, path, player } = await createDoublesMatch(server);
  const [serverName] = match.lineups.B.players[1].displayName.split(' ');
  const page = await openDevice(player, path);

  await getButton(page, /^Pick server/).click();
  await page.getByRole('radio', { name: 'Net Gains' }).click();
  await page.getByRole('radiogroup', { name: 'Server' }).getByText(serverName).click();
  await getButton(page, 'Done').click();
  await tapPoints(page, 'B');

  await expect(page.getByRole('status', { name: 'Score' })).toHaveText(
    `Lob City 0, Net Gains 1. ${serverName} serves from the left. Second server.`,
  );
});
