import { assertFails } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, updateDoc } from 'firebase/firestore';
import { beforeAll, describe, expect, test } from 'vitest';

import { getItem } from '@/domain/engine/getItem';
import { tournamentCommands } from '@/domain/tournaments/commands';
import {
  advanceDivision,
  createFilledTournament,
  drawPools,
  playStage,
} from '@/test/fixtures/tournaments';
import { createRulesClients } from '@/test/support/rulesClients';
import { createTestServer } from '@/test/support/testServer';

async function setUpPrivateTournament() {
  const server = createTestServer();
  const tournament = await createFilledTournament(server, 2, {}, { visibility: 'invite' });
  const { event, competition, organizer, players } = tournament;
  const playerId = getItem(players, 0).id;
  await drawPools(server, tournament);
  await playStage(server, tournament);
  await advanceDivision(server, tournament);
  await server.run(organizer.id, tournamentCommands.setCheckIn, {
    eventId: event.id,
    playerId,
    isCheckedIn: true,
  });
  return {
    getClient: await createRulesClients(server),
    documentIds: { brackets: competition.id, checkInLists: event.id },
    userIds: {
      organizer: organizer.id,
      player: playerId,
      stranger: (await server.createUser()).id,
      visitor: null,
    },
  };
}

let setup: Awaited<ReturnType<typeof setUpPrivateTournament>>;

beforeAll(async () => {
  setup = await setUpPrivateTournament();
});

describe.each(['brackets', 'checkInLists'] as const)('%s of an invite-only tournament', (name) => {
  const getReference = (role: keyof typeof setup.userIds) =>
    doc(setup.getClient(setup.userIds[role]), name, setup.documentIds[name]);

  test.each(['organizer', 'player'] as const)('the %s can read', async (role) => {
    expect((await getDoc(getReference(role))).exists()).toBe(true);
  });

  test.each(['stranger', 'visitor'] as const)('a %s cannot read', async (role) => {
    await assertFails(getDoc(getReference(role)));
  });

  test.each(['organizer', 'player'] as const)('the %s cannot write', async (role) => {
    await assertFails(updateDoc(getReference(role), { seeds: [], playerIds: [] }));
    await assertFails(deleteDoc(getReference(role)));
  });

  test('nobody can list the collection', async () => {
    await assertFails(getDocs(collection(setup.getClient(setup.userIds.organizer), name)));
  });
});
