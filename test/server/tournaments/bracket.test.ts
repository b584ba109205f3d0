import { describe, expect, test } from 'vitest';

import { playerRecordCollection } from '@/domain/account/playerRecord';
import { getItem } from '@/domain/engine/getItem';
import { divisionCollection } from '@/domain/events/competition';
import type { Match } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import { formatMatchTitle } from '@/domain/results/describeResult';
import { rosterCommands } from '@/domain/roster/commands';
import { scheduleCommands } from '@/domain/schedule/commands';
import { getSidePlayerIds } from '@/domain/schedule/lineups';
import { getEndTime } from '@/domain/schedule/matchTimes';
import { DEFAULT_SCORING_RULES, type Side } from '@/domain/scoring/scoringRules';
import { bracketCollection } from '@/domain/tournaments/bracket';
import { BRONZE_SLOT, FINAL_SLOT } from '@/domain/tournaments/bracketNodes';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { getSlotMatch } from '@/test/fixtures/bracketDocuments';
import { getFirstPlayerId, playMatch } from '@/test/fixtures/matches';
import { loadStandings } from '@/test/fixtures/standings';
import {
  buildWin,
  listDivisionMatches,
  playReadyMatches,
  playStage,
} from '@/test/fixtures/tournaments';

import { listRecipientIds, setUpBracket } from './tournamentSetup';

type Setup = Awaited<ReturnType<typeof setUpBracket>>;

async function loadSlot(setup: Setup, slot: number): Promise<Match> {
  return getSlotMatch({ matches: await listDivisionMatches(setup.server, setup) }, slot);
}

async function loadStatus({ server, divisionId }: Setup) {
  return (await server.get(divisionCollection.getKey(divisionId))).status;
}

function setWinner({ server, organizer }: Setup, match: Match, winner: Side, agreement?: string) {
  const input = { matchId: match.id, games: buildWin(match, winner), agreement };
  return server.run(organizer.id, resultCommands.setFinalResult, input);
}

test('with two pools on four courts, no semifinal starts before the last pool match ends', async () => {
  const setup = await setUpBracket(5);
  const poolMatches = await listDivisionMatches(setup.server, setup, { stage: 'pool' });
  const bracketMatches = await listDivisionMatches(setup.server, setup, { stage: 'elimination' });
  expect(getItem(bracketMatches, 0).scheduledAt).toBe(Math.max(...poolMatches.map(getEndTime)));
});

test('elimination matches use their own scoring rules', async () => {
  const eliminationScoringRules = { ...DEFAULT_SCORING_RULES, bestOf: 3, pointsToWin: 15 } as const;
  const setup = await setUpBracket(2, { eliminationScoringRules });
  expect(await loadSlot(setup, FINAL_SLOT)).toMatchObject(eliminationScoringRules);
});

test('semifinals confirmed at the same moment fill the final and the bronze match', async () => {
  const setup = await setUpBracket(4, { hasBronzeMatch: true });
  const [first, second] = [await loadSlot(setup, 2), await loadSlot(setup, 3)];
  await Promise.all([playMatch(setup.server, first), playMatch(setup.server, second)]);
  expect(await loadSlot(setup, FINAL_SLOT)).toMatchObject({
    sideA: first.sideA,
    sideB: second.sideA,
  });
  expect(await loadSlot(setup, BRONZE_SLOT)).toMatchObject({
    sideA: first.sideB,
    sideB: second.sideB,
  });
});

test('only the winner is told of the next match', async () => {
  const setup = await setUpBracket(4);
  const semifinal = await loadSlot(setup, 2);
  setup.server.pushSender.sentPushes.length = 0;
  await setWinner(setup, semifinal, 'B');
  expect(listRecipientIds(setup.server, 'You’re playing')).toEqual(
    getSidePlayerIds(semifinal, 'B'),
  );
});

test('a finalist who is removed forfeits, which finishes the division', async () => {
  const setup = await setUpBracket(2);
  const input = { competitionId: setup.divisionId, teamId: getItem(setup.teams, 0).id };
  await setup.server.run(setup.organizer.id, rosterCommands.removeTeam, input);
  expect(await loadSlot(setup, FINAL_SLOT)).toMatchObject({
    winnerTeamId: getItem(setup.teams, 1).id,
  });
  expect(await loadStatus(setup)).toBe('finished');
});

