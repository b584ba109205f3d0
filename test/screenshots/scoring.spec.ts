import { getMatchPath, getScoreboardPath } from '@/domain/core/routes';
import { matchCollection } from '@/domain/matches/match';
import { DEFAULT_SCORING_RULES } from '@/domain/scoring/scoringRules';
import { createPublishedMatch, playMatch } from '@/test/fixtures/matches';
import { writeSequence } from '@/test/fixtures/scoring';
import { captureScreen } from '@/test/support/e2e/captureScreen';
import { PHONE_VIEWPORT } from '@/test/support/e2e/device';
import { expect, test } from '@/test/support/e2e/fixtures';
import { expectLive, getButton, takeOverScoring, tapPoints } from '@/test/support/e2e/scoreboard';

const FIRST_GAME = `s${'B'.repeat(8)}ss${'A'.repeat(11)}e`;
const LONG_NAME = 'The Extraordinarily Persistent Kitchen Line Dinkers of Texas';

test('scoreboard in doubles', async ({ server, openDevice }) => {
  const { match, players } = await createPublishedMatch(server, {
    teamFormat: 'doubles',
    scoringRules: { ...DEFAULT_SCORING_RULES, bestOf: 3 },
  });
  await writeSequence(server, match, { entries: `${FIRST_GAME}BBBBBsAAAAAAAs` });
  const page = await openDevice(players.B[0], getScoreboardPath(match.id));
  await expectLive(page);
  await captureScreen(page, 'scoring/watching');

  await takeOverScoring(page);
  await captureScreen(page, 'scoring/scoreboard');
  await page.setViewportSize({ width: PHONE_VIEWPORT.height, height: PHONE_VIEWPORT.width });
  await captureScreen(page, 'scoring/landscape');
  await page.setViewportSize(PHONE_VIEWPORT);

  await getButton(page, /^Fix server/).click();
  await captureScreen(page, 'scoring/fix-server');
  await getButton(page, 'Done').click();

  await getButton(page, 'Time-out').click();
  await captureScreen(page, 'scoring/time-out');
  await getButton(page, 'Start a time-out for Net Gains').click();
  await captureScreen(page, 'scoring/time-out-countdown');
  await getButton(page, 'Resume play').click();

  await page.context().setOffline(true);
  await tapPoints(page, 'BBAAA');
  await expect(page.getByText('5 saved here')).toBeVisible();
  await captureScreen(page, 'scoring/offline-match-point');
});

test('scoreboard in singles, with long names', async ({ server, openDevice }) => {
  const { match, players } = await createPublishedMatch(server, {
    scoringRules: { ...DEFAULT_SCORING_RULES, bestOf: 3, scoringSystem: 'rally' },
  });
  const matchReference = server.firestore.doc(matchCollection.getKey(match.id).path);
  await matchReference.update({ 'lineups.A.name': LONG_NAME });
  const page = await openDevice(players.B[0], getScoreboardPath(match.id));
  await expectLive(page);
  await captureScreen(page, 'scoring/before-first-serve');

  await writeSequence(server, match, { entries: `${FIRST_GAME}${'AB'.repeat(10)}BBeBBAAAAAA` });
  await takeOverScoring(page);
  await captureScreen(page, 'scoring/change-ends');
  await page.setViewportSize({ width: 667, height: 375 });
  await captureScreen(page, 'scoring/landscape-small');
  await page.setViewportSize(PHONE_VIEWPORT);

  await page.goto(getMatchPath(match.id));
  await expect(page.getByText('serves from the').first()).toBeVisible();
  await captureScreen(page, 'scoring/live-match-page');

  await playMatch(server, match);
  await page.goto(getScoreboardPath(match.id));
  await expect(page.getByText('This match is final')).toBeVisible();
  await captureScreen(page, 'scoring/final');
});

test('conflict and refusal', async ({ server, openDevice }) => {
  const { match, players } = await createPublishedMatch(server, { teamFormat: 'doubles' });
  const page = await openDevice(players.B[0], getScoreboardPath(match.id));
  await tapPoints(page, 'AABBBA');
  await writeSequence(server, match, { entries: 'AABAAAABAAAB' });
  await expect(getButton(page, 'Scores differ')).toBeVisible();
  await captureScreen(page, 'scoring/conflict');
  await getButton(page, 'Scores differ').click();
  await captureScreen(page, 'scoring/compare');
  await page.keyboard.press('Escape');

  await page.context().setOffline(true);
  await tapPoints(page, 'A');
  await server.firestore.doc(matchCollection.getKey(match.id).path).delete();
  await page.context().setOffline(false);
  await expect(page.getByText('Your score wasn’t sent')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'scoring/refused');
});
