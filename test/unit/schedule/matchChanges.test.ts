import { describe, expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@/domain/core/durations';
import { listChangeNotices } from '@/domain/schedule/changeNotices';
import { findClash } from '@/domain/schedule/clashes';
import { substitutePlayer } from '@/domain/schedule/lineups';
import { diffMatches } from '@/domain/schedule/matchChanges';
import { listScheduleEntries } from '@/domain/schedule/playerSchedule';
import { applyReplacement } from '@/domain/schedule/publication';
import { buildLineup, buildMatch } from '@/test/fixtures/matchDocuments';
import { buildPlayer } from '@/test/fixtures/rosterDocuments';

const match = buildMatch();

function delayMatch(original, delayMs: number) {
  return { ...original, scheduledAt: original.scheduledAt + delayMs };
}

function getBodiesByPlayerId(previousMatches, matches) {
  const notices = listChangeNotices(diffMatches(previousMatches, matches));
  return Object.fromEntries(notices.map(({ playerId, body }) => [playerId, body]));
}

describe('findClash', () => {
  const lineups = { A: buildLineup('Soft Hands', ['c1']), B: buildLineup('Paddle Pals', ['d1']) };
  const otherMatch = buildMatch({ id: 'other', lineups });

  test('names the match that has the court', () => {
    expect(findClash(delayMatch(otherMatch, 29 * MINUTE_MS), [match])).toEqual({
      field: 'court',
      message: 'Court 1 is taken by Lob City vs Net Gains on Mon, Mar 8, 6:00 PM.',
    });
  });

  test('names a player who is on another court', () => {
    expect(findClash({ ...match, id: 'other', court: 2 }, [match])).toEqual({
      field: 'time',
      message: 'Player a1 already plays in Lob City vs Net Gains on Mon, Mar 8, 6:00 PM.',
    });
  });

  test('allows back-to-back matches', () => {
    expect(findClash(delayMatch(otherMatch, 30 * MINUTE_MS), [match])).toBeNull();
  });

  test('treats the court of a forfeit as free', () => {
    expect(findClash(otherMatch, [{ ...match, status: 'forfeit' }])).toBeNull();
  });
});

describe('change notices', () => {
  test('are not sent for a draft', () => {
    const draft = { ...match, published: false };
    expect(getBodiesByPlayerId([draft], [{ ...draft, court: 2 }])).toEqual({});
  });

  test('merge a player’s moved matches into one', () => {
    const matches = [match, delayMatch({ ...match, id: 'second' }, 30 * MINUTE_MS)];
    const bodies = getBodiesByPlayerId(
      matches,
      matches.map((each) => delayMatch(each, DAY_MS)),
    );
    expect(bodies.a1).toBe('Your 2 matches now start Tue, Mar 9, 6:00 PM on Court 1.');
  });

  test('about a substitute go to that side only', () => {
    const substitutedMatch = substitutePlayer(match, 'a1', buildPlayer('sub'));
    expect(getBodiesByPlayerId([match], [substitutedMatch])).toEqual({
      a1: expect.stringContaining('You no longer play in'),
      a2: expect.stringContaining('Your partner has changed'),
      sub: expect.stringContaining('You’re in'),
    });
  });
});

test('publication drops a draft whose published counterpart has just started', () => {
  const draft = { ...match, id: 'draft', published: false, court: 3 };
  const changes = applyReplacement({ draft, superseded: { ...match, status: 'live' } });
  expect(changes).toEqual([{ before: draft, after: null }]);
});

test('a player’s schedule lists only their own byes, from today on', () => {
  const { eventId, timeZone, scheduledAt } = match;
  const byes = [
    { teamId: 'team-a', round: 1, scheduledAt: scheduledAt - DAY_MS },
    { teamId: 'team-b', round: 2, scheduledAt },
    { teamId: 'team-a', round: 3, scheduledAt: scheduledAt + DAY_MS },
  ];
  const entries = listScheduleEntries(
    {
      matches: [match],
      byeLists: [{ eventId, timeZone, byes }],
      teamIds: ['team-a'],
      absences: [],
    },
    scheduledAt,
  );
  expect(entries).toMatchObject([{ type: 'match' }, { type: 'bye', round: 3 }]);
});
