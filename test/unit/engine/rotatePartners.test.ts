import fc from 'fast-check';
import range from 'lodash/range';
import { describe, expect, it } from 'vitest';

import { measureRotation } from '@/domain/engine/measureRotation';
import { rotatePartners, type RotationMatch } from '@/domain/engine/rotatePartners';
import { createIds, measureRotationExcess, ROTATION_CASES } from '@/test/fixtures/engine';

const NO_EXCESS = { sitOuts: 0, partners: 0, opponents: 0 };

const sizeArbitrary = fc.record({
  playerIds: fc.integer({ min: 5, max: 40 }).map((count) => createIds(count)),
  courtCount: fc.integer({ min: 1, max: 10 }),
  rounds: fc.integer({ min: 6, max: 12 }),
});

function getPlayingIds(matches: RotationMatch[], round: number): string[] {
  return matches
    .filter((match) => match.round === round)
    .flatMap(({ sideA, sideB }) => [...sideA, ...sideB]);
}

describe('rotatePartners', { timeout: 60_000 }, () => {
  it.each([...ROTATION_CASES, [4, 1, 6], [40, 4, 48], [256, 64, 8]])(
    'reaches the limit for %i players on %i courts in %i rounds',
    (playerCount, courtCount, rounds) => {
      const playerIds = createIds(playerCount);
      const matches = rotatePartners(playerIds, { courtCount, rounds });
      expect(matches).toHaveLength(courtCount * rounds);
      expect(measureRotationExcess(playerIds, matches)).toEqual(NO_EXCESS);
    },
  );

  it('is at most one opponent meeting from the limit for 5 to 40 players', () => {
    fc.assert(
      fc.property(sizeArbitrary, ({ playerIds, ...plan }) => {
        const excess = measureRotationExcess(playerIds, rotatePartners(playerIds, plan));
        expect([NO_EXCESS, { ...NO_EXCESS, opponents: 1 }]).toContainEqual(excess);
      }),
      { numRuns: 60 },
    );
  });

  it('uses each partnership of 32 players exactly once in 31 rounds', () => {
    const matches = rotatePartners(createIds(32), { courtCount: 8, rounds: 31 });
    expect(measureRotation(createIds(32), matches).repeatedPartnerships).toBe(0);
  });

  it('has everyone sit out once before anyone sits out twice', () => {
    const playerIds = createIds(14);
    const matches = rotatePartners(playerIds, { courtCount: 3, rounds: 9 });
    for (const lastRound of range(1, 10)) {
      const matchesSoFar = matches.filter(({ round }) => round <= lastRound);
      expect(measureRotationExcess(playerIds, matchesSoFar).sitOuts).toBe(0);
    }
  });

  it('gives the same schedule for the same input', () => {
    const plan = { courtCount: 3, rounds: 11 };
    expect(rotatePartners(createIds(12), plan)).toEqual(rotatePartners(createIds(12), plan));
  });

  it('gives another schedule for another seed', () => {
    const planWithSeed = (seed: number) =>
      rotatePartners(createIds(12), { courtCount: 3, rounds: 4, seed });
    expect(planWithSeed(1)).not.toEqual(planWithSeed(2));
  });

  it.each([
    [3, 5],
    [8, 0],
  ])('makes no match for %i players and %i rounds', (playerCount, rounds) => {
    expect(rotatePartners(createIds(playerCount), { courtCount: 2, rounds })).toEqual([]);
  });

  it('rejects a court count of zero', () => {
    expect(() => rotatePartners(createIds(8), { courtCount: 0, rounds: 3 })).toThrow(
      'courtCount must be at least 1',
    );
  });
});

describe('rotatePartners when replanning', { timeout: 60_000 }, () => {
  const playerIds = createIds(14);
  const playedMatches = rotatePartners(playerIds, { courtCount: 3, rounds: 4 });
  const plan = { courtCount: 3, rounds: 5, playedMatches };

  it('fills the courts with distinct players who are present', () => {
    const absenceArbitrary = fc.record({
      playerId: fc.constantFrom(...createIds(8)),
      rounds: fc.subarray(range(1, 7)),
    });
    fc.assert(
      fc.property(sizeArbitrary, fc.array(absenceArbitrary), (size, absences) => {
        const { courtCount, rounds } = size;
        const matches = rotatePartners(size.playerIds, { courtCount, rounds, absences });
        for (const round of range(1, rounds + 1)) {
          const presentIds = size.playerIds.filter(
            (id) =>
              !absences.some(
                (absence) => absence.playerId === id && absence.rounds.includes(round),
              ),
          );
          const seatCount = 4 * Math.min(courtCount, Math.floor(presentIds.length / 4));
          const playingIds = getPlayingIds(matches, round);
          expect(playingIds).toHaveLength(seatCount);
          expect(presentIds.filter((id) => playingIds.includes(id))).toHaveLength(seatCount);
        }
      }),
      { numRuns: 20 },
    );
  });

  it('numbers the new rounds after the played ones', () => {
    const rounds = rotatePartners(playerIds, plan).map(({ round }) => round);
    expect([...new Set(rounds)]).toEqual([5, 6, 7, 8, 9]);
  });

  it('numbers the new rounds from firstRound', () => {
    expect(rotatePartners(playerIds, { ...plan, firstRound: 20 })[0].round).toBe(20);
  });

  it('reaches the limit over played and new rounds together', () => {
    const matches = [...playedMatches, ...rotatePartners(playerIds, plan)];
    expect(measureRotationExcess(playerIds, matches)).toEqual(NO_EXCESS);
  });

  it('reaches the limit after a player leaves', () => {
    const remainingIds = playerIds.slice(1);
    const matches = [...playedMatches, ...rotatePartners(remainingIds, plan)];
    expect(measureRotationExcess(remainingIds, matches)).toEqual(NO_EXCESS);
  });

  it('does not sit out a late arrival who is behind on games', () => {
    const matches = rotatePartners([...playerIds, 'late'], plan);
    expect(measureRotation(['late'], matches).maxSitOuts).toBe(0);
  });

  it("counts an announced absence as that player's sit-out", () => {
    const absences = [{ playerId: 'p1', rounds: [7] }];
    const matches = rotatePartners(playerIds, { courtCount: 3, rounds: 7, absences });
    expect(measureRotation(playerIds, matches)).toMatchObject({ minSitOuts: 1, maxSitOuts: 1 });
  });

  it('skips a round with fewer than four players present', () => {
    const absences = [{ playerId: 'p1', rounds: [2] }];
    const matches = rotatePartners(createIds(4), { courtCount: 1, rounds: 3, absences });
    expect(matches.map(({ round }) => round)).toEqual([1, 3]);
  });
});

it('keeps games within one in each of sessionLengths', () => {
  const playerIds = createIds(22);
  const matches = rotatePartners(playerIds, {
    courtCount: 3,
    rounds: 12,
    sessionLengths: [4, 4, 4],
  });
  for (const session of [1, 2, 3]) {
    const sessionMatches = matches.filter(({ round }) => Math.ceil(round / 4) === session);
    expect(measureRotation(playerIds, sessionMatches)).toMatchObject({
      minSitOuts: 1,
      maxSitOuts: 2,
    });
  }
});
