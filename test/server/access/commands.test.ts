import { beforeAll, expect, test } from 'vitest';

import { accountCommands } from '@/domain/account/commands';
import { userCollection } from '@/domain/account/user';
import { CommandError } from '@/domain/core/CommandError';
import type { Command } from '@/domain/core/commands';
import { COMMAND_HANDLERS } from '@/functions/executeCommand';
import { COMMANDS_BY_NAME } from '@/test/support/definitions';
import { readAllDocuments } from '@/test/support/searchDocuments';

import { buildCommandTable, type CommandTable } from './commandTable';
import { createSandbox, type Sandbox } from './createSandbox';
import { buildExpectedOutcomes, getUserId, ROLES, type Role } from './roles';

const COMMAND_NAMES = Object.keys(COMMANDS_BY_NAME).sort();

/** "not-found" hides a document from a caller who may not know that it exists. */
const ACCESS_REFUSAL_CODES = ['unauthenticated', 'permission-denied', 'not-found'];

let sandbox: Sandbox;
let table: CommandTable;

beforeAll(async () => {
  sandbox = await createSandbox();
  table = buildCommandTable(sandbox.world);
});

/** Returns "allowed", "denied", or a description of any other outcome. */
async function runCommandAs(role: Role, command: Command, input: object): Promise<string> {
  const { server, world } = sandbox;
  const callerId = getUserId(world, role);
  const { error, writtenPaths } = await sandbox.runAndRollBack(async () => {
    // Only an account that has no profile can create one.
    if (callerId && command === accountCommands.createProfile) {
      await server.firestore.doc(userCollection.getKey(callerId).path).delete();
    }
    return server.run(callerId, command, input);
  });
  if (!error) return 'allowed';
  if (writtenPaths.length > 0) return `${error}, after writing ${writtenPaths.join(', ')}`;
  const isDenied = error instanceof CommandError && ACCESS_REFUSAL_CODES.includes(error.code);
  return isDenied ? 'denied' : String(error);
}

test('the table lists every command', () => {
  expect(Object.keys(table).sort()).toEqual(COMMAND_NAMES);
});

test('every command has exactly one handler', () => {
  const handledNames = COMMAND_HANDLERS.map(({ command }) => `${command.area}.${command.name}`);

  expect(handledNames.sort()).toEqual(COMMAND_NAMES);
});

test.each(COMMAND_NAMES)('%s succeeds for its roles and is denied to the rest', async (name) => {
  const [allowedRoles, input] = table[name];

  const outcomes = {};
  for (const role of ROLES)
    outcomes[role] = await runCommandAs(role, COMMANDS_BY_NAME[name], input);

  expect(outcomes).toEqual(buildExpectedOutcomes(allowedRoles));
});

test('no write escaped the sandbox’s tracking', async () => {
  expect(await readAllDocuments(sandbox.server.firestore)).toEqual(sandbox.seededDocuments);
});
