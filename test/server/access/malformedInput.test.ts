import fc from 'fast-check';
import partition from 'lodash/partition';
import without from 'lodash/without';
import { beforeAll, describe, expect, test } from 'vitest';

import { CommandError } from '@/domain/core/CommandError';
import { paymentCollection } from '@/domain/payments/payment';
import { executeCommand } from '@/functions/executeCommand';
import { receiveWebhook } from '@/functions/payments/receiveWebhook';
import { signWebhook } from '@/dev/payments/webhookSignature';
import { deliverWebhook } from '@/test/fixtures/payments';
import type { World } from '@/test/fixtures/world/seedWorld';
import { COMMANDS_BY_NAME } from '@/test/support/definitions';

import { buildCommandTable, type CommandTable } from './commandTable';
import { createSandbox, type Sandbox } from './createSandbox';
import {
  listInvalidUnicodeValues,
  listMistypedValues,
  listMutations,
  listOversizedValues,
  listUnusualValues,
  sampleItems,
  type Mutation,
} from './mutations';
import { getUserId } from './roles';

/** Bounds, for each test, the inputs that pass the schema and so reach the database. */
const MAX_HANDLER_RUN_COUNT = Number(process.env.MAX_HANDLER_RUN_COUNT ?? 4);

let sandbox: Sandbox;
let table: CommandTable;

beforeAll(async () => {
  sandbox = await createSandbox();
  table = buildCommandTable(sandbox.world);
});

/** Returns "accepted", "refused", or a description of any other outcome. */
async function getOutcome(action: () => Promise<unknown>): Promise<string> {
  const { error, writtenPaths } = await sandbox.runAndRollBack(action);
  if (!error) return 'accepted';
  if (!(error instanceof CommandError) || error.message === '') return error.stack.slice(0, 500);
  // A wrong invite code is recorded on purpose, for the rate limit.
  const unexpectedPaths = writtenPaths.filter((path) => !path.startsWith('inviteGuessLogs/'));
  return unexpectedPaths.length === 0 ? 'refused' : `refused after writing ${unexpectedPaths}`;
}

/** Sends each mutation as an allowed caller, and describes those with an unexpected outcome. */
async function findFailures(name: string, mutations: Mutation[], expectedOutcomes: string[]) {
  const [[role]] = table[name];
  const callerId = getUserId(sandbox.world, role);
  const failures = [];
  for (const { label, input } of mutations) {
    const outcome = await getOutcome(() =>
      sandbox.server.run(callerId, COMMANDS_BY_NAME[name], input),
    );
    if (!expectedOutcomes.includes(outcome)) failures.push(`${label}: ${outcome}`);
  }
  return failures;
}

/** Groups the world's ids by kind. Those of one group differ in type, state or event. */
function listIdGroups({ users, league, ladders, openTournament, drawnTournament }: World) {
  const { seasonId, challengeId } = ladders.agreedChallenge;
  const divisionIds = [openTournament, drawnTournament].flatMap((tournament) =>
    Object.values(tournament.divisionIds),
  );
  return [
    [league.eventId, ladders.eventIds.agreed, openTournament.eventId, drawnTournament.eventId],
    [
      league.seasonId,
      seasonId,
      ladders.pendingChallenge.seasonId,
      ladders.unsentChallenge.seasonId,
      ...divisionIds,
    ],
    [...Object.values(league.matchIds), challengeId, drawnTournament.final.matchId],
    [
      ...Object.values(openTournament.teamIds),
      league.dropoutTeamId,
      league.lateTeamId,
      ...league.pairing.sideA,
    ],
    [...Object.values(users).map(({ id }) => id), openTournament.guestId],
  ];
}

function listOtherIds(value: unknown): string[] {
  const group = listIdGroups(sandbox.world).find((ids) => ids.includes(value));
  return without(group, value);
}

describe.each(Object.keys(COMMANDS_BY_NAME))('%s', (name) => {
  const mutateInput = (listReplacements) => listMutations(table[name][1], listReplacements);

  test('refuses a value of the wrong type in any field', async () => {
    expect(await findFailures(name, mutateInput(listMistypedValues), ['refused'])).toEqual([]);
  });

  test('refuses an oversized value in any field', async () => {
    expect(await findFailures(name, mutateInput(listOversizedValues), ['refused'])).toEqual([]);
  });

  test('refuses a lone surrogate in any string', async () => {
    expect(await findFailures(name, mutateInput(listInvalidUnicodeValues), ['refused'])).toEqual(
      [],
    );
  });

  test('accepts or cleanly refuses missing, boundary and random values', async () => {
    const [wellFormed, malformed] = partition(
      mutateInput(listUnusualValues),
      ({ input }) => COMMANDS_BY_NAME[name].input.safeParse(input).success,
    );
    const mutations = [...malformed, ...sampleItems(wellFormed, MAX_HANDLER_RUN_COUNT)];

    expect(await findFailures(name, mutations, ['accepted', 'refused'])).toEqual([]);
  });

  test('accepts or cleanly refuses the id of another document', async () => {
    const mutations = sampleItems(mutateInput(listOtherIds), MAX_HANDLER_RUN_COUNT);

    expect(await findFailures(name, mutations, ['accepted', 'refused'])).toEqual([]);
  });
});

test('a malformed request body is refused', async () => {
  const { server, world } = sandbox;
  const body = { name: 'requestDeletion', commandId: 'command-1', input: {} };
  const mutations = [listMistypedValues, listOversizedValues, () => [undefined, null]].flatMap(
    (listReplacements) => listMutations(body, listReplacements),
  );

  for (const { label, input } of mutations) {
    const execute = () => executeCommand(server, 'account', world.users.player.id, input);
    expect(await getOutcome(execute), label).toBe('refused');
  }
});

describe('the payment webhook', () => {
  async function buildPaymentEvent() {
    const payment = await sandbox.server.get(
      paymentCollection.getKey(sandbox.world.checkout.paymentId),
    );
    const { id: idempotencyKey, providerPaymentId, amountCents, currency } = payment;
    const report = { idempotencyKey, providerPaymentId, amountCents, currency };
    return { type: 'payment', payment: { ...report, status: 'succeeded' } };
  }

  function deliverEvent(event) {
    return sandbox.runAndRollBack(() => deliverWebhook(sandbox.server, { id: 'evt_1', ...event }));
  }

  test('processes the event that the other tests alter', async () => {
    expect((await deliverEvent(await buildPaymentEvent())).output).toBe('processed');
  });

  test('rejects random bytes under another body’s signature', async () => {
    const { headers } = signWebhook(await buildPaymentEvent());

    for (const bytes of fc.sample(fc.uint8Array(), 50)) {
      const request = { headers, rawBody: Buffer.from(bytes) };
      const outcome = await sandbox.runAndRollBack(() => receiveWebhook(sandbox.server, request));
      expect(outcome).toEqual({ output: 'rejected', error: null, writtenPaths: [] });
    }
  });

  test('writes nothing for a signed event with a mistyped or oversized field', async () => {
    const accountEvent = { type: 'account', userId: sandbox.world.users.organizer.id };
    const listInvalidValues = (value) => [
      null,
      'a/b',
      ...listMistypedValues(value),
      ...listOversizedValues(value),
    ];
    const mutations = [await buildPaymentEvent(), accountEvent].flatMap((event) =>
      listMutations(event, listInvalidValues),
    );

    for (const { label, input } of mutations) {
      expect(await deliverEvent(input), label).toEqual({
        output: expect.stringMatching(/^(rejected|ignored)$/),
        error: null,
        writtenPaths: [],
      });
    }
  });
});
