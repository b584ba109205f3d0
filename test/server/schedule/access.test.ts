import { expect, test } from 'vitest';

import { eventCommands } from '@/domain/events/commands';
import { scheduleCommands } from '@/domain/schedule/commands';
import { getSlotInput } from '@/domain/schedule/matchTimes';
import { createScheduledLeague } from '@/test/fixtures/schedule';
import { createTestServer } from '@/test/support/testServer';

const server = createTestServer();

/** Creates a league, with one input that is valid for every schedule command. */
async function createLeagueWithInput() {
  const league = await createScheduledLeague(server, 2);
  const { organizer, competition, players, teams, matches } = league;
  const input = {
    ...getSlotInput(matches[0]),
    seasonId: competition.id,
    competitionId: competition.id,
    teamId: teams[0].id,
    playerId: players[0].id,
    sideA: [teams[0].id],
    sideB: [teams[1].id],
    round: 2,
    length: 'once',
    newDate: '2027-03-11',
    substitute: { type: 'guest', name: 'Pat' },
    areResultsKept: false,
    extent: { type: 'day' },
  } as const;
  const { absenceId } = await server.run(organizer.id, scheduleCommands.reportAbsence, input);
  return { ...league, input: { ...input, absenceId } };
}

const league = await createLeagueWithInput();
const cancelledLeague = await createLeagueWithInput();
await server.run(cancelledLeague.organizer.id, eventCommands.cancelEvent, {
  eventId: cancelledLeague.event.id,
  message: '',
});

const commands = Object.values(scheduleCommands);

test.each(commands)('$name refuses another player', async (command) => {
  await expect(server.run(league.players[1].id, command, league.input)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test.each(commands.filter(({ name }) => name !== 'cancelAbsence'))(
  '$name refuses a read-only season',
  async (command) => {
    const { organizer, input } = cancelledLeague;
    await expect(server.run(organizer.id, command, input)).rejects.toThrow('was cancelled');
  },
);
