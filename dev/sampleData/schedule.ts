import sortBy from 'lodash/sortBy';

import { DAY_MS, MINUTE_MS } from '@/domain/core/durations';
import { getItem } from '@/domain/engine/getItem';
import { suggestSeasonName } from '@/domain/events/defaultSettings';
import type { LeagueSettings } from '@/domain/events/leagueSettings';
import {
  addDays,
  getNextWeekdayDate,
  getVenueDate,
  getVenueInstant,
  getVenueTime,
  getWeekday,
} from '@/domain/events/venueTime';
import { findPlayerSide, type Match } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import { scheduleCommands } from '@/domain/schedule/commands';
import { getEndTime, getMatchDate, getSlotInput, moveToDate } from '@/domain/schedule/matchTimes';
import { createLeague } from '@/test/fixtures/events';
import { buildGames } from '@/test/fixtures/matchDocuments';
import { getFirstPlayerId, playMatch, submitScore } from '@/test/fixtures/matches';
import { enterDoubles, enterSingles } from '@/test/fixtures/roster';
import { generateAndPublish, generateDraft, publishDraft } from '@/test/fixtures/schedule';
import { writeSequence } from '@/test/fixtures/scoring';

import { SAMPLE_VENUES, type SampleTown } from './sampleTown';

const { timeZone: TIME_ZONE } = SAMPLE_VENUES.riverside;
const TUESDAY = 2;
const WEDNESDAY = 3;
const SATURDAY = 6;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

const TEAM_NAMES = [
  'Dink Twice',
  'Lob City',
  'Soft Hands',
  'Net Gains',
  'Third Shot Drops',
  'Baseline Crew',
  'Paddle Pals',
  'No Volley Zone',
];

const FINAL_GAMES = buildGames([11, 8], [6, 11], [11, 4], [12, 10], [9, 11], [11, 7], [5, 11]);

export async function seedSchedules(town: SampleTown): Promise<void> {
  const now = town.server.getNow();
  await seedTuesdayDoubles(town, now);
  await seedShuffle(town, now);
  await seedDraft(town, now);
}

/** Two weeks are played. The third was moved to `now`, so that the league is always in play. */
async function seedTuesdayDoubles(town: SampleTown, now: number): Promise<void> {
  const { server, dana, sam, players } = town;
  const today = getVenueDate(now, TIME_ZONE);
  const movedDate = getLatestDate(TUESDAY, addDays(today, -2));
  const league = await createWeeklyLeague(town, addDays(movedDate, -14), 8, {
    ...SAMPLE_VENUES.riverside,
    name: 'Tuesday Night Doubles',
    description: 'Eight teams, two games a night, and everyone meets twice. Balls are provided.',
    format: 'doubles',
    capacity: TEAM_NAMES.length,
    endTime: '19:00',
    // Keeps the courts free for the moved matches.
    skippedDates: [-1, 0, 1]
      .map((offset) => addDays(today, offset))
      .filter((date) => getWeekday(date) === TUESDAY),
  });
  await enterDoubles(
    server,
    league.competition.id,
    [dana, sam, ...players.slice(0, 14)],
    TEAM_NAMES,
  );

  const drafts = await generateDraft(server, league, { length: 'twice' });
  const currentSlot = getCurrentSlot(now);
  for (const draft of drafts.filter((match) => getMatchDate(match) === movedDate)) {
    const isFirstSlot = getVenueTime(draft.scheduledAt, TIME_ZONE) === league.competition.startTime;
    await moveMatch(town, draft, isFirstSlot ? currentSlot : currentSlot + 90 * MINUTE_MS);
  }
  const matches = await publishDraft(server, league);

  await playMatchesBefore(town, matches, currentSlot);
  server.setNow(now);
  await startCurrentRound(
    town,
    matches.filter(({ scheduledAt }) => scheduledAt === currentSlot),
  );
  const laterMatches = matches.filter(
    ({ scheduledAt, playerIds }) => scheduledAt > now + DAY_MS && playerIds.includes(sam.id),
  );
  await server.run(sam.id, scheduleCommands.reportAbsence, {
    matchId: getItem(laterMatches, 0).id,
    playerId: sam.id,
    extent: { type: 'day' },
  });
}

