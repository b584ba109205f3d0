import type { DivisionSettings } from '@/domain/events/tournamentSettings';
import {
  advanceDivision,
  createFilledTournament,
  drawPools,
  favorEarlierTeams,
  playStage,
} from '@/test/fixtures/tournaments';
import { createTestServer } from '@/test/support/testServer';

type TestServer = ReturnType<typeof createTestServer>;

export async function setUpEntries(teamCount: number, division: Partial<DivisionSettings> = {}) {
  const server = createTestServer();
  const tournament = await createFilledTournament(server, teamCount, division);
  return {
    ...tournament,
    server,
    eventId: tournament.event.id,
    divisionId: tournament.competition.id,
  };
}

export async function setUpPools(teamCount: number, division: Partial<DivisionSettings> = {}) {
  const setup = await setUpEntries(teamCount, division);
  await drawPools(setup.server, setup);
  return setup;
}

/** The teams finish their pools in order of entry. */
export async function setUpBracket(teamCount: number, division: Partial<DivisionSettings> = {}) {
  const setup = await setUpPools(teamCount, { poolSize: 3, ...division });
  await playStage(setup.server, setup, favorEarlierTeams(setup.teams));
  return { ...setup, bracket: await advanceDivision(setup.server, setup) };
}

/** Returns the sorted recipients of the pushes whose title starts with `title`. */
export function listRecipientIds({ pushSender }: TestServer, title: string): string[] {
  const pushes = pushSender.sentPushes.filter(({ payload }) => payload.title.startsWith(title));
  return pushes.map(({ userId }) => userId).sort();
}
