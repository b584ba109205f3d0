import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  doc,
  documentId,
  getCountFromServer,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import uniq from 'lodash/uniq';
import { beforeAll, describe, expect, test } from 'vitest';

import { getUserSettingsKey } from '@/domain/account/user';
import { eventCommands } from '@/domain/events/commands';
import { getEventKey, getEventSecretsKey } from '@/domain/events/event';
import { getMembershipKey } from '@/domain/events/membership';
import { inviteCommands } from '@/domain/invites/commands';
import { inviteGuessLogCollection } from '@/domain/invites/guessLimit';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { playMatch, publishMatch } from '@/test/fixtures/matches';
import { connectPayoutAccount, payInFull } from '@/test/fixtures/payments';
import { enterSingles } from '@/test/fixtures/roster';
import { createRulesClients } from '@/test/support/rulesClients';
import { createTestServer } from '@/test/support/testServer';

const HOME = { name: 'Dripping Springs, TX', lat: 30.190217, lng: -98.086678 };

const server = createTestServer();
let getClient, organizer, players, stranger, league, tournament;
/** Every stored document, found by traversal so that a new collection is covered by default. */
let documentReferences;

async function listDocumentsRecursively(parent) {
  const collections = await parent.listCollections();
  const documents = (await Promise.all(collections.map((child) => child.listDocuments()))).flat();
  return [...documents, ...(await Promise.all(documents.map(listDocumentsRecursively))).flat()];
}

/** Registers and pays for the players, plays their match and posts an announcement. */
async function populateEvent(scope) {
  const { event, competition, inviteCode } = scope;
  for (const { id } of players)
    await server.run(id, inviteCommands.redeemInviteCode, { inviteCode });
  const teams = await enterSingles(server, competition.id, players);
  for (const team of teams) await payInFull(server, team);
  await playMatch(server, await publishMatch(server, scope, teams[0], teams[1]));
  await server.run(organizer.id, eventCommands.postAnnouncement, {
    eventId: event.id,
    message: 'Gate 4',
  });
}

beforeAll(async () => {
  getClient = await createRulesClients(server);
  stranger = await server.createUser();
  [organizer, ...players] = await Promise.all(
    [1, 2, 3].map(() => server.createUser({ home: HOME })),
  );
  await connectPayoutAccount(server, organizer.id);
  league = await createLeague(server, organizer.id, { visibility: 'invite', feeCents: 2000 });
  tournament = await createTournament(server, organizer.id, { visibility: 'invite' });
  await populateEvent(league);
  documentReferences = await listDocumentsRecursively(server.firestore);
});

function ignoreDenial(error) {
  if (error.code !== 'permission-denied') throw error;
  return null;
}

async function readAllowedDocuments(userId: string | null) {
  const snapshots = await Promise.all(
    documentReferences.map(({ path }) => getDoc(doc(getClient(userId), path)).catch(ignoreDenial)),
  );
  return snapshots.filter(Boolean);
}

/** Runs the stranger's query on every collection, and returns the paths of the results. */
async function queryEveryCollection(buildQuery) {
  const collectionPaths = uniq(documentReferences.map(({ parent }) => parent.path));
  const snapshots = await Promise.all(
    collectionPaths.map((path) =>
      getDocs(buildQuery(collection(getClient(stranger.id), path))).catch(ignoreDenial),
    ),
  );
  return snapshots.flatMap((snapshot) => snapshot?.docs.map(({ ref }) => ref.path) ?? []);
}

