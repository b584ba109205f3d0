import { expect, test } from 'vitest';

import type { Match } from '@/domain/matches/match';
import { getMatchActions, type MatchAction, type MatchViewer } from '@/domain/results/matchActions';
import { applyDispute, applySubmission } from '@/domain/results/playerActions';
import { buildGames, buildMatch } from '@/test/fixtures/matchDocuments';

const scheduled = buildMatch();
const submitted = applySubmission(
  scheduled,
  { games: buildGames([11, 7]), concession: null },
  { actorId: 'a1', now: 0, autoConfirmDelayMs: 1 },
);
const disputed = applyDispute(submitted, null, { actorId: 'b1', now: 0, note: '' });
const final = buildMatch({ status: 'final' });

function listActions(match: Match, overrides: Partial<MatchViewer>): MatchAction[] {
  const viewer = { userId: 'other', canOrganize: false, hasQueuedResult: false, ...overrides };
  const { primary, secondary } = getMatchActions(match, viewer);
  return [...primary, ...secondary];
}

test.each<[string, Match, Partial<MatchViewer>, MatchAction[]]>([
  ['a spectator', scheduled, {}, []],
  [
    'a player before play',
    scheduled,
    { userId: 'a1' },
    ['submit', 'keep_score', 'report_concession'],
  ],
  [
    'a player after the winning point',
    buildMatch({ status: 'live', bestOf: 1, gameScores: buildGames([11, 7]) }),
    { userId: 'a1' },
    ['keep_score', 'submit_live_score', 'report_concession'],
  ],
  [
    'a player after game 1 of a best of three',
    buildMatch({ status: 'live', bestOf: 3, gameScores: buildGames([11, 7]) }),
    { userId: 'a1' },
    ['submit', 'keep_score', 'report_concession'],
  ],
  [
    'a player with a queued result',
    scheduled,
    { userId: 'a1', hasQueuedResult: true },
    ['resubmit'],
  ],
  ['the submitter’s partner', submitted, { userId: 'a2' }, ['resubmit']],
  ['an opponent of the submitter', submitted, { userId: 'b2' }, ['dispute', 'confirm']],
  ['a player after a dispute', disputed, { userId: 'b2' }, []],
  ['a player after the final', final, { userId: 'a1' }, []],
  ['a player in a cancelled match', buildMatch({ isCancelled: true }), { userId: 'a1' }, []],
  ['an organizer after the final', final, { canOrganize: true }, ['correct', 'void']],
  ['an organizer with a draft', buildMatch({ published: false }), { canOrganize: true }, []],
  [
    'an organizer who submitted as a player',
    submitted,
    { userId: 'a1', canOrganize: true },
    ['resubmit', 'set_final', 'void'],
  ],
])('the actions of %s', (_, match, viewer, expected) => {
  expect(listActions(match, viewer)).toEqual(expected);
});
