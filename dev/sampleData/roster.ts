import type { LeagueSettings } from '@/domain/events/leagueSettings';
import { addDays, getNextWeekdayDate, getVenueDate } from '@/domain/events/venueTime';
import { inviteCommands } from '@/domain/invites/commands';
import { rosterCommands } from '@/domain/roster/commands';
import { createLeague } from '@/test/fixtures/events';
import { enterDoubles, enterSingles, enterTeam } from '@/test/fixtures/roster';

import { SAMPLE_VENUES, type SampleTown } from './sampleTown';

const MIN_DAYS_UNTIL_START = 10;

type OpenLeagueSettings = Partial<LeagueSettings> & { timeZone: string; weekday: number };

/** Leagues that are taking registrations, one in each state that a newcomer can meet. */
export async function seedOpenLeagues(town: SampleTown): Promise<void> {
  await Promise.all([
    seedSingles(town),
    seedDoubles(town),
    seedFullLeague(town),
    seedApprovalLeague(town),
    seedInviteOnlyLeague(town),
  ]);
}

async function seedSingles(town: SampleTown): Promise<void> {
  const { competition } = await createOpenLeague(town, {
    ...SAMPLE_VENUES.northCenter,
    name: 'Monday Night Singles',
    description: 'Two or three quick games a night. New to singles? This is the place to try it.',
    format: 'singles',
    weekday: 1,
  });
  await enterSingles(town.server, competition.id, town.players.slice(0, 7));
}

/** Two players need a partner, and Sam has invited Dana. */
async function seedDoubles(town: SampleTown): Promise<void> {
  const { server, players, dana, sam } = town;
  const { competition } = await createOpenLeague(town, {
    ...SAMPLE_VENUES.riverside,
    name: 'Thursday Mixed Doubles',
    description: 'Balls are provided, and the lights stay on until nine. Come alone or as a pair.',
    format: 'mixed_doubles',
    weekday: 4,
  });
  const competitionId = competition.id;
  const teamNames = ['Kitchen Cabinet', 'The Big Dill', 'Drop It Low'];
  await enterDoubles(server, competitionId, players.slice(8, 20), teamNames);
  await enterTeam(server, competitionId, players.slice(20, 23), { name: 'Three’s Company' });
  await enterSingles(server, competitionId, players.slice(23, 25));
  await server.run(sam.id, rosterCommands.createTeam, {
    competitionId,
    name: 'Dink Twice',
    mode: 'fixed',
    partnerUsername: dana.username,
  });
}

async function seedFullLeague(town: SampleTown): Promise<void> {
  const { competition } = await createOpenLeague(town, {
    ...SAMPLE_VENUES.oakHill,
    name: 'Sunday Coffee Shuffle',
    description: 'A new partner every round, and coffee afterwards.',
    teamFormat: 'shuffle',
    capacity: 8,
    skillMin: 2.5,
    weekday: 7,
    startTime: '08:30',
    endTime: '10:30',
  });
  await enterSingles(town.server, competition.id, town.players.slice(25, 35));
}

async function seedApprovalLeague(town: SampleTown): Promise<void> {
  const { server, players, olivia } = town;
  const { competition } = await createOpenLeague(town, {
    ...SAMPLE_VENUES.cedarClub,
    name: 'Cedar Club Challengers',
    description: 'For players pushing toward 4.0. Entries are checked to keep matches close.',
    format: 'singles',
    requiresApproval: true,
    skillMin: 3.5,
    skillMax: 4.5,
    weekday: 3,
  });
  const teams = await enterSingles(server, competition.id, players.slice(37, 43));
  for (const { id: teamId, competitionId } of teams.slice(0, 4)) {
    await server.run(olivia.id, rosterCommands.approveTeam, { competitionId, teamId });
  }
}

async function seedInviteOnlyLeague(town: SampleTown): Promise<void> {
  const { competition, inviteCode } = await createOpenLeague(town, {
    ...SAMPLE_VENUES.lakeside,
    name: 'Lakeside Neighbors Doubles',
    format: 'doubles',
    visibility: 'invite',
    capacity: 6,
    weekday: 5,
  });
  const entrants = town.players.slice(44, 50);
  for (const { id } of entrants) {
    await town.server.run(id, inviteCommands.redeemInviteCode, { inviteCode });
  }
  await enterDoubles(town.server, competition.id, entrants);
}

function createOpenLeague(
  { server, olivia }: SampleTown,
  { weekday, ...settings }: OpenLeagueSettings,
) {
  const earliestDate = addDays(
    getVenueDate(server.getNow(), settings.timeZone),
    MIN_DAYS_UNTIL_START,
  );
  const startDate = getNextWeekdayDate(earliestDate, weekday);
  return createLeague(server, olivia.id, {
    capacity: 12,
    skillMin: 3,
    skillMax: 3.5,
    playingDays: [weekday],
    startDate,
    endDate: addDays(startDate, 49),
    endTime: '20:00',
    closingDate: addDays(startDate, -3),
    ...settings,
  });
}
