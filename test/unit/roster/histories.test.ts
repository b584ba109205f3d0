import fc from 'fast-check';
import range from 'lodash/range';
import { describe, expect, it } from 'vitest';

import { CommandError } from '@/domain/core/CommandError';
import { HOUR_MS } from '@/domain/core/durations';
import { approveEntry, declineEntry } from '@/domain/roster/approvals';
import { withdrawPartnerlessTeams, withdrawTeam } from '@/domain/roster/departures';
import { requiresApproval } from '@/domain/roster/eligibility';
import { markTeamPaid } from '@/domain/roster/holds';
import { pairTeams, removeInvite } from '@/domain/roster/partners';
import { countSpotsTaken, findTeam, getWaitlist, type Roster } from '@/domain/roster/roster';
import type { RosterContext } from '@/domain/roster/rosterUpdate';
import { settleRoster } from '@/domain/roster/settleRoster';
import { countVacancies, holdsSpot, isComplete, isPlaced } from '@/domain/roster/team';

import { RosterDriver } from './RosterDriver';

const PLAYER_IDS = range(12).map((index) => `p${index}`);

type Operation = (driver: RosterDriver, playerId: string, otherId: string) => void;

const OPERATIONS = {
  enterFixed: (driver, playerId) => driver.enterPlayer(playerId),
  enterRotating: (driver, playerId) => driver.enterPlayer(playerId, 'rotating'),
  enterPair: (driver, playerId, otherId) => driver.enterPair(playerId, otherId),
  addPartner: (driver, playerId, otherId) => driver.addPartner(playerId, otherId),
  sendInvite: (driver, playerId, otherId) => driver.sendInvite(playerId, otherId),
  acceptInvite: (driver, playerId, otherId) =>
    driver.acceptInvite(playerId, driver.getTeam(playerId).inviteeIds[0] ?? otherId),
  removeInvite: (driver, playerId, otherId) =>
    driver.changeTeam(playerId, (roster, teamId) => removeInvite(roster, teamId, otherId)),
  removePlayer: (driver, playerId) => driver.removePlayer(playerId),
  withdrawTeam: (driver, playerId) => driver.changeTeam(playerId, withdrawTeam),
  approveEntry: (driver, playerId) => driver.changeTeam(playerId, approveEntry),
  declineEntry: (driver, playerId) => driver.changeTeam(playerId, declineEntry),
  markPaid: (driver, playerId) => driver.changeTeam(playerId, markTeamPaid),
  pairTeams: (driver, playerId, otherId) =>
    driver.changeTeam(playerId, (roster, id) => pairTeams(roster, id, driver.getTeam(otherId).id)),
  setCapacity: (driver, playerId) =>
    driver.editCompetition({ capacity: 2 + (PLAYER_IDS.indexOf(playerId) % 2) }),
  runSweep(driver) {
    driver.advanceTime(30 * HOUR_MS);
    driver.applyChange((roster, { now }) => withdrawPartnerlessTeams(roster, now));
  },
} satisfies Record<string, Operation>;

type OperationName = keyof typeof OPERATIONS;

interface Transition {
  operationName: OperationName;
  before: Roster;
  after: Roster;
  context: RosterContext;
}

const settingsArbitrary = fc.record({
  teamFormat: fc.constantFrom('singles', 'doubles', 'doubles'),
  feeCents: fc.constantFrom(0, 4000),
  requiresApproval: fc.constantFrom(false, false, true),
});

const historyArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom(...(Object.keys(OPERATIONS) as OperationName[])),
    fc.constantFrom(...PLAYER_IDS),
    fc.constantFrom(...PLAYER_IDS),
  ),
  { minLength: 80, maxLength: 160 },
);

/** Checks each accepted step of random histories. Refusals are skipped. */
function checkEveryTransition(checkTransition: (transition: Transition) => void): void {
  fc.assert(
    fc.property(settingsArbitrary, historyArbitrary, (settings, history) => {
      const driver = new RosterDriver({ ...settings, capacity: 2, skillMax: 4 }, { p0: 5, p1: 5 });
      for (const [operationName, playerId, otherId] of history) {
        const before = driver.roster;
        try {
          OPERATIONS[operationName](driver, playerId, otherId);
        } catch (error) {
          if (error instanceof CommandError) continue;
          throw error;
        }
        checkTransition({ operationName, before, after: driver.roster, context: driver.context });
      }
    }),
  );
}

function getPromotableIds(roster: Roster, { competition }: RosterContext): string[] {
  return getWaitlist(roster)
    .filter((team) => isComplete(team, competition.teamFormat))
    .map(({ id }) => id);
}

describe('in any history', () => {
  it('nobody is on two teams', () => {
    checkEveryTransition(({ after }) => {
      const memberIds = after.teams.flatMap((team) => team.memberIds);
      expect(new Set(memberIds).size).toBe(memberIds.length);
    });
  });

  it('no team is empty or over its size', () => {
    checkEveryTransition(({ after, context: { competition } }) => {
      const invalidTeams = after.teams.filter(
        (team) => team.members.length === 0 || countVacancies(team, competition.teamFormat) < 0,
      );
      expect(invalidTeams).toEqual([]);
    });
  });

  it('no spot is given beyond the capacity', () => {
    checkEveryTransition(({ before, after, context }) => {
      const limit = Math.max(context.competition.capacity, countSpotsTaken(before));
      expect(countSpotsTaken(after)).toBeLessThanOrEqual(limit);
    });
  });

  it('no complete team waits while a spot is free', () => {
    checkEveryTransition(({ after, context }) => {
      const freeSpotCount = context.competition.capacity - countSpotsTaken(after);
      expect(Math.min(freeSpotCount, getPromotableIds(after, context).length)).toBeLessThan(1);
    });
  });

  it('no team overtakes a complete team on the waitlist', () => {
    checkEveryTransition(({ before, after, context }) => {
      const previousIds = getWaitlist(before).map(({ id }) => id);
      const getPreviousIndex = (id: string) =>
        previousIds.includes(id) ? previousIds.indexOf(id) : previousIds.length;
      const promotedIndexes = after.teams
        .filter(holdsSpot)
        .filter(({ id }) => !holdsSpot(findTeam(before, id) ?? { status: 'forming' }))
        .map(({ id }) => getPreviousIndex(id));
      const indexes = [
        Math.max(0, ...promotedIndexes),
        ...getPromotableIds(after, context).map(getPreviousIndex),
      ];
      expect(indexes).toEqual([...indexes].sort((left, right) => left - right));
    });
  });

  it('only an organizer places a player who needs approval', () => {
    checkEveryTransition(({ operationName, before, after, context }) => {
      if (operationName === 'approveEntry' || operationName === 'pairTeams') return;
      const getApprovedIds = ({ teams }: Roster) =>
        teams
          .filter(isPlaced)
          .flatMap(({ members }) => members.filter((member) => requiresApproval(member, context)))
          .map(({ id }) => id);
      expect(getApprovedIds(before)).toEqual(expect.arrayContaining(getApprovedIds(after)));
    });
  });

  it('a team has a payment deadline exactly while it awaits payment', () => {
    checkEveryTransition(({ after: { teams } }) => {
      expect(teams.map(({ holdExpiresAt }) => holdExpiresAt !== null)).toEqual(
        teams.map(({ status }) => status === 'awaiting_payment'),
      );
    });
  });

  it('settling again changes nothing', () => {
    checkEveryTransition(({ after, context }) => {
      expect(settleRoster(after, context)).toEqual(after);
    });
  });
});
