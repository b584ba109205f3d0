import { DAY_MS, HOUR_MS } from '@/domain/core/durations';
import { addDays, getVenueDate, getWeekday } from '@/domain/events/venueTime';
import { paymentCommands } from '@/domain/payments/commands';
import { rosterCommands } from '@/domain/roster/commands';
import { payOutEvent } from '@/functions/payments/payouts';
import { createLeague } from '@/test/fixtures/events';
import {
  connectPayoutAccount,
  payInFull,
  payShare,
  settleWithCredit,
} from '@/test/fixtures/payments';
import { enterDoubles, enterSingles, enterTeam } from '@/test/fixtures/roster';

import { SAMPLE_VENUES, type SampleTown } from './sampleTown';

const PAID_TEAM_NAMES = ['Lob City', 'Net Gains', 'Third Shot Drops', 'Baseline Crew'];

export async function seedPaidLeagues(town: SampleTown): Promise<void> {
  await connectPayoutAccount(town.server, town.olivia.id);
  await seedSinglesLeague(town);
  await seedDoublesLeague(town);
}

/** Dana has not joined, so she can go through joining and paying. */
async function seedSinglesLeague({ server, olivia, players }: SampleTown): Promise<void> {
  const { competition } = await createLeague(server, olivia.id, {
    ...SAMPLE_VENUES.oakHill,
    name: 'Oak Hill Skinny Singles',
    description: 'Half-court singles under the lights. The fee covers court rental and balls.',
    format: 'singles',
    feeCents: 2500,
  });
  for (const team of await enterSingles(server, competition.id, players.slice(30, 36))) {
    await payInFull(server, team);
  }
}

/** Has paid, partial, unpaid, cash and refunded teams, and one completed payout. */
async function seedDoublesLeague({ server, olivia, dana, sam, players }: SampleTown) {
  const now = server.getNow();
  const today = getVenueDate(now, SAMPLE_VENUES.cedarClub.timeZone);
  const startDate = addDays(today, 9);

  server.setNow(now - 8 * DAY_MS);
  const { event, competition } = await createLeague(server, olivia.id, {
    ...SAMPLE_VENUES.cedarClub,
    name: 'Cedar Indoor Doubles',
    description: 'Eight nights on cushioned indoor courts. The fee covers court time and prizes.',
    teamFormat: 'doubles',
    capacity: 12,
    feeCents: 4000,
    startDate,
    playingDays: [getWeekday(startDate)],
    refundDate: addDays(today, -3),
  });
  const competitionId = competition.id;
  const enterPair = (name: string, firstIndex: number) =>
    enterTeam(server, competitionId, players.slice(firstIndex, firstIndex + 2), { name });

  for (const team of await enterDoubles(
    server,
    competitionId,
    players.slice(40, 48),
    PAID_TEAM_NAMES,
  )) {
    for (const payerId of team.memberIds) await payShare(server, team, payerId);
  }
  server.advanceTime(2 * DAY_MS);
  await settleWithCredit(server, olivia.id, await enterPair('Soft Hands', 48), 'cash');
  const leavingTeam = await enterPair('Paddle Pals', 50);
  await payInFull(server, leavingTeam);
  for (const playerId of leavingTeam.memberIds) {
    await server.run(playerId, rosterCommands.leave, { competitionId });
  }
  server.setNow(now - 2 * DAY_MS);
  await payOutEvent(server, event.id);

  server.setNow(now - 17 * HOUR_MS);
  const { id: paymentId, teamId } = await payInFull(server, await enterPair('No Volley Zone', 52));
  await server.run(olivia.id, paymentCommands.refundPayment, {
    teamId,
    paymentId,
    amountCents: 1000,
  });
  await enterPair('Kitchen Staff', 54);
  await payShare(
    server,
    await enterTeam(server, competitionId, [sam, dana], { name: 'Dink Twice' }),
    sam.id,
  );
}
