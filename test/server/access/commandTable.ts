import { DAY_MS } from '@/domain/core/durations';
import { newSeasonSchema } from '@/domain/events/newSeason';
import { addDays } from '@/domain/events/venueTime';
import {
  buildDivisionSettings,
  buildLeagueSettings,
  buildTournamentSettings,
} from '@/test/fixtures/eventSettings';
import type { World } from '@/test/fixtures/world/seedWorld';

import { ORGANIZERS, PLAYERS, SIGNED_IN, VIEWERS, type Role } from './roles';

/** For each command, an input that is valid in the world, and the roles that may send it. */
export type CommandTable = Record<string, [allowedRoles: readonly Role[], input: object]>;

export function buildCommandTable(world: World): CommandTable {
  return {
    ...buildAccountRows(world),
    ...buildEventRows(world),
    ...buildRosterRows(world),
    ...buildGuestRows(world),
    ...buildPaymentRows(world),
    ...buildScheduleRows(world),
    ...buildResultRows(world),
    ...buildLadderRows(world),
    ...buildTournamentRows(world),
  };
}

function buildAccountRows({ users: { player } }: World): CommandTable {
  const profile = { displayName: 'Nia Cole', username: 'nia', skillRating: 3, home: player.home };
  return {
    'account.createProfile': [SIGNED_IN, profile],
    'account.requestDeletion': [SIGNED_IN, {}],
    'account.cancelDeletion': [SIGNED_IN, {}],
  };
}

function buildEventRows({ now, users, league, openTournament }: World): CommandTable {
  const { eventId, seasonId, announcementId, inviteCode } = league;
  const tournament = { eventId: openTournament.eventId };
  const divisionId = openTournament.divisionIds.empty;
  const division = buildDivisionSettings({ name: 'Masters Doubles', teamFormat: 'doubles' });
  const newLeague = buildLeagueSettings(now, { seasonName: 'Season 2' });
  const newSeason = newSeasonSchema.parse({
    ...newLeague,
    capacity: league.settings.capacity,
    copiesRoster: true,
  });
  return {
    'events.createLeague': [SIGNED_IN, newLeague],
    'events.createTournament': [SIGNED_IN, buildTournamentSettings(now)],
    'events.updateLeague': [ORGANIZERS, { seasonId, settings: league.settings }],
    'events.startNewSeason': [ORGANIZERS, { seasonId, settings: newSeason }],
    'events.updateTournament': [ORGANIZERS, { ...tournament, settings: openTournament.settings }],
    'events.addDivision': [ORGANIZERS, { ...tournament, settings: division }],
    'events.updateDivision': [ORGANIZERS, { divisionId, settings: division }],
    'events.removeDivision': [ORGANIZERS, { divisionId }],
    'events.cancelEvent': [['organizer'], { eventId, message: 'The courts are closed.' }],
    'events.addCoOrganizer': [['organizer'], { eventId, username: users.expert.username }],
    'events.removeCoOrganizer': [ORGANIZERS, { eventId, userId: users.coOrganizer.id }],
    'events.postAnnouncement': [ORGANIZERS, { eventId, message: 'Play starts late.' }],
    'events.deleteAnnouncement': [ORGANIZERS, { announcementId }],
    'invites.redeemInviteCode': [SIGNED_IN, { inviteCode }],
    'invites.replaceInviteCode': [ORGANIZERS, { eventId }],
  };
}

