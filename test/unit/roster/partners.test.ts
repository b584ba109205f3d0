import { describe, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS } from '@/domain/core/durations';
import type { LeagueSettings } from '@/domain/events/leagueSettings';
import { approveEntry, declineEntry } from '@/domain/roster/approvals';
import { withdrawPartnerlessTeams, withdrawTeam } from '@/domain/roster/departures';
import { editOwnTeam } from '@/domain/roster/entries';
import { pairTeams } from '@/domain/roster/partners';
import { countSpotsTaken } from '@/domain/roster/roster';

import { RosterDriver } from './RosterDriver';

function createDoubles(settings: Partial<LeagueSettings> = {}): RosterDriver {
  return new RosterDriver({ teamFormat: 'doubles', skillMax: 4, ...settings }, { expert: 5 });
}

/** Returns a league in which `a` holds a spot that their partner has just left. */
function createAbandonedTeam(settings: Partial<LeagueSettings> = {}): RosterDriver {
  const driver = createDoubles(settings);
  driver.enterPair('a', 'leaver');
  driver.removePlayer('leaver');
  return driver;
}

function runPartnerSweep(driver: RosterDriver): void {
  driver.applyChange((roster, { now }) => withdrawPartnerlessTeams(roster, now));
}

describe('invites', () => {
  it('use no capacity until one is accepted', () => {
    const driver = createDoubles();
    driver.enterPlayer('a');
    driver.sendInvite('a', 'b');
    expect(countSpotsTaken(driver.roster)).toBe(0);
    driver.acceptInvite('a', 'b');
    expect(driver.getTeam('b')).toMatchObject({ status: 'confirmed', name: 'a & b' });
  });

  it('close when the team is full', () => {
    const driver = createDoubles();
    driver.enterPlayer('a');
    driver.sendInvite('a', 'b');
    driver.addPartner('a', 'c');
    expect(() => driver.acceptInvite('a', 'b')).toThrow('no longer open');
  });

  it('close when the invitee joins another team', () => {
    const driver = createDoubles();
    driver.enterPlayer('a');
    driver.sendInvite('a', 'b');
    driver.enterPair('c', 'b');
    expect(driver.getTeam('a').inviteeIds).toEqual([]);
  });

  it.each([
    ['oneself', 'a', 'isn’t on your team yet'],
    ['a player with a partner', 'c', 'c already has a team.'],
    ['a player twice', 'b', 'already invited b'],
  ])('cannot be sent to %s', (_, inviteeId, expectedMessage) => {
    const driver = createDoubles();
    driver.enterPlayer('a');
    driver.sendInvite('a', 'b');
    driver.enterPair('c', 'd');
    expect(() => driver.sendInvite('a', inviteeId)).toThrow(expectedMessage);
  });

  it('cannot complete a new team after registration closes', () => {
    const driver = createDoubles({ closingDate: '2027-03-01' });
    driver.enterPlayer('a');
    driver.sendInvite('a', 'b');
    driver.advanceTime(DAY_MS);
    expect(() => driver.acceptInvite('a', 'b')).toThrow('Registration has closed.');
  });

  it('replace the invitee’s own search for a partner', () => {
    const driver = createDoubles();
    driver.enterPlayers('a', 'b');
    driver.addPartner('a', 'b');
    expect(driver.roster.teams.map(({ memberIds }) => memberIds)).toEqual([['a', 'b']]);
  });
});

describe('a rotating team', () => {
  function createPool(...partnerIds: string[]): RosterDriver {
    const driver = createDoubles();
    driver.enterPlayer('a', 'rotating');
    for (const partnerId of partnerIds) driver.addPartner('a', partnerId);
    return driver;
  }

  it('holds at most six players', () => {
    const driver = createPool('b', 'c', 'd', 'e', 'f');
    expect(() => driver.sendInvite('a', 'g')).toThrow('Your team is full.');
  });

  it('has no partner deadline while two players remain', () => {
    const driver = createPool('b', 'c');
    driver.removePlayer('a');
    expect(driver.getTeam('b')).toMatchObject({ name: 'b & c', partnerDueAt: null });
  });

  it('cannot become fixed with three players', () => {
    const { roster, context } = createPool('b', 'c');
    expect(() => editOwnTeam(roster, context, 'a', { name: '', mode: 'fixed' })).toThrow(
      'only two players',
    );
  });
});

