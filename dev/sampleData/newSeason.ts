import { DAY_MS, HOUR_MS } from '@/domain/core/durations';
import { suggestSeasonName } from '@/domain/events/defaultSettings';
import { addDays, getVenueDate } from '@/domain/events/venueTime';
import { createLeague } from '@/test/fixtures/events';
import { playMatch } from '@/test/fixtures/matches';
import { startNewSeason } from '@/test/fixtures/newSeason';
import { enterDoubles } from '@/test/fixtures/roster';
import { generateAndPublish } from '@/test/fixtures/schedule';

import { SAMPLE_VENUES, type SampleTown } from './sampleTown';

const TEAM_NAMES = ['Kitchen Cabinet', 'Two Bounces', 'The Ernes', 'Around the Post'];

/** A league with a completed, archived season, whose teams have been copied into the next. */
export async function seedReturningLeague({ server, olivia, players }: SampleTown): Promise<void> {
  const now = server.getNow();
  server.setNow(now - 100 * DAY_MS);
  const startDate = addDays(getVenueDate(server.getNow(), SAMPLE_VENUES.northCenter.timeZone), 7);
  const league = await createLeague(server, olivia.id, {
    ...SAMPLE_VENUES.northCenter,
    name: 'North Loop Monday Doubles',
    description: 'Indoor courts, and the same friendly crowd every season.',
    format: 'doubles',
    seasonName: suggestSeasonName(startDate),
    startDate,
    playingDays: [1],
    capacity: 8,
  });
  await enterDoubles(server, league.competition.id, players.slice(32, 40), TEAM_NAMES);

  for (const [index, match] of (await generateAndPublish(server, league)).entries()) {
    const losingPoints = 4 + index;
    const [pointsA, pointsB] = index % 3 === 1 ? [losingPoints, 11] : [11, losingPoints];
    server.setNow(match.scheduledAt + HOUR_MS);
    await playMatch(server, match, [{ pointsA, pointsB }]);
  }

  server.setNow(now - 2 * DAY_MS);
  await startNewSeason(server, league);
}
