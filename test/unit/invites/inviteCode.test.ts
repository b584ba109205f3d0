import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  generateInviteCode,
  INVITE_CODE_ALPHABET,
  inviteCodeSchema,
} from '@/domain/invites/inviteCode';

const codeArbitrary = fc
  .infiniteStream(fc.nat())
  .map((integers) => generateInviteCode((upperBound) => integers.next().value % upperBound));

describe('generateInviteCode', () => {
  test('returns 6 characters without look-alikes', () => {
    fc.assert(
      fc.property(codeArbitrary, (code) => {
        expect(code).toMatch(/^[A-Z0-9]{6}$/);
        expect(code).not.toMatch(/[0O1IL]/);
      }),
    );
  });

  test('can draw the last character of the alphabet', () => {
    expect(generateInviteCode((upperBound) => upperBound - 1)).toBe(
      INVITE_CODE_ALPHABET.at(-1).repeat(6),
    );
  });
});

describe('inviteCodeSchema', () => {
  test.each([
    'k7m2qx',
    ' K7M 2QX\n',
    'k7m-2qx',
    'K7M–2QX',
    '\u200bK7M2QX\u200e',
    'dinkwell://invite/K7M2QX',
    'dinkwell:///invite/k7m2qx',
    'https://play.example.com/invite/K7M2QX/?source=text#top',
    'Join Spring Open on Dinkwell: https://play.example.com/invite/K7M2QX\nOr enter the code.',
  ])('reads %j', (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('K7M2QX');
  });

  test('reads every code in lower case with separators', () => {
    fc.assert(
      fc.property(codeArbitrary, fc.constantFrom('', ' ', '-', ' - '), (code, separator) => {
        expect(inviteCodeSchema.parse([...code.toLowerCase()].join(separator))).toBe(code);
      }),
    );
  });

  test.each(['K7M2Q', 'K7M2QXX', '../K7M', '🏓🏓🏓', 'https://example.com', 'A'.repeat(5000)])(
    'reports malformed input %# as not found',
    (text) => {
      expect(inviteCodeSchema.safeParse(text).error.issues[0].message).toMatch(/^Code not found/);
    },
  );

  test('asks for a code when the input is blank', () => {
    expect(inviteCodeSchema.safeParse('  ').error.issues[0].message).toBe('Enter the invite code.');
  });
});
