import { beforeEach, expect, test } from 'vitest';

import { eventCommands } from '@/domain/events/commands';
import { getMembershipKey } from '@/domain/events/membership';
import { guestCommands } from '@/domain/guests/commands';
import { GUEST_INVITE_LIFETIME_MS, guestInviteCollection } from '@/domain/guests/guestInvite';
import { notificationCollection } from '@/domain/notifications/notification';
import { rosterCommands } from '@/domain/roster/commands';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { importList } from '@/test/fixtures/guests';
import { enterSingles, loadTeamOfPlayer } from '@/test/fixtures/roster';
import { createTestServer } from '@/test/support/testServer';

let server, organizer, invitee, stranger, league, team, input;

beforeEach(async () => {
  server = createTestServer();
  [organizer, invitee, stranger] = await server.createUsers(3);
  league = await createLeague(server, organizer.id);
  [team] = (await importList(server, league, `Pat Lee ${invitee.email}`)).teams;
  input = { competitionId: league.competition.id, guestId: team.memberIds[0] };
});

function acceptInviteAs({ id }) {
  return server.run(id, guestCommands.acceptGuestInvite, input);
}

test.each(['acceptGuestInvite', 'declineGuestInvite'])(
  '%s refuses everyone but the invitee',
  async (commandName) => {
    for (const { id } of [organizer, stranger]) {
      await expect(server.run(id, guestCommands[commandName], input)).rejects.toMatchObject({
        code: 'not-found',
      });
    }
  },
);

test('declining tells the organizer without naming the account', async () => {
  await server.run(invitee.id, guestCommands.declineGuestInvite, input);
  const [notification] = await server.list(notificationCollection, { userId: organizer.id });
  expect(notification.payload.title).toBe('The invite for Pat Lee was declined');
  expect(JSON.stringify(notification)).not.toContain(invitee.id);
});

const INVITE_ENDINGS = {
  declining: () => server.run(invitee.id, guestCommands.declineGuestInvite, input),
  withdrawing: () => server.run(organizer.id, guestCommands.withdrawGuestInvite, input),
  'removing the guest': () =>
    server.run(organizer.id, rosterCommands.removeTeam, { ...input, teamId: team.id }),
  'cancelling the event': () =>
    server.run(organizer.id, eventCommands.cancelEvent, { eventId: league.event.id, message: '' }),
  expiry: () => {
    server.advanceTime(GUEST_INVITE_LIFETIME_MS);
    return server.runSweeps();
  },
};

test.each(Object.entries(INVITE_ENDINGS))(
  '%s ends the invite and its access',
  async (_, endInvite) => {
    await endInvite();
    expect(await server.list(guestInviteCollection)).toEqual([]);
    expect((await server.get(getMembershipKey(league.event.id, invitee.id))).grants).toEqual([]);
  },
);

test('a new invite replaces the earlier one', async () => {
  await server.run(organizer.id, guestCommands.inviteAccount, {
    ...input,
    contact: stranger.username,
  });
  await expect(acceptInviteAs(invitee)).rejects.toMatchObject({ code: 'not-found' });
  await acceptInviteAs(stranger);
  expect((await loadTeamOfPlayer(server, input.competitionId, stranger.id)).id).toBe(team.id);
});

test('an invitee who has joined meanwhile cannot take a second spot', async () => {
  await enterSingles(server, input.competitionId, [invitee]);
  await expect(acceptInviteAs(invitee)).rejects.toMatchObject({ code: 'already-exists' });
});

test('the spot of an account cannot be handed over', async () => {
  await enterSingles(server, input.competitionId, [stranger]);
  const inviteInput = { ...input, guestId: stranger.id, contact: invitee.username };
  await expect(
    server.run(organizer.id, guestCommands.inviteAccount, inviteInput),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('the organizer of another event cannot withdraw the invite', async () => {
  const { competition } = await createLeague(server, stranger.id);
  await expect(
    server.run(stranger.id, guestCommands.withdrawGuestInvite, {
      ...input,
      competitionId: competition.id,
    }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('an invite follows its guest to another division', async () => {
  const tournament = await createTournament(server, organizer.id, {
    divisions: [{ name: 'Open' }, { name: 'Senior' }],
  });
  const [guestTeam] = (await importList(server, tournament, `Pat Lee @${invitee.username}`)).teams;
  const targetCompetitionId = tournament.divisions[1].id;

  await server.run(organizer.id, rosterCommands.moveTeam, {
    competitionId: guestTeam.competitionId,
    teamId: guestTeam.id,
    targetCompetitionId,
  });

  const invite = await server.get(guestInviteCollection.getKey(guestTeam.memberIds[0]));
  expect(invite.competitionId).toBe(targetCompetitionId);
});
