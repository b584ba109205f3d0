import deburr from 'lodash/deburr';

import { MAX_USERNAME_LENGTH, usernameSchema } from './username';

const FALLBACK_STEM = 'player';

/**
 * Derives a valid username from a display name: "Dana Reyes" gives "dana.reyes". `suffix`, of up
 * to 3 digits, sets it apart from a taken one.
 */
export function suggestUsername(displayName: string, suffix?: number): string {
  const words =
    deburr(displayName)
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[a-z0-9]+/g) ?? [];
  const digits = String(suffix ?? '');
  const stem = joinWords(words, MAX_USERNAME_LENGTH - digits.length);
  const validStem = usernameSchema.safeParse(stem).success
    ? stem
    : [...words, FALLBACK_STEM].join('.');
  return `${validStem}${digits}`;
}

/** Fits `maxLength` by dropping trailing words. Only the first two words are ever cut short. */
function joinWords(words: string[], maxLength: number): string {
  const stem = words.join('.');
  if (stem.length > maxLength && words.length > 2) return joinWords(words.slice(0, -1), maxLength);
  return stem.slice(0, maxLength).replace(/\.$/, '');
}
