import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { expect, test } from 'vitest';

import { inviteCommands } from '@/domain/invites/commands';
import { scheduleCommands } from '@/domain/schedule/commands';
import { createLeague } from '@/test/fixtures/events';
import { enterDoubles } from '@/test/fixtures/roster';
import { generateAndPublish } from '@/test/fixtures/schedule';
import { createRulesClients } from '@/test/support/rulesClients';
import { createTestServer } from '@/test/support/testServer';

const server = createTestServer();
const getClient = await createRulesClients(server);

const [organizer, stranger, ...players] = await server.createUsers(6);
const [player, partner, opponent] = players;
const usersByRole = { organizer, stranger, player, partner, opponent };

const league = await createLeague(server, organizer.id, {
  teamFormat: 'doubles',
  visibility: 'invite',
});
const { event, competition, inviteCode } = league;
for (const { id } of players) await server.run(id, inviteCommands.redeemInviteCode, { inviteCode });
await enterDoubles(server, competition.id, players);
const [match] = await generateAndPublish(server, league);
const { absenceId } = await server.run(player.id, scheduleCommands.reportAbsence, {
  matchId: match.id,
  playerId: player.id,
  extent: { type: 'day' },
});

const DOCUMENTS = [
  { collectionId: 'schedules', id: competition.id, readers: ['organizer'] },
  {
    collectionId: 'byeLists',
    id: competition.id,
    readers: ['organizer', 'player', 'partner', 'opponent'],
  },
  { collectionId: 'absences', id: absenceId, readers: ['organizer', 'player', 'partner'] },
  { collectionId: 'scheduleLocks', id: event.id, readers: [] },
  { collectionId: 'scheduleBatches', id: `${competition.id}_0`, readers: [] },
];

test.each(DOCUMENTS)(
  '$collectionId is read only by $readers',
  async ({ collectionId, id, readers }) => {
    for (const [role, user] of Object.entries(usersByRole)) {
      const assertOutcome = readers.includes(role) ? assertSucceeds : assertFails;
      await assertOutcome(getDoc(doc(getClient(user.id), collectionId, id)));
    }
    await assertFails(getDoc(doc(getClient(null), collectionId, id)));
  },
);

test.each(DOCUMENTS)('$collectionId is written by no client', async ({ collectionId, id }) => {
  for (const user of [organizer, player]) {
    const reference = doc(getClient(user.id), collectionId, id);
    await assertFails(setDoc(reference, { eventId: event.id }, { merge: true }));
    await assertFails(deleteDoc(reference));
  }
});

function queryAbsences(user, filter) {
  return getDocs(query(collection(getClient(user.id), 'absences'), filter));
}

test('a partner lists the absences that they can view', async () => {
  const snapshot = await queryAbsences(partner, where('viewerIds', 'array-contains', partner.id));
  expect(snapshot.size).toBe(1);
});

test('only an organizer lists an event’s absences', async () => {
  const filter = where('eventId', '==', event.id);
  await assertSucceeds(queryAbsences(organizer, filter));
  await assertFails(queryAbsences(player, filter));
});
