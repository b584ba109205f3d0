import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import { idSchema } from '@/domain/core/fieldSchemas';
import { matchCollection, matchSchema, type Match } from '@/domain/matches/match';
import type { MatchChange } from '@/domain/schedule/matchChanges';
import { defineJob, runJob, type Job } from '@/functions/core/jobs';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

/** With its index entries, a match takes up to 20 KB of a commit. */
export const MATCHES_PER_COMMIT = 300;

/** An update holds only the changed fields, so that it keeps a result that arrives before it. */
const matchWriteSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('create'), id: idSchema, match: matchSchema }),
  z.object({ type: z.literal('update'), id: idSchema, fields: matchSchema.partial() }),
  z.object({ type: z.literal('delete'), id: idSchema }),
]);
type MatchWrite = z.infer<typeof matchWriteSchema>;

export const writeMatchesJob = defineJob(
  'writeMatches',
  z.array(matchWriteSchema),
  async (unit, writes) => {
    await Promise.all(writes.map((write) => applyWrite(unit, write)));
  },
);

/** Writes only the matches. If that takes several commits, `lockEventSchedule` refuses meanwhile. */
export function writeMatches(
  unit: UnitOfWork,
  eventId: string,
  changes: MatchChange[],
): Promise<void> {
  return runJob(unit, writeMatchesJob, chunk(changes.map(toWrite), MATCHES_PER_COMMIT), eventId);
}

/** Defines a job that rewrites the stored version of each match, and skips a deleted one. */
export function defineMatchJob(
  name: string,
  transformMatch: (match: Match, unit: UnitOfWork) => Match | Promise<Match>,
): Job<string[]> {
  return defineJob(name, z.array(idSchema), async (unit, matchIds) => {
    const matches = await Promise.all(matchIds.map((id) => unit.get(matchCollection.getKey(id))));
    for (const match of compact(matches)) {
      unit.set(matchCollection.getKey(match.id), await transformMatch(match, unit));
    }
  });
}

export function runMatchJob(unit: UnitOfWork, job: Job<string[]>, matches: Match[]): Promise<void> {
  const matchIds = matches.map(({ id }) => id);
  return runJob(unit, job, chunk(matchIds, MATCHES_PER_COMMIT));
}

function toWrite({ before, after }: MatchChange): MatchWrite {
  if (after === null) return { type: 'delete', id: before.id };
  if (before === null) return { type: 'create', id: after.id, match: after };
  const fields = pickBy(after, (value, field) => !isEqual(value, before[field as keyof Match]));
  return { type: 'update', id: after.id, fields };
}

async function applyWrite(unit: UnitOfWork, write: MatchWrite): Promise<void> {
  const key = matchCollection.getKey(write.id);
  if (write.type === 'create') unit.set(key, write.match);
  else if (write.type === 'delete') unit.delete(key);
  else if (await unit.get(key)) unit.update(key, write.fields);
}