describe('after a partner leaves', () => {
  it('the other player keeps the spot until 48 hours have passed', () => {
    const driver = createAbandonedTeam();
    driver.advanceTime(48 * HOUR_MS - 1);
    runPartnerSweep(driver);
    expect(driver.getStatuses('a')).toEqual(['confirmed']);
    driver.advanceTime(1);
    runPartnerSweep(driver);
    expect(driver.getStatuses('a')).toEqual([null]);
  });

  it('a replacement can join after registration closes', () => {
    const driver = createAbandonedTeam({ closingDate: '2027-03-01' });
    driver.advanceTime(DAY_MS);
    driver.addPartner('a', 'b');
    expect(driver.getTeam('b')).toMatchObject({ status: 'confirmed', partnerDueAt: null });
  });

  it('accepting a newcomer’s invite keeps the spot', () => {
    const driver = createAbandonedTeam();
    const expectedTeamId = driver.getTeam('a').id;
    driver.enterPair('b', 'a');
    expect(driver.roster.teams).toMatchObject([{ id: expectedTeamId, memberIds: ['a', 'b'] }]);
  });

  it('a replacement outside the skill range joins only on approval', () => {
    const driver = createAbandonedTeam();
    driver.addPartner('a', 'expert');
    expect(driver.getTeam('a')).toMatchObject({ memberIds: ['a'], applicantIds: ['expert'] });
    driver.changeTeam('a', approveEntry);
    expect(driver.getTeam('a')).toMatchObject({ memberIds: ['a', 'expert'], applicantIds: [] });
  });

  it('a declined replacement restarts the 48 hours', () => {
    const driver = createAbandonedTeam();
    driver.addPartner('a', 'expert');
    driver.advanceTime(3 * DAY_MS);
    runPartnerSweep(driver);
    driver.changeTeam('a', declineEntry);
    expect(driver.getTeam('a').partnerDueAt).toBe(driver.context.now + 48 * HOUR_MS);
  });

  it('a waitlisted player is passed over until they have a partner', () => {
    const driver = createDoubles({ capacity: 2 });
    for (const playerId of ['a', 'b', 'c', 'd']) driver.enterPair(playerId, `${playerId}2`);
    driver.removePlayer('c2');
    driver.changeTeam('a', withdrawTeam);
    expect(driver.getStatuses('c', 'd')).toEqual(['waitlist', 'confirmed']);
  });
});

describe('pairing by an organizer', () => {
  function pairPlayers(driver: RosterDriver, playerId: string, otherPlayerId: string): void {
    const otherTeamId = driver.getTeam(otherPlayerId).id;
    driver.changeTeam(playerId, (roster, teamId) => pairTeams(roster, teamId, otherTeamId));
  }

  it('counts as approval', () => {
    const driver = createDoubles({ requiresApproval: true });
    driver.enterPlayers('a', 'b');
    pairPlayers(driver, 'a', 'b');
    expect(driver.roster.teams).toMatchObject([{ status: 'confirmed', memberIds: ['a', 'b'] }]);
  });

  it('keeps the team that holds a spot', () => {
    const driver = createAbandonedTeam();
    const expectedTeamId = driver.getTeam('a').id;
    driver.enterPlayer('b');
    pairPlayers(driver, 'b', 'a');
    expect(driver.getTeam('b').id).toBe(expectedTeamId);
  });

  it('refuses a player who has a partner', () => {
    const driver = createDoubles();
    driver.enterPair('a', 'b');
    driver.enterPlayer('c');
    expect(() => pairPlayers(driver, 'a', 'c')).toThrow('both need a partner');
  });
});
