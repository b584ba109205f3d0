import { expect, test } from 'vitest';

import { formatRatingRange } from '@/domain/format/rating';
import {
  formatCount,
  formatList,
  formatOrdinal,
  formatSigned,
  getFirstName,
  getInitials,
  joinDetails,
} from '@/domain/format/text';

test.each([
  [3, 3.5, '3.0–3.5'],
  [4, 4, '4.0'],
  [2, 5.5, 'All levels'],
])('formatRatingRange(%d, %d) is %s', (skillMin, skillMax, expected) => {
  expect(formatRatingRange(skillMin, skillMax)).toBe(expected);
});

test.each([
  [0, '0 matches'],
  [1, '1 match'],
  [2016, '2,016 matches'],
])('formatCount(%i) is %s', (count, expected) => {
  expect(formatCount(count, 'match', 'matches')).toBe(expected);
});

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formatList(%j) is %j', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th', '21st', '112th'])(
  'formatOrdinal produces %s',
  (expected) => {
    expect(formatOrdinal(parseInt(expected))).toBe(expected);
  },
);

test('formatSigned signs every value but zero', () => {
  expect([9, 0, -2].map(formatSigned)).toEqual(['+9', '0', '−2']);
});

test('joinDetails skips empty parts', () => {
  expect(joinDetails('Court 3', null, '', false, 'Round 4')).toBe('Court 3 · Round 4');
});

test.each([
  ['Dana Reyes', 'DR'],
  ['dana', 'D'],
  ['Dana & Sam', 'DS'],
  ['Élodie de la Cruz', 'ÉC'],
  ['🏓 Dink Twice', 'DT'],
  ['🏓', '?'],
])('getInitials(%j) is %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('getFirstName returns the first word', () => {
  expect(getFirstName('Mary-Ann de la Cruz')).toBe('Mary-Ann');
});