describe('correcting a semifinal after the final', () => {
  async function setUpFinished() {
    const setup = await setUpBracket(4);
    await playStage(setup.server, setup);
    const agreement = `This erases the score of ${formatMatchTitle(await loadSlot(setup, FINAL_SLOT))} (Final).`;
    return { setup, agreement, semifinal: await loadSlot(setup, 2) };
  }

  test('is refused with what it would undo', async () => {
    const { setup, agreement, semifinal } = await setUpFinished();
    await expect(setWinner(setup, semifinal, 'B')).rejects.toMatchObject({
      field: 'agreement',
      message: agreement,
    });
    expect(await loadStatus(setup)).toBe('finished');
  });

  test('once agreed, takes the erased final off the former champion’s record', async () => {
    const { setup, agreement, semifinal } = await setUpFinished();
    await setWinner(setup, semifinal, 'B', agreement);
    const recordKey = playerRecordCollection.getKey(getFirstPlayerId(semifinal, 'A'));
    expect(await setup.server.get(recordKey)).toMatchObject({ wins: 1, losses: 1 });
  });

  test('once agreed, replaces the finalist and reopens the division', async () => {
    const { setup, agreement, semifinal } = await setUpFinished();
    await setWinner(setup, semifinal, 'B', agreement);
    expect(await loadSlot(setup, FINAL_SLOT)).toMatchObject({
      status: 'scheduled',
      sideA: semifinal.sideB,
    });
    expect(await loadStatus(setup)).toBe('elimination');
    expect(await loadStandings(setup.server, setup.divisionId)).toMatchObject({
      playedCount: 4,
      totalCount: 5,
    });
  });
});

describe('a pool result after the bracket is drawn', () => {
  async function setUpDecidingMatch() {
    const setup = await setUpBracket(3);
    const poolMatches = await listDivisionMatches(setup.server, setup, { stage: 'pool' });
    const secondTeamWins = poolMatches.filter(
      ({ winnerTeamId }) => winnerTeamId === setup.teams[1]?.id,
    );
    return { setup, match: getItem(secondTeamWins, 0) };
  }

  test('when corrected, moves the right team into the bracket', async () => {
    const { setup, match } = await setUpDecidingMatch();
    await setWinner(setup, match, match.winnerSide === 'A' ? 'B' : 'A');
    expect(await loadSlot(setup, FINAL_SLOT)).toMatchObject({ sideB: getItem(setup.teams, 2).id });
  });

  test('when corrected without changing the pool order, leaves bracket results alone', async () => {
    const { setup, match } = await setUpDecidingMatch();
    await playStage(setup.server, setup);
    await setWinner(setup, match, match.winnerSide === 'A' ? 'A' : 'B');
    expect(await loadStatus(setup)).toBe('finished');
  });

  test('cannot be cleared', async () => {
    const { setup, match } = await setUpDecidingMatch();
    await expect(
      setup.server.run(setup.organizer.id, resultCommands.voidResult, { matchId: match.id }),
    ).rejects.toThrow('undo the bracket first');
  });
});

describe('swapSeeds', () => {
  function swapLastSeeds({ server, organizer, divisionId, bracket: { seeds } }: Setup) {
    const input = {
      divisionId,
      teamId: getItem(seeds, 2).teamId,
      otherTeamId: getItem(seeds, 3).teamId,
    };
    return server.run(organizer.id, tournamentCommands.swapSeeds, input);
  }

  test('changes the pairings', async () => {
    const setup = await setUpBracket(4);
    await swapLastSeeds(setup);
    expect(await loadSlot(setup, 2)).toMatchObject({
      sideB: getItem(setup.bracket.seeds, 2).teamId,
    });
  });

  test('needs an agreement once those teams have played', async () => {
    const setup = await setUpBracket(4);
    await playReadyMatches(setup.server, setup);
    await expect(swapLastSeeds(setup)).rejects.toMatchObject({ field: 'agreement' });
  });
});

test('undoing the bracket returns to completed pools', async () => {
  const setup = await setUpBracket(4);
  const { server, organizer, divisionId } = setup;
  await server.run(organizer.id, tournamentCommands.undoDraw, { divisionId, stage: 'elimination' });
  expect(await loadStatus(setup)).toBe('pools');
  expect(await server.find(bracketCollection.getKey(divisionId))).toBeNull();
  expect(await loadStandings(server, divisionId)).toMatchObject({
    playedCount: 2,
    totalCount: 2,
  });
});

test.each([
  ['the final before its semifinals', FINAL_SLOT, '08:00', 'The round before runs until'],
  ['a semifinal after the final', 2, '18:00', 'Move that match first.'],
])('an organizer cannot move %s', async (_, slot, time, message) => {
  const setup = await setUpBracket(4);
  const input = {
    matchId: (await loadSlot(setup, slot)).id,
    date: setup.event.date,
    time,
    court: 4,
  };
  await expect(
    setup.server.run(setup.organizer.id, scheduleCommands.rescheduleMatch, input),
  ).rejects.toThrow(message);
});
