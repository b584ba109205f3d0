import uniq from 'lodash/uniq';
import { describe, expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '@/domain/core/durations';
import { getItem } from '@/domain/engine/getItem';
import { tournamentCollection } from '@/domain/events/event';
import { addDays } from '@/domain/events/venueTime';
import { scheduleCommands } from '@/domain/schedule/commands';
import { checkInListCollection } from '@/domain/tournaments/checkIn';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { listClashMessages } from '@/test/fixtures/bracketDocuments';
import { reloadMatch } from '@/test/fixtures/matches';
import { listDivisionMatches } from '@/test/fixtures/tournaments';

import { listRecipientIds, setUpPools } from './tournamentSetup';

/** The clock stands 20 minutes before the first matches. */
async function setUpMorning() {
  const setup = await setUpPools(4);
  const { server, organizer, competition, eventId } = setup;
  server.setNow(competition.startsAt - 20 * MINUTE_MS);
  return {
    ...setup,
    playerId: getItem(setup.players, 0).id,
    matches: await listDivisionMatches(server, setup),
    sendToCourt: (matchId: string, court: number) =>
      server.run(organizer.id, tournamentCommands.sendToCourt, { matchId, court }),
    setCheckIn: (callerId: string, playerId: string, isCheckedIn = true) =>
      server.run(callerId, tournamentCommands.setCheckIn, { eventId, playerId, isCheckedIn }),
    loadCheckedInIds: async () =>
      (await server.get(checkInListCollection.getKey(eventId))).playerIds,
  };
}

describe('sendToCourt', () => {
  test('starts the match now and calls its players', async () => {
    const { server, matches, sendToCourt } = await setUpMorning();
    const match = getItem(matches, 0);
    await sendToCourt(match.id, 4);
    expect(await reloadMatch(server, match)).toMatchObject({
      court: 4,
      scheduledAt: server.getNow(),
    });
    expect(listRecipientIds(server, 'You’re up on Court 4')).toEqual([...match.playerIds].sort());
  });

  test('a match sent out of order leaves nothing booked twice', async () => {
    const setup = await setUpMorning();
    await setup.sendToCourt(getItem(setup.matches, 5).id, 1);
    expect(listClashMessages(await listDivisionMatches(setup.server, setup))).toEqual([]);
  });

  test('a late start notifies the players of every delayed match, however far ahead', async () => {
    const setup = await setUpPools(24);
    const { server, organizer, competition } = setup;
    const matches = await listDivisionMatches(server, setup);
    const { id: matchId, court } = getItem(matches, 0);
    server.setNow(competition.startsAt + 10 * MINUTE_MS);
    await server.run(organizer.id, tournamentCommands.sendToCourt, { matchId, court });

    const plannedTimes = new Map(matches.map(({ id, scheduledAt }) => [id, scheduledAt]));
    const delayedMatches = (await listDivisionMatches(server, setup)).filter(
      ({ id, scheduledAt }) => id !== matchId && scheduledAt !== plannedTimes.get(id),
    );
    const notifiedIds = ['New time', 'Schedule change'].flatMap((title) =>
      listRecipientIds(server, title),
    );
    expect(delayedMatches.at(-1)?.scheduledAt).toBeGreaterThan(server.getNow() + 2 * HOUR_MS);
    expect(notifiedIds.sort()).toEqual(
      uniq(delayedMatches.flatMap(({ playerIds }) => playerIds)).sort(),
    );
  });

  test('of two matches sent to one court at once, one is refused', async () => {
    const { matches, sendToCourt } = await setUpMorning();
    const outcomes = await Promise.allSettled(
      matches.slice(0, 2).map(({ id }) => sendToCourt(id, 3)),
    );
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('refuses a court that the event lacks', async () => {
    const { matches, sendToCourt } = await setUpMorning();
    await expect(sendToCourt(getItem(matches, 0).id, 5)).rejects.toThrow('There is no Court 5.');
  });
});

test('a rained-out tournament takes its new date, and does not finish on the old one', async () => {
  const { server, organizer, event, competition } = await setUpMorning();
  const newDate = addDays(event.date, 7);
  const input = { competitionId: competition.id, date: event.date, newDate };
  await server.run(organizer.id, scheduleCommands.postponeDay, input);
  server.advanceTime(48 * HOUR_MS);
  await server.runSweeps();
  expect(await server.get(tournamentCollection.getKey(event.id))).toMatchObject({
    date: newDate,
    summary: { startDate: newDate, phase: 'open' },
  });
});

describe('setCheckIn', () => {
  test('keeps every simultaneous check-in', async () => {
    const { players, setCheckIn, loadCheckedInIds } = await setUpMorning();
    await Promise.all(players.map(({ id }) => setCheckIn(id, id)));
    expect(await loadCheckedInIds()).toHaveLength(4);
  });

  test('an organizer can undo a check-in', async () => {
    const { organizer, playerId, setCheckIn, loadCheckedInIds } = await setUpMorning();
    await setCheckIn(playerId, playerId);
    await setCheckIn(organizer.id, playerId, false);
    expect(await loadCheckedInIds()).toEqual([]);
  });

  test('a player cannot check in on the evening before', async () => {
    const { server, playerId, setCheckIn } = await setUpMorning();
    server.advanceTime(-10 * 60 * MINUTE_MS);
    await expect(setCheckIn(playerId, playerId)).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });

  test('someone without a spot cannot check in', async () => {
    const { server, setCheckIn } = await setUpMorning();
    const { id } = await server.createUser();
    await expect(setCheckIn(id, id)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
