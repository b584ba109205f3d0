import { expect, test } from 'vitest';

import { usernameLookupSchema } from '@/domain/account/username';

test('a look-up is normalized like a new username', () => {
  expect(usernameLookupSchema.parse(' @Sam.Okafor ')).toBe('sam.okafor');
});

test.each(['Sam Okafor', 'sam@example.com', 'Al'])(
  '"%s" is refused with where to find a username',
  (text) => {
    expect(usernameLookupSchema.safeParse(text).error?.issues[0]?.message).toContain(
      'in their Profile',
    );
  },
);
