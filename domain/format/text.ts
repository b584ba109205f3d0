export const DELETED_PLAYER_NAME = 'Deleted player';

// `toLocaleString` builds a formatter on each call, which is slow.
const COUNT_FORMAT = new Intl.NumberFormat('en-US');

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

/** "a", "a and b", "a, b and c". */
export function formatList(items: readonly string[], conjunction = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

export function formatOrdinal(value: number): string {
  const isTeen = Math.floor((value % 100) / 10) === 1;
  return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}

/** "+9", "0", "−2". The typographic minus is as wide as the plus, so columns align. */
export function formatSigned(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The first letter or digit of the first and last words, in upper case. */
export function getInitials(name: string): string {
  const [first = '?', ...others] = name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function getFirstName(name: string): string {
  return name === DELETED_PLAYER_NAME ? name : name.trim().replace(/\s.*/, '');
}
