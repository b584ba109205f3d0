import unionBy from 'lodash/unionBy';
import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema } from '@/domain/core/fieldSchemas';
import { teamFormatSchema, type Competition } from '@/domain/events/competition';
import { holdsSpot, playerSchema, teamSchema, type Team } from '@/domain/roster/team';

const recordedTeamSchema = teamSchema
  .pick({ id: true, name: true, mode: true, memberIds: true, seed: true })
  .extend({ isActive: z.boolean() });
export type RecordedTeam = z.infer<typeof recordedTeamSchema>;

const poolSchema = z.object({ label: z.string(), teamIds: z.array(idSchema) });
export type Pool = z.infer<typeof poolSchema>;

/**
 * Everything that the standings of one competition are computed from, in one server-only document.
 * Its version serializes concurrent updates of the standings.
 */
const resultRecordSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  teamFormat: teamFormatSchema,
  /** `teams` and `players` only grow, because `encodedResults` refers to them by index. */
  teams: z.array(recordedTeamSchema),
  players: z.array(playerSchema.pick({ id: true, displayName: true })),
  /** See `recordedResults.ts`. */
  encodedResults: z.string(),
  /** Teams whose matches count for nobody. */
  voidedTeamIds: z.array(idSchema),
  /** Each pool lists its best seed first. */
  pools: z.array(poolSchema),
  advancePerPool: z.int().nullable(),
  totalCount: z.int().nullable(),
});
export type ResultRecord = z.infer<typeof resultRecordSchema>;

export const resultRecordCollection = defineCollection('resultRecords', resultRecordSchema);

export function createResultRecord({
  id,
  eventId,
  teamFormat,
}: Pick<Competition, 'id' | 'eventId' | 'teamFormat'>): ResultRecord {
  return {
    id,
    eventId,
    teamFormat,
    teams: [],
    players: [],
    encodedResults: '[]',
    voidedTeamIds: [],
    pools: [],
    advancePerPool: null,
    totalCount: null,
  };
}

/** Adds the newly confirmed teams of `rosterTeams`, and refreshes the recorded ones. */
export function applyRoster(record: ResultRecord, rosterTeams: Team[]): ResultRecord {
  const recordedTeamIds = new Set(record.teams.map(({ id }) => id));
  const teams = rosterTeams.filter(
    ({ id, status }) => status === 'confirmed' || recordedTeamIds.has(id),
  );
  return {
    ...record,
    teams: upsertById(
      record.teams.map((team) => ({ ...team, isActive: false })),
      teams.map((team) => recordedTeamSchema.parse({ ...team, isActive: holdsSpot(team) })),
    ),
    players: upsertById(
      record.players,
      teams.flatMap(({ members }) => members.map(({ id, displayName }) => ({ id, displayName }))),
    ),
  };
}

/** Replaces items in place and appends new ones, so that existing indexes stay valid. */
function upsertById<Item extends { id: string }>(items: Item[], updates: Item[]): Item[] {
  const updatesById = new Map(updates.map((update) => [update.id, update]));
  return unionBy(items, updates, 'id').map((item) => updatesById.get(item.id) ?? item);
}
