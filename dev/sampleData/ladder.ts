import { DAY_MS, HOUR_MS } from '@/domain/core/durations';
import { getItem } from '@/domain/engine/getItem';
import { suggestSeasonName } from '@/domain/events/defaultSettings';
import { addDays, getVenueDate } from '@/domain/events/venueTime';
import { createLeague } from '@/test/fixtures/events';
import { scheduleChallenge, sendChallenge } from '@/test/fixtures/ladder';
import { playMatch } from '@/test/fixtures/matches';
import { enterSingles } from '@/test/fixtures/roster';

import { SAMPLE_VENUES, type SampleTown } from './sampleTown';

const DANA_INDEX = 6;

/** Challenger and defender, as indexes in joining order, and their points. Oldest first. */
const PAST_CHALLENGES = [
  [2, 0, 11, 8],
  [DANA_INDEX, 4, 11, 6],
  [9, 7, 9, 11],
  [3, 1, 7, 11],
  [11, 8, 12, 10],
  [DANA_INDEX, 3, 11, 9],
  [1, 2, 5, 11],
] as const;

/** A ladder in its third week. Dana has climbed to rung 4 and has a challenge to answer. */
export async function seedLadder({ server, olivia, dana, players }: SampleTown): Promise<void> {
  const now = server.getNow();
  server.setNow(now - 18 * DAY_MS);
  const startDate = getVenueDate(server.getNow(), SAMPLE_VENUES.oakHill.timeZone);
  const { competition } = await createLeague(server, olivia.id, {
    ...SAMPLE_VENUES.oakHill,
    name: 'Sunrise Singles Ladder',
    description: 'Play when it suits you. One game to 11, and the challenger brings the balls.',
    format: 'ladder',
    seasonName: suggestSeasonName(startDate),
    startDate,
    endDate: addDays(startDate, 90),
    capacity: 32,
    courtCount: 6,
  });
  const entrants = players.slice(20, 31);
  entrants.splice(DANA_INDEX, 0, dana);
  const teams = await enterSingles(server, competition.id, entrants);
  const getTeam = (index: number) => getItem(teams, index);

  for (const [challengerIndex, defenderIndex, pointsA, pointsB] of PAST_CHALLENGES) {
    const match = await scheduleChallenge(server, getTeam(challengerIndex), getTeam(defenderIndex));
    server.setNow(match.scheduledAt + HOUR_MS);
    await playMatch(server, match, [{ pointsA, pointsB }]);
    server.advanceTime(DAY_MS);
  }

  server.setNow(now - 2 * HOUR_MS);
  await scheduleChallenge(server, getTeam(10), getTeam(7));
  await sendChallenge(server, getTeam(5), getTeam(DANA_INDEX));
}
