import fc from 'fast-check';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '@/domain/core/durations';
import { createChallenge, listAwaitedTeamIds, markAccepted } from '@/domain/ladder/challenge';
import { getDueAction } from '@/domain/ladder/deadlines';
import { findChallengeRefusal, issueChallenge } from '@/domain/ladder/eligibility';
import {
  createEmptyLadder,
  upsertChallenge,
  syncLadderWithRoster,
  type LadderContext,
} from '@/domain/ladder/ladder';
import { recordLadderResult, reviseLadderResult } from '@/domain/ladder/ladderResults';
import { withdrawTeam } from '@/domain/roster/departures';
import { buildLeagueScope } from '@/test/fixtures/eventDocuments';
import { buildPlayer, buildRoster } from '@/test/fixtures/rosterDocuments';

const TEAM_COUNT = 8;

function buildContext(): LadderContext {
  const scope = buildLeagueScope({ format: 'ladder' });
  const context = { ...scope, now: scope.competition.startsAt };
  const roster = buildRoster(
    context,
    range(TEAM_COUNT).map((index) => ({ id: `t${index}`, members: [buildPlayer(`p${index}`)] })),
  );
  const ladder = syncLadderWithRoster(createEmptyLadder(scope.competition), roster);
  return { ...context, roster, ladder };
}

const CONTEXT = buildContext();
const { now: NOW } = CONTEXT;
const { teams: TEAMS } = CONTEXT.roster;

const PENDING = createChallenge({ id: 'challenge', sideA: 't1', sideB: 't0' }, NOW);
const ACCEPTED = markAccepted(PENDING, NOW);
const PROPOSAL = { side: 'A', scheduledAt: NOW + DAY_MS, court: 1, proposedAt: NOW } as const;

describe('who can be challenged', () => {
  test('exactly the three rungs above', () => {
    const defenders = TEAMS.filter((team) => !findChallengeRefusal(CONTEXT, TEAMS[5], team));
    expect(defenders.map(({ id }) => id)).toEqual(['t2', 't3', 't4']);
  });

  test('nobody before the season starts', () => {
    const refusal = findChallengeRefusal({ ...CONTEXT, now: NOW - 1 }, TEAMS[1], TEAMS[0]);
    expect(refusal).toBe('Challenges open on Mon, Mar 8.');
  });

  test('not a team that has not paid', () => {
    const defender = { ...TEAMS[0], status: 'awaiting_payment' as const };
    expect(findChallengeRefusal(CONTEXT, TEAMS[1], defender)).toBe('p0 isn’t confirmed yet.');
  });

  test('a guest, whose challenge needs no answer', () => {
    const defender = { ...TEAMS[0], memberIds: ['guest-1'] };
    expect(issueChallenge(CONTEXT, 'challenge', TEAMS[1], defender).isAccepted).toBe(true);
  });
});

test.each([
  ['an unanswered challenge', PENDING, ['t0']],
  ['an accepted challenge', ACCEPTED, ['t1', 't0']],
  ['the challenger’s proposal', { ...ACCEPTED, proposal: PROPOSAL }, ['t0']],
  ['an agreed match', { ...ACCEPTED, hasMatch: true }, []],
])('%s awaits the right teams', (_name, challenge, expectedTeamIds) => {
  expect(listAwaitedTeamIds(challenge)).toEqual(expectedTeamIds);
});

describe('at the deadline to play', () => {
  const { deadline } = ACCEPTED;

  test('a challenge with no proposal expires', () => {
    expect(getDueAction(ACCEPTED, null, deadline)).toEqual({ type: 'expire' });
  });

  test('a last-minute proposal does not win by forfeit', () => {
    const proposal = { ...PROPOSAL, proposedAt: deadline - HOUR_MS };
    expect(getDueAction({ ...ACCEPTED, proposal }, null, deadline)).toEqual({ type: 'expire' });
  });

  test('a match that was just due has a day for its score', () => {
    const match = { status: 'scheduled', scheduledAt: deadline - HOUR_MS } as const;
    expect(getDueAction(ACCEPTED, match, deadline)).toEqual({
      type: 'defer',
      dueAt: match.scheduledAt + DAY_MS,
    });
  });

  test.each(['live', 'submitted', 'disputed'] as const)('a %s match stays open', (status) => {
    expect(getDueAction(ACCEPTED, { status, scheduledAt: NOW }, deadline).type).toBe('defer');
  });
});

test('in any history, each open challenge has two teams on the ladder that are in no other', () => {
  const action = fc.record({
    type: fc.constantFrom('challenge', 'challenge', 'challenge', 'settle', 'clear', 'leave'),
    first: fc.nat(),
    second: fc.nat(),
  });
  const pickItem = <Item>(items: readonly Item[], seed: number) => items[seed % items.length];

  fc.assert(
    fc.property(fc.array(action, { maxLength: 60, size: 'max' }), (actions) => {
      let { ladder, roster } = CONTEXT;
      const settledChallenges: typeof ladder.challenges = [];
      for (const [index, { type, first, second }] of actions.entries()) {
        const context = { ...CONTEXT, ladder, roster };
        const [team, otherTeam] = [pickItem(roster.teams, first), pickItem(roster.teams, second)];
        if (type === 'challenge' && !findChallengeRefusal(context, team, otherTeam)) {
          ladder = upsertChallenge(ladder, issueChallenge(context, `c${index}`, team, otherTeam));
        } else if (type === 'settle' && ladder.challenges.length > 0) {
          const challenge = pickItem(ladder.challenges, first);
          const winnerSide = pickItem(['A', 'B'] as const, second);
          ladder = recordLadderResult(ladder, { ...challenge, status: 'final', winnerSide });
          settledChallenges.push(challenge);
        } else if (type === 'clear' && settledChallenges.length > 0) {
          const [challenge] = settledChallenges.splice(first % settledChallenges.length, 1);
          const match = { ...challenge, status: 'scheduled', winnerSide: null } as const;
          ladder = reviseLadderResult(ladder, match, NOW);
        } else if (type === 'leave' && roster.teams.length > 4) {
          roster = withdrawTeam(roster, team.id);
          ladder = syncLadderWithRoster(ladder, roster);
        }

        const engagedIds = ladder.challenges.flatMap(({ sideA, sideB }) => [sideA, sideB]);
        expect(engagedIds).toEqual(uniq(engagedIds));
        expect(ladder.rungs.teamIds).toEqual(expect.arrayContaining(engagedIds));
      }
    }),
  );
});
