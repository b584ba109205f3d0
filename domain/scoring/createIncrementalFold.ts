import isEqual from 'lodash/isEqual';

import { applyEntry, foldEntries } from './foldEntries';
import type { ScoreState, ScoringFormat } from './scoreState';

/**
 * Returns a `foldEntries` that applies only the new entries when `entries` extends its previous
 * argument, so that a tap costs the same at any sequence length.
 */
export function createIncrementalFold(): typeof foldEntries {
  let previous: { entries: string; format: ScoringFormat; state: ScoreState } | undefined;

  return (entries, format) => {
    if (!previous || !entries.startsWith(previous.entries) || !isEqual(format, previous.format)) {
      previous = { entries: '', format, state: foldEntries('', format) };
    }
    let { state } = previous;
    for (const entry of entries.slice(previous.entries.length)) {
      state = applyEntry(state, entry, format);
    }
    previous = { entries, format, state };
    return state;
  };
}
