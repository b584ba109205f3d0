import { skillRatingSchema } from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';
import { formatRating } from '@/domain/format/rating';
import type { NewGuest } from '@/domain/guests/commands';
import { contactSchema, isEmailContact } from '@/domain/guests/contact';

import { quoteValue, RowError, type RawPlayer } from './importRow';

interface Parsed<Value> {
  value: Value;
  warnings: string[];
}

const NAME_SUFFIX_PATTERN = /, ?((?:jr|sr|ii|iii|iv)\.?)$/i;
const SUMMARY_PATTERN = /^(?:grand |sub)?totals?\b|^(?:count|average|sum)$|^#|:/i;
const RATING_PATTERN = /^'?\+?(\d(?:[.,]\d+)?(?:e[+-]?\d+)?) ?\+?$/i;

/** A bad name rejects the row. A bad rating or contact is dropped with a warning. */
export function parseGuest(player: RawPlayer): Parsed<NewGuest> {
  const name = parseName(player.name);
  const rating = parseRating(player.rating);
  const contact = parseContact(player);
  return {
    value: { name, skillRating: rating.value, contact: contact.value },
    warnings: [...rating.warnings, ...contact.warnings],
  };
}

/** Checks a player's or a team's name. */
export function assertReadableName(text: string): void {
  if (text.length > LIMITS.nameLength) {
    throw new RowError(`${quoteValue(text)} is longer than ${LIMITS.nameLength} characters.`);
  }
  if (text.includes('\uFFFD')) {
    throw new RowError(`${quoteValue(text)} has unreadable letters. Save the file as “CSV UTF-8”.`);
  }
}

/** Turns "Reyes, Dana" into "Dana Reyes". */
function parseName(text: string): string {
  if (text === '') throw new RowError('A name is missing.');
  assertReadableName(text);
  if (!/\p{L}/u.test(text) || /[@;|]|^=/.test(text) || SUMMARY_PATTERN.test(text)) {
    throw new RowError(`${quoteValue(text)} doesn’t look like a name.`);
  }
  if (text.includes('\n')) {
    throw new RowError('A name has more than one line. Keep one name in each cell.');
  }
  const suffix = NAME_SUFFIX_PATTERN.exec(text)?.[1];
  const parts = text.replace(NAME_SUFFIX_PATTERN, '').split(/ ?, ?/).filter(Boolean);
  const isLastNameFirst =
    parts.length === 2 && parts.some((part) => !part.includes(' ')) && !/\d/.test(text);
  if (parts.length > 1 && !isLastNameFirst) {
    throw new RowError(`${quoteValue(text)} may be more than a name. Write it without commas.`);
  }
  return [...parts.reverse(), suffix].filter(Boolean).join(' ');
}

function parseRating(text: string): Parsed<number | null> {
  if (text === '') return { value: null, warnings: [] };
  const exactRating = Number(RATING_PATTERN.exec(text.normalize('NFKC'))?.[1]?.replace(',', '.'));
  const rating = Math.round(exactRating * 2) / 2;
  if (!skillRatingSchema.safeParse(rating).success) {
    const warning = `${quoteValue(text)} isn’t a rating from 2.0 to 5.5, so it’s left blank.`;
    return { value: null, warnings: [warning] };
  }
  const warning = `The rating ${quoteValue(text)} is rounded to ${formatRating(rating)}.`;
  return { value: rating, warnings: rating === exactRating ? [] : [warning] };
}

/** Prefers the username, whose invite the organizer can follow. */
function parseContact({ username, email }: RawPlayer): Parsed<string> {
  const address = email.replace(/^mailto:/i, '');
  const contact =
    contactSchema.safeParse(username).data ??
    (isEmailContact(address) ? contactSchema.safeParse(address).data : undefined);
  if (contact || (username === '' && email === '')) return { value: contact ?? '', warnings: [] };

  const cause = username
    ? `${quoteValue(username)} isn’t a username`
    : `${quoteValue(email)} isn’t an e-mail address`;
  return { value: '', warnings: [`${cause}, so no invite is sent.`] };
}
