import {
  assertNoOverlap,
  replaceGuestInBalance,
  replaceGuestInResults,
  replaceGuestInRoster,
  replaceId,
} from '@/domain/guests/replaceGuest';
import { matchCollection } from '@/domain/matches/match';
import { balanceCollection } from '@/domain/payments/balance';
import type { Player } from '@/domain/roster/team';
import { absenceCollection } from '@/domain/schedule/absence';
import { substitutePlayer } from '@/domain/schedule/lineups';
import { checkInListCollection } from '@/domain/tournaments/checkIn';
import { updatePlayerRecords } from '@/functions/account/updatePlayerRecords';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionScope } from '@/functions/events/loadEvent';
import { transferMentions } from '@/functions/notifications/transferMentions';
import { saveBalance } from '@/functions/payments/saveBalance';
import { changeRoster } from '@/functions/roster/changeRoster';
import { loadAbsences, loadEditableSchedule } from '@/functions/schedule/loadSchedule';
import { updateStandings } from '@/functions/standings/updateStandings';

interface Replacement extends CompetitionScope {
  teamId: string;
  guestId: string;
  player: Player;
}

/** Gives `player` the guest's spot, results, balance and matches in one competition. */
export async function replaceGuest(unit: UnitOfWork, replacement: Replacement): Promise<void> {
  const { guestId, player } = replacement;
  // These precede the roster change, so that its observers see no departure to refund or replan.
  await Promise.all([
    transferMatches(unit, replacement),
    transferBalance(unit, replacement),
    transferAbsences(unit, replacement),
    transferCheckIn(unit, replacement),
    transferMentions(unit, guestId, player.id),
  ]);
  await changeRoster(unit, replacement, {
    cause: 'guest_replaced',
    actorId: player.id,
    apply: (roster) => replaceGuestInRoster(roster, guestId, player),
  });
}

async function transferMatches(unit: UnitOfWork, replacement: Replacement) {
  const { event, competition, guestId, player } = replacement;
  // The line-ups change on the authority of the organizers, who sent the invite.
  await loadEditableSchedule(unit, event.organizerId, competition.id);
  const loadMatchesOf = (playerId: string) =>
    unit.query(matchCollection, (matches) =>
      matches.where('eventId', '==', event.id).where('playerIds', 'array-contains', playerId),
    );
  const guestMatches = (await loadMatchesOf(guestId)).filter(
    ({ competitionId }) => competitionId === competition.id,
  );
  const changes = guestMatches.map((before) => ({
    before,
    after: substitutePlayer(before, guestId, player),
  }));
  assertNoOverlap(guestMatches, await loadMatchesOf(player.id));

  for (const change of changes) {
    unit.set(matchCollection.getKey(change.after.id), change.after);
    await updatePlayerRecords(unit, change);
  }
  const updatedMatches = changes.map(({ after }) => after);
  await updateStandings(unit, competition.id, (record) =>
    replaceGuestInResults(record, guestId, updatedMatches),
  );
}

async function transferBalance(unit: UnitOfWork, { teamId, guestId, player }: Replacement) {
  const balance = await unit.get(balanceCollection.getKey(teamId));
  if (balance) await saveBalance(unit, replaceGuestInBalance(balance, guestId, player.id));
}

async function transferAbsences(unit: UnitOfWork, { event, guestId, player }: Replacement) {
  for (const { id, playerId, viewerIds } of await loadAbsences(unit, event.id)) {
    unit.update(absenceCollection.getKey(id), {
      playerId: playerId === guestId ? player.id : playerId,
      viewerIds: replaceId(viewerIds, guestId, player.id),
    });
  }
}

async function transferCheckIn(unit: UnitOfWork, { event, guestId, player }: Replacement) {
  const key = checkInListCollection.getKey(event.id);
  const list = await unit.get(key);
  if (list) unit.update(key, { playerIds: replaceId(list.playerIds, guestId, player.id) });
}
