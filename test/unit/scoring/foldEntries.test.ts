import { describe, expect, it } from 'vitest';

import {
  findMilestone,
  findPlayerIndexAt,
  findTimeOutSide,
  getCall,
  getLeftEndSide,
  getServingCourt,
  isEndChangeDue,
} from '@/domain/scoring/courtSituation';
import { getRallyEntries } from '@/domain/scoring/deriveEntries';
import { foldEntries } from '@/domain/scoring/foldEntries';
import { countTimeOutsLeft, getGames } from '@/domain/scoring/scoreState';
import type { Side } from '@/domain/scoring/scoringRules';
import { buildGames } from '@/test/fixtures/matchDocuments';
import { buildFormat } from '@/test/fixtures/scoringDocuments';

const DOUBLES = buildFormat();
const SINGLES = buildFormat({ isDoubles: false });
const RALLY = buildFormat({ scoringSystem: 'rally' });
const BEST_OF_THREE = buildFormat({ bestOf: 3 });
const GAME_TO_A = 'A'.repeat(11);
const GAME_TO_B = 'B'.repeat(11);

/** Returns the call, the server and the server's court, such as "1-0-2 A1 left". */
function describeServe(entries: string, format = DOUBLES) {
  const state = foldEntries(entries, format);
  const { side, playerIndex } = state.serve;
  return `${getCall(state).join('-')} ${side}${playerIndex + 1} ${getServingCourt(state, format)}`;
}

function traceServes(rallyWinners: Side[], format = DOUBLES) {
  let entries = '';
  return rallyWinners.map((winner) => {
    entries += getRallyEntries(foldEntries(entries, format), winner, format);
    return describeServe(entries, format);
  });
}

describe('serving', () => {
  it('opens doubles at 0-0-2 from the right', () => {
    expect(describeServe('')).toBe('0-0-2 A1 right');
  });

  it('follows the serve through points, second servers and side-outs in doubles', () => {
    expect(traceServes(['A', 'B', 'B', 'A', 'A'])).toEqual([
      '1-0-2 A1 left',
      '0-1-1 B1 right',
      '1-1-1 B1 left',
      '1-1-2 B2 right',
      '1-1-1 A2 right',
    ]);
  });

  it('serves singles from the right on an even score, with no second server', () => {
    expect(traceServes(['A', 'B', 'A', 'A'], SINGLES)).toEqual([
      '1-0 A1 left',
      '0-1 B1 right',
      '1-0 A1 left',
      '2-0 A1 right',
    ]);
  });

  it('puts the singles receiver diagonally opposite the server', () => {
    const state = foldEntries('A', SINGLES);
    expect(findPlayerIndexAt(state, 'B', 'left', SINGLES)).toBe(0);
    expect(findPlayerIndexAt(state, 'B', 'right', SINGLES)).toBeNull();
  });

  it('scores every rally in rally scoring, with no second server', () => {
    expect(traceServes(['A', 'B', 'B', 'A'], RALLY)).toEqual([
      '1-0 A1 left',
      '1-1 B2 right',
      '2-1 B2 left',
      '2-2 A1 right',
    ]);
  });

  it('passes the serve first when the receiving side is given a point', () => {
    expect(describeServe('B')).toBe(describeServe('sB'));
  });

  it('lets B open game two after A serves first and wins game one', () => {
    expect(describeServe(`${GAME_TO_A}e`, BEST_OF_THREE)).toBe('0-0-2 B1 right');
  });

  it('alternates the first serve from the side that was chosen', () => {
    expect(describeServe(`G${GAME_TO_A}e`, BEST_OF_THREE)).toBe('0-0-2 A1 right');
  });
});

describe('corrections', () => {
  it('restores 5-3-2, the server and the positions when a side-out is undone', () => {
    const entries = 'sBBBssAAAAAs';
    expect(describeServe(entries)).toBe('5-3-2 A2 right');
    expect(foldEntries(`${entries}su`, DOUBLES)).toEqual(foldEntries(entries, DOUBLES));
  });

  it('moves the partners back when a point is taken off', () => {
    expect(describeServe('AAa')).toBe('1-0-2 A1 left');
  });

  it('ignores taking a point off zero', () => {
    expect(foldEntries('b', DOUBLES)).toEqual(foldEntries('', DOUBLES));
  });

  it('moves a chosen first server to the right', () => {
    expect(describeServe('Gp')).toBe('0-0-2 B2 right');
  });

  it('corrects the serving side, player and number without changing the score', () => {
    expect(describeServe('AAGpn')).toBe('0-2-2 B2 left');
  });

  it('keeps the server when positions are corrected during a game', () => {
    expect(describeServe('AX')).toBe('1-0-2 A1 right');
  });

  it('reopens a game when End game is undone', () => {
    expect(foldEntries(`${GAME_TO_A}eu`, BEST_OF_THREE).endedGames).toEqual([]);
  });
});

