import { DAY_MS } from '@/domain/core/durations';
import { addDays, getVenueDate, getWeekday } from '@/domain/events/venueTime';
import { resultCommands } from '@/domain/results/commands';
import { getEndTime } from '@/domain/schedule/matchTimes';
import { createLeague } from '@/test/fixtures/events';
import { importList } from '@/test/fixtures/guests';
import { buildGames } from '@/test/fixtures/matchDocuments';
import { generateAndPublish } from '@/test/fixtures/schedule';

import { SAMPLE_VENUES, type SampleTown } from './sampleTown';

/** A shuffle of guests that Olivia imported. One morning is played, and Dana has an open invite. */
export async function seedGuestLeague({ server, olivia, dana }: SampleTown): Promise<void> {
  const now = server.getNow();
  const startDate = addDays(getVenueDate(now, SAMPLE_VENUES.oakHill.timeZone), -3);
  server.setNow(now - 6 * DAY_MS);
  const league = await createLeague(server, olivia.id, {
    ...SAMPLE_VENUES.oakHill,
    name: 'Early Birds Shuffle',
    description: 'A new partner every round, and coffee afterwards.',
    teamFormat: 'shuffle',
    visibility: 'invite',
    capacity: 12,
    courtCount: 2,
    startDate,
    endDate: addDays(startDate, 28),
    playingDays: [getWeekday(startDate)],
    startTime: '08:00',
    endTime: '09:30',
  });
  const list = [
    `Dana Reyes 3.5 @${dana.username}`,
    'Walt Brennan 3.0',
    'Marge Kowalski 3.0',
    'Hank Delgado 3.5',
    'Ruthie Adler 2.5',
    'Gus Lindqvist 3.0',
    'Bea Thornton 3.5',
    'Lou Petrakis',
  ];
  await importList(server, league, list.join('\n'));

  const matches = await generateAndPublish(server, league, { length: 'fill' });
  const playedMatches = matches.filter((match) => getEndTime(match) < now);
  for (const [index, match] of playedMatches.entries()) {
    server.setNow(getEndTime(match));
    const games = buildGames(index % 2 === 0 ? [11, 4 + index] : [4 + index, 11]);
    await server.run(olivia.id, resultCommands.submitResult, { matchId: match.id, games });
  }
}
