import { beforeAll, expect, test } from 'vitest';

import type { Command } from '@/domain/core/commands';
import { DAY_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import { guestCommands } from '@/domain/guests/commands';
import { ladderCommands } from '@/domain/ladder/commands';
import { paymentCommands } from '@/domain/payments/commands';
import { resultCommands } from '@/domain/results/commands';
import { rosterCommands } from '@/domain/roster/commands';
import { getRegistrationId } from '@/domain/roster/registration';
import { scheduleCommands } from '@/domain/schedule/commands';
import { createLeague } from '@/test/fixtures/events';
import { buildSlot } from '@/test/fixtures/ladder';
import { buildGames } from '@/test/fixtures/matchDocuments';
import { buildNewSeasonInput, startNewSeason } from '@/test/fixtures/newSeason';
import { createPaidOrganizer, payInFull } from '@/test/fixtures/payments';
import { enterSingles } from '@/test/fixtures/roster';
import { generateAndPublish } from '@/test/fixtures/schedule';
import { createTestServer } from '@/test/support/testServer';

/** Lists all of an area's commands but `exemptNames`, so that a new command is tested by default. */
function listCommands<Name extends string>(
  commands: Record<Name, Command>,
  exemptNames: NoInfer<Name>[] = [],
): Command[] {
  const exemptCommands = exemptNames.map((name) => commands[name]);
  return Object.values<Command>(commands).filter((command) => !exemptCommands.includes(command));
}

const SEASON_COMMANDS = [
  eventCommands.updateLeague,
  eventCommands.startNewSeason,
  ...listCommands(rosterCommands),
  ...listCommands(guestCommands),
  ...listCommands(ladderCommands),
  // An absence belongs to the event.
  ...listCommands(scheduleCommands, ['cancelAbsence']),
  // Archiving leaves no submitted result to confirm.
  ...listCommands(resultCommands, ['confirmSubmittedResults']),
  // These concern an account, the current season, or money that must still be settled.
  ...listCommands(paymentCommands, [
    'getFeeAvailability',
    'connectPayoutAccount',
    'refreshPayoutAccount',
    'remindOwingPlayers',
    'cancelPayment',
    'refundPayment',
    'retryPayout',
  ]),
];

/** The organizer also has an unpaid entry, so that one caller passes every access check. */
async function setUpArchivedSeason() {
  const server = createTestServer();
  const organizer = await createPaidOrganizer(server);
  const league = await createLeague(server, organizer.id, { feeCents: 2000 });
  const seasonId = league.competition.id;
  const players = await server.createUsers(2);
  const teams = await enterSingles(server, seasonId, [...players, organizer]);
  await payInFull(server, teams[0]);
  await payInFull(server, teams[1]);
  const [match] = await generateAndPublish(server, league);
  const next = await startNewSeason(server, league);

  // The union of all inputs. Each command's schema strips the fields that it does not declare.
  const input = {
    ...buildNewSeasonInput(server, league),
    ...buildSlot(server),
    competitionId: seasonId,
    targetCompetitionId: next.competition.id,
    teamId: teams[0].id,
    teamIds: [teams[2].id],
    otherTeamId: teams[1].id,
    defenderId: teams[1].id,
    sideA: [teams[0].id],
    sideB: [teams[1].id],
    playerId: players[0].id,
    inviteeId: players[0].id,
    partnerUsername: players[0].username,
    name: 'Lob City',
    mode: 'fixed',
    guestId: 'guest-1',
    skillRating: null,
    contact: players[0].username,
    usernames: [],
    teams: [{ name: '', guests: [{ name: 'Pat Neighbor', skillRating: null, contact: '' }] }],
    matchId: match.id,
    games: buildGames([11, 7]),
    submissionId: 'submission',
    length: 'once',
    round: 1,
    newDate: '2027-04-01',
    substitute: { type: 'guest', name: 'Pat Neighbor' },
    extent: { type: 'day' },
    areResultsKept: false,
    challengeId: 'challenge',
    scheduledAt: match.scheduledAt,
    rung: 1,
    registrationId: getRegistrationId(seasonId, organizer.id),
    shareCents: 2000,
    amountCents: 2000,
    kind: 'cash',
    creditId: 'credit',
    holdExpiresAt: server.getNow() + 5 * DAY_MS,
  };
  return { server, organizer, input };
}

let setup: Awaited<ReturnType<typeof setUpArchivedSeason>>;
beforeAll(async () => {
  setup = await setUpArchivedSeason();
});

test.each(SEASON_COMMANDS)('an archived season refuses $area $name', async (command) => {
  // Checkout examines the balance first, and archiving has closed it.
  const expectedMessage =
    command === paymentCommands.createPayment ? 'no longer held' : 'This season is archived';
  const call = setup.server.run(setup.organizer.id, command, setup.input);
  await expect(call).rejects.toThrow(expectedMessage);
});
