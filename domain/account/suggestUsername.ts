import deburr from 'lodash/deburr';

import { usernameSchema } from './username';

const MAX_STEM_LENGTH = 17;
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
  const stem = words.join('.').slice(0, MAX_STEM_LENGTH).replace(/\.$/, '');
  const validStem = usernameSchema.safeParse(stem).success
    ? stem
    : [...words, FALLBACK_STEM].join('.');
  return `${validStem}${suffix ?? ''}`;
}