function buildRosterRows({ users, openTournament: { divisionIds, teamIds } }: World): CommandTable {
  const competitionId = divisionIds.doubles;
  const emptyDivision = { competitionId: divisionIds.empty };
  const team = { competitionId, teamId: teamIds.inviting };
  const unapprovedTeam = { competitionId: divisionIds.paid, teamId: teamIds.unapproved };
  const teamSettings = { name: 'Lob City', mode: 'rotating' };
  const partnerUsername = users.thirdPlayer.username;
  return {
    'roster.join': [VIEWERS, emptyDivision],
    'roster.createTeam': [VIEWERS, { ...emptyDivision, ...teamSettings, partnerUsername }],
    'roster.editTeam': [PLAYERS, { competitionId, ...teamSettings }],
    'roster.invitePartner': [PLAYERS, { competitionId, partnerUsername }],
    'roster.withdrawInvite': [['player'], { competitionId, inviteeId: users.invited.id }],
    'roster.acceptInvite': [['invited'], team],
    'roster.declineInvite': [['invited'], team],
    // Leaving is idempotent, so it also succeeds for a viewer who has no entry.
    'roster.leave': [VIEWERS, { competitionId }],
    'roster.approveTeam': [ORGANIZERS, unapprovedTeam],
    'roster.declineTeam': [ORGANIZERS, unapprovedTeam],
    'roster.removeTeam': [ORGANIZERS, team],
    'roster.removeMember': [ORGANIZERS, { competitionId, playerId: users.player.id }],
    'roster.pairPlayers': [ORGANIZERS, { ...team, otherTeamId: teamIds.partnerless }],
    'roster.moveTeam': [ORGANIZERS, { ...team, targetCompetitionId: divisionIds.empty }],
  };
}

function buildGuestRows({ users, openTournament: { divisionIds, guestId } }: World): CommandTable {
  const competitionId = divisionIds.free;
  const { email, username } = users.thirdPlayer;
  const guest = { name: 'Gus Lee', skillRating: 3, contact: email };
  return {
    'guests.addGuest': [ORGANIZERS, { competitionId, ...guest }],
    'guests.findUnknownUsernames': [ORGANIZERS, { competitionId, usernames: [username] }],
    'guests.importRoster': [ORGANIZERS, { competitionId, teams: [{ name: '', guests: [guest] }] }],
    'guests.inviteAccount': [ORGANIZERS, { competitionId, guestId, contact: username }],
    'guests.withdrawGuestInvite': [ORGANIZERS, { competitionId, guestId }],
    'guests.acceptGuestInvite': [['invited'], { competitionId, guestId }],
    'guests.declineGuestInvite': [['invited'], { competitionId, guestId }],
  };
}

function buildPaymentRows({ now, users, checkout, openTournament }: World): CommandTable {
  const { eventId, divisionIds, teamIds, paymentId, creditId } = openTournament;
  const { registrationId } = checkout;
  const credit = { kind: 'cash', playerId: users.dropout.id, amountCents: 4000 };
  const holdExpiresAt = now + 3 * DAY_MS;
  return {
    'payments.createPayment': [['opponent'], { registrationId, shareCents: 4000 }],
    'payments.cancelPayment': [['opponent'], { paymentId: checkout.paymentId }],
    'payments.getFeeAvailability': [SIGNED_IN, {}],
    'payments.connectPayoutAccount': [SIGNED_IN, {}],
    'payments.refreshPayoutAccount': [SIGNED_IN, {}],
    'payments.refundPayment': [ORGANIZERS, { teamId: teamIds.paid, paymentId, amountCents: 100 }],
    'payments.recordCredit': [ORGANIZERS, { teamId: teamIds.owing, ...credit }],
    'payments.recordTeamCredits': [
      ORGANIZERS,
      { competitionId: divisionIds.paid, teamIds: [teamIds.owing], kind: 'cash' },
    ],
    'payments.undoCredit': [ORGANIZERS, { teamId: teamIds.cash, creditId }],
    'payments.extendPaymentHold': [ORGANIZERS, { teamId: teamIds.owing, holdExpiresAt }],
    'payments.remindOwingPlayers': [ORGANIZERS, { eventId }],
    'payments.retryPayout': [['organizer'], { eventId }],
  };
}

