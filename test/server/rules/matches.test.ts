import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { createPublishedMatch, publishMatch } from '@/test/fixtures/matches';
import { createRulesClients } from '@/test/support/rulesClients';
import { createTestServer } from '@/test/support/testServer';

const server = createTestServer();
const getClient = await createRulesClients(server);
const stranger = await server.createUser();
const publicLeague = await createPublishedMatch(server);
const privateLeague = await createPublishedMatch(server);
await server.firestore.doc(`leagues/${privateLeague.event.id}`).update({ visibility: 'invite' });

const { organizer, event, competition, match, players, teams } = publicLeague;
const [player] = players.A;
const draft = await publishMatch(server, publicLeague, teams.A, teams.B, { published: false });

function readDocumentAs(userId: string | null, path: string) {
  return getDoc(doc(getClient(userId), path));
}

describe.each([
  ['a published match', `matches/${match.id}`, `matches/${privateLeague.match.id}`],
  ['the standings', `standings/${competition.id}`, `standings/${privateLeague.competition.id}`],
])('%s', (_, publicPath, privatePath) => {
  test('of a public event can be read by any user', async () => {
    await assertSucceeds(readDocumentAs(stranger.id, publicPath));
  });

  test('cannot be read signed out', async () => {
    await assertFails(readDocumentAs(null, publicPath));
  });

  test('of an invite-only event can be read by its players', async () => {
    await assertSucceeds(readDocumentAs(privateLeague.players.A[0].id, privatePath));
  });

  test('of an invite-only event cannot be read by a stranger', async () => {
    await assertFails(readDocumentAs(stranger.id, privatePath));
  });
});

describe('a draft match', () => {
  test('can be read by the organizer', async () => {
    await assertSucceeds(readDocumentAs(organizer.id, `matches/${draft.id}`));
  });

  test('cannot be read by its players', async () => {
    await assertFails(readDocumentAs(player.id, `matches/${draft.id}`));
  });
});

describe.each([
  ['player', where('playerIds', 'array-contains', player.id)],
  ['event', where('eventId', '==', event.id)],
])('a query of matches by %s', (_, filter) => {
  const matches = query(collection(getClient(player.id), 'matches'), filter);

  test('returns the published ones', async () => {
    const snapshot = await getDocs(query(matches, where('published', '==', true)));
    expect(snapshot.docs.map(({ id }) => id)).toEqual([match.id]);
  });

  test('is denied unless it excludes drafts', async () => {
    await assertFails(getDocs(matches));
  });
});

describe.each([
  ['a player', player.id],
  ['the organizer', organizer.id],
])('%s', (_, userId) => {
  test('cannot read the result record', async () => {
    await assertFails(readDocumentAs(userId, `resultRecords/${competition.id}`));
  });

  test.each([
    ['matches', match.id],
    ['standings', competition.id],
    ['resultRecords', competition.id],
  ])('cannot write %s', async (collectionPath, documentId) => {
    const documents = collection(getClient(userId), collectionPath);
    await assertFails(setDoc(doc(documents, 'new'), { eventId: event.id }));
    await assertFails(updateDoc(doc(documents, documentId), { status: 'final' }));
    await assertFails(deleteDoc(doc(documents, documentId)));
  });
});
