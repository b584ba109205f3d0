import countBy from 'lodash/countBy';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { expect, test } from 'vitest';

import { MINUTE_MS } from '@/domain/core/durations';
import { addDays, getVenueInstant } from '@/domain/events/venueTime';
import { rosterCommands } from '@/domain/roster/commands';
import { scheduleCommands } from '@/domain/schedule/commands';
import { getSidePlayerIds } from '@/domain/schedule/lineups';
import { getEndTime, getMatchDate } from '@/domain/schedule/matchTimes';
import { buildGames } from '@/test/fixtures/matchDocuments';
import { playMatch } from '@/test/fixtures/matches';
import {
  createFilledLeague,
  createScheduledLeague,
  generateAndPublish,
  listMatches,
} from '@/test/fixtures/schedule';
import { loadStandings } from '@/test/fixtures/standings';
import { createTestServer } from '@/test/support/testServer';

import { collectRecipientIds, DOUBLES, hasTeam } from './scheduleSetup';

const OPTIONS = { timeout: 5 * MINUTE_MS };

function getWeekDate(week: number): string {
  return addDays('2027-03-09', 7 * (week - 1));
}

/** Sets the clock to noon of the week's playing date, and lists that date's matches. */
async function startWeek(server, league, week: number) {
  const date = getWeekDate(week);
  server.setNow(getVenueInstant(date, '12:00', league.event.timeZone));
  return (await listMatches(server, league)).filter((match) => getMatchDate(match) === date);
}

test(
  'a 12-week league of 40 reaches its final table through a rain-out, substitutes and a drop-out',
  OPTIONS,
  async () => {
    const server = createTestServer();
    const league = await createScheduledLeague(server, 20, {
      ...DOUBLES,
      endDate: getWeekDate(12),
    });
    const { organizer, competition, players } = league;
    const teamIds = league.teams.map(({ id }) => id);
    const dropoutId = teamIds[9];
    const substitute = await server.createUser();
    expect(uniq(league.matches.map(getMatchDate))).toEqual(range(1, 13).map(getWeekDate));

    /** The team that registered earlier always wins 11–7. */
    async function playWeeks(firstWeek: number, lastWeek: number) {
      for (const week of range(firstWeek, lastWeek + 1)) {
        for (const match of await startWeek(server, league, week)) {
          const isWonByA = teamIds.indexOf(match.sideA) < teamIds.indexOf(match.sideB);
          server.setNow(getEndTime(match));
          await playMatch(server, match, buildGames(isWonByA ? [11, 7] : [7, 11]));
        }
      }
    }

    async function coverAbsence(week: number, playerId: string, choice) {
      const matches = await startWeek(server, league, week);
      const matchId = matches.find(({ playerIds }) => playerIds.includes(playerId)).id;
      await server.run(playerId, scheduleCommands.reportAbsence, {
        matchId,
        playerId,
        extent: { type: 'day' },
      });
      await server.run(organizer.id, scheduleCommands.setSubstitute, {
        matchId,
        playerId,
        substitute: choice,
        isForWholeDay: true,
      });
    }

    await playWeeks(1, 2);
    await startWeek(server, league, 3);
    const rainOut = {
      competitionId: competition.id,
      date: getWeekDate(3),
      newDate: getWeekDate(13),
    };
    const notifiedIds = await collectRecipientIds(server, () =>
      server.run(organizer.id, scheduleCommands.postponeDay, rainOut),
    );
    expect(notifiedIds).toEqual(players.map(({ id }) => id).sort());

    await coverAbsence(4, players[0].id, { type: 'user', username: substitute.username });
    await coverAbsence(4, players[39].id, { type: 'guest', name: 'Pat Neighbor' });
    await playWeeks(4, 6);

    const dropout = { competitionId: competition.id, seasonId: competition.id, teamId: dropoutId };
    await server.run(organizer.id, rosterCommands.removeTeam, dropout);
    await server.run(organizer.id, scheduleCommands.setDropoutResults, {
      ...dropout,
      areResultsKept: false,
    });
    await playWeeks(7, 13);

    const matches = await listMatches(server, league, {});
    expect(matches.filter((match) => hasTeam(match, dropoutId))).toHaveLength(10);
    const { tables, playerRows, playedCount, totalCount } = await loadStandings(
      server,
      league.competition.id,
    );
    expect([matches.length, playedCount, totalCount]).toEqual([181, 181, 181]);
    expect(tables[0].rows).toMatchObject(
      teamIds
        .filter((teamId) => teamId !== dropoutId)
        .map((teamId, index) => ({
          teamId,
          rank: index + 1,
          wins: 18 - index,
          losses: index,
          pointDiff: 4 * (18 - 2 * index),
        })),
    );
    expect(playerRows).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ playerId: substitute.id, wins: 2, losses: 0 }),
        expect.objectContaining({ playerId: players[0].id, wins: 16, losses: 0 }),
        expect.objectContaining({ name: 'Pat Neighbor', wins: 0, losses: 2 }),
      ]),
    );
  },
);

test(
  'a shuffle reaches its player table through an absence, a late arrival and a drop-out',
  OPTIONS,
  async () => {
    const server = createTestServer();
    const settings = {
      teamFormat: 'shuffle',
      courtCount: 2,
      endTime: '19:30',
      endDate: getWeekDate(3),
    } as const;
    const league = await createFilledLeague(server, 10, settings);
    const { organizer, competition } = league;
    await generateAndPublish(server, league, { length: 'fill' });

    /** Side A always wins. */
    async function playWeek(week: number) {
      const matches = await startWeek(server, league, week);
      for (const match of matches) await playMatch(server, match);
      return matches;
    }

    await playWeek(1);
    const firstWeekMatches = await startWeek(server, league, 1);

    const [{ id: matchId, playerIds }] = await startWeek(server, league, 2);
    const [absentId, lateId, leaverId] = playerIds;
    await server.run(absentId, scheduleCommands.reportAbsence, {
      matchId,
      playerId: absentId,
      extent: { type: 'day' },
    });
    await server.run(lateId, scheduleCommands.reportAbsence, {
      matchId,
      playerId: lateId,
      extent: { type: 'late', arrivalTime: '18:45' },
    });
    await server.run(organizer.id, scheduleCommands.replanDay, {
      seasonId: competition.id,
      date: getWeekDate(2),
    });
    const listRounds = (matches, playerId: string) =>
      matches.filter((match) => match.playerIds.includes(playerId)).map(({ round }) => round);
    const secondWeekMatches = await playWeek(2);
    expect(listRounds(secondWeekMatches, absentId)).toEqual([]);
    expect(listRounds(secondWeekMatches, lateId)).toEqual([6]);

    await server.run(leaverId, rosterCommands.leave, { competitionId: competition.id });
    expect(listRounds(await playWeek(3), leaverId)).toEqual([]);

    const matches = await listMatches(server, league);
    expect(matches).toEqual(expect.arrayContaining(firstWeekMatches));
    const standings = await loadStandings(server, league.competition.id);
    expect(standings).toMatchObject({ rankedBy: 'player', playedCount: 18, totalCount: 18 });
    const winsByPlayerId = countBy(matches.flatMap((match) => getSidePlayerIds(match, 'A')));
    expect(standings.playerRows).toHaveLength(10);
    for (const { playerId, wins } of standings.playerRows)
      expect(wins).toBe(winsByPlayerId[playerId] ?? 0);
  },
);
