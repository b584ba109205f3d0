import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { MINUTE_MS } from '@/domain/core/durations';
import { getMembershipKey } from '@/domain/events/membership';
import { inviteCommands } from '@/domain/invites/commands';
import { inviteGuessLogCollection } from '@/domain/invites/guessLimit';
import { rosterCommands } from '@/domain/roster/commands';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { createTestServer } from '@/test/support/testServer';

import { runBeforeNextCommit } from './runBeforeNextCommit';

/** Contains look-alikes, so it is never issued. */
const UNKNOWN_CODE = 'WRONG1';

const server = createTestServer();
let organizer, league, player;

beforeAll(async () => {
  organizer = await server.createUser();
  league = await createLeague(server, organizer.id, { visibility: 'invite' });
});

beforeEach(async () => {
  player = await server.createUser();
});

function redeemCode(inviteCode: string, commandId?: string) {
  return server.run(player.id, inviteCommands.redeemInviteCode, { inviteCode }, commandId);
}

/** Sends the wrong guesses in parallel and counts the refusals by error code. */
async function sendWrongGuesses(count: number) {
  const outcomes = await Promise.allSettled(times(count, () => redeemCode(UNKNOWN_CODE)));
  return countBy(outcomes, 'reason.code');
}

test('a lower-case code returns its league', async () => {
  expect(await redeemCode(league.inviteCode.toLowerCase())).toEqual({ eventId: league.event.id });
});

test('a pasted link returns its tournament', async () => {
  const { event, inviteCode } = await createTournament(server, organizer.id);
  expect(await redeemCode(`dinkwell://invite/${inviteCode}`)).toEqual({ eventId: event.id });
});

test('a player can join an invite-only league only after giving the code', async () => {
  const joinLeague = () =>
    server.run(player.id, rosterCommands.join, { competitionId: league.competition.id });
  await expect(joinLeague()).rejects.toMatchObject({ code: 'not-found' });
  await redeemCode(league.inviteCode);
  expect(await joinLeague()).toMatchObject({ status: 'confirmed' });
});

test('an unknown code is refused beside its field', async () => {
  await expect(redeemCode(UNKNOWN_CODE)).rejects.toMatchObject({
    message: 'Code not found',
    field: 'inviteCode',
  });
});

test('a signed-out caller is refused', async () => {
  const input = { inviteCode: league.inviteCode };
  await expect(server.run(null, inviteCommands.redeemInviteCode, input)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('20 players can redeem one code at once', async () => {
  const input = { inviteCode: league.inviteCode };
  const players = await server.createUsers(20);
  const outputs = await Promise.all(
    players.map(({ id }) => server.run(id, inviteCommands.redeemInviteCode, input)),
  );
  expect(outputs).toEqual(times(20, () => ({ eventId: league.event.id })));
});

describe('the guess limit', () => {
  test('answers only 10 of 25 concurrent wrong guesses', async () => {
    expect(await sendWrongGuesses(25)).toEqual({ 'not-found': 10, 'resource-exhausted': 15 });
  });

  test('refuses the right code after 10 wrong ones, and names the wait', async () => {
    await sendWrongGuesses(10);
    server.advanceTime(4 * MINUTE_MS);
    await expect(redeemCode(league.inviteCode)).rejects.toThrow('Try again in 6 minutes.');
  });

  test('refuses a right code that 10 concurrent wrong ones overtook', async () => {
    await redeemCode((await createLeague(server, organizer.id)).inviteCode);
    runBeforeNextCommit(() => sendWrongGuesses(10));
    await expect(redeemCode(league.inviteCode)).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
    expect(await server.find(getMembershipKey(league.event.id, player.id))).toBeNull();
  });

  test('ends after 10 minutes', async () => {
    await sendWrongGuesses(10);
    server.advanceTime(10 * MINUTE_MS);
    expect(await redeemCode(league.inviteCode)).toEqual({ eventId: league.event.id });
  });

  test('is not reset by a right code', async () => {
    await sendWrongGuesses(9);
    await redeemCode(league.inviteCode);
    expect(await sendWrongGuesses(2)).toEqual({ 'not-found': 1, 'resource-exhausted': 1 });
  });

  test('does not affect another account', async () => {
    await sendWrongGuesses(10);
    player = await server.createUser();
    expect(await redeemCode(league.inviteCode)).toEqual({ eventId: league.event.id });
  });

  test('counts each distinct code once when a commandId is reused', async () => {
    const codes = [UNKNOWN_CODE, UNKNOWN_CODE, 'WRONG2'];
    await Promise.allSettled(codes.map((code) => redeemCode(code, 'command-1')));
    const { failedGuesses } = await server.get(inviteGuessLogCollection.getKey(player.id));
    expect(failedGuesses).toHaveLength(2);
  });
});
