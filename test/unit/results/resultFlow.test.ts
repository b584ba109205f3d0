import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { CommandError } from '@/domain/core/CommandError';
import { DAY_MS } from '@/domain/core/durations';
import { isSettled, type Match } from '@/domain/matches/match';
import {
  acceptSubmittedResult,
  applyLiveScore,
  recordFinalResult,
  voidMatchResult,
} from '@/domain/results/matchTransitions';
import { applyConfirmation, applyDispute, applySubmission } from '@/domain/results/playerActions';
import { getResultNotices } from '@/domain/results/resultNotices';
import { buildGames, buildMatch } from '@/test/fixtures/matchDocuments';

const NOW = 1000;
const BY_ORGANIZER = { actorId: 'organizer', now: NOW };

function buildResult(pointsB: number) {
  return { games: buildGames([11, pointsB]), concession: null };
}

function submitScore(match: Match, actorId: string, pointsB: number): Match {
  const action = { actorId, now: NOW, autoConfirmDelayMs: DAY_MS };
  return applySubmission(match, buildResult(pointsB), action);
}

function confirmFirstSubmission(match: Match, actorId: string): Match {
  return applyConfirmation(match, match.submissions[0]?.id ?? 'none', { actorId, now: NOW });
}

function disputeScore(match: Match, actorId: string): Match {
  return applyDispute(match, null, { actorId, now: NOW, note: '' });
}

function setConflict(match: Match, hasConflict: boolean): Match {
  return applyLiveScore(match, { games: buildGames([3, 2]), hasConflict });
}

const submitted = submitScore(buildMatch(), 'a1', 7);
const final = confirmFirstSubmission(submitted, 'b1');

describe('live score', () => {
  test('the first point makes the match live', () => {
    const games = buildGames([1, 0]);
    expect(applyLiveScore(buildMatch(), { games, hasConflict: false })).toMatchObject({
      status: 'live',
      gameScores: games,
    });
  });

  test('undoing every point makes the match scheduled again', () => {
    const liveScore = { games: buildGames([0, 0]), hasConflict: false };
    expect(applyLiveScore(setConflict(buildMatch(), false), liveScore)).toEqual(buildMatch());
  });

  test('a late sequence does not change a submitted score', () => {
    expect(setConflict(submitted, false)).toEqual(submitted);
  });

  test('a conflict suspends auto-confirm', () => {
    expect(setConflict(submitted, true)).toMatchObject({ status: 'disputed', autoConfirmAt: null });
  });

  test('a cleared conflict restores the submission', () => {
    expect(setConflict(setConflict(submitted, true), false)).toEqual(submitted);
  });

  test('a cleared conflict does not clear a player’s dispute', () => {
    expect(setConflict(disputeScore(submitted, 'b1'), false).status).toBe('disputed');
  });

  test('both sides can agree a result during a conflict', () => {
    expect(confirmFirstSubmission(setConflict(submitted, true), 'b1').status).toBe('final');
  });
});

describe('submissions', () => {
  test('the same score from both sides is final', () => {
    expect(submitScore(submitted, 'b2', 7)).toMatchObject({
      status: 'final',
      winnerTeamId: 'team-a',
    });
  });

  test('different scores are disputed, and both are kept', () => {
    expect(submitScore(submitted, 'b2', 9)).toMatchObject({
      status: 'disputed',
      submissions: [buildResult(7), buildResult(9)],
    });
  });

  test('a side that adopts the other’s score settles differing submissions', () => {
    expect(submitScore(submitScore(submitted, 'b2', 9), 'a1', 9).status).toBe('final');
  });

  test('the partner repeating the score changes nothing', () => {
    expect(submitScore(submitted, 'a2', 7)).toBe(submitted);
  });

  test('a confirmation of a replaced submission is refused', () => {
    const replaced = submitScore(submitted, 'a1', 2);
    const action = { actorId: 'b1', now: NOW };
    expect(() => applyConfirmation(replaced, submitted.submissions[0]?.id ?? '', action)).toThrow(
      'The score changed',
    );
  });

  test('a late confirmation that agrees with the final changes nothing', () => {
    expect(confirmFirstSubmission(final, 'b2')).toBe(final);
  });

  test('a late submission that differs from the final is refused', () => {
    expect(() => submitScore(final, 'b2', 9)).toThrow('already final');
  });
});

