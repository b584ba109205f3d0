import isEqual from 'lodash/isEqual';

import { isSettled, matchCollection } from '@/domain/matches/match';
import { applyLiveScore } from '@/domain/results/matchTransitions';
import { summarizeSequences } from '@/domain/scoring/reconcileSequences';
import { getSequenceCollection, type Sequence } from '@/domain/scoring/sequence';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { UnitOfWork } from '@/functions/core/UnitOfWork';
import { saveMatchResult } from '@/functions/results/saveMatchResult';

/** Brings the match document up to date with its sequences. Safe to repeat and to run concurrently. */
export async function reconcileMatch(server: ServerContext, matchId: string): Promise<void> {
  while (true) {
    const appliedSequences = await runAtomically(server, (unit) => applySequences(unit, matchId));
    if (appliedSequences === null) return;
    // A concurrent run for a newer entry writes nothing if that entry restores the stored score,
    // so no precondition stops this run's older score from replacing it.
    const latestSequences = await loadSequences(new UnitOfWork(server), matchId);
    if (isEqual(latestSequences, appliedSequences)) return;
  }
}

/** Returns the sequences that changed the match, or null if it was up to date. */
async function applySequences(unit: UnitOfWork, matchId: string): Promise<Sequence[] | null> {
  const match = await unit.get(matchCollection.getKey(matchId));
  if (!match || isSettled(match)) return null;

  const sequences = await loadSequences(unit, matchId);
  const updatedMatch = applyLiveScore(match, summarizeSequences(sequences, match));
  if (isEqual(updatedMatch, match)) return null;
  await saveMatchResult(unit, updatedMatch);
  return sequences;
}

function loadSequences(unit: UnitOfWork, matchId: string): Promise<Sequence[]> {
  return unit.query(getSequenceCollection(matchId), (reference) => reference);
}
