import sumBy from 'lodash/sumBy';
import { describe, expect, test } from 'vitest';

import { rosterCommands } from '@/domain/roster/commands';
import { scheduleCommands } from '@/domain/schedule/commands';
import { listPartnerIds } from '@/domain/schedule/lineups';
import { playMatch } from '@/test/fixtures/matches';
import { enterSingles } from '@/test/fixtures/roster';
import {
  createFilledLeague,
  createScheduledLeague,
  generateAndPublish,
  generateDraft,
  listMatches,
  publishDraft,
} from '@/test/fixtures/schedule';
import { loadStandings } from '@/test/fixtures/standings';
import { createTestServer } from '@/test/support/testServer';

import {
  collectRecipientIds,
  DOUBLES,
  hasTeam,
  loadStoredByes,
  loadStoredSchedule,
} from './scheduleSetup';

const server = createTestServer();

function leaveAsFirstPlayer({ players, competition }) {
  return server.run(players[0].id, rosterCommands.leave, { competitionId: competition.id });
}

async function enterLateJoiner({ competition }) {
  const [team] = await enterSingles(server, competition.id, await server.createUsers(1));
  return team;
}

describe('a drop-out', () => {
  test('among six teams after round 2 leaves three byes, moves nothing and is never paired again', async () => {
    const league = await createScheduledLeague(server, 6);
    const teamId = league.teams[0].id;
    for (const match of league.matches.filter(({ round }) => round <= 2))
      await playMatch(server, match);
    const previousMatches = await listMatches(server, league);

    await leaveAsFirstPlayer(league);

    expect(await listMatches(server, league)).toEqual(
      previousMatches.filter((match) => match.round <= 2 || !hasTeam(match, teamId)),
    );
    expect((await loadStoredByes(server, league)).map(({ round }) => round).sort()).toEqual([
      3, 4, 5,
    ]);
    const drafts = await generateDraft(server, league, { length: 'twice' });
    expect(drafts.filter((draft) => hasTeam(draft, teamId))).toEqual([]);
  });

  test('notifies each of its opponents once', async () => {
    const league = await createFilledLeague(server, 3);
    await generateAndPublish(server, league, { length: 'twice' });
    const recipientIds = await collectRecipientIds(server, () => leaveAsFirstPlayer(league));
    expect(recipientIds).toEqual(
      league.players
        .slice(1)
        .map(({ id }) => id)
        .sort(),
    );
  });

  test('also leaves the draft and its preview', async () => {
    const league = await createFilledLeague(server, 4);
    await generateDraft(server, league);
    await leaveAsFirstPlayer(league);
    expect((await loadStoredSchedule(server, league)).preview).toMatchObject({
      matchCount: 3,
      byesPerEntrant: { min: 1, max: 1 },
    });
    expect(await publishDraft(server, league)).toHaveLength(3);
  });

  test('has results that the organizer can exclude and include again', async () => {
    const league = await createScheduledLeague(server, 2);
    await playMatch(server, league.matches[0]);
    await leaveAsFirstPlayer(league);
    async function countWinsAfterDecision(areResultsKept: boolean) {
      const input = { seasonId: league.competition.id, teamId: league.teams[0].id, areResultsKept };
      await server.run(league.organizer.id, scheduleCommands.setDropoutResults, input);
      return sumBy((await loadStandings(server, league.competition.id)).tables[0].rows, 'wins');
    }
    expect([await countWinsAfterDecision(false), await countWinsAfterDecision(true)]).toEqual([
      0, 1,
    ]);
  });
});

test('the results of a team that still plays cannot be excluded', async () => {
  const { organizer, competition, teams } = await createScheduledLeague(server, 2);
  const input = { seasonId: competition.id, teamId: teams[0].id, areResultsKept: false };
  await expect(server.run(organizer.id, scheduleCommands.setDropoutResults, input)).rejects.toThrow(
    'hasn’t dropped out',
  );
});

describe('a late joiner', () => {
  function fillByes({ organizer, competition }, team) {
    return server.run(organizer.id, scheduleCommands.fillByes, {
      seasonId: competition.id,
      teamId: team.id,
    });
  }

  test('fills the byes without moving a match', async () => {
    const league = await createScheduledLeague(server, 3);
    const team = await enterLateJoiner(league);
    await fillByes(league, team);
    const matches = await publishDraft(server, league);

    expect(matches.filter((match) => !hasTeam(match, team.id))).toEqual(league.matches);
    expect(matches.filter((match) => hasTeam(match, team.id))).toMatchObject(
      [1, 2, 3].map((round) => ({ round, court: 2 })),
    );
    expect(await loadStoredByes(server, league)).toEqual([]);
  });

  test('without byes is scheduled by generating again', async () => {
    const league = await createScheduledLeague(server, 2);
    const team = await enterLateJoiner(league);
    await expect(fillByes(league, team)).rejects.toThrow('Generate the schedule again');
    await generateAndPublish(server, league);
    expect((await loadStoredSchedule(server, league)).scheduledTeamIds).toContain(team.id);
  });
});

test('a new partner reaches the upcoming line-ups, and not the played ones', async () => {
  const league = await createScheduledLeague(server, 3, DOUBLES);
  const { competitionId, id: teamId } = league.teams[0];
  const [leaver, partner] = league.players;
  const newPartner = await server.createUser();
  await playMatch(
    server,
    league.matches.find((match) => hasTeam(match, teamId)),
  );

  await leaveAsFirstPlayer(league);
  await server.run(partner.id, rosterCommands.invitePartner, {
    competitionId,
    partnerUsername: newPartner.username,
  });
  await server.run(newPartner.id, rosterCommands.acceptInvite, { competitionId, teamId });

  const teamMatches = (await listMatches(server, league)).filter((match) => hasTeam(match, teamId));
  const partnerIds = teamMatches.map((match) => listPartnerIds(match, partner.id));
  expect(partnerIds).toEqual([[leaver.id], [newPartner.id]]);
});
