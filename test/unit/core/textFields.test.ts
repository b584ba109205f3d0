import fc from 'fast-check';
import { expect, test } from 'vitest';

import { cleanLine, cleanText } from '@/domain/core/cleanText';
import { descriptionSchema, nameSchema } from '@/domain/core/fieldSchemas';
import { eventDetailsSchema } from '@/domain/events/eventSettings';
import { resultNoteSchema } from '@/domain/results/commands';
import { teamNameSchema } from '@/domain/roster/commands';

const { address, placeName } = eventDetailsSchema.shape;

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'\x1B\x07\x00\x7F\x9B\u200B\u202E[];31m\\ \t\r\nDé🏓'),
  maxLength: 30,
});

test.each(
  Object.entries({
    nameSchema,
    teamNameSchema,
    address,
    placeName,
    descriptionSchema,
    resultNoteSchema,
  }),
)('%s drops color codes and control characters', (_, schema) => {
  expect(schema.parse('\x1B[1;31mNorth\x1B[0m\x07Park\x00')).toBe('North Park');
});

test.each([
  ['a terminal link', '\x1B]8;;https://example.com\x1B\\Dana Reyes\x1B]8;;\x07'],
  ['a charset reset', 'Dana Reyes\x1B(B\x1B[m'],
  ['a direction override', '\u202EDana Reyes\u202C'],
  ['a line break', 'Dana\r\nReyes'],
])('a name drops %s', (_, name) => {
  expect(nameSchema.parse(name)).toBe('Dana Reyes');
});

test.each(['Dinkers [31m]', 'Zoë O’Neil-李', '👩‍👩‍👧 Family', 'علی\u200Cرضا'])(
  'the name %s is kept',
  (name) => expect(nameSchema.parse(name)).toBe(name),
);

test('a name of only control and invisible characters is refused', () => {
  expect(nameSchema.safeParse('\x1B[0m\x07\u200B').error.issues[0].message).toBe('Enter a name.');
});

test('a description keeps its lines and tabs', () => {
  expect(descriptionSchema.parse('Bring:\r\n\r\n\twater')).toBe('Bring:\n\n\twater');
});

test('a cleaned line has no control character', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(cleanLine(text)).not.toMatch(/\p{Cc}/u);
    }),
  );
});

// The form, the command and the stored document each parse the same text.
test.each([cleanLine, cleanText])('$name is idempotent', (clean) => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(clean(clean(text))).toBe(clean(text));
    }),
  );
});
