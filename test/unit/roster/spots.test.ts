import range from 'lodash/range';
import { describe, expect, it } from 'vitest';

import { HOUR_MS } from '@/domain/core/durations';
import { LIMITS } from '@/domain/core/limits';
import { addTeam, MAX_ROSTER_PLAYER_COUNT, MAX_ROSTER_TEAM_COUNT } from '@/domain/roster/addTeam';
import { approveEntry, declineEntry } from '@/domain/roster/approvals';
import { markTeamPaid } from '@/domain/roster/holds';
import { countSpotsTaken, getWaitlist } from '@/domain/roster/roster';
import { buildPlayer, buildRoster } from '@/test/fixtures/rosterDocuments';

import { RosterDriver } from './RosterDriver';

describe('capacity', () => {
  it('waitlists entries once every spot is taken', () => {
    const driver = new RosterDriver({ capacity: 2 });
    driver.enterPlayers('a', 'b', 'c');
    expect(driver.getStatuses('a', 'b', 'c')).toEqual(['confirmed', 'confirmed', 'waitlist']);
  });

  it('promotes only the first waitlisted entry after a withdrawal', () => {
    const driver = new RosterDriver({ capacity: 2 });
    driver.enterPlayers('a', 'b', 'c', 'd');
    driver.removePlayer('a');
    expect(driver.getStatuses('c', 'd')).toEqual(['confirmed', 'waitlist']);
  });

  it('promotes as many entries as a raised capacity allows', () => {
    const driver = new RosterDriver({ capacity: 2 });
    driver.enterPlayers('a', 'b', 'c', 'd', 'e');
    driver.editCompetition({ capacity: 4 });
    expect(driver.getStatuses('c', 'd', 'e')).toEqual(['confirmed', 'confirmed', 'waitlist']);
  });

  it('puts a player who rejoins at the end of the waitlist', () => {
    const driver = new RosterDriver({ capacity: 2 });
    driver.enterPlayers('a', 'b', 'c', 'd');
    driver.removePlayer('c');
    driver.enterPlayer('c');
    expect(getWaitlist(driver.roster).map(({ name }) => name)).toEqual(['d', 'c']);
  });

  it('refuses a second entry by the same player', () => {
    const driver = new RosterDriver();
    driver.enterPlayer('a');
    expect(() => driver.enterPlayer('a')).toThrow('already registered');
  });

  it('refuses an entry from the closing time on', () => {
    const driver = new RosterDriver();
    driver.advanceTime(driver.context.competition.registrationClosesAt - driver.context.now);
    expect(() => driver.enterPlayer('a')).toThrow('Registration has closed.');
  });
});

describe('a paid competition', () => {
  it('holds a new spot for 48 hours', () => {
    const driver = new RosterDriver({ feeCents: 4000 });
    driver.enterPlayer('a');
    expect(driver.getTeam('a')).toMatchObject({
      status: 'awaiting_payment',
      holdExpiresAt: driver.context.now + 48 * HOUR_MS,
    });
  });

  it('ends a hold at the start of play', () => {
    const driver = new RosterDriver({ feeCents: 4000 });
    const { startsAt } = driver.context.competition;
    driver.advanceTime(startsAt - HOUR_MS - driver.context.now);
    driver.enterPlayer('a');
    expect(driver.getTeam('a').holdExpiresAt).toBe(startsAt);
  });

  it('starts the hold of a waitlisted entry at its promotion', () => {
    const driver = new RosterDriver({ feeCents: 4000, capacity: 2 });
    driver.enterPlayers('a', 'b', 'c');
    driver.advanceTime(10 * HOUR_MS);
    driver.removePlayer('a');
    expect(driver.getTeam('c').holdExpiresAt).toBe(driver.context.now + 48 * HOUR_MS);
  });

  it('confirms a paid entry only if it holds a spot', () => {
    const driver = new RosterDriver({ feeCents: 4000, capacity: 2 });
    driver.enterPlayers('a', 'b', 'c');
    driver.changeTeam('a', markTeamPaid);
    driver.changeTeam('c', markTeamPaid);
    expect(driver.getStatuses('a', 'c')).toEqual(['confirmed', 'waitlist']);
  });

  it('keeps the fee that applied at registration', () => {
    const driver = new RosterDriver({ feeCents: 4000 });
    driver.enterPlayer('a');
    driver.editCompetition({ feeCents: 6000 });
    driver.enterPlayer('b');
    expect(driver.roster.teams.map(({ feeCents }) => feeCents)).toEqual([4000, 6000]);
  });
});

describe('approval', () => {
  it('uses no capacity while an entry waits', () => {
    const driver = new RosterDriver({ requiresApproval: true });
    driver.enterPlayer('a');
    expect(driver.getStatuses('a')).toEqual(['awaiting_approval']);
    expect(countSpotsTaken(driver.roster)).toBe(0);
  });

  it('is always needed for a rating outside the range', () => {
    const driver = new RosterDriver({ skillMin: 3, skillMax: 3.5 }, { low: 2.5, high: 4, edge: 3 });
    driver.enterPlayers('low', 'high', 'edge');
    const expected = ['awaiting_approval', 'awaiting_approval', 'confirmed'];
    expect(driver.getStatuses('low', 'high', 'edge')).toEqual(expected);
  });

  it('is not needed for an organizer', () => {
    const driver = new RosterDriver({ requiresApproval: true });
    driver.enterPlayer('organizer');
    expect(driver.getStatuses('organizer')).toEqual(['confirmed']);
  });

  it('assigns spots in the order of approval', () => {
    const driver = new RosterDriver({ requiresApproval: true, capacity: 2 });
    driver.enterPlayers('a', 'b', 'c');
    for (const playerId of ['c', 'b', 'a']) driver.changeTeam(playerId, approveEntry);
    expect(driver.getStatuses('a', 'b', 'c')).toEqual(['waitlist', 'confirmed', 'confirmed']);
  });

  it('withdraws a declined entry', () => {
    const driver = new RosterDriver({ requiresApproval: true });
    driver.enterPlayer('a');
    driver.changeTeam('a', declineEntry);
    expect(driver.roster.teams).toEqual([]);
  });

  it('refuses to decline an entry that is already in', () => {
    const driver = new RosterDriver();
    driver.enterPlayer('a');
    expect(() => driver.changeTeam('a', declineEntry)).toThrow('isn’t waiting for approval');
  });
});

describe('the largest roster', () => {
  const { context } = new RosterDriver({ teamFormat: 'doubles', feeCents: LIMITS.feeCents });
  const longestName = '語'.repeat(LIMITS.nameLength);
  const roster = buildRoster(
    context,
    range(MAX_ROSTER_TEAM_COUNT).map((teamIndex) => ({
      id: String(teamIndex).padStart(24, '0'),
      mode: 'rotating',
      members: range(MAX_ROSTER_PLAYER_COUNT / MAX_ROSTER_TEAM_COUNT).map((memberIndex) =>
        buildPlayer(`${teamIndex}-${memberIndex}`.padStart(28, '0'), {
          displayName: longestName,
          username: 'u'.repeat(20),
        }),
      ),
    })),
  );

  it('fits in a Firestore document', () => {
    expect(Buffer.byteLength(JSON.stringify(roster))).toBeLessThan(2 ** 20);
  });

  it('refuses one more entry', () => {
    const newTeam = { id: 'extra', members: [buildPlayer('extra')] };
    expect(() => addTeam(roster, context, newTeam)).toThrow('waitlist are both full');
  });
});
