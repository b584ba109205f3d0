import fc from 'fast-check';
import { expect, test } from 'vitest';

import { suggestUsername } from '@/domain/account/suggestUsername';
import { usernameSchema } from '@/domain/account/username';

test.each([
  ['Dana Reyes', 'dana.reyes'],
  ['Zoë O’Keefe', 'zoe.okeefe'],
  ['Al', 'al.player'],
  ['李娜', 'player'],
  ['Christopher Johnson', 'christopher.johnson'],
  ['Christopher John Smith', 'christopher.john'],
  ['Margaret O’Brien-Núñez', 'margaret.obrien'],
  ['Alexandria Konstantinopoulos', 'alexandria.konstanti'],
])('suggests a username for %s', (displayName, expected) => {
  expect(suggestUsername(displayName)).toBe(expected);
});

test('appends the suffix', () => {
  expect(suggestUsername('dana.reyes', 42)).toBe('dana.reyes42');
});

test('every suggestion is a valid, normalized username', () => {
  const displayNames = fc.oneof(
    fc.string({ maxLength: 60, size: 'max' }),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(displayNames, fc.option(fc.nat(999), { nil: undefined }), (displayName, suffix) => {
      const username = suggestUsername(displayName, suffix);
      expect(usernameSchema.parse(username)).toBe(username);
    }),
  );
});
