import range from 'lodash/range';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { eventCommands } from '@/domain/events/commands';
import { listMembers } from '@/domain/guests/addGuests';
import { guestCommands } from '@/domain/guests/commands';
import { guestInviteCollection } from '@/domain/guests/guestInvite';
import { notificationCollection } from '@/domain/notifications/notification';
import { rosterCollection } from '@/domain/roster/roster';
import { createLeague } from '@/test/fixtures/events';
import { findGuest, importList } from '@/test/fixtures/guests';
import { enterSingles } from '@/test/fixtures/roster';
import { createFilledTournament, drawPools } from '@/test/fixtures/tournaments';
import { findDocumentsContaining } from '@/test/support/searchDocuments';
import { createTestServer } from '@/test/support/testServer';

let server, organizer, player, league, competitionId;

beforeAll(async () => {
  server = createTestServer();
  organizer = await server.createUser();
});

beforeEach(async () => {
  player = await server.createUser();
  league = await createLeague(server, organizer.id, {
    requiresApproval: true,
    schedulingMode: 'manual',
    capacity: 256,
  });
  competitionId = league.competition.id;
});

function addGuest(name: string, contact = '') {
  return server.run(organizer.id, guestCommands.addGuest, {
    competitionId,
    name,
    skillRating: null,
    contact,
  });
}

test('imported guests are confirmed without approval', async () => {
  const { teams } = await importList(server, league, 'Pat Lee 3.5\nKim Ito');
  expect(teams).toMatchObject([
    { name: 'Pat Lee', status: 'confirmed', members: [{ username: null, skillRating: 3.5 }] },
    { name: 'Kim Ito', status: 'confirmed' },
  ]);
});

test.each(['username', 'email'])(
  'an account named by %s is invited, not entered',
  async (field) => {
    const roster = await importList(server, league, `Name,${field}\nPat Lee,${player[field]}`);

    expect(listMembers(roster).map(({ id }) => id)).not.toContain(player.id);
    expect(await server.list(guestInviteCollection, { competitionId })).toMatchObject([
      { inviteeId: player.id, addressedBy: field },
    ]);
    expect(await server.list(notificationCollection, { userId: player.id })).toMatchObject([
      { kind: 'invite' },
    ]);
  },
);

test('no document stores an imported e-mail address', async () => {
  await importList(server, league, `Pat Lee ${player.email}\nKim Ito kim@example.com`);
  expect(await findDocumentsContaining(server, ['@example.com'])).toEqual([]);
});

test('an unverified address is not invited', async () => {
  await server.auth.updateUser(player.id, { emailVerified: false });
  await addGuest('Pat Lee', player.email);
  expect(await server.list(guestInviteCollection, { competitionId })).toEqual([]);
});

test('an unknown address and a member’s address get the same answer', async () => {
  await enterSingles(server, competitionId, [player]);
  const expectedOutput = { guestId: expect.any(String), status: 'confirmed' };
  expect(await addGuest('Pat Lee', player.email)).toEqual(expectedOutput);
  expect(await addGuest('Kim Ito', 'nobody@example.com')).toEqual(expectedOutput);
});

test('the preview’s look-up lists unknown usernames', async () => {
  const input = { competitionId, usernames: [player.username, 'nobody'] };
  expect(await server.run(organizer.id, guestCommands.findUnknownUsernames, input)).toEqual([
    'nobody',
  ]);
});

test('the preview’s look-up refuses an e-mail address', async () => {
  const input = { competitionId, usernames: ['pat@example.com'] };
  await expect(
    server.run(organizer.id, guestCommands.findUnknownUsernames, input),
  ).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('a single guest with an unknown username is refused beside that field', async () => {
  await expect(addGuest('Pat Lee', '@nobody')).rejects.toMatchObject({ field: 'contact' });
});

test('one name that is already on the roster refuses the whole import', async () => {
  await addGuest('Pat Lee');
  const teams = ['Kim Ito', 'pat lee'].map((name) => ({
    name: '',
    guests: [{ name, skillRating: null, contact: '' }],
  }));

  await expect(
    server.run(organizer.id, guestCommands.importRoster, { competitionId, teams }),
  ).rejects.toMatchObject({ code: 'already-exists' });
  expect((await server.get(rosterCollection.getKey(competitionId))).teams).toHaveLength(1);
});

test('the largest import fills the spots and the waitlist in list order', async () => {
  const text = range(512)
    .map((index) => `Pat No${index} pat${index}@example.org`)
    .join('\n');
  const { teams } = await importList(server, league, text);
  expect(teams[255]).toMatchObject({ name: 'Pat No255', status: 'confirmed' });
  expect(teams[511]).toMatchObject({ name: 'Pat No511', status: 'waitlist' });
});

test('a drawn division takes no guests', async () => {
  const tournament = await createFilledTournament(server, 4);
  await drawPools(server, tournament);
  await expect(importList(server, tournament, 'Pat Lee')).rejects.toMatchObject({
    code: 'failed-precondition',
  });
});

test('a cancelled league takes no guests', async () => {
  await server.run(organizer.id, eventCommands.cancelEvent, {
    eventId: league.event.id,
    message: '',
  });
  await expect(addGuest('Pat Lee')).rejects.toMatchObject({ code: 'failed-precondition' });
});

describe.each([
  'addGuest',
  'findUnknownUsernames',
  'importRoster',
  'inviteAccount',
  'withdrawGuestInvite',
])('%s', (commandName) => {
  async function runCommandsAs(callerId: string | null) {
    const guestId = findGuest(await importList(server, league, 'Pat Lee'), 'Pat Lee').id;
    const guest = { name: 'Kim Ito', skillRating: null, contact: player.username };
    const input = {
      competitionId,
      guestId,
      ...guest,
      usernames: [],
      teams: [{ name: '', guests: [guest] }],
    };
    return server.run(callerId, guestCommands[commandName], input);
  }

  test('refuses a player', async () => {
    await expect(runCommandsAs(player.id)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('refuses a signed-out caller', async () => {
    await expect(runCommandsAs(null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
