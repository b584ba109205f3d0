import { expect, test } from 'vitest';

import { signInSchema, signUpSchema } from '@/domain/account/credentials';

const email = 'dana@example.com';

test('the address is trimmed and the password is not', () => {
  expect(signInSchema.parse({ email: ` ${email} `, password: ' a ' })).toEqual({
    email,
    password: ' a ',
  });
});

test.each(['', 'dana', 'dana@', 'dana @example.com'])(
  'the address %j is rejected',
  (invalidEmail) => {
    expect(signInSchema.safeParse({ email: invalidEmail, password: 'a' }).success).toBe(false);
  },
);

test.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])('a new password of %i characters is valid: %s', (length, expected) => {
  expect(signUpSchema.safeParse({ email, password: 'a'.repeat(length) }).success).toBe(expected);
});
