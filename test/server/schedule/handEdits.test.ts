import { describe, expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/core/durations';
import { seasonCollection } from '@/domain/events/competition';
import { formatDateTime } from '@/domain/format/instant';
import { formatMatchTitle } from '@/domain/results/describeResult';
import { scheduleCommands } from '@/domain/schedule/commands';
import { getMatchDate, getSlotInput } from '@/domain/schedule/matchTimes';
import { createTournament } from '@/test/fixtures/events';
import { playMatch, publishMatch, reloadMatch } from '@/test/fixtures/matches';
import { enterSingles } from '@/test/fixtures/roster';
import {
  createFilledLeague,
  createScheduledLeague,
  generateAndPublish,
  generateDraft,
  listMatches,
  publishDraft,
} from '@/test/fixtures/schedule';
import { loadStandings } from '@/test/fixtures/standings';
import { createTestServer } from '@/test/support/testServer';

import { collectRecipientIds, DOUBLES, loadStoredByes, loadStoredSchedule } from './scheduleSetup';

const server = createTestServer();

function rescheduleMatch({ organizer }, match, slot) {
  return server.run(organizer.id, scheduleCommands.rescheduleMatch, {
    ...getSlotInput(match),
    ...slot,
    matchId: match.id,
  });
}

function addMatch({ organizer, competition, teams }, overrides = {}) {
  return server.run(organizer.id, scheduleCommands.addMatch, {
    seasonId: competition.id,
    sideA: [teams[0].id],
    sideB: [teams[1].id],
    round: 1,
    date: '2027-03-09',
    time: '18:00',
    court: 1,
    ...overrides,
  });
}

function deleteMatch({ organizer }, match) {
  return server.run(organizer.id, scheduleCommands.deleteMatch, { matchId: match.id });
}

function postponeFirstDay({ organizer, competition }, overrides) {
  const input = { competitionId: competition.id, date: '2027-03-09', ...overrides };
  return server.run(organizer.id, scheduleCommands.postponeDay, input);
}

describe('rescheduleMatch', () => {
  test('notifies the four players once, even if it is repeated', async () => {
    const league = await createScheduledLeague(server, 3, DOUBLES);
    const [match] = league.matches;
    const recipientIds = await collectRecipientIds(server, async () => {
      await rescheduleMatch(league, match, { court: 3 });
      await rescheduleMatch(league, match, { court: 3 });
    });
    expect(recipientIds).toEqual(match.playerIds.toSorted());
    expect(await reloadMatch(server, match)).toMatchObject({ court: 3, lastChange: 'court' });
  });

  test('gives a free court to only one of two simultaneous moves', async () => {
    const league = await createScheduledLeague(server, 4);
    const outcomes = await Promise.allSettled(
      league.matches.slice(0, 2).map((match) => rescheduleMatch(league, match, { court: 4 })),
    );
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('refuses a player who is on court in another division, by name', async () => {
    const [organizer, sharedPlayer, ...others] = await server.createUsers(4);
    const { event, divisions } = await createTournament(server, organizer.id, {
      divisions: [{}, {}],
    });
    const matches = [];
    for (const [index, competition] of divisions.entries()) {
      const [teamA, teamB] = await enterSingles(server, competition.id, [
        sharedPlayer,
        others[index],
      ]);
      const scheduledAt = competition.startsAt + index * HOUR_MS;
      matches.push(
        await publishMatch(server, { event, competition }, teamA, teamB, { scheduledAt }),
      );
    }
    await expect(
      rescheduleMatch({ organizer }, matches[1], { time: '09:15', court: 2 }),
    ).rejects.toThrow(
      `${sharedPlayer.displayName} already plays in ${formatMatchTitle(matches[0])}`,
    );
  });

  test('lets a generated draft take the slot of a match that it replaces', async () => {
    const league = await createScheduledLeague(server, 3);
    const [draft] = await generateDraft(server, league, { isCompact: true });
    await rescheduleMatch(league, draft, getSlotInput(league.matches[2]));
    expect((await loadStoredSchedule(server, league)).preview.dateCount).toBe(2);
  });

  test.each([
    ['court', { court: 5 }],
    ['date', { date: '2027-02-28' }],
    ['date', { date: '2029-03-09' }],
  ])('refuses an impossible %s: %j', async (field, slot) => {
    const league = await createScheduledLeague(server, 2);
    await expect(rescheduleMatch(league, league.matches[0], slot)).rejects.toMatchObject({ field });
  });
});

test('a finished match can be neither moved nor deleted', async () => {
  const league = await createScheduledLeague(server, 2);
  const match = await playMatch(server, league.matches[0]);
  await expect(rescheduleMatch(league, match, { court: 2 })).rejects.toThrow('is over');
  await expect(deleteMatch(league, match)).rejects.toThrow('already started');
});

test('deleteMatch notifies its players and lowers the standings’ total', async () => {
  const league = await createScheduledLeague(server, 3);
  const [match] = league.matches;
  expect(await collectRecipientIds(server, () => deleteMatch(league, match))).toEqual(
    match.playerIds.toSorted(),
  );
  expect((await loadStandings(server, league.competition.id)).totalCount).toBe(2);
});

describe('addMatch', () => {
  test('adds to the published schedule once it is published', async () => {
    const league = await createScheduledLeague(server, 2);
    const { matchId } = await addMatch(league, { time: '19:00' });
    expect(await listMatches(server, league)).toEqual(league.matches);
    expect(await publishDraft(server, league)).toMatchObject([...league.matches, { id: matchId }]);
  });

  test('refuses a slot that another draft has', async () => {
    const league = await createFilledLeague(server, 2, { schedulingMode: 'manual' });
    await addMatch(league);
    await expect(addMatch(league, { court: 2 })).rejects.toMatchObject({ field: 'time' });
  });

  test('refuses a team against itself', async () => {
    const league = await createFilledLeague(server, 2);
    await expect(addMatch(league, { sideB: [league.teams[0].id] })).rejects.toThrow(
      'Choose 2 different players',
    );
  });

  test('in a shuffle takes two players a side', async () => {
    const league = await createFilledLeague(server, 4, { teamFormat: 'shuffle' });
    const teamIds = league.teams.map(({ id }) => id);
    await addMatch(league, { sideA: teamIds.slice(0, 2), sideB: teamIds.slice(2) });
    const playerIds = league.players.map(({ id }) => id);
    expect(await publishDraft(server, league)).toMatchObject([{ sideA: null, playerIds }]);
  });
});

describe('postponeDay', () => {
  async function createOneDayLeague() {
    const league = await createFilledLeague(server, 3);
    return { ...league, matches: await generateAndPublish(server, league, { isCompact: true }) };
  }

  test('sends each player one notice for all their matches', async () => {
    const league = await createOneDayLeague();
    const recipientIds = await collectRecipientIds(server, () =>
      postponeFirstDay(league, { newDate: '2027-03-11' }),
    );
    expect(recipientIds).toEqual(league.players.map(({ id }) => id).sort());
  });

  test('moves matches and byes from the given time on, keeping their wall-clock times', async () => {
    const league = await createOneDayLeague();
    await postponeFirstDay(league, { fromTime: '18:30', newDate: '2027-03-16' });
    const listTimes = (items) =>
      items
        .map(({ scheduledAt }) => scheduledAt)
        .sort()
        .map((time) => formatDateTime(time, league.event.timeZone));
    const expectedTimes = ['Tue, Mar 9, 6:00 PM', 'Tue, Mar 16, 6:30 PM', 'Tue, Mar 16, 7:00 PM'];
    expect(listTimes(await listMatches(server, league))).toEqual(expectedTimes);
    expect(listTimes(await loadStoredByes(server, league))).toEqual(expectedTimes);
  });

  test('leaves a finished match on its date', async () => {
    const league = await createOneDayLeague();
    await playMatch(server, league.matches[1]);
    expect(await postponeFirstDay(league, { newDate: '2027-03-11' })).toEqual({ movedCount: 2 });
    expect(getMatchDate(await reloadMatch(server, league.matches[1]))).toBe('2027-03-09');
  });

  test('skips the old date and extends the season to the new one', async () => {
    const league = await createScheduledLeague(server, 2);
    await postponeFirstDay(league, { newDate: '2027-05-04' });
    expect(await server.get(seasonCollection.getKey(league.competition.id))).toMatchObject({
      skippedDates: ['2027-03-09'],
      endDate: '2027-05-04',
    });
  });

  test('refuses a date whose slots are taken', async () => {
    const league = await createScheduledLeague(server, 3);
    await expect(postponeFirstDay(league, { newDate: '2027-03-16' })).rejects.toMatchObject({
      field: 'newDate',
      message: expect.stringContaining(formatMatchTitle(league.matches[1])),
    });
  });
});
