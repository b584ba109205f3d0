import chunk from 'lodash/chunk';

import { addDays, getNextWeekdayDate, getVenueDate } from '@/domain/events/venueTime';
import { createTournament } from '@/test/fixtures/events';
import { connectPayoutAccount, payInFull } from '@/test/fixtures/payments';
import { createTournamentInPlay, TOURNAMENT_PLAYER_COUNT } from '@/test/fixtures/tournamentInPlay';
import { addTeams } from '@/test/fixtures/tournaments';

import { SAMPLE_VENUES, type SampleTown } from './sampleTown';

const SATURDAY = 6;

export async function seedTournaments(town: SampleTown): Promise<void> {
  const { server, olivia, dana, sam, players } = town;
  await seedInviteOnlyTournament(town);
  const entrants = [dana, sam, ...players].slice(0, TOURNAMENT_PLAYER_COUNT);
  await createTournamentInPlay(server, olivia, entrants, {
    ...SAMPLE_VENUES.lakeside,
    name: 'Lakeside Open',
    description: 'Pools first, then brackets and medals. Check in when you arrive.',
  });
}

/** Dana has not entered, so she can use the code that Olivia's Event Admin shows. */
async function seedInviteOnlyTournament({ server, olivia, players }: SampleTown): Promise<void> {
  const today = getVenueDate(server.getNow(), SAMPLE_VENUES.cedarClub.timeZone);
  await connectPayoutAccount(server, olivia.id);
  const { competition } = await createTournament(server, olivia.id, {
    ...SAMPLE_VENUES.cedarClub,
    name: 'Cedar Club Championship',
    description: 'For members and their guests. The fee covers balls, lunch and medals.',
    visibility: 'invite',
    date: getNextWeekdayDate(addDays(today, 13), SATURDAY),
    divisions: [
      { name: 'Club Doubles', teamFormat: 'doubles', feeCents: 4000, hasBronzeMatch: true },
      { name: 'Club Singles', capacity: 8, feeCents: 2500 },
    ],
  });
  for (const team of await addTeams(server, competition.id, chunk(players.slice(40, 52), 2))) {
    await payInFull(server, team);
  }
}
