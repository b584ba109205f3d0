import { DocumentReference, Query } from 'firebase-admin/firestore';
import sumBy from 'lodash/sumBy';
import { expect, test, vi } from 'vitest';

import { accountCommands } from '@/domain/account/commands';
import { DAY_MS, MINUTE_MS } from '@/domain/core/durations';
import { guestCommands } from '@/domain/guests/commands';
import { rosterCommands } from '@/domain/roster/commands';
import { createLeague } from '@/test/fixtures/events';
import { createRunningLadder, sendChallenge } from '@/test/fixtures/ladder';
import { createPublishedMatch, playMatch, submitScore } from '@/test/fixtures/matches';
import { createPaidOrganizer, payInFull } from '@/test/fixtures/payments';
import { enterDoubles } from '@/test/fixtures/roster';
import { createScheduledLeague } from '@/test/fixtures/schedule';
import { createFilledTournament, drawPools } from '@/test/fixtures/tournaments';
import { createTestServer } from '@/test/support/testServer';

/** Stores something for each timed rule, none of it due yet except a match reminder. */
async function storeActivity(server) {
  const { matches, players } = await createScheduledLeague(server, 4);
  await playMatch(server, matches[0]);
  await submitScore(server, matches[1]);
  await server.run(players[0].id, accountCommands.requestDeletion, {});
  await createPublishedMatch(server);
  await drawPools(server, await createFilledTournament(server, 4));

  const ladder = await createRunningLadder(server, 2);
  await sendChallenge(server, ladder.teams[1], ladder.teams[0]);
  await server.run(ladder.organizer.id, guestCommands.addGuest, {
    competitionId: ladder.competition.id,
    name: 'Pat Neighbor',
    skillRating: 3,
    contact: players[1].username,
  });

  const organizer = await createPaidOrganizer(server);
  const { competition } = await createLeague(server, organizer.id, {
    teamFormat: 'doubles',
    feeCents: 4000,
  });
  const [paidTeam, owingTeam] = await enterDoubles(
    server,
    competition.id,
    await server.createUsers(4),
  );
  await payInFull(server, paidTeam);
  await server.run(owingTeam.memberIds[0], rosterCommands.leave, { competitionId: competition.id });
}

/** Counts as Firestore bills: an empty query costs one read. */
async function countSweepReads(server): Promise<number> {
  const documentSpy = vi.spyOn(DocumentReference.prototype, 'get');
  const querySpy = vi.spyOn(Query.prototype, 'get');
  await server.runSweeps();
  const queryReadCount = sumBy(querySpy.mock.settledResults, ({ value }) => value.size || 1);
  const readCount = documentSpy.mock.calls.length + queryReadCount;
  vi.restoreAllMocks();
  return readCount;
}

async function measureSweeps(server) {
  const idleReadCount = await countSweepReads(server);
  await createPublishedMatch(server);
  return { idleReadCount, reminderReadCount: await countSweepReads(server) };
}

test(
  'the reads of all sweeps do not grow with past or pending activity',
  { timeout: 5 * MINUTE_MS },
  async () => {
    const server = createTestServer();
    const baseline = await measureSweeps(server);

    for (const elapsedMs of [120 * DAY_MS, 10 * DAY_MS, 0]) {
      await storeActivity(server);
      // A timed rule can start another, such as the last stage of a deletion.
      for (let step = 0; step < 2; step += 1) {
        server.advanceTime(elapsedMs);
        await server.runSweeps();
      }
    }

    expect(baseline.reminderReadCount).toBeGreaterThan(baseline.idleReadCount);
    expect(await measureSweeps(server)).toEqual(baseline);
  },
);
