import { describe, expect, test } from 'vitest';

import { describeEventChange } from '@/domain/events/describeEventChange';
import {
  affectsMatches,
  applyEditToMatch,
  assertEditFitsDraw,
  assertEditFitsMatches,
  assertEditFitsRoster,
} from '@/domain/events/editRules';
import { DEFAULT_SCORING_RULES } from '@/domain/scoring/scoringRules';
import {
  buildLeagueScope,
  buildTournamentScope,
  EVENT_CREATED_AT,
} from '@/test/fixtures/eventDocuments';
import { buildMatch } from '@/test/fixtures/matchDocuments';
import { buildPlayer, buildRoster } from '@/test/fixtures/rosterDocuments';

const RULES_TO_15 = { ...DEFAULT_SCORING_RULES, pointsToWin: 15 };

function buildEdit(overrides) {
  return { before: buildLeagueScope(), after: buildLeagueScope(overrides) };
}

function buildSinglesRoster(playerIds: string[]) {
  const teams = playerIds.map((id) => ({ id, members: [buildPlayer(id)] }));
  return buildRoster({ ...buildLeagueScope(), now: EVENT_CREATED_AT }, teams);
}

describe('assertEditFitsRoster', () => {
  const roster = buildSinglesRoster(['a', 'b', 'c']);

  test.each([
    [{ teamFormat: 'doubles' }, 'teamFormat'],
    [{ format: 'ladder' }, 'format'],
    [{ capacity: 2 }, 'capacity'],
  ])('refuses %o once three players have joined', (overrides, field) => {
    expect(() => assertEditFitsRoster(buildEdit(overrides), roster)).toThrow(
      expect.objectContaining({ field }),
    );
  });

  test('allows a capacity equal to the spots taken', () => {
    expect(() => assertEditFitsRoster(buildEdit({ capacity: 3 }), roster)).not.toThrow();
  });

  test('allows a new team format while the roster is empty', () => {
    const edit = buildEdit({ teamFormat: 'doubles' });
    expect(() => assertEditFitsRoster(edit, buildSinglesRoster([]))).not.toThrow();
  });
});

describe('assertEditFitsDraw', () => {
  function editDivision(status: string, fields) {
    const division = { ...buildTournamentScope().competition, status };
    return () => assertEditFitsDraw(division, { ...division, ...fields });
  }

  test.each([
    ['pools', 'poolSize', 5],
    ['elimination', 'advancePerPool', 1],
    ['elimination', 'hasBronzeMatch', true],
  ])('in %s, refuses a new %s', (status, field, value) => {
    expect(editDivision(status, { [field]: value })).toThrow(expect.objectContaining({ field }));
  });

  test('in pools, allows a bronze match to be added', () => {
    expect(editDivision('pools', { hasBronzeMatch: true })).not.toThrow();
  });
});

describe('edits and matches', () => {
  test.each([
    [{ name: 'Renamed' }, true],
    [{ seasonName: 'Renamed' }, true],
    [{ scoringRules: RULES_TO_15 }, true],
    [{ courtCount: 3 }, true],
    [{ courtCount: 5 }, false],
    [{ capacity: 20 }, false],
  ])('affectsMatches(%o) is %s', (overrides, expected) => {
    expect(affectsMatches(buildEdit(overrides))).toBe(expected);
  });

  test.each([
    [{ timeZone: 'America/Denver' }, 'timeZone'],
    [{ courtCount: 3 }, 'courtCount'],
  ])('refuses %o while a match is scheduled on court 4', (overrides, field) => {
    expect(() => assertEditFitsMatches(buildEdit(overrides), [buildMatch({ court: 4 })])).toThrow(
      expect.objectContaining({ field }),
    );
  });

  test('allows giving up a court whose matches are final', () => {
    const matches = [buildMatch({ court: 4, status: 'final' })];
    expect(() => assertEditFitsMatches(buildEdit({ courtCount: 3 }), matches)).not.toThrow();
  });

  test.each([
    ['scheduled', 15],
    ['live', 11],
    ['final', 11],
  ])('after a change to 15 points, a %s match is played to %d', (status, pointsToWin) => {
    const edit = buildEdit({ scoringRules: RULES_TO_15 });
    expect(applyEditToMatch(edit, buildMatch({ status }))).toMatchObject({ pointsToWin });
  });

  test('an elimination match takes the elimination rules', () => {
    const after = buildTournamentScope({ divisions: [{ eliminationScoringRules: RULES_TO_15 }] });
    const edit = { before: buildTournamentScope(), after };
    expect(applyEditToMatch(edit, buildMatch({ stage: 'elimination' })).pointsToWin).toBe(15);
  });
});

test.each([
  [{ playingDays: [4] }, 'It’s now Thursdays 6–9 PM, Mar 8 – May 2.'],
  [{ venueName: 'Oak Hill', address: '' }, 'The venue is now Oak Hill, Austin, TX.'],
  [{ description: 'Bring water.', capacity: 20 }, null],
])('describeEventChange words %o as %s', (overrides, expectedText) => {
  const { before, after } = buildEdit(overrides);
  expect(describeEventChange(before.event, after.event)).toBe(expectedText);
});
