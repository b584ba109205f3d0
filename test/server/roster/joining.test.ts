import { describe, expect, it } from 'vitest';

import { DAY_MS } from '@/domain/core/durations';
import { getEventKey } from '@/domain/events/event';
import { rosterCommands } from '@/domain/roster/commands';
import { rosterCollection } from '@/domain/roster/roster';
import { teamCollection } from '@/domain/roster/team';
import { runAtomically } from '@/functions/core/runAtomically';
import { saveCompetition } from '@/functions/events/saveCompetition';
import { enterSingles, enterTeam, loadRegistration } from '@/test/fixtures/roster';

import { listNoticeTitles, setUpLeague } from './rosterSetup';

async function setUpWaitlist() {
  const league = await setUpLeague({ capacity: 2 });
  await enterSingles(league.server, league.competitionId, [league.dana, league.sam, league.lee]);
  return league;
}

describe('join', () => {
  it('writes the registration, the team and the event’s spot count', async () => {
    const { server, event, competitionId, dana } = await setUpLeague();
    const { teamId } = await server.run(dana.id, rosterCommands.join, { competitionId });

    const registration = await loadRegistration(server, competitionId, dana.id);
    expect(registration).toMatchObject({ teamId, status: 'confirmed', isActive: true });
    expect(await server.get(teamCollection.getKey(teamId))).toMatchObject({ name: 'Dana Reyes' });
    expect((await server.get(getEventKey(event.id))).spotsTaken).toEqual({ [competitionId]: 1 });
  });

  it('takes effect once for a repeated command id', async () => {
    const { server, competitionId, dana } = await setUpLeague();
    const sendJoin = () => server.run(dana.id, rosterCommands.join, { competitionId }, 'tap');
    const [firstOutput, secondOutput] = await Promise.all([sendJoin(), sendJoin()]);
    expect(secondOutput).toEqual(firstOutput);
  });

  it('hides an invite-only event from a player without its code', async () => {
    const { server, competitionId, dana } = await setUpLeague({ visibility: 'invite' });
    const attempt = server.run(dana.id, rosterCommands.join, { competitionId });
    await expect(attempt).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('leave', () => {
  it('keeps the team document but drops it from the roster', async () => {
    const { server, competitionId, dana } = await setUpLeague();
    const team = await enterTeam(server, competitionId, [dana]);
    await server.run(dana.id, rosterCommands.leave, { competitionId });

    expect((await server.get(rosterCollection.getKey(competitionId))).teams).toEqual([]);
    expect((await server.get(teamCollection.getKey(team.id))).status).toBe('withdrawn');
    const registration = await loadRegistration(server, competitionId, dana.id);
    expect(registration).toMatchObject({ status: 'withdrawn', isActive: false });
  });

  it('promotes and notifies the first waitlisted player', async () => {
    const { server, competitionId, dana, lee } = await setUpWaitlist();
    await server.run(dana.id, rosterCommands.leave, { competitionId });

    expect((await loadRegistration(server, competitionId, lee.id)).status).toBe('confirmed');
    expect(await listNoticeTitles(server, lee.id)).toEqual(['A spot opened up for you']);
  });
});

describe('a change of the competition', () => {
  it('promotes when the capacity is raised', async () => {
    const { server, event, competition, competitionId, lee } = await setUpWaitlist();
    await runAtomically(server, (unit) => saveCompetition(unit, { ...competition, capacity: 3 }));

    expect((await loadRegistration(server, competitionId, lee.id)).status).toBe('confirmed');
    expect((await server.get(getEventKey(event.id))).spotsTaken).toEqual({ [competitionId]: 3 });
  });

  it.each(['archived', 'cancelled'] as const)('freezes the entries once %s', async (status) => {
    const { server, competition, competitionId, dana } = await setUpWaitlist();
    await runAtomically(server, (unit) => saveCompetition(unit, { ...competition, status }));

    expect((await loadRegistration(server, competitionId, dana.id)).isActive).toBe(false);
    const attempt = server.run(dana.id, rosterCommands.leave, { competitionId });
    await expect(attempt).rejects.toMatchObject({ code: 'failed-precondition' });
  });
});

describe('the sweep of finished rosters', () => {
  it.each([
    { daysAfterEnd: 29, isActive: true },
    { daysAfterEnd: 32, isActive: false },
  ])('leaves isActive $isActive after $daysAfterEnd days', async ({ daysAfterEnd, isActive }) => {
    const { server, competition, competitionId, dana } = await setUpWaitlist();
    server.setNow(Date.parse(competition.endDate) + daysAfterEnd * DAY_MS);
    await server.runSweeps();
    expect(await loadRegistration(server, competitionId, dana.id)).toMatchObject({ isActive });
  });
});
