import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';

import { matchCollection } from '@/domain/matches/match';
import { ENTRY } from '@/domain/scoring/entries';
import { getSequenceCollection } from '@/domain/scoring/sequence';
import { runAtomically } from '@/functions/core/runAtomically';
import { saveCompetition } from '@/functions/events/saveCompetition';
import { createPublishedMatch, playMatch } from '@/test/fixtures/matches';
import { buildSequence } from '@/test/fixtures/scoringDocuments';
import { createRulesClients } from '@/test/support/rulesClients';
import { createTestServer } from '@/test/support/testServer';

const server = createTestServer();
const getClient = await createRulesClients(server);
const { match, organizer, players } = await createPublishedMatch(server);
const [player] = players.A;
const [opponent] = players.B;
const stranger = await server.createUser();

/** Returns a function that writes one new sequence document, by default as its owner. */
function createWriter(ownerId: string, matchId = match.id) {
  const id = crypto.randomUUID();
  const { path } = getSequenceCollection(matchId).getKey(id);
  return (fields: object = {}, writerId: string | null = ownerId) =>
    setDoc(doc(getClient(writerId), path), buildSequence({ id, ownerId, entries: 'A', ...fields }));
}

function listSequences(userId: string | null, matchId: string) {
  return getDocs(collection(getClient(userId), getSequenceCollection(matchId).path));
}

function archiveSeason(competition) {
  return runAtomically(server, (unit) =>
    saveCompetition(unit, { ...competition, status: 'archived' }),
  );
}

describe('who writes a sequence', () => {
  it('allows a player of the match', () => assertSucceeds(createWriter(opponent.id)()));

  it('allows an organizer of the event', () => assertSucceeds(createWriter(organizer.id)()));

  it('denies anyone else', () => assertFails(createWriter(stranger.id)()));

  it('denies a signed-out client', () => assertFails(createWriter(player.id)({}, null)));

  it('denies creating one for another owner', () =>
    assertFails(createWriter(player.id)({}, opponent.id)));

  it.each([
    ['appending to', { entries: 'AB' }],
    ['claiming', { ownerId: opponent.id }],
  ])('denies %s the sequence of another player', async (_, fields) => {
    const writeSequence = createWriter(player.id);
    await writeSequence();
    await assertFails(writeSequence(fields, opponent.id));
  });

  it('denies a match that does not exist', () =>
    assertFails(createWriter(player.id, 'deleted-match')()));

  it.each([
    ['the player was replaced', { playerIds: [stranger.id] }],
    ['the match was unpublished', { published: false }],
  ])('denies an append after %s', async (_, matchFields) => {
    const scope = await createPublishedMatch(server);
    const writeSequence = createWriter(scope.players.A[0].id, scope.match.id);
    await writeSequence();
    await server.firestore.doc(matchCollection.getKey(scope.match.id).path).update(matchFields);
    await assertFails(writeSequence({ entries: 'AA' }));
  });

  it('denies an unplayed match of an archived season', async () => {
    const scope = await createPublishedMatch(server);
    await archiveSeason(scope.competition);
    await assertFails(createWriter(scope.players.A[0].id, scope.match.id)());
  });

  it('allows late points for a final match only until its season is archived', async () => {
    const scope = await createPublishedMatch(server);
    const writeSequence = createWriter(scope.players.A[0].id, scope.match.id);
    await playMatch(server, scope.match);
    await assertSucceeds(writeSequence());
    await archiveSeason(scope.competition);
    await assertFails(writeSequence({ entries: 'AA' }));
  });

  it('denies a scorer the match document itself', () => {
    const reference = doc(getClient(player.id), matchCollection.getKey(match.id).path);
    return assertFails(updateDoc(reference, { gameScores: [{ pointsA: 11, pointsB: 0 }] }));
  });
});

describe('how a sequence changes', () => {
  it.each([
    ['an append', 'AsB', 'AsBBu'],
    ['a repeated write', 'AsB', 'AsB'],
    ['an append to an empty sequence', '', 'A'],
  ])('allows %s', async (_, storedEntries, entries) => {
    const writeSequence = createWriter(player.id);
    await writeSequence({ entries: storedEntries });
    await assertSucceeds(writeSequence({ entries }));
  });

  it.each([
    ['a rewritten entry', { entries: 'BsBB' }],
    ['a removed entry', { entries: 'As' }],
    ['a later claim to have taken over', { entries: 'AsB', takenOver: ['other:5'] }],
  ])('denies %s', async (_, fields) => {
    const writeSequence = createWriter(player.id);
    await writeSequence({ entries: 'AsB' });
    await assertFails(writeSequence(fields));
  });

  it('denies deletion by its owner', async () => {
    const reference = doc(getClient(player.id), getSequenceCollection(match.id).path, 'first');
    await setDoc(reference, buildSequence({ ownerId: player.id }));
    await assertFails(deleteDoc(reference));
  });
});

describe('what a sequence holds', () => {
  it.each([
    ['every kind of entry', { entries: Object.values(ENTRY).join('') }],
    ['2,000 entries', { entries: 'A'.repeat(2000) }],
    ['100 sequences taken over', { takenOver: Array(100).fill(`${crypto.randomUUID()}:2000`) }],
  ])('allows %s', (_, fields) => assertSucceeds(createWriter(player.id)(fields)));

  it.each([
    ['2,001 entries', { entries: 'A'.repeat(2001) }],
    ['an unknown entry', { entries: 'A?' }],
    ['entries that are not a string', { entries: ['A'] }],
    ['an id other than its document id', { id: 'other' }],
    ['a future attempt', { attempt: 2 }],
    ['a malformed takenOver', { takenOver: ['other'] }],
    ['a takenOver that is not text', { takenOver: [{ id: 'other' }] }],
    ['101 sequences taken over', { takenOver: Array(101).fill('other:1') }],
    ['an extra field', { status: 'final' }],
  ])('denies %s', (_, fields) => assertFails(createWriter(player.id)(fields)));
});

describe('who reads sequences', () => {
  it('allows any signed-in user in a public event', () =>
    assertSucceeds(listSequences(stranger.id, match.id)));

  it('denies a signed-out client', () => assertFails(listSequences(null, match.id)));

  it('allows only members in an invite-only event', async () => {
    const scope = await createPublishedMatch(server);
    await server.firestore.doc(`leagues/${scope.event.id}`).update({ visibility: 'invite' });
    await assertSucceeds(listSequences(scope.players.B[0].id, scope.match.id));
    await assertFails(listSequences(stranger.id, scope.match.id));
  });
});
