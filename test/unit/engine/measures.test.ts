import { describe, expect, it } from 'vitest';

import { measureCourtPlan } from '@/test/support/measureCourtPlan';
import { measureRotation } from '@/domain/engine/measureRotation';

describe('measureCourtPlan', () => {
  it('measures matches given in any order', () => {
    const matches = [
      { slot: 5, playerIds: ['a', 'c'] },
      { slot: 1, playerIds: ['a', 'b'] },
      { slot: 2, playerIds: ['a', 'b'] },
    ];
    expect(measureCourtPlan(matches)).toEqual({ slotCount: 6, longestWait: 2, backToBackCount: 2 });
  });

  it('returns zeros for no matches', () => {
    expect(measureCourtPlan([])).toEqual({ slotCount: 0, longestWait: 0, backToBackCount: 0 });
  });
});

describe('measureRotation', () => {
  it('counts pairs regardless of side and order', () => {
    const matches = [
      { round: 1, sideA: ['a', 'b'], sideB: ['c', 'd'] },
      { round: 2, sideA: ['c', 'e'], sideB: ['b', 'a'] },
    ];
    expect(measureRotation([...'abcdef'], matches)).toEqual({
      repeatedPartnerships: 1,
      minSitOuts: 0,
      maxSitOuts: 2,
      maxOpponentMeetings: 2,
    });
  });

  it('returns zeros for no matches', () => {
    expect(measureRotation([], [])).toEqual({
      repeatedPartnerships: 0,
      minSitOuts: 0,
      maxSitOuts: 0,
      maxOpponentMeetings: 0,
    });
  });
});
