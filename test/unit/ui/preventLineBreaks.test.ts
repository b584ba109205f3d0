import { expect, test } from 'vitest';

import { preventLineBreaks } from '@/utils/preventLineBreaks';

test.each([
  ['6:00 PM · Court 1 · Round 12', '6:00_PM_· Court_1_· Round_12'],
  ['Fri, Jan 15 – Mar 11', 'Fri, Jan_15_– Mar_11'],
  ['To 11, win by 2', 'To 11, win_by_2'],
  ['Pool tables for Pool A', 'Pool tables for Pool_A'],
  ['48 h left', '48_h left'],
  ['Jan and May have 2 hours', 'Jan and May have 2 hours'],
])('"%s" has no-break spaces at the underscores of "%s"', (text, expected) => {
  expect(preventLineBreaks(text).replaceAll('\u00a0', '_')).toBe(expected);
});
