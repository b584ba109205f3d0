import { describe, expect, test } from 'vitest';

import { getMembershipKey } from '@/domain/events/membership';
import { absenceCollection } from '@/domain/schedule/absence';
import { scheduleCommands } from '@/domain/schedule/commands';
import { playMatch, reloadMatch } from '@/test/fixtures/matches';
import {
  createFilledLeague,
  createScheduledLeague,
  generateAndPublish,
  listMatches,
} from '@/test/fixtures/schedule';
import { loadStandings } from '@/test/fixtures/standings';
import { createTestServer } from '@/test/support/testServer';

import { collectRecipientIds, DOUBLES } from './scheduleSetup';

const server = createTestServer();

/** Replaces the first player of the first match. */
function setSubstitute({ organizer, matches: [match] }, substitute, overrides = {}) {
  const input = { matchId: match.id, playerId: match.playerIds[0], substitute, ...overrides };
  return server.run(organizer.id, scheduleCommands.setSubstitute, input);
}

function reportOwnAbsence(match, playerId: string, extent = { type: 'day' }) {
  return server.run(playerId, scheduleCommands.reportAbsence, {
    matchId: match.id,
    playerId,
    extent,
  });
}

describe('a substitute', () => {
  test('can enter the score, and the team keeps the result', async () => {
    const league = await createScheduledLeague(server, 2, DOUBLES);
    const substitute = await server.createUser();
    await setSubstitute(league, { type: 'user', username: substitute.username });

    await playMatch(server, await reloadMatch(server, league.matches[0]));

    const { tables, playerRows } = await loadStandings(server, league.competition.id);
    expect(tables[0].rows[0]).toMatchObject({ teamId: league.matches[0].sideA, wins: 1 });
    const winnerIds = playerRows.filter(({ wins }) => wins === 1).map(({ playerId }) => playerId);
    expect(winnerIds.sort()).toEqual([substitute.id, league.matches[0].playerIds[1]].sort());
  });

  test('has access to the event until they are replaced', async () => {
    const league = await createScheduledLeague(server, 2);
    const substitute = await server.createUser();
    const loadGrants = async () =>
      (await server.get(getMembershipKey(league.event.id, substitute.id))).grants;

    await setSubstitute(league, { type: 'user', username: substitute.username });
    expect(await loadGrants()).toEqual([`match:${league.matches[0].id}`]);
    await setSubstitute(league, { type: 'guest', name: 'Pat' }, { playerId: substitute.id });
    expect(await loadGrants()).toEqual([]);
  });

  test('for the whole day covers that date only', async () => {
    const league = await createFilledLeague(server, 4, { endTime: '19:00' });
    const matches = await generateAndPublish(server, league, { isCompact: true });
    await setSubstitute(
      { ...league, matches },
      { type: 'guest', name: 'Pat' },
      { isForWholeDay: true },
    );

    const guestMatches = (await listMatches(server, league)).filter(({ lineups }) =>
      [lineups.A.name, lineups.B.name].includes('Pat'),
    );
    expect(guestMatches.map(({ round }) => round).sort()).toEqual([1, 2]);
  });

  test('who is on another court then is refused by name', async () => {
    const league = await createScheduledLeague(server, 4);
    const { username, displayName } = league.players.find(
      ({ id }) => id === league.matches[1].playerIds[0],
    );
    await expect(setSubstitute(league, { type: 'user', username })).rejects.toThrow(
      `${displayName} already plays`,
    );
  });

  test('with an unknown username is refused on that field', async () => {
    const league = await createScheduledLeague(server, 2);
    await expect(setSubstitute(league, { type: 'user', username: 'nobody' })).rejects.toMatchObject(
      { code: 'not-found', field: 'substitute.username' },
    );
  });
});

describe('an absence', () => {
  test('notifies the partner and the organizer only', async () => {
    const { organizer, players, matches } = await createScheduledLeague(server, 2, DOUBLES);
    const recipientIds = await collectRecipientIds(server, () =>
      reportOwnAbsence(matches[0], players[0].id),
    );
    expect(recipientIds).toEqual([organizer.id, players[1].id].sort());
  });

  test('can be cancelled by its player, which notifies the organizer', async () => {
    const { organizer, players, matches } = await createScheduledLeague(server, 2);
    const { absenceId } = await reportOwnAbsence(matches[0], players[0].id);
    const recipientIds = await collectRecipientIds(server, () =>
      server.run(players[0].id, scheduleCommands.cancelAbsence, { absenceId }),
    );
    expect(recipientIds).toEqual([organizer.id]);
    expect(await server.find(absenceCollection.getKey(absenceId))).toBeNull();
  });

  test('is refused for someone who is not in the match', async () => {
    const { matches } = await createScheduledLeague(server, 2);
    await expect(reportOwnAbsence(matches[0], (await server.createUser()).id)).rejects.toThrow(
      'isn’t in this match',
    );
  });

  test('is refused for an arrival that is in time', async () => {
    const { players, matches } = await createScheduledLeague(server, 2);
    const extent = { type: 'late', arrivalTime: '18:00' };
    await expect(reportOwnAbsence(matches[0], players[0].id, extent)).rejects.toMatchObject({
      field: 'extent.arrivalTime',
    });
  });
});
