import { describe, expect, it } from 'vitest';

import { DAY_MS } from '@/domain/core/durations';
import { createBalance } from '@/domain/payments/teamBalance';
import { getParticipation } from '@/domain/roster/participation';
import { buildPlayer } from '@/test/fixtures/rosterDocuments';
import { describeLeaving } from '@/utils/roster/describeConsequences';
import { getMainStep } from '@/utils/roster/nextStep';

import { RosterDriver } from './RosterDriver';

function getStepTexts(driver: RosterDriver, viewerId: string): string[] {
  const { title, label } = getMainStep([driver.getParticipation(viewerId)]);
  return [title, label];
}

describe('the main action of a singles league', () => {
  it.each([
    ['a', 'You’re in', 'See matches'],
    ['e', '3rd on the waitlist', 'See waitlist'],
    ['expert', 'Waiting for approval', 'Who’s in'],
    ['newcomer', 'Full', 'Join waitlist'],
    ['otherExpert', 'Full', 'Ask to join'],
    ['organizer', 'You run this', 'Manage'],
  ])('for %s is "%s: %s"', (viewerId, ...expectedTexts) => {
    const driver = new RosterDriver({ capacity: 2, skillMax: 4 }, { expert: 5, otherExpert: 5 });
    driver.enterPlayers('a', 'b', 'c', 'd', 'e', 'expert');
    expect(getStepTexts(driver, viewerId)).toEqual(expectedTexts);
  });

  it('offers a free spot', () => {
    expect(getStepTexts(new RosterDriver(), 'a')).toEqual(['16 spots left', 'Join league']);
  });

  it('asks an organizer who plays for their fee before offering Manage', () => {
    const driver = new RosterDriver({ feeCents: 4000 });
    driver.enterPlayer('organizer');
    expect(getStepTexts(driver, 'organizer')).toEqual(['Your spot is held', 'Pay']);
  });

  it('offers no entry after the closing date', () => {
    const driver = new RosterDriver({ closingDate: '2027-03-01' });
    driver.advanceTime(DAY_MS);
    expect(getStepTexts(driver, 'a')).toEqual(['Registration closed', 'Who’s in']);
  });

  it('asks for no fee once the league is cancelled', () => {
    const driver = new RosterDriver({ feeCents: 4000 });
    driver.enterPlayer('a');
    driver.editCompetition({ status: 'cancelled' });
    expect(getStepTexts(driver, 'a')).toEqual(['Cancelled', 'Find another']);
  });
});

describe('the main action of a doubles league', () => {
  it.each([
    ['inviter', 'Waiting for invitee', 'Your team'],
    ['invitee', 'You’re invited', 'See invite'],
    ['single', 'Waiting for a partner', 'Find a partner'],
    ['abandoned', 'You need a partner', 'Find a partner'],
  ])('for %s is "%s: %s"', (viewerId, ...expectedTexts) => {
    const driver = new RosterDriver({ teamFormat: 'doubles' });
    driver.enterPlayers('inviter', 'single');
    driver.sendInvite('inviter', 'invitee');
    driver.enterPair('abandoned', 'leaver');
    driver.removePlayer('leaver');
    expect(getStepTexts(driver, viewerId)).toEqual(expectedTexts);
  });

  it('offers the rest of a partly paid fee', () => {
    const driver = new RosterDriver({ teamFormat: 'doubles', feeCents: 4000 });
    driver.enterPair('a', 'b');
    const participation = getParticipation(driver.context, driver.roster, buildPlayer('a'), [
      { teamId: driver.getTeam('a').id, paymentStatus: 'partial' },
    ]);
    expect(getMainStep([participation]).label).toBe('Pay the rest');
  });
});

describe('the main action of a player with two entries', () => {
  it('follows the one that has not finished', () => {
    const driver = new RosterDriver();
    driver.enterPlayer('a');
    const running = driver.getParticipation('a');
    const finished = { ...running, competition: { ...running.competition, status: 'finished' } };
    expect(getMainStep([finished, running]).title).toBe('You’re in');
  });
});

describe('the confirmation before leaving a paid team', () => {
  it('states what happens to the partner and to the fee', () => {
    const driver = new RosterDriver({ teamFormat: 'doubles', feeCents: 4000 });
    driver.enterPair('a', 'b');
    const team = driver.getTeam('a');
    expect(describeLeaving(driver.getParticipation('a'), team, createBalance(team))).toBe(
      'b keeps the spot for 48 hours to find another partner. You haven’t been charged.',
    );
  });
});
