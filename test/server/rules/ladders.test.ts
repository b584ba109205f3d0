import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';

import { eventCommands } from '@/domain/events/commands';
import { getLeagueSettings } from '@/domain/events/currentSettings';
import { createRunningLadder, sendChallenge } from '@/test/fixtures/ladder';
import { createRulesClients } from '@/test/support/rulesClients';
import { createTestServer } from '@/test/support/testServer';

async function setUpLadders() {
  const server = createTestServer();
  const publicLadder = await createRunningLadder(server, 1);
  const { event, competition, organizer, players, teams } = await createRunningLadder(server, 2);
  await server.run(organizer.id, eventCommands.updateLeague, {
    seasonId: competition.id,
    settings: { ...getLeagueSettings(event, competition), visibility: 'invite' },
  });
  await sendChallenge(server, teams[1], teams[0]);

  const getClient = await createRulesClients(server);
  return {
    publicPath: `ladders/${publicLadder.competition.id}`,
    privatePath: `ladders/${competition.id}`,
    defenderId: players[0].id,
    defender: getClient(players[0].id),
    organizer: getClient(organizer.id),
    stranger: getClient((await server.createUser()).id),
    signedOut: getClient(null),
  };
}

let setup: Awaited<ReturnType<typeof setUpLadders>>;
beforeAll(async () => {
  setup = await setUpLadders();
});

function listDefenderLadders(role: 'defender' | 'stranger') {
  const isAwaited = where('awaitedPlayerIds', 'array-contains', setup.defenderId);
  return getDocs(query(collection(setup[role], 'ladders'), isAwaited));
}

test('any signed-in user reads a public ladder', async () => {
  await assertSucceeds(getDoc(doc(setup.stranger, setup.publicPath)));
});

test('a signed-out client cannot read a public ladder', async () => {
  await assertFails(getDoc(doc(setup.signedOut, setup.publicPath)));
});

test('a member reads an invite-only ladder', async () => {
  await assertSucceeds(getDoc(doc(setup.defender, setup.privatePath)));
});

test('a stranger cannot read an invite-only ladder', async () => {
  await assertFails(getDoc(doc(setup.stranger, setup.privatePath)));
});

test('a player lists the ladders that await them', async () => {
  expect((await listDefenderLadders('defender')).size).toBe(1);
});

test('nobody lists the ladders that await someone else', async () => {
  await assertFails(listDefenderLadders('stranger'));
});

test.each(['defender', 'organizer'] as const)('the %s cannot write a ladder', async (role) => {
  await assertFails(updateDoc(doc(setup[role], setup.privatePath), { challenges: [] }));
});
