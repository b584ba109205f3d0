import fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniqueId from 'lodash/uniqueId';
import { expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/core/durations';
import { buildDrawPreview } from '@/domain/tournaments/drawPreview';
import { pickTeamLineup } from '@/domain/tournaments/pickTeamLineup';
import { createPoolDraw, planPools } from '@/domain/tournaments/planPools';
import { assignSeeds, listSeededTeams } from '@/domain/tournaments/pools';
import { listClashMessages } from '@/test/fixtures/bracketDocuments';
import { buildTournamentScope, EVENT_CREATED_AT } from '@/test/fixtures/eventDocuments';
import { buildPlayer, buildRoster, buildTeam } from '@/test/fixtures/rosterDocuments';

/** Ratings rise with the index, in cycles of four. */
function buildDraw(teamCount: number, poolSize = 4, advancePerPool = 2) {
  const { event, competition } = buildTournamentScope({
    courtCount: 12,
    divisions: [{ capacity: 256, poolSize, advancePerPool }],
  });
  const newTeams = range(teamCount).map((index) => ({
    id: `team-${index}`,
    members: [buildPlayer(`player-${index}`, { skillRating: 3 + (index % 4) / 2 })],
  }));
  const roster = buildRoster({ event, competition, now: EVENT_CREATED_AT }, newTeams);
  return { event, ...createPoolDraw(competition, roster) };
}

function planMatches(draw: ReturnType<typeof buildDraw>) {
  return planPools({ event: draw.event, bookedMatches: [], earliestStartAt: 0 }, [draw], uniqueId);
}

test('teams are seeded by rating', () => {
  expect(listSeededTeams(buildDraw(3).roster).map(({ id }) => id)).toEqual([
    'team-2',
    'team-1',
    'team-0',
  ]);
});

test('teams without a hand seed follow the others, by rating', () => {
  const roster = assignSeeds(buildDraw(3).roster, ['team-0']);
  expect(listSeededTeams(roster).map(({ id }) => id)).toEqual(['team-0', 'team-2', 'team-1']);
});

test('no more advance than the smallest pool holds', () => {
  expect(buildDraw(5, 4, 4).advancePerPool).toBe(2);
});

test('a single pool sends two teams to a final', () => {
  expect(buildDraw(4, 4, 1).advancePerPool).toBe(2);
});

test('pool labels continue past Z', () => {
  expect(
    buildDraw(112)
      .pools.slice(25)
      .map(({ label }) => label),
  ).toEqual(['Z', 'AA', 'AB']);
});

test('one team cannot be drawn', () => {
  expect(() => buildDraw(1)).toThrow('needs at least 2 confirmed players');
});

test('a draw of more than 1,000 matches is refused', () => {
  expect(() => planMatches(buildDraw(64, 64))).toThrow('One draw can hold 1,000 matches');
});

test('the preview estimates one time slot for each elimination round that fits the courts', () => {
  const draw = buildDraw(12);
  const preview = buildDrawPreview(draw.event, [draw], planMatches(draw));
  expect(preview).toMatchObject({
    endsAt: draw.division.startsAt + 1.5 * HOUR_MS,
    finalsEndAt: draw.division.startsAt + 3 * HOUR_MS,
  });
});

test('a rotating team of three fields each pair once in three matches', () => {
  const team = buildTeam(
    'team',
    ['a', 'b', 'c'].map((id) => buildPlayer(id)),
  );
  expect(new Set(range(3).map((count) => pickTeamLineup(team, count).name)).size).toBe(3);
});

test('for 2 to 256 teams, all pool-mates meet once and nothing is booked twice', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 256 }),
      fc.integer({ min: 3, max: 6 }),
      (teamCount, poolSize) => {
        const draw = buildDraw(teamCount, poolSize);
        const matches = planMatches(draw);
        const pairCount = sumBy(
          draw.pools,
          ({ teamIds }) => (teamIds.length * (teamIds.length - 1)) / 2,
        );
        const pairs = new Set(matches.map(({ sideA, sideB }) => [sideA, sideB].sort().join()));
        expect([matches.length, pairs.size]).toEqual([pairCount, pairCount]);
        expect(listClashMessages(matches)).toEqual([]);
      },
    ),
    {
      numRuns: 12,
      examples: [
        [2, 3],
        [256, 4],
      ],
    },
  );
});
