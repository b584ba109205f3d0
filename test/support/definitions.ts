import { ZodType } from 'zod';

import { getUserAccountKey, getUserSettingsKey } from '@/domain/account/user';
import type { Collection } from '@/domain/core/collections';
import type { Command } from '@/domain/core/commands';
import { getEventSecretsKey } from '@/domain/events/event';
import { getSequenceCollection } from '@/domain/scoring/sequence';

// Definitions are discovered from the source, so that the tables in the tests cannot omit one.
const modules = import.meta.glob<Record<string, unknown>>(
  ['../../domain/*/*.ts', '../../functions/*/*.ts'],
  { eager: true },
);
const exportedObjects = Object.values(modules)
  .flatMap((module) => Object.values(module))
  .filter((value) => typeof value === 'object' && value !== null);

function isCommand(value): value is Command {
  return typeof value?.area === 'string' && value.input instanceof ZodType;
}

function isCollection(value): value is Collection<unknown> {
  return typeof value.getKey === 'function' && value.schema instanceof ZodType;
}

/** Every defined command, keyed as "area.name". */
export const COMMANDS_BY_NAME: Record<string, Command> = Object.fromEntries(
  exportedObjects
    .flatMap((value) => Object.values(value).filter(isCommand))
    .map((command) => [`${command.area}.${command.name}`, command]),
);

/** Removes the ids from a document's path: "matches/m1/sequences/s1" gives "matches/sequences". */
export function getCollectionName(documentPath: string): string {
  const segments = documentPath.split('/');
  return segments
    .filter((_, index) => index % 2 === 0 || segments[index - 1] === 'private')
    .join('/');
}

const documentKeys = [
  ...exportedObjects.filter(isCollection).map((collection) => collection.getKey('id')),
  getUserSettingsKey('id'),
  getUserAccountKey('id'),
  getEventSecretsKey('league-id'),
  getEventSecretsKey('tournament-id'),
  getSequenceCollection('id').getKey('id'),
];

export const SCHEMAS_BY_COLLECTION: Record<string, ZodType> = Object.fromEntries(
  documentKeys.map(({ path, schema }) => [getCollectionName(path), schema]),
);

export const JOB_NAMES: string[] = exportedObjects
  .filter((value) => 'applyBatch' in value)
  .map(({ name }) => name);