/** Returns the start of the previous quarter hour. */
function getCurrentSlot(now: number): number {
  const instant = (Math.floor(now / QUARTER_HOUR_MS) - 1) * QUARTER_HOUR_MS;
  // A command takes a wall-clock time, which is ambiguous when daylight saving ends.
  return moveToDate(instant, getVenueDate(instant, TIME_ZONE), TIME_ZONE);
}

/** Of the four matches, Dana's awaits her confirmation, one is disputed and two are live. */
async function startCurrentRound({ server, dana }: SampleTown, round: Match[]): Promise<void> {
  const matches = sortBy(round, ({ playerIds }) => !playerIds.includes(dana.id));
  const danaMatch = getItem(matches, 0);
  const isDanaSideA = findPlayerSide(danaMatch, dana.id) === 'A';
  await submitScore(
    server,
    danaMatch,
    buildGames(isDanaSideA ? [11, 8] : [8, 11]),
    isDanaSideA ? 'B' : 'A',
  );

  const disputedMatch = await submitScore(server, getItem(matches, 1), buildGames([11, 9]));
  await server.run(getFirstPlayerId(disputedMatch, 'B'), resultCommands.disputeResult, {
    matchId: disputedMatch.id,
    ownResult: { games: buildGames([9, 11]) },
    note: 'We won this one. I think the scores got swapped.',
  });
  await writeSequence(server, getItem(matches, 2), { entries: 'AAABBAABBBAABAA' });
  await writeSequence(server, getItem(matches, 3), { entries: 'BBBAAAABBABB' });
}

async function seedShuffle(town: SampleTown, now: number): Promise<void> {
  const { server, dana, players } = town;
  const lastPlayedDate = getLatestDate(SATURDAY, getVenueDate(now - DAY_MS, TIME_ZONE));
  const league = await createWeeklyLeague(town, addDays(lastPlayedDate, -7), 6, {
    ...SAMPLE_VENUES.northCenter,
    name: 'Saturday Partner Shuffle',
    description: 'Come on your own and get a new partner every round. Latecomers are welcome.',
    teamFormat: 'shuffle',
    capacity: 12,
    courtCount: 2,
    startTime: '09:00',
    endTime: '10:30',
  });
  await enterSingles(server, league.competition.id, [dana, ...players.slice(14, 22)]);
  await playMatchesBefore(town, await generateAndPublish(server, league, { length: 'fill' }), now);
}

async function seedDraft(town: SampleTown, now: number): Promise<void> {
  const startDate = getLatestDate(WEDNESDAY, getVenueDate(now + 10 * DAY_MS, TIME_ZONE));
  const league = await createWeeklyLeague(town, startDate, 4, {
    ...SAMPLE_VENUES.oakHill,
    name: 'Wednesday Lunchtime Singles',
    description: 'Two games and back at your desk by half past one.',
    format: 'singles',
    capacity: 8,
    courtCount: 3,
    startTime: '12:00',
    endTime: '13:00',
  });
  await enterSingles(town.server, league.competition.id, town.players.slice(22, 29));
  await generateDraft(town.server, league);
}

/** Sets the clock to two weeks before `startDate`, and creates Olivia's league then. */
function createWeeklyLeague(
  { server, olivia }: SampleTown,
  startDate: string,
  weekCount: number,
  settings: Partial<LeagueSettings>,
) {
  server.setNow(getVenueInstant(addDays(startDate, -14), '12:00', TIME_ZONE));
  return createLeague(server, olivia.id, {
    seasonName: suggestSeasonName(startDate),
    startDate,
    endDate: addDays(startDate, 7 * (weekCount - 1)),
    playingDays: [getWeekday(startDate)],
    skillMin: 3,
    skillMax: 4,
    ...settings,
  });
}

function moveMatch({ server, olivia }: SampleTown, match: Match, scheduledAt: number) {
  return server.run(
    olivia.id,
    scheduleCommands.rescheduleMatch,
    getSlotInput({ ...match, scheduledAt }),
  );
}

async function playMatchesBefore({ server }: SampleTown, matches: Match[], instant: number) {
  for (const [index, match] of matches
    .filter(({ scheduledAt }) => scheduledAt < instant)
    .entries()) {
    server.setNow(getEndTime(match));
    await playMatch(server, match, [getItem(FINAL_GAMES, index % FINAL_GAMES.length)]);
  }
}

/** Returns the last date on `weekday` that is not after `date`. */
function getLatestDate(weekday: number, date: string): string {
  return getNextWeekdayDate(addDays(date, -6), weekday);
}
