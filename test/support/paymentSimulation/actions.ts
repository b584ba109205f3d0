import { TEST_CARDS } from '@/dev/payments/testCards';
import { CommandError } from '@/domain/core/CommandError';
import { HOUR_MS, MINUTE_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import { getCreditCoverage } from '@/domain/payments/adjustments';
import { paymentCommands } from '@/domain/payments/commands';
import { getRetainedCents } from '@/domain/payments/payment';
import { getPaymentOptions } from '@/domain/payments/shares';
import { rosterCommands } from '@/domain/roster/commands';
import { getRegistrationId } from '@/domain/roster/registration';
import { deliverWebhook, updatePayoutAccount } from '@/test/fixtures/payments';

const CARDS = [
  ...Array(4).fill(TEST_CARDS.succeeds),
  TEST_CARDS.declines,
  TEST_CARDS.staysProcessing,
];
const WAIT_DURATIONS_MS = [MINUTE_MS, 20 * MINUTE_MS, 5 * HOUR_MS, 26 * HOUR_MS];

/** Waits for all `operations`, then rethrows the first failure that is not a refusal. */
export async function runConcurrently(operations: Promise<unknown>[]) {
  for (const outcome of await Promise.allSettled(operations)) {
    if (outcome.status === 'rejected' && !(outcome.reason instanceof CommandError)) {
      throw outcome.reason;
    }
  }
}

function pickOwingBalance({ random, balances }) {
  return random.pick(balances.filter(({ isOwing }) => isOwing));
}

function pickActiveTeam({ random, teams }) {
  return random.pick(teams.filter(({ status }) => status !== 'withdrawn'));
}

/** Delivers the event now, later or never. A delivered event may be delivered again. */
async function emitWebhook(world, event) {
  if (world.random.chance(0.2)) return;
  world.webhooks.push(event);
  if (world.random.chance(0.7)) await deliverWebhook(world.server, event);
}

async function checkOut(world, balance, payerId) {
  const { server, random, provider } = world;
  const option = random.pick(getPaymentOptions(balance, payerId, server.getNow()));
  if (!option) return;
  const { paymentId } = await server.run(payerId, paymentCommands.createPayment, {
    registrationId: getRegistrationId(balance.competitionId, payerId),
    shareCents: option.amountCents,
  });
  const checkout = provider.records.payments.find(
    ({ idempotencyKey }) => idempotencyKey === paymentId,
  );
  const { providerPaymentId } = checkout;
  world.openedCheckouts.push(checkout);
  if (random.chance(0.85)) {
    await emitWebhook(world, await provider.submitCard(providerPaymentId, random.pick(CARDS)));
  }
  if (random.chance(0.2)) await server.run(payerId, paymentCommands.cancelPayment, { paymentId });
}

async function payOneShare(world) {
  const balance = pickOwingBalance(world);
  if (balance) await checkOut(world, balance, world.random.pick(balance.memberIds));
}

export async function paySharesConcurrently(world) {
  const balance = pickOwingBalance(world);
  if (balance) await runConcurrently(balance.memberIds.map((id) => checkOut(world, balance, id)));
}

/** Completes a checkout that was left open, or a card that was still processing. */
async function finishLatePayment(world) {
  const { provider, random } = world;
  const payment = random.pick(
    world.openedCheckouts.filter(({ status }) => status === 'open' || status === 'processing'),
  );
  if (!payment) return;
  const event =
    payment.status === 'open'
      ? provider.submitCard(payment.providerPaymentId, TEST_CARDS.succeeds)
      : provider.finishProcessing(
          payment.providerPaymentId,
          random.pick(['succeeded', 'declined']),
        );
  await emitWebhook(world, await event);
}

async function replayWebhooks({ server, random, webhooks }) {
  const events = [random.pick(webhooks), random.pick(webhooks), random.pick(webhooks)];
  await runConcurrently(events.filter(Boolean).map((event) => deliverWebhook(server, event)));
}

async function runSweepsAfterDelay({ server, random, runSweeps }) {
  server.advanceTime(random.pick(WAIT_DURATIONS_MS));
  await runConcurrently(random.chance(0.25) ? [runSweeps(), runSweeps()] : [runSweeps()]);
}

async function leaveTeam(world) {
  const { server, random } = world;
  const team = pickActiveTeam(world);
  if (!team) return;
  const input = { competitionId: team.competitionId };
  await server.run(random.pick(team.memberIds), rosterCommands.leave, input).finally(() => {
    world.teamIdsWithLeaver.add(team.id);
  });
}

async function removeOrMoveTeam(world) {
  const team = pickActiveTeam(world);
  if (!team) return;
  const { competitionId, id: teamId } = team;
  const targetCompetitionId = world.divisions.find(({ id }) => id !== competitionId).id;
  const command = world.random.pick([rosterCommands.removeTeam, rosterCommands.moveTeam]);
  await world.runAsOrganizer(command, { competitionId, teamId, targetCompetitionId });
}

async function refundPayment({ random, balances, runAsOrganizer }) {
  const payment = random.pick(
    balances.flatMap(({ payments }) => payments).filter((item) => getRetainedCents(item) > 0),
  );
  if (!payment) return;
  const maxCents = getRetainedCents(payment);
  await runAsOrganizer(paymentCommands.refundPayment, {
    teamId: payment.teamId,
    paymentId: payment.id,
    amountCents: random.pick([maxCents, random.getInteger(1, maxCents)]),
  });
}

async function recordCredit(world) {
  const balance = pickOwingBalance(world);
  if (!balance) return;
  await world.runAsOrganizer(paymentCommands.recordCredit, {
    ...world.random.pick(getCreditCoverage(balance, null)),
    teamId: balance.id,
    kind: world.random.pick(['cash', 'waiver']),
  });
}

async function changePayoutAccount({ server, random, event, runAsOrganizer }) {
  const status = random.pick(['active', 'needs_attention']);
  await updatePayoutAccount(server, event.organizerId, { status, hasFunds: random.chance(0.5) });
  await runAsOrganizer(paymentCommands.retryPayout, { eventId: event.id });
}

async function cancelEvent({ random, event, runAsOrganizer }) {
  if (random.chance(0.75)) return;
  await runAsOrganizer(eventCommands.cancelEvent, { eventId: event.id, message: '' });
}

/** Each action appears as many times as its weight. */
export const WEIGHTED_ACTIONS = [
  [payOneShare, 4],
  [paySharesConcurrently, 3],
  [finishLatePayment, 2],
  [replayWebhooks, 2],
  [runSweepsAfterDelay, 6],
  [leaveTeam, 1],
  [removeOrMoveTeam, 1],
  [refundPayment, 2],
  [recordCredit, 1],
  [changePayoutAccount, 1],
  [cancelEvent, 1],
].flatMap(([action, weight]) => Array(weight).fill(action));
