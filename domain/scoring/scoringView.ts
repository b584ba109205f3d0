import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { Match } from '@/domain/matches/match';

import { getEntriesForScore } from './deriveEntries';
import { reconcileSequences } from './reconcileSequences';
import type { Sequence } from './sequence';

/** What one device knows of a match's live score. */
export interface ScoringView {
  knownSequences: Sequence[];
  /** More than one is a conflict. */
  standingSequences: Sequence[];
  /** The device's own sequence while it stands, else the leading one. */
  displayedSequence: Sequence | null;
  /** The entries to display and to continue from. */
  entries: string;
  scorer: 'nobody' | 'this_device' | 'other_device';
}

/** `deviceSequences` are those made on this device, oldest first, sent or not. */
export function getScoringView(
  match: Match,
  serverSequences: Sequence[],
  deviceSequences: Sequence[],
): ScoringView {
  const copies = sortBy([...deviceSequences, ...serverSequences], ({ entries }) => -entries.length);
  const knownSequences = uniqBy(copies, 'id');
  const standingSequences = reconcileSequences(knownSequences, match);
  const ownSequence = standingSequences.find(({ id }) => id === deviceSequences.at(-1)?.id);
  const displayedSequence = ownSequence ?? standingSequences[0] ?? null;

  // A saved schedule can hold a live score whose sequences never reached this device.
  const entries =
    displayedSequence?.entries ??
    (match.status === 'live' ? getEntriesForScore(match.gameScores) : '');
  const otherScorer = entries === '' ? 'nobody' : 'other_device';
  const scorer = ownSequence ? 'this_device' : otherScorer;
  return { knownSequences, standingSequences, displayedSequence, entries, scorer };
}
