import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { LocalServer } from '@/dev/LocalServer';
import { StandInProvider } from '@/dev/payments/StandInProvider';
import { accountCommands } from '@/domain/account/commands';
import { DAY_MS } from '@/domain/core/durations';
import { getEventKey } from '@/domain/events/event';
import { balanceCollection } from '@/domain/payments/balance';
import { teamCollection } from '@/domain/roster/team';
import { generateId } from '@/functions/core/ids';
import { paymentsArea } from '@/functions/payments/area';
import { rosterArea } from '@/functions/roster/area';
import { createTournament } from '@/test/fixtures/events';
import { createPaidOrganizer } from '@/test/fixtures/payments';
import { enterTeam } from '@/test/fixtures/roster';

import { paySharesConcurrently, runConcurrently, WEIGHTED_ACTIONS } from './actions';
import { CrashInjector } from './CrashInjector';
import { findFinalViolations, findStepViolations } from './invariants';

// The refund date ends 6 h into a history, so that payouts and reversals happen amid the faults.
const START_TIME = Date.parse('2027-03-01T18:00:00-06:00');
const REFUND_DATE = '2027-03-01';
const STEP_COUNT = 14;
const MAX_SETTLEMENT_ROUNDS = 8;

/** The third team starts on the waitlist. */
const TEAM_USERNAMES = [
  ['ann', 'bob'],
  ['cat', 'dan', 'eve'],
  ['fay', 'gus'],
];

const FAULTY_OPERATIONS = [
  'createPayment',
  'getPayment',
  'cancelPayment',
  'refundPayment',
  'refundPayment',
  'createPayout',
  'reversePayout',
];

/**
 * Runs one history through the real handlers on the Firestore emulator. `seed` fixes the actions and
 * the faults, but not the interleaving of concurrent requests.
 */
export async function simulateHistory(seed: number) {
  const world = await createWorld(seed);
  const { server, random, provider } = world;
  const crashInjector = new CrashInjector(server);
  const violations = [];
  let crashCount = 0;

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    if (random.chance(0.4)) {
      const fault = random.pick(['error', 'timeout', 'reject', 'delay']);
      await provider.queueFault(random.pick(FAULTY_OPERATIONS), fault);
    }
    if (random.chance(0.25)) crashInjector.scheduleCrash(random.getInteger(1, 8));

    const actions = [stepIndex === 0 ? paySharesConcurrently : random.pick(WEIGHTED_ACTIONS)];
    if (random.chance(0.3)) actions.push(random.pick(WEIGHTED_ACTIONS));
    await runConcurrently(actions.map((runAction) => runAction(world))).catch((cause) => {
      if (!crashInjector.hasCrashed) throw new Error(`Seed ${seed} failed`, { cause });
    });
    if (crashInjector.hasCrashed) crashCount += 1;
    crashInjector.restart();
    await reloadWorld(world);
    violations.push(...findStepViolations(world));
  }

  await settleWorld(world);
  violations.push(...(await findFinalViolations(world)));
  await server.close();
  return { seed, violations: [...new Set(violations)], crashCount, records: provider.records };
}

function createRandom(seed: number) {
  const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 1000 });
  const getInteger = (min: number, max: number) => min + (values.pop() % (max - min + 1));
  return {
    getInteger,
    chance: (probability: number) => getInteger(0, 999) < probability * 1000,
    pick: (items) => items[getInteger(0, items.length - 1)],
  };
}

async function createWorld(seed: number) {
  const random = createRandom(seed);
  const provider = new StandInProvider();
  const adapters = { paymentProvider: provider, pushSender: null };
  const server = new LocalServer(`demo-${generateId()}`, adapters);
  server.setNow(START_TIME);

  const organizer = await createPaidOrganizer(server);
  const { event, divisions } = await createTournament(server, organizer.id, {
    refundDate: REFUND_DATE,
    divisions: [random.getInteger(1, 20_000), random.pick([0, 2501, 4000, 30_000])].map(
      (feeCents) => ({ teamFormat: 'doubles', capacity: 2, feeCents }),
    ),
  });
  for (const usernames of TEAM_USERNAMES) {
    const players = await Promise.all(usernames.map((username) => createPlayer(server, username)));
    await enterTeam(server, divisions[0].id, players);
  }
  return reloadWorld({
    server,
    random,
    provider,
    event,
    divisions,
    webhooks: [],
    // A player can pay only a checkout whose URL the server has returned.
    openedCheckouts: [],
    teamIdsWithLeaver: new Set(),
    runAsOrganizer: (command, input) => server.run(organizer.id, command, input),
    async runSweeps() {
      for (const runSweep of [...paymentsArea.sweeps, ...rosterArea.sweeps]) await runSweep(server);
    },
  });
}

async function createPlayer(server: LocalServer, username: string) {
  const profile = { displayName: username, username, skillRating: 3.5, home: null };
  await server.run(username, accountCommands.createProfile, profile);
  return { id: username, username };
}

/** Document ids are random, so the lists are sorted by player to keep a seed's choices stable. */
async function reloadWorld(world) {
  const [event, teams, balances] = await Promise.all([
    world.server.get(getEventKey(world.event.id)),
    world.server.list(teamCollection),
    world.server.list(balanceCollection),
  ]);
  return Object.assign(world, {
    event,
    teams: sortBy(teams, 'memberIds.0'),
    balances: sortBy(balances, 'memberIds.0'),
  });
}

/** Ends the faults and sweeps until nothing is due. The outstanding webhooks are all lost. */
async function settleWorld(world) {
  const { server, provider } = world;
  await provider.clearFaults();
  const [{ accountId }] = provider.records.accounts;
  await provider.updateAccount(accountId, { status: 'active', hasFunds: true });
  for (const { providerPaymentId } of provider.records.payments) {
    await provider.finishProcessing(providerPaymentId, 'succeeded');
  }
  for (let round = 0; round < MAX_SETTLEMENT_ROUNDS; round += 1) {
    server.advanceTime(2 * DAY_MS);
    await world.runSweeps();
    await reloadWorld(world);
    if (world.balances.every(({ dueAt, payoutAt }) => dueAt === null && payoutAt === null)) return;
  }
}
