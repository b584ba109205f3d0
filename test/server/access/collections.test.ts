import { readFileSync } from 'node:fs';
import { posix } from 'node:path';

import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import difference from 'lodash/difference';
import isMatch from 'lodash/isMatch';
import uniq from 'lodash/uniq';
import { beforeAll, describe, expect, test } from 'vitest';

import { jobBatchCollection } from '@/functions/core/jobs';
import { scheduleBatchCollection } from '@/functions/schedule/scheduleJobs';
import { seedWorld, type World } from '@/test/fixtures/world/seedWorld';
import { getCollectionName, SCHEMAS_BY_COLLECTION } from '@/test/support/definitions';
import { createRulesClients } from '@/test/support/rulesClients';
import { readAllDocuments } from '@/test/support/searchDocuments';
import { createTestServer } from '@/test/support/testServer';

import {
  buildCollectionTable,
  OPERATIONS,
  type CollectionRow,
  type Operation,
} from './collectionTable';
import { buildExpectedOutcomes, getUserId, ROLES, type Role } from './roles';

const COLLECTION_NAMES = Object.keys(SCHEMAS_BY_COLLECTION).sort();

let world: World;
let table: Record<string, CollectionRow>;
let documentsByPath: Record<string, object>;
let getClient: Awaited<ReturnType<typeof createRulesClients>>;

beforeAll(async () => {
  const server = createTestServer();
  world = await seedWorld(server);
  // These exist only while a job on a large schedule is running.
  await server.firestore.doc(scheduleBatchCollection.getKey('batch').path).set({ operations: [] });
  await server.firestore.doc(jobBatchCollection.getKey('batch').path).set({ resumesAt: 0 });
  // The JSON round trip removes the Admin SDK's classes, which the client SDK cannot write.
  documentsByPath = JSON.parse(JSON.stringify(await readAllDocuments(server.firestore)));
  table = buildCollectionTable(world);
  getClient = await createRulesClients(server);
});

function findDocument(collectionName: string): [path: string, data: object] {
  const { document: selector = {} } = table[collectionName];
  const entry = Object.entries(documentsByPath).find(
    ([path, data]) =>
      getCollectionName(path) === collectionName &&
      (typeof selector === 'string' ? path.includes(selector) : isMatch(data, selector)),
  );
  if (!entry) throw new Error(`The world has no matching document in ${collectionName}`);
  return entry;
}

/** Returns "allowed", "denied", or a description of any other outcome. */
function performOperationAs(
  role: Role,
  operation: Operation,
  collectionName: string,
): Promise<string> {
  const userId = getUserId(world, role);
  const client = getClient(userId);
  const [path, data] = findDocument(collectionName);
  const { filters = [], changes = data } = table[collectionName];
  const parent = collection(client, posix.dirname(path));
  const ownCopy = { ...data, id: `copy-${role}`, ...('ownerId' in data && { ownerId: userId }) };
  const requests = {
    get: () => getDocFromServer(doc(client, path)),
    list: () => getDocsFromServer(query(parent, ...filters)),
    create: () => setDoc(doc(parent, ownCopy.id), ownCopy),
    update: () => updateDoc(doc(client, path), changes),
    delete: () => deleteDoc(doc(client, path)),
  };
  return requests[operation]().then(
    () => 'allowed',
    (error) => (error.code === 'permission-denied' ? 'denied' : String(error)),
  );
}

test('the table lists every defined collection', () => {
  expect(Object.keys(table).sort()).toEqual(COLLECTION_NAMES);
});

test('the commands write exactly the defined collections', () => {
  expect(uniq(Object.keys(documentsByPath).map(getCollectionName)).sort()).toEqual(
    COLLECTION_NAMES,
  );
});

test('the rules name no undefined collection', () => {
  const namesInRules = readFileSync('firestore.rules', 'utf8').match(/(?<=match \/)\w+/g);
  const definedSegments = COLLECTION_NAMES.flatMap((name) => name.split('/'));

  expect(difference(namesInRules, definedSegments)).toEqual(['databases']);
});

describe.each(COLLECTION_NAMES)('%s', (collectionName) => {
  test.each(OPERATIONS)(
    '%s succeeds for its roles and is denied to the rest',
    async (operation) => {
      const outcomes = await Promise.all(
        ROLES.map(async (role) => [
          role,
          await performOperationAs(role, operation, collectionName),
        ]),
      );

      const allowedRoles = table[collectionName][operation] ?? [];
      expect(Object.fromEntries(outcomes)).toEqual(buildExpectedOutcomes(allowedRoles));
    },
  );
});