describe('a stranger to an invite-only event', () => {
  test('can get only public profiles and their own private documents', async () => {
    const paths = (await readAllowedDocuments(stranger.id)).map(({ ref }) => ref.path);
    expect(paths.filter((path) => !/^users\/[^/]+$/.test(path))).toEqual([
      `users/${stranger.id}/private/account`,
      `users/${stranger.id}/private/settings`,
    ]);
  });

  test.each([
    ['no filter', () => []],
    ['the league id', () => [where('eventId', '==', league.event.id)]],
    ['the tournament id', () => [where('eventId', '==', tournament.event.id)]],
    ['the document id', () => [where(documentId(), '==', league.event.id)]],
    ['the season id', () => [where('competitionId', '==', league.competition.id)]],
    ['published', () => [where('eventId', '==', league.event.id), where('published', '==', true)]],
    ['invite visibility', () => [where('visibility', '==', 'invite')]],
    ['public visibility', () => [where('visibility', '==', 'public')]],
    ['either visibility', () => [where('visibility', 'in', ['public', 'invite'])]],
    ['the organizer', () => [where('organizerIds', 'array-contains', organizer.id)]],
    ['a player’s id', () => [where('userId', '==', players[0].id)]],
    ['a team member', () => [where('memberIds', 'array-contains', players[0].id)]],
    [
      'a match player',
      () => [where('playerIds', 'array-contains', players[0].id), where('published', '==', true)],
    ],
  ])('finds nothing in any collection with %s', async (_, getConstraints) => {
    expect(
      await queryEveryCollection((reference) => query(reference, ...getConstraints())),
    ).toEqual([]);
  });

  test('finds nothing in any collection group', async () => {
    expect(
      await queryEveryCollection(({ id }) => collectionGroup(getClient(stranger.id), id)),
    ).toEqual([]);
  });

  test('cannot count invite-only events', async () => {
    const leagues = collection(getClient(stranger.id), 'leagues');
    await assertFails(getCountFromServer(query(leagues, where('visibility', '==', 'invite'))));
  });

  test('cannot tell it from an event that does not exist', async () => {
    await assertFails(getDoc(doc(getClient(stranger.id), getEventKey('league-absent').path)));
  });

  test('cannot grant themselves access', async () => {
    const { path } = getMembershipKey(league.event.id, stranger.id);
    const membership = { eventId: league.event.id, userId: stranger.id, grants: ['code'] };
    await assertFails(setDoc(doc(getClient(stranger.id), path), membership));
  });

  test('cannot reset their guess limit', async () => {
    const { path } = inviteGuessLogCollection.getKey(stranger.id);
    await assertFails(setDoc(doc(getClient(stranger.id), path), { failedGuesses: [] }));
  });
});

test('a signed-out client can get no document', async () => {
  expect(await readAllowedDocuments(null)).toEqual([]);
});

test('a member can get the event’s documents', async () => {
  const collectionIds = (await readAllowedDocuments(players[0].id)).map(({ ref }) => ref.parent.id);
  expect(collectionIds).toEqual(
    expect.arrayContaining([
      'leagues',
      'seasons',
      'rosters',
      'teams',
      'matches',
      'standings',
      'announcements',
    ]),
  );
});

describe('the invite code', () => {
  const getSecretsReference = () =>
    doc(getClient(organizer.id), getEventSecretsKey(league.event.id).path);

  test('is readable by the organizer', async () => {
    expect((await getDoc(getSecretsReference())).get('inviteCode')).toBe(league.inviteCode);
  });

  test('is not writable by the organizer', async () => {
    await assertFails(updateDoc(getSecretsReference(), { inviteCode: 'AAAAAA' }));
  });

  test('is in no document that a member can get', async () => {
    expect(await findReadablePaths(players[0].id, league.inviteCode)).toEqual([]);
  });
});

describe.each([HOME.name, String(HOME.lat)])('the home location %s', (text) => {
  test('is in no document that a stranger can get', async () => {
    expect(await findReadablePaths(stranger.id, text)).toEqual([]);
  });

  test('reaches an organizer only through their own settings', async () => {
    expect(await findReadablePaths(organizer.id, text)).toEqual([
      getUserSettingsKey(organizer.id).path,
    ]);
  });
});

/** Returns the documents that `userId` can get and whose path or data contains `text`. */
async function findReadablePaths(userId: string, text: string) {
  const snapshots = await readAllowedDocuments(userId);
  return snapshots
    .filter((snapshot) => JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(text))
    .map(({ ref }) => ref.path);
}
