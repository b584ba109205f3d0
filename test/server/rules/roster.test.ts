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
import { describe, expect, it } from 'vitest';

import { getEventKey, type SportEvent } from '@/domain/events/event';
import { inviteCommands } from '@/domain/invites/commands';
import { rosterCommands } from '@/domain/roster/commands';
import { getRegistrationId } from '@/domain/roster/registration';
import { setUpLeague } from '@/test/server/roster/rosterSetup';
import { createRulesClients } from '@/test/support/rulesClients';

/** Dana has registered and invited Sam. Lee is a stranger. */
async function setUpEntry(visibility: SportEvent['visibility']) {
  const league = await setUpLeague({ format: 'doubles', visibility });
  const { server, competitionId, inviteCode, dana } = league;
  await server.run(dana.id, inviteCommands.redeemInviteCode, { inviteCode });
  const input = { competitionId, name: '', mode: 'fixed', partnerUsername: 'sam' } as const;
  const { teamId } = await server.run(dana.id, rosterCommands.createTeam, input);

  const getClient = await createRulesClients(server);
  const readDocumentAs = (userId: string | null, path: string) =>
    getDoc(doc(getClient(userId), path));
  const paths = {
    roster: `rosters/${competitionId}`,
    team: `teams/${teamId}`,
    registration: `registrations/${getRegistrationId(competitionId, dana.id)}`,
  };
  return { ...league, teamId, paths, getClient, readDocumentAs };
}

describe.each(['roster', 'team'] as const)('a %s', (kind) => {
  it('of a public event is read by signed-in users only', async () => {
    const { paths, readDocumentAs, lee } = await setUpEntry('public');
    await assertSucceeds(readDocumentAs(lee.id, paths[kind]));
    await assertFails(readDocumentAs(null, paths[kind]));
  });

  it('of an invite-only event is read by its players, invitees and organizers only', async () => {
    const { paths, readDocumentAs, organizer, dana, sam, lee } = await setUpEntry('invite');
    for (const { id } of [organizer, dana, sam])
      await assertSucceeds(readDocumentAs(id, paths[kind]));
    await assertFails(readDocumentAs(lee.id, paths[kind]));
  });
});

describe('team invites', () => {
  it('are listed across events by the invitee only', async () => {
    const { getClient, sam, lee } = await setUpEntry('invite');
    const listInvitesAs = (userId: string) =>
      getDocs(
        query(
          collection(getClient(userId), 'teams'),
          where('inviteeIds', 'array-contains', sam.id),
        ),
      );
    expect((await listInvitesAs(sam.id)).size).toBe(1);
    await assertFails(listInvitesAs(lee.id));
  });

  it('open an invite-only event until they are declined', async () => {
    const { server, event, competitionId, teamId, readDocumentAs, sam } =
      await setUpEntry('invite');
    await assertSucceeds(readDocumentAs(sam.id, getEventKey(event.id).path));
    await server.run(sam.id, rosterCommands.declineInvite, { competitionId, teamId });
    await assertFails(readDocumentAs(sam.id, getEventKey(event.id).path));
  });
});

describe('a registration', () => {
  it('is read by its player and the organizers only', async () => {
    const { paths, readDocumentAs, organizer, dana, lee } = await setUpEntry('public');
    for (const { id } of [organizer, dana])
      await assertSucceeds(readDocumentAs(id, paths.registration));
    await assertFails(readDocumentAs(lee.id, paths.registration));
  });
});

describe('clients', () => {
  it.each(['roster', 'team', 'registration'] as const)('never write a %s', async (kind) => {
    const { paths, getClient, event, organizer, dana } = await setUpEntry('public');
    for (const { id: userId } of [organizer, dana]) {
      const client = getClient(userId);
      await assertFails(setDoc(doc(client, `${paths[kind]}2`), { eventId: event.id, userId }));
      await assertFails(updateDoc(doc(client, paths[kind]), { status: 'confirmed' }));
      await assertFails(deleteDoc(doc(client, paths[kind])));
    }
  });
});
