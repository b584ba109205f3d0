import type { Page } from '@playwright/test';
import chunk from 'lodash/chunk';

import { getAdminPath, getCompetitionPath, getMatchPath } from '@/domain/core/routes';
import { resultCommands } from '@/domain/results/commands';
import { runAtomically } from '@/functions/core/runAtomically';
import { setStandingsPools } from '@/functions/standings/updateStandings';
import { createTournament } from '@/test/fixtures/events';
import { createLeagueInPlay } from '@/test/fixtures/leagueInPlay';
import { buildGames } from '@/test/fixtures/matchDocuments';
import { playMatch, publishMatch } from '@/test/fixtures/matches';
import { enterSingles } from '@/test/fixtures/roster';
import { writeSequence } from '@/test/fixtures/scoring';
import { captureScreen } from '@/test/support/e2e/captureScreen';
import { test } from '@/test/support/e2e/fixtures';

async function captureScrolledScreen(page: Page, name: string, expectedText: string) {
  await page.getByText(expectedText).last().scrollIntoViewIfNeeded();
  await captureScreen(page, `results/${name}`);
}

async function capturePath(page: Page, name: string, path: string, expectedText: string) {
  await page.goto(path);
  await captureScrolledScreen(page, name, expectedText);
}

test('a league in play', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const player = await server.createUser({ displayName: 'Dana Reyes' });
  const players = [player, ...(await server.createUsers(15))];
  const { event, getMatch } = await createLeagueInPlay(server, organizer, players);
  await writeSequence(server, getMatch(4, 3), { entries: 'AABBBAAAA' });
  await writeSequence(server, getMatch(4, 3), {
    id: 'second',
    ownerId: getMatch(4, 3).playerIds[2],
    entries: 'AABBBABB',
  });
  await server.run(organizer.id, resultCommands.setFinalResult, {
    matchId: getMatch(2, 0).id,
    games: buildGames([11, 9], [6, 11], [12, 10]),
    note: 'Checked against the paper score sheet.',
  });
  await server.run(organizer.id, resultCommands.setFinalResult, {
    matchId: getMatch(3, 2).id,
    games: [],
    concession: { kind: 'forfeit', side: 'B' },
  });
  const getPath = (round: number, index: number) => getMatchPath(getMatch(round, index).id);

  const page = await openDevice(player, getCompetitionPath(event.id, 'standings'));
  await captureScrolledScreen(page, 'standings', 'By player');
  await captureScrolledScreen(page, 'standings-live', 'Only final scores count');
  await page.getByRole('radio', { name: 'By player' }).click();
  await captureScrolledScreen(page, 'standings-players', 'By player');
  await page.getByRole('tab', { name: 'Matches' }).click();
  await captureScrolledScreen(page, 'matches-upcoming', 'Today');
  await page.getByRole('radio', { name: 'Results' }).click();
  await captureScrolledScreen(page, 'matches-results', 'Forfeit');
  await page.getByRole('radio', { name: 'Mine' }).click();
  await captureScrolledScreen(page, 'matches-mine', 'Submitted');

  await capturePath(page, 'match-upcoming', getPath(4, 0), 'Riverside Park');
  await page.getByRole('button', { name: 'Enter result' }).click();
  await page
    .getByLabel(/^Game 1/)
    .first()
    .fill('11');
  await page
    .getByLabel(/^Game 1/)
    .last()
    .fill('10');
  await page.getByRole('button', { name: 'Submit result' }).click();
  await captureScrolledScreen(page, 'enter-result', 'isn’t finished');
  await page.getByRole('radio', { name: 'Forfeit' }).click();
  await captureScrolledScreen(page, 'enter-forfeit', 'Who forfeited?');
  await capturePath(page, 'match-to-confirm', getPath(3, 0), 'sent this score');
  await page.getByRole('button', { name: 'Dispute' }).click();
  await captureScrolledScreen(page, 'dispute-form', 'Dispute this score');
  await capturePath(page, 'match-live', getPath(4, 1), 'serves from');
  await capturePath(page, 'match-disputed', getPath(3, 1), 'With the organizer');
  await capturePath(page, 'match-final', getPath(2, 0), 'Riverside Park');
  await captureScrolledScreen(page, 'match-log', 'Submitted by');
  await page.goto('/');
  await page.getByRole('button', { name: /^Review the score/ }).click();
  await captureScrolledScreen(page, 'review-from-home', 'With no answer');

  const organizerPage = await openDevice(organizer, getAdminPath(event.id, 'disputes'));
  await captureScrolledScreen(organizerPage, 'disputes', 'Needs your decision');
  await captureScrolledScreen(organizerPage, 'disputes-sequences', 'Dink Twice');
  await capturePath(organizerPage, 'match-forfeit', getPath(3, 2), 'Correct the score');
});

test('a tournament, empty and in pools', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const tournament = await createTournament(server, organizer.id, { divisions: [{}, {}] });
  const { event, competition } = tournament;

  const page = await openDevice(organizer, getAdminPath(event.id, 'disputes'));
  await captureScrolledScreen(page, 'disputes-empty', 'No disputes');
  await capturePath(page, 'matches-empty', getCompetitionPath(event.id, 'matches'), 'No matches');
  await page.getByRole('tab', { name: 'Pools' }).click();
  await captureScrolledScreen(page, 'standings-empty', 'No standings yet');

  const teams = await enterSingles(server, competition.id, await server.createUsers(8));
  const pools = chunk(teams, 4).map((poolTeams, index) => ({
    label: 'AB'.charAt(index),
    teamIds: poolTeams.map(({ id }) => id),
  }));
  await runAtomically(server, (unit) => setStandingsPools(unit, competition.id, pools, 2));
  for (const [index, [teamA, teamB]] of chunk(teams.slice(0, 4), 2).entries()) {
    const match = await publishMatch(server, tournament, teamA, teamB, { stage: 'pool' });
    await playMatch(server, match, buildGames([11, 4 + index]));
  }
  await captureScrolledScreen(page, 'pools', '2 matches played');
});