function buildScheduleRows({ today: date, users, league }: World): CommandTable {
  const { seasonId, matchIds, pairing, absenceId } = league;
  const matchId = matchIds.scheduled;
  const playerId = users.player.id;
  const newDate = addDays(date, 1);
  const slot = { date: newDate, time: '18:00', court: 2 };
  const plan = { length: 'once', isCompact: false, courtCount: 5, endDate: addDays(date, 60) };
  const substitute = { type: 'guest', name: 'Gus Lee' };
  const dropout = { teamId: league.dropoutTeamId, areResultsKept: false };
  return {
    'schedule.generateSchedule': [ORGANIZERS, { seasonId, ...plan }],
    'schedule.publishSchedule': [ORGANIZERS, { seasonId }],
    'schedule.discardDraft': [ORGANIZERS, { seasonId }],
    'schedule.addMatch': [ORGANIZERS, { ...pairing, ...slot, round: 9 }],
    'schedule.rescheduleMatch': [ORGANIZERS, { matchId, ...slot }],
    'schedule.deleteMatch': [ORGANIZERS, { matchId }],
    'schedule.postponeDay': [ORGANIZERS, { competitionId: seasonId, date, newDate }],
    'schedule.setSubstitute': [ORGANIZERS, { matchId, playerId, substitute }],
    'schedule.fillByes': [ORGANIZERS, { seasonId, teamId: league.lateTeamId }],
    'schedule.setDropoutResults': [ORGANIZERS, { seasonId, ...dropout }],
    'schedule.replanDay': [ORGANIZERS, { seasonId, date }],
    'schedule.reportAbsence': [
      ['player', ...ORGANIZERS],
      { matchId, playerId, extent: { type: 'late', arrivalTime: '22:00' } },
    ],
    'schedule.cancelAbsence': [['player', ...ORGANIZERS], { absenceId }],
  };
}

function buildResultRows({ league: { eventId, matchIds, submissionId } }: World): CommandTable {
  const games = [{ pointsA: 9, pointsB: 11 }];
  const note = 'Checked with both sides.';
  const result = { matchId: matchIds.scheduled, games, attempt: 1 };
  const submission = { matchId: matchIds.submitted, submissionId };
  const dispute = { matchId: matchIds.disputed, ownResult: { games }, note };
  return {
    'results.submitResult': [[...PLAYERS, ...ORGANIZERS], result],
    'results.confirmResult': [['opponent'], submission],
    'results.disputeResult': [PLAYERS, dispute],
    'results.setFinalResult': [ORGANIZERS, { matchId: matchIds.disputed, games, note }],
    'results.voidResult': [ORGANIZERS, { matchId: matchIds.final, note }],
    'results.confirmSubmittedResults': [ORGANIZERS, { eventId, submissions: [submission] }],
  };
}

function buildLadderRows({ today, ladders }: World): CommandTable {
  const { unsentChallenge, pendingChallenge, agreedChallenge, proposal } = ladders;
  const { seasonId, defenderId } = unsentChallenge;
  const slot = { date: addDays(today, 2), time: '18:00', court: 2 };
  return {
    'ladder.sendChallenge': [PLAYERS, unsentChallenge],
    'ladder.acceptChallenge': [['opponent'], pendingChallenge],
    'ladder.declineChallenge': [['opponent'], pendingChallenge],
    'ladder.cancelChallenge': [['player', ...ORGANIZERS], pendingChallenge],
    'ladder.proposeTime': [PLAYERS, { ...agreedChallenge, ...slot }],
    'ladder.acceptTime': [['player'], proposal],
    'ladder.keepAgreedTime': [PLAYERS, agreedChallenge],
    'ladder.moveToRung': [ORGANIZERS, { seasonId, teamId: defenderId, rung: 2 }],
  };
}

function buildTournamentRows({ users, openTournament, drawnTournament }: World): CommandTable {
  const { eventId, divisionIds, final } = drawnTournament;
  const { free, paid } = openTournament.divisionIds;
  const seeds = { divisionId: paid, teamIds: [openTournament.teamIds.cash] };
  const draw = { eventId: openTournament.eventId, divisionIds: [free] };
  const divisionId = divisionIds.elimination;
  const swap = { divisionId, teamId: final.sideA, otherTeamId: final.sideB };
  const checkIn = { eventId, playerId: users.player.id, isCheckedIn: true };
  return {
    'tournaments.setSeeds': [ORGANIZERS, seeds],
    'tournaments.previewPools': [ORGANIZERS, draw],
    'tournaments.drawPools': [ORGANIZERS, draw],
    'tournaments.advanceToElimination': [ORGANIZERS, { divisionId: divisionIds.pools }],
    'tournaments.swapSeeds': [ORGANIZERS, swap],
    'tournaments.undoDraw': [ORGANIZERS, { divisionId, stage: 'elimination' }],
    'tournaments.sendToCourt': [ORGANIZERS, { matchId: final.matchId, court: 1 }],
    'tournaments.setCheckIn': [['player', ...ORGANIZERS], checkIn],
  };
}
