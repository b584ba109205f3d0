import { describe, expect, it } from 'vitest';

import { HOUR_MS } from '@/domain/core/durations';
import type { LeagueSettings } from '@/domain/events/leagueSettings';
import { notificationCollection } from '@/domain/notifications/notification';
import { rosterCommands } from '@/domain/roster/commands';
import {
  enterDoubles,
  enterTeam,
  loadRegistration,
  loadTeamOfPlayer,
} from '@/test/fixtures/roster';

import { listNoticeTitles, setUpLeague } from './rosterSetup';

/** Creates a doubles league in which Dana has invited Sam. */
async function setUpInvite(settings: Partial<LeagueSettings> = {}) {
  const league = await setUpLeague({ teamFormat: 'doubles', ...settings });
  const { teamId } = await league.server.run(league.dana.id, rosterCommands.createTeam, {
    competitionId: league.competitionId,
    name: '  ',
    mode: 'fixed',
    partnerUsername: ' @SAM ',
  });
  return { ...league, teamId };
}

describe('an invite', () => {
  it('notifies the invitee and records whose name it contains', async () => {
    const { server, dana, sam } = await setUpInvite();
    expect(await server.list(notificationCollection, { userId: sam.id })).toMatchObject([
      {
        kind: 'invite',
        payload: { title: 'Dana Reyes invited you to team up' },
        mentionedUserIds: [dana.id],
      },
    ]);
  });

  it('confirms both registrations when accepted', async () => {
    const { server, competitionId, teamId, dana, sam } = await setUpInvite();
    await server.run(sam.id, rosterCommands.acceptInvite, { competitionId, teamId });

    for (const { id } of [dana, sam]) {
      const registration = await loadRegistration(server, competitionId, id);
      expect(registration).toMatchObject({ teamId, status: 'confirmed' });
    }
  });

  it('notifies the inviter when accepted', async () => {
    const { server, competitionId, teamId, dana, sam } = await setUpInvite();
    await server.run(sam.id, rosterCommands.acceptInvite, { competitionId, teamId });
    expect(await listNoticeTitles(server, dana.id)).toEqual(['You’re on a team with Sam Okafor']);
  });

  it('notifies the inviter when declined', async () => {
    const { server, competitionId, teamId, dana, sam } = await setUpInvite();
    await server.run(sam.id, rosterCommands.declineInvite, { competitionId, teamId });
    expect(await listNoticeTitles(server, dana.id)).toEqual(['Sam Okafor declined your invite']);
  });

  it('cannot be accepted once withdrawn', async () => {
    const { server, competitionId, teamId, dana, sam } = await setUpInvite();
    await server.run(dana.id, rosterCommands.withdrawInvite, { competitionId, inviteeId: sam.id });
    const attempt = server.run(sam.id, rosterCommands.acceptInvite, { competitionId, teamId });
    await expect(attempt).rejects.toThrow('That invite is no longer open.');
  });

  it('reports an unknown username on its field', async () => {
    const { server, competitionId, dana } = await setUpInvite();
    const input = { competitionId, partnerUsername: 'nobody' };
    const attempt = server.run(dana.id, rosterCommands.invitePartner, input);
    await expect(attempt).rejects.toMatchObject({ code: 'not-found', field: 'partnerUsername' });
  });

  it.each(['acceptInvite', 'declineInvite'] as const)(
    'refuses %s by another player',
    async (name) => {
      const { server, competitionId, teamId, lee } = await setUpInvite();
      const attempt = server.run(lee.id, rosterCommands[name], { competitionId, teamId });
      await expect(attempt).rejects.toMatchObject({ code: 'not-found' });
    },
  );
});

describe('a team', () => {
  it('is renamed by any member', async () => {
    const { server, competitionId, dana, sam } = await setUpLeague({ teamFormat: 'doubles' });
    await enterTeam(server, competitionId, [dana, sam]);
    const input = { competitionId, name: 'Dink Twice', mode: 'fixed' } as const;
    await server.run(sam.id, rosterCommands.editTeam, input);
    expect((await loadTeamOfPlayer(server, competitionId, dana.id)).name).toBe('Dink Twice');
  });

  it.each(['editTeam', 'invitePartner', 'withdrawInvite'] as const)(
    'refuses %s by a player who is not on it',
    async (name) => {
      const { server, competitionId, sam, lee } = await setUpInvite();
      const input = {
        competitionId,
        name: 'Mine',
        mode: 'fixed',
        partnerUsername: 'sam',
        inviteeId: sam.id,
      } as const;
      const attempt = server.run(lee.id, rosterCommands[name], input);
      await expect(attempt).rejects.toMatchObject({ code: 'permission-denied' });
    },
  );

  it('cannot be created in an invite-only event without its code', async () => {
    await expect(setUpInvite({ visibility: 'invite' })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  it('cannot be created in a singles league', async () => {
    await expect(setUpInvite({ teamFormat: 'singles' })).rejects.toThrow('on their own');
  });
});

describe('when a partner leaves', () => {
  async function setUpDeparture() {
    const league = await setUpLeague({ teamFormat: 'doubles', capacity: 2 });
    const { server, competitionId, dana, sam, lee } = league;
    await enterDoubles(server, competitionId, [dana, sam, ...(await server.createUsers(3)), lee]);
    await server.run(sam.id, rosterCommands.leave, { competitionId });
    return league;
  }

  it('the other is told the deadline', async () => {
    const { server, dana } = await setUpDeparture();
    const notifications = await server.list(notificationCollection, { userId: dana.id });
    expect(notifications.map(({ payload }) => payload.body)).toContainEqual(
      expect.stringMatching(/^Find a partner by Wed, Mar 3, 9:00\sAM CST/),
    );
  });

  it('the spot passes to the waitlist after 48 hours', async () => {
    const { server, competitionId, dana, lee } = await setUpDeparture();
    server.advanceTime(48 * HOUR_MS);
    await server.runSweeps();

    expect((await loadRegistration(server, competitionId, dana.id)).status).toBe('withdrawn');
    expect((await loadRegistration(server, competitionId, lee.id)).status).toBe('confirmed');
  });
});
