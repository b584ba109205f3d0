import { DAY_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import { suggestSeasonName } from '@/domain/events/defaultSettings';
import { addDays, getVenueDate } from '@/domain/events/venueTime';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { enterDoubles, enterSingles } from '@/test/fixtures/roster';

import { SAMPLE_VENUES, type SampleTown } from './sampleTown';

export async function seedEvents(town: SampleTown): Promise<void> {
  town.server.advanceTime(-5 * DAY_MS);
  await seedCancelledLeague(town);
  await seedCoOrganizedTournament(town);
}

async function seedCancelledLeague({ server, olivia, players }: SampleTown): Promise<void> {
  const startDate = addDays(getVenueDate(server.getNow(), SAMPLE_VENUES.lakeside.timeZone), 14);
  const { event, competition } = await createLeague(server, olivia.id, {
    ...SAMPLE_VENUES.lakeside,
    name: 'Friday Twilight Singles',
    format: 'singles',
    seasonName: suggestSeasonName(startDate),
    startDate,
    playingDays: [5],
  });
  await enterSingles(server, competition.id, players.slice(0, 3));
  await server.run(olivia.id, eventCommands.cancelEvent, {
    eventId: event.id,
    message: 'The city is resurfacing the Lakeside courts. We’ll try again next season.',
  });
}

async function seedCoOrganizedTournament({
  server,
  olivia,
  sam,
  players,
}: SampleTown): Promise<void> {
  const { event, competition } = await createTournament(server, olivia.id, {
    ...SAMPLE_VENUES.northCenter,
    name: 'Paddles for the Food Bank',
    description: 'A friendly day of pools and brackets. Entry is a bag of groceries.',
    date: addDays(getVenueDate(server.getNow(), SAMPLE_VENUES.northCenter.timeZone), 30),
    courtCount: 6,
    divisions: [
      { name: 'Doubles 3.0–3.5', teamFormat: 'doubles', skillMin: 3, skillMax: 3.5, capacity: 12 },
      { name: 'Open Singles', capacity: 8 },
    ],
  });
  const eventId = event.id;
  await server.run(olivia.id, eventCommands.addCoOrganizer, { eventId, username: sam.username });
  await enterDoubles(server, competition.id, players.slice(40, 50));
  await enterSingles(server, competition.id, players.slice(50, 52));

  await server.run(olivia.id, eventCommands.postAnnouncement, {
    eventId,
    message: 'Sign-ups are open! No partner? Join anyway and we’ll pair you up.',
  });
  server.advanceTime(4 * DAY_MS);
  await server.run(sam.id, eventCommands.postAnnouncement, {
    eventId,
    message: 'Check-in opens at 8:15 by the north doors. Balls and water are on us.',
  });
}
