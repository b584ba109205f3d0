import { assertFails } from '@firebase/rules-unit-testing';
import { doc, getDoc } from 'firebase/firestore';
import { beforeAll, beforeEach, expect, test } from 'vitest';

import { getEventKey, getEventSecretsKey } from '@/domain/events/event';
import { inviteCommands } from '@/domain/invites/commands';
import { inviteCodeCollection } from '@/domain/invites/inviteCode';
import { rosterCommands } from '@/domain/roster/commands';
import { createLeague } from '@/test/fixtures/events';
import { createRulesClients } from '@/test/support/rulesClients';
import { createTestServer } from '@/test/support/testServer';

import { runBeforeNextCommit } from './runBeforeNextCommit';

const server = createTestServer();
let getClient, organizer, player, partner, league;

beforeAll(async () => {
  getClient = await createRulesClients(server);
  [organizer, player, partner] = await server.createUsers(3);
});

beforeEach(async () => {
  league = await createLeague(server, organizer.id, { visibility: 'invite', format: 'doubles' });
});

function replaceCode(caller = organizer) {
  return server.run(caller.id, inviteCommands.replaceInviteCode, { eventId: league.event.id });
}

function redeemCode(inviteCode = league.inviteCode) {
  return server.run(player.id, inviteCommands.redeemInviteCode, { inviteCode });
}

async function readEventName(user) {
  const snapshot = await getDoc(doc(getClient(user.id), getEventKey(league.event.id).path));
  return snapshot.get('name');
}

test('the new code is stored and opens the event', async () => {
  const { inviteCode } = await replaceCode();
  expect(await server.get(getEventSecretsKey(league.event.id))).toEqual({ inviteCode });
  expect(await redeemCode(inviteCode)).toEqual({ eventId: league.event.id });
});

test('the old code stops working', async () => {
  await replaceCode();
  await expect(redeemCode()).rejects.toThrow('Code not found');
});

test('a player who gave the code but did not register loses access', async () => {
  await redeemCode();
  expect(await readEventName(player)).toBe(league.event.name);
  await replaceCode();
  await assertFails(readEventName(player));
});

test('a player who gives the old code during the replacement loses access', async () => {
  runBeforeNextCommit(redeemCode);
  await replaceCode();
  await assertFails(readEventName(player));
});

test('a registered player and their invited partner keep access', async () => {
  await redeemCode();
  await server.run(player.id, rosterCommands.createTeam, {
    competitionId: league.competition.id,
    name: '',
    mode: 'fixed',
    partnerUsername: partner.username,
  });
  await replaceCode();
  expect(await readEventName(player)).toBe(league.event.name);
  expect(await readEventName(partner)).toBe(league.event.name);
});

test('concurrent replacements leave one valid code', async () => {
  await Promise.all([replaceCode(), replaceCode(), replaceCode()]);
  expect(await server.list(inviteCodeCollection, { eventId: league.event.id })).toHaveLength(1);
});

test('a member who is not an organizer is refused', async () => {
  await redeemCode();
  await expect(replaceCode(player)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('a stranger is told that the event does not exist', async () => {
  await expect(replaceCode(player)).rejects.toMatchObject({ code: 'not-found' });
});
