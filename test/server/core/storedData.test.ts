import { Timestamp } from 'firebase-admin/firestore';
import cloneDeepWith from 'lodash/cloneDeepWith';
import { beforeAll, expect, test } from 'vitest';

import { DAY_MS } from '@/domain/core/durations';
import { seasonCollection } from '@/domain/events/competition';
import { leagueCollection } from '@/domain/events/event';
import { guestCommands } from '@/domain/guests/commands';
import { inviteCommands } from '@/domain/invites/commands';
import { ladderCommands } from '@/domain/ladder/commands';
import { teamCollection } from '@/domain/roster/team';
import { autoConfirmResults } from '@/functions/results/autoConfirmResults';
import { confirmScore, reloadMatch, submitScore } from '@/test/fixtures/matches';
import { startNewSeason } from '@/test/fixtures/newSeason';
import { settleWithCredit } from '@/test/fixtures/payments';
import { loadRegistration } from '@/test/fixtures/roster';
import { advanceDivision } from '@/test/fixtures/tournaments';
import { readSamplePart } from '@/test/storedData/sampleFiles';
import { getCollectionName, SCHEMAS_BY_COLLECTION } from '@/test/support/definitions';
import { createTestServer } from '@/test/support/testServer';

const { now, users, league, ladders, openTournament, drawnTournament } = readSamplePart(
  'v1',
  'world',
);
const documents = Object.entries(
  cloneDeepWith(readSamplePart('v1', 'firestore'), (value) =>
    value?._seconds ? new Timestamp(value._seconds, value._nanoseconds).toDate() : undefined,
  ),
);
const server = createTestServer();

// The tests share one copy of the sample. Those that close the league or move the clock are last.
beforeAll(async () => {
  server.setNow(now);
  const batch = server.firestore.batch();
  for (const [path, data] of documents) batch.set(server.firestore.doc(path), data);
  await batch.commit();
});

// Reads apply no schema, so a field that only a schema default supplies also fails this.
test('every v1 document passes its schema with no field lost or added', () => {
  for (const [path, data] of documents) {
    expect(SCHEMAS_BY_COLLECTION[getCollectionName(path)].parse(data), path).toEqual(data);
  }
});

test('a v1 invite code opens its event', async () => {
  const { inviteCode, eventId } = league;

  const output = await server.run(users.stranger.id, inviteCommands.redeemInviteCode, {
    inviteCode,
  });

  expect(output).toEqual({ eventId });
});

test('a v1 guest invite can be accepted', async () => {
  const competitionId = openTournament.divisionIds.free;
  const input = { competitionId, guestId: openTournament.guestId };

  await server.run(users.invited.id, guestCommands.acceptGuestInvite, input);

  expect((await loadRegistration(server, competitionId, users.invited.id)).status).toBe(
    'confirmed',
  );
});

test('settling a v1 balance confirms its team', async () => {
  const id = openTournament.teamIds.owing;

  await settleWithCredit(server, users.organizer.id, { id }, 'cash');

  expect((await server.get(teamCollection.getKey(id))).status).toBe('confirmed');
});

test('v1 pool results seed a bracket', async () => {
  const { seeds } = await advanceDivision(server, {
    event: { organizerId: users.organizer.id },
    competition: { id: drawnTournament.divisionIds.pools },
  });

  expect(seeds).toHaveLength(2);
});

test('accepting a v1 ladder proposal moves its match', async () => {
  const { proposal } = ladders;

  await server.run(users.player.id, ladderCommands.acceptTime, proposal);

  const match = await reloadMatch(server, { id: proposal.challengeId });
  expect(match.scheduledAt).toBe(proposal.scheduledAt);
});

test('a v1 match can be submitted and confirmed', async () => {
  const match = await reloadMatch(server, { id: league.matchIds.scheduled });

  const { status } = await confirmScore(server, await submitScore(server, match));

  expect(status).toBe('final');
});

test('a v1 submission is confirmed by the sweep after a day', async () => {
  server.advanceTime(DAY_MS);

  await autoConfirmResults(server);

  expect((await reloadMatch(server, { id: league.matchIds.submitted })).status).toBe('final');
});

test('a v1 roster is copied into a new season', async () => {
  const { competition } = await startNewSeason(server, {
    event: await server.get(leagueCollection.getKey(league.eventId)),
    competition: await server.get(seasonCollection.getKey(league.seasonId)),
  });

  expect((await loadRegistration(server, competition.id, users.player.id)).status).toBe(
    'confirmed',
  );
});
