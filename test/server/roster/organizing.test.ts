import { describe, expect, it } from 'vitest';

import { getEventKey } from '@/domain/events/event';
import { getMembershipKey } from '@/domain/events/membership';
import type { DivisionSettings } from '@/domain/events/tournamentSettings';
import { rosterCommands } from '@/domain/roster/commands';
import { teamCollection } from '@/domain/roster/team';
import { createTournament } from '@/test/fixtures/events';
import {
  enterSingles,
  enterTeam,
  loadRegistration,
  loadTeamOfPlayer,
} from '@/test/fixtures/roster';
import { createTestServer } from '@/test/support/testServer';

import { listNoticeTitles, setUpLeague } from './rosterSetup';

async function setUpApprovalRequest() {
  const league = await setUpLeague({ requiresApproval: true });
  const team = await enterTeam(league.server, league.competitionId, [league.dana]);
  return { ...league, teamId: team.id };
}

describe('an organizer', () => {
  it('is notified of an entry that needs approval', async () => {
    const { server, organizer } = await setUpApprovalRequest();
    expect(await listNoticeTitles(server, organizer.id)).toEqual(['An entry needs your approval']);
  });

  it.each([
    ['approveTeam', 'confirmed', 'Your entry was approved'],
    ['declineTeam', 'withdrawn', 'Your entry wasn’t approved'],
    ['removeTeam', 'withdrawn', 'The organizer removed your entry'],
  ] as const)('uses %s to make an entry %s', async (name, expectedStatus, expectedTitle) => {
    const { server, organizer, competitionId, teamId, dana } = await setUpApprovalRequest();
    await server.run(organizer.id, rosterCommands[name], { competitionId, teamId });

    expect((await loadRegistration(server, competitionId, dana.id)).status).toBe(expectedStatus);
    expect(await listNoticeTitles(server, dana.id)).toEqual([expectedTitle]);
  });

  it('removes one member and leaves the partner’s spot', async () => {
    const { server, organizer, competitionId, dana, sam } = await setUpLeague({
      format: 'doubles',
    });
    await enterTeam(server, competitionId, [dana, sam]);
    await server.run(organizer.id, rosterCommands.removeMember, {
      competitionId,
      playerId: sam.id,
    });

    const team = await loadTeamOfPlayer(server, competitionId, dana.id);
    expect(team).toMatchObject({ status: 'confirmed', memberIds: [dana.id] });
  });

  it('pairs two players who need a partner', async () => {
    const { server, organizer, competitionId, dana, sam } = await setUpLeague({
      format: 'doubles',
    });
    const { id: teamId } = await enterTeam(server, competitionId, [dana]);
    const { id: otherTeamId } = await enterTeam(server, competitionId, [sam]);
    await server.run(organizer.id, rosterCommands.pairPlayers, {
      competitionId,
      teamId,
      otherTeamId,
    });

    const registration = await loadRegistration(server, competitionId, sam.id);
    expect(registration).toMatchObject({ teamId, status: 'confirmed', isActive: true });
  });
});

describe('a player', () => {
  it.each([
    'approveTeam',
    'declineTeam',
    'removeTeam',
    'removeMember',
    'pairPlayers',
    'moveTeam',
  ] as const)('cannot call %s', async (name) => {
    const { server, competitionId, teamId, dana } = await setUpApprovalRequest();
    const input = {
      competitionId,
      teamId,
      otherTeamId: teamId,
      playerId: dana.id,
      targetCompetitionId: competitionId,
    };
    const attempt = server.run(dana.id, rosterCommands[name], input);
    await expect(attempt).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('moveTeam', () => {
  async function setUpMove(targetSettings: Partial<DivisionSettings> = {}) {
    const server = createTestServer();
    const [organizer, player] = await Promise.all([server.createUser(), server.createUser()]);
    const { event, competition, divisions } = await createTournament(server, organizer.id, {
      divisions: [{ capacity: 2 }, { name: 'Advanced', capacity: 2, ...targetSettings }],
    });
    const sourceId = competition.id;
    const targetId = divisions[1]?.id ?? '';
    const { id: teamId } = await enterTeam(server, sourceId, [player]);
    const moveTeam = (targetCompetitionId = targetId) =>
      server.run(organizer.id, rosterCommands.moveTeam, {
        competitionId: sourceId,
        teamId,
        targetCompetitionId,
      });
    return { server, event, organizer, player, teamId, sourceId, targetId, moveTeam };
  }

  it('transfers the team, its registration and its spot', async () => {
    const { server, event, player, teamId, sourceId, targetId, moveTeam } = await setUpMove();
    await moveTeam();

    const team = await server.get(teamCollection.getKey(teamId));
    expect(team).toMatchObject({ divisionId: targetId, status: 'confirmed' });
    expect((await loadRegistration(server, sourceId, player.id)).status).toBe('withdrawn');
    expect((await loadRegistration(server, targetId, player.id)).status).toBe('confirmed');
    const { spotsTaken } = await server.get(getEventKey(event.id));
    expect(spotsTaken).toEqual({ [sourceId]: 0, [targetId]: 1 });
  });

  it('keeps the players’ access to the event', async () => {
    const { server, event, player, teamId, moveTeam } = await setUpMove();
    await moveTeam();
    const { grants } = await server.get(getMembershipKey(event.id, player.id));
    expect(grants).toEqual([`team:${teamId}`]);
  });

  it('sends each player one notice', async () => {
    const { server, player, moveTeam } = await setUpMove();
    await moveTeam();
    expect(await listNoticeTitles(server, player.id)).toEqual(['You were moved to Advanced']);
  });

  it('promotes the waitlist of the division that the team left', async () => {
    const { server, sourceId, moveTeam } = await setUpMove();
    const waitingPlayer = await server.createUser();
    await enterSingles(server, sourceId, [await server.createUser(), waitingPlayer]);
    await moveTeam();
    expect((await loadRegistration(server, sourceId, waitingPlayer.id)).status).toBe('confirmed');
  });

  it('leaves the team in place if the other division is full', async () => {
    const { server, player, sourceId, targetId, moveTeam } = await setUpMove();
    await enterSingles(server, targetId, await server.createUsers(2));
    await expect(moveTeam()).rejects.toThrow('Advanced is full.');
    expect((await loadRegistration(server, sourceId, player.id)).status).toBe('confirmed');
  });

  it('refuses a player who is already in the other division', async () => {
    const { server, player, targetId, moveTeam } = await setUpMove();
    await enterTeam(server, targetId, [player]);
    await expect(moveTeam()).rejects.toThrow('is already in Advanced');
  });

  it('refuses a division of another format', async () => {
    const { moveTeam } = await setUpMove({ teamFormat: 'doubles' });
    await expect(moveTeam()).rejects.toThrow('same format');
  });

  it('refuses a division of another tournament', async () => {
    const { server, organizer, moveTeam } = await setUpMove();
    const { competition } = await createTournament(server, organizer.id);
    await expect(moveTeam(competition.id)).rejects.toMatchObject({ code: 'failed-precondition' });
  });
});