describe('games', () => {
  it('does not end an unfinished game', () => {
    expect(getGames(foldEntries('AAeB', BEST_OF_THREE))).toEqual(buildGames([2, 1]));
  });

  it('opens no game after the deciding one', () => {
    expect(foldEntries(`${GAME_TO_A}e${GAME_TO_A}e`, BEST_OF_THREE).endedGames).toHaveLength(1);
  });

  it.each([
    ['A'.repeat(9), BEST_OF_THREE, null],
    ['A'.repeat(10), BEST_OF_THREE, { kind: 'game_point', side: 'A' }],
    ['A'.repeat(10), DOUBLES, { kind: 'match_point', side: 'A' }],
    [`${'A'.repeat(10)}s`, DOUBLES, null],
    [`${'A'.repeat(10)}B`, RALLY, { kind: 'match_point', side: 'A' }],
    ['AB'.repeat(10), DOUBLES, null],
    [`${'AB'.repeat(10)}B`, DOUBLES, { kind: 'match_point', side: 'B' }],
    [`${GAME_TO_A}e${GAME_TO_B}`, BEST_OF_THREE, { kind: 'game_won', side: 'B' }],
    [`${GAME_TO_A}e${GAME_TO_A}`, BEST_OF_THREE, { kind: 'match_won', side: 'A' }],
  ])('finds the milestone after %s (case %#)', (entries, format, expected) => {
    expect(findMilestone(foldEntries(entries, format), format)).toEqual(expected);
  });

  it('opens the next game for a rally that follows a won game', () => {
    expect(getRallyEntries(foldEntries(GAME_TO_A, BEST_OF_THREE), 'B', BEST_OF_THREE)).toBe('eB');
  });

  it('records no rally after the match is won', () => {
    expect(getRallyEntries(foldEntries(GAME_TO_A, DOUBLES), 'A', DOUBLES)).toBe('');
  });
});

describe('ends', () => {
  function listEndChangePoints(prefix: string, format = DOUBLES) {
    const pointCounts = Array.from({ length: format.pointsToWin + 1 }, (_, index) => index);
    return pointCounts.filter((pointCount) =>
      isEndChangeDue(foldEntries(prefix + 'A'.repeat(pointCount), format), format),
    );
  }

  it.each([
    [11, 6],
    [15, 8],
    [21, 11],
  ] as const)('changes ends once in a single game to %i, at %i', (pointsToWin, expected) => {
    expect(listEndChangePoints('', buildFormat({ pointsToWin }))).toEqual([expected]);
  });

  it('changes ends before game two and not during it', () => {
    expect(listEndChangePoints(`${GAME_TO_B}e`, BEST_OF_THREE)).toEqual([0]);
  });

  it('changes ends before and during game three', () => {
    expect(listEndChangePoints(`${GAME_TO_A}e${GAME_TO_B}e`, BEST_OF_THREE)).toEqual([0, 6]);
  });

  it('does not change ends again when the other side reaches the midpoint', () => {
    expect(listEndChangePoints('BBBBBBs')).toEqual([]);
  });

  it('mirrors the diagram for each change of ends and each manual swap', () => {
    const leftEndSides = ['', 'AAAAAA', 'AAAAAAw'].map((entries) =>
      getLeftEndSide(foldEntries(entries, DOUBLES), DOUBLES),
    );
    expect(leftEndSides).toEqual(['A', 'B', 'A']);
  });
});

describe('time-outs', () => {
  it.each([
    [11, 2],
    [21, 3],
  ] as const)('limits a side in a game to %i to %i', (pointsToWin, expected) => {
    expect(foldEntries('TTTT', buildFormat({ pointsToWin })).timeOutsUsed.A).toBe(expected);
  });

  it('restores them for each game', () => {
    expect(countTimeOutsLeft(foldEntries(`TT${GAME_TO_A}e`, BEST_OF_THREE), 'A', DOUBLES)).toBe(2);
  });

  it('lasts until the next action', () => {
    const sides = ['V', 'VA'].map((entries) => findTimeOutSide(foldEntries(entries, DOUBLES)));
    expect(sides).toEqual(['B', null]);
  });
});
