import { balanceCollection, type Balance } from '@/domain/payments/balance';
import {
  createReleaseNotice,
  describeGuestHolds,
  listOwingNotices,
} from '@/domain/payments/paymentNotices';
import { getNextReminderAt } from '@/domain/payments/reminders';
import { withdrawTeam } from '@/domain/roster/departures';
import { findTeam } from '@/domain/roster/roster';
import { hasOnlyGuests } from '@/domain/roster/team';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { sweepDocuments } from '@/functions/core/sweepDocuments';
import { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadEvent } from '@/functions/events/loadEvent';
import { notifyUsers } from '@/functions/notifications/notifyUsers';
import { changeRoster } from '@/functions/roster/changeRoster';
import { loadRosterScope } from '@/functions/roster/loadRoster';

import { changeBalance } from './changeBalance';
import { checkPayment } from './checkPayment';
import { sendPaymentNotices } from './sendPaymentNotices';
import { loadBalance, stageBalance } from './stageBalance';

export function sweepBalances(server: ServerContext): Promise<void> {
  return sweepDocuments(
    server,
    balanceCollection,
    (reference) => reference.where('dueAt', '<=', server.getNow()),
    (balance) => processBalance(server, balance.id),
  );
}

/** Does a team's due work. Payments are checked first, so that a lost webhook costs no spot. */
export async function processBalance(server: ServerContext, teamId: string): Promise<void> {
  const now = server.getNow();
  const { payments } = await loadBalance(new UnitOfWork(server), teamId);
  for (const payment of payments) {
    if (payment.status !== 'pending') continue;
    await checkPayment(
      server,
      payment,
      payment.reservedUntil <= now ? 'cancelPayment' : 'getPayment',
    );
  }

  await runAtomically(server, async (unit) => {
    // An empty change applies a cancellation and schedules the due refunds.
    const balance = await changeBalance(unit, teamId, (storedBalance) => storedBalance);
    const { holdExpiresAt, nextReminderAt } = balance;
    if (holdExpiresAt === null || Math.min(holdExpiresAt, nextReminderAt ?? Infinity) > now) return;
    if (holdExpiresAt <= now) await releaseTeam(unit, balance);
    else await remindTeam(unit, balance, holdExpiresAt);
    if (hasOnlyGuests(balance)) await notifyOrganizers(unit, balance, holdExpiresAt, now);
  });
}

/** `syncBalances` observes the withdrawal and refunds any paid share. */
async function releaseTeam(unit: UnitOfWork, balance: Balance): Promise<void> {
  const scope = await loadRosterScope(unit, balance.competitionId);
  unit.guardDocument(balanceCollection.getKey(balance.id));
  await changeRoster(unit, scope, {
    cause: 'released',
    actorId: null,
    apply: (roster) => (findTeam(roster, balance.id) ? withdrawTeam(roster, balance.id) : roster),
  });
  await sendPaymentNotices(unit, [createReleaseNotice(scope.event, balance)]);
}

async function remindTeam(
  unit: UnitOfWork,
  balance: Balance,
  holdExpiresAt: number,
): Promise<void> {
  const event = await loadEvent(unit, balance.eventId);
  const nextReminderAt = getNextReminderAt(holdExpiresAt, unit.now);
  await stageBalance(unit, { ...balance, nextReminderAt });
  await sendPaymentNotices(unit, listOwingNotices(event, balance, 'Don’t lose your spot'));
}

/** The teams of one import share their deadlines, so the key yields one notice for all of them. */
async function notifyOrganizers(
  unit: UnitOfWork,
  balance: Balance,
  holdExpiresAt: number,
  now: number,
): Promise<void> {
  const event = await loadEvent(unit, balance.eventId);
  const dueAt = holdExpiresAt <= now ? holdExpiresAt : balance.nextReminderAt;
  await notifyUsers(unit, {
    ...describeGuestHolds(event, balance, holdExpiresAt, now),
    userIds: event.organizerIds,
    kind: 'payment',
    deduplicationKey: `guest-holds:${balance.competitionId}:${dueAt}`,
    mentionedUserIds: [],
  });
}