describe('a queued dispute', () => {
  const action = { actorId: 'b1', now: NOW, note: '', submissionId: submitted.submissions[0]?.id };

  test('applies to the submission that it names', () => {
    expect(applyDispute(submitted, null, action).status).toBe('disputed');
  });

  test.each([
    ['corrected its score', submitScore(submitted, 'a1', 9)],
    ['sent the score of a replay', submitScore(voidMatchResult(submitted, BY_ORGANIZER), 'a1', 7)],
  ])('is refused after the other side %s', (_description, match) => {
    expect(() => applyDispute(match, null, action)).toThrow('The score changed after you saw it');
  });
});

describe('the log', () => {
  test('records a correction after the earlier steps', () => {
    const corrected = recordFinalResult(final, buildResult(9), BY_ORGANIZER);
    const actions = corrected.resultLog.map(({ action }) => action);
    expect(actions).toEqual(['submitted', 'confirmed', 'corrected']);
  });

  test('survives a void, which starts a new attempt', () => {
    const { resultLog, ...fields } = voidMatchResult(final, BY_ORGANIZER);
    expect(resultLog).toHaveLength(3);
    expect(buildMatch({ attempt: 2 })).toMatchObject(fields);
  });

  test('keeps the newest 40 entries', () => {
    let match = buildMatch();
    for (let index = 0; index < 100; index += 1) match = submitScore(match, 'a1', index % 2);
    expect([match.resultLog.length, match.resultLog.at(-1)?.number]).toEqual([40, 100]);
  });
});

describe('notifications', () => {
  const getRecipients = (before: Match, after: Match) =>
    getResultNotices(before, after, ['organizer']).flatMap(({ userIds }) => userIds);

  test('a submission notifies the opponents', () => {
    expect(getRecipients(buildMatch(), submitted)).toEqual(['b1', 'b2']);
  });

  test('a final notifies every player but the confirmer', () => {
    expect(getRecipients(submitted, final)).toEqual(['a1', 'a2', 'b2']);
  });

  test('a dispute also notifies the organizer', () => {
    expect(getRecipients(submitted, disputeScore(submitted, 'b1'))).toContain('organizer');
  });
});

describe('in any history without the organizer', () => {
  type Step = (match: Match) => Match;
  const playerId = fc.constantFrom('a1', 'a2', 'b1', 'b2');

  function createSteps(actorId: fc.Arbitrary<string>): fc.Arbitrary<Step> {
    return fc.oneof(
      fc.tuple(actorId, fc.nat(2)).map<Step>(
        ([id, points]) =>
          (match) =>
            submitScore(match, id, points),
      ),
      actorId.map<Step>((id) => (match) => confirmFirstSubmission(match, id)),
      actorId.map<Step>((id) => (match) => disputeScore(match, id)),
      fc.boolean().map<Step>((hasConflict) => (match) => setConflict(match, hasConflict)),
    );
  }

  const autoConfirmResult: Step = (match) =>
    acceptSubmittedResult(match, { actorId: null, now: NOW });
  const anyStep = fc.oneof(
    { arbitrary: createSteps(playerId), weight: 6 },
    fc.constant(autoConfirmResult),
  );

  function checkHistories(step: fc.Arbitrary<Step>, check: (before: Match, after: Match) => void) {
    fc.assert(
      fc.property(fc.array(step, { minLength: 12, maxLength: 12 }), (steps) => {
        let match = buildMatch();
        for (const applyStep of steps) {
          const before = match;
          try {
            match = applyStep(before);
          } catch (error) {
            if (!(error instanceof CommandError)) throw error;
          }
          check(before, match);
        }
      }),
    );
  }

  test('a final never changes', () => {
    checkHistories(anyStep, (before, after) => {
      if (isSettled(before)) expect(after).toEqual(before);
    });
  });

  test('a player’s dispute is never settled', () => {
    checkHistories(anyStep, (before, after) => {
      if (before.disputedBy !== null) expect(after.status).toBe('disputed');
    });
  });

  test('auto-confirm is due only while the match is submitted', () => {
    checkHistories(anyStep, (_, after) => {
      expect(after.autoConfirmAt !== null).toBe(after.status === 'submitted');
    });
  });

  test('one side alone never settles a match', () => {
    checkHistories(createSteps(fc.constantFrom('a1', 'a2')), (_, after) => {
      expect(isSettled(after)).toBe(false);
    });
  });
});
