import { z } from 'zod';

import { defineCollection, type Collection } from '@/domain/core/collections';
import { idSchema } from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';
import { matchCollection } from '@/domain/matches/match';

import { ENTRIES_PATTERN } from './entries';

/** One device's log of scoring entries. Only `entries` changes, and it is append-only. */
export const sequenceSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  /** The match's `attempt` when scoring began. Voiding a match makes its sequences obsolete. */
  attempt: z.int(),
  entries: z.string().max(LIMITS.sequenceEntries).regex(ENTRIES_PATTERN),
  /** "<id>:<length>" of each sequence that this one took over. */
  takenOver: z.array(z.string()),
});
export type Sequence = z.infer<typeof sequenceSchema>;

export function getSequenceCollection(matchId: string): Collection<Sequence> {
  return defineCollection(`${matchCollection.getKey(matchId).path}/sequences`, sequenceSchema);
}

/** Returns the `takenOver` value that retires all of `seenSequences` at their present lengths. */
export function listTakenOver(seenSequences: Sequence[]): string[] {
  return rejectRetired(seenSequences).map(({ id, entries }) => `${id}:${entries.length}`);
}

/** Removes each sequence that has gained no entry since a takeover. */
export function rejectRetired(sequences: Sequence[]): Sequence[] {
  const notes = sequences.flatMap(({ takenOver }) => takenOver.map((note) => note.split(':')));
  return sequences.filter(
    ({ id, entries }) =>
      !notes.some(([seenId, seenLength]) => seenId === id && entries.length <= Number(seenLength)),
  );
}
