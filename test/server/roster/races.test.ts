import countBy from 'lodash/countBy';
import range from 'lodash/range';
import { describe, expect, it } from 'vitest';

import type { LocalServer } from '@/dev/LocalServer';
import type { Command, CommandInput } from '@/domain/core/commands';
import { getEventKey } from '@/domain/events/event';
import { rosterCommands } from '@/domain/roster/commands';
import { registrationCollection } from '@/domain/roster/registration';
import { getWaitlist, rosterCollection } from '@/domain/roster/roster';
import { generateId } from '@/functions/core/ids';
import { executeCommand } from '@/functions/executeCommand';

import { setUpLeague } from './rosterSetup';

/** Runs a command on a server context of its own, which shares no roster queue with any other. */
function runOnNewInstance<C extends Command>(
  server: LocalServer,
  callerId: string,
  { area, name }: C,
  input: CommandInput<C>,
): Promise<unknown> {
  const instance = { ...server, getNow: () => server.getNow() };
  return executeCommand(instance, area, callerId, { name, commandId: generateId(), input });
}

async function summarizeEntries(server: LocalServer, competitionId: string) {
  const roster = await server.get(rosterCollection.getKey(competitionId));
  const event = await server.get(getEventKey(roster.eventId));
  return {
    registrationCounts: countBy(await server.list(registrationCollection), 'status'),
    queueNumbers: getWaitlist(roster).map(({ queueNumber }) => queueNumber),
    spotsTaken: event.spotsTaken[competitionId],
  };
}

describe('simultaneous commands', { timeout: 120_000 }, () => {
  it('admit exactly 32 of 200 players on one instance', async () => {
    const { server, competitionId } = await setUpLeague({ capacity: 32 });
    const players = await server.createUsers(200);
    await Promise.all(
      players.map(({ id }) => server.run(id, rosterCommands.join, { competitionId })),
    );

    expect(await summarizeEntries(server, competitionId)).toEqual({
      registrationCounts: { confirmed: 32, waitlist: 168 },
      queueNumbers: range(1, 169),
      spotsTaken: 32,
    });
  });

  it('are unaffected by a refusal among them', async () => {
    const { server, competitionId, organizer, dana, sam, lee } = await setUpLeague();
    const outcomes = await Promise.allSettled(
      [dana, sam, sam, lee, organizer].map(({ id }) =>
        server.run(id, rosterCommands.join, { competitionId }),
      ),
    );

    expect(countBy(outcomes, 'status')).toEqual({ fulfilled: 4, rejected: 1 });
    expect(await summarizeEntries(server, competitionId)).toMatchObject({
      registrationCounts: { confirmed: 4 },
      spotsTaken: 4,
    });
  });

  it('oversell nothing without the queue', async () => {
    const { server, competitionId } = await setUpLeague({ capacity: 8 });
    const players = await server.createUsers(24);
    await Promise.all(
      players.map(({ id }) => runOnNewInstance(server, id, rosterCommands.join, { competitionId })),
    );

    expect(await summarizeEntries(server, competitionId)).toEqual({
      registrationCounts: { confirmed: 8, waitlist: 16 },
      queueNumbers: range(1, 17),
      spotsTaken: 8,
    });
  });

  it('put a player who accepts two invites on one team', async () => {
    const { server, competitionId, dana, sam, lee } = await setUpLeague({ format: 'doubles' });
    const input = { competitionId, name: '', mode: 'fixed', partnerUsername: 'sam' } as const;
    const entries = await Promise.all(
      [dana, lee].map(({ id }) => server.run(id, rosterCommands.createTeam, input)),
    );
    const outcomes = await Promise.allSettled(
      entries.map(({ teamId }) =>
        runOnNewInstance(server, sam.id, rosterCommands.acceptInvite, { competitionId, teamId }),
      ),
    );

    expect(countBy(outcomes, 'status')).toEqual({ fulfilled: 1, rejected: 1 });
    const { teams } = await server.get(rosterCollection.getKey(competitionId));
    expect(teams.filter(({ memberIds }) => memberIds.includes(sam.id))).toHaveLength(1);
  });
});
