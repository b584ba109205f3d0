import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import partition from 'lodash/partition';

import { getMatchPath } from '@/domain/core/routes';
import { formatTime } from '@/domain/format/instant';
import { isSettled, UNPLAYED_FIELDS } from '@/domain/matches/match';
import { getLastLogNumber } from '@/domain/results/matchTransitions';
import { getSidePlayerIds } from '@/domain/schedule/lineups';
import type { MatchChange } from '@/domain/schedule/matchChanges';
import { applyMatch } from '@/domain/standings/recordedResults';
import { listErasedMatches } from '@/domain/tournaments/erasedResults';
import { updatePlayerRecords } from '@/functions/account/updatePlayerRecords';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionScope } from '@/functions/events/loadEvent';
import { notifyUsers } from '@/functions/notifications/notifyUsers';
import { saveMatchChanges, stageMatchChanges } from '@/functions/schedule/saveMatchChanges';
import { updateStandings } from '@/functions/standings/updateStandings';

/**
 * Stages changes that may alter both the sides and the results of matches, with the standings, the
 * player records and the notifications. The result observers do not run, because `changes` already
 * hold every consequence for the bracket. `informedIds` receive another notification instead.
 */
export async function saveDivisionMatches(
  unit: UnitOfWork,
  scope: CompetitionScope,
  changes: MatchChange[],
  informedIds: string[] = [],
): Promise<void> {
  // A match that is already forfeited gets no schedule notice.
  const [forfeits, otherChanges] = partition(changes, ({ after }) => after && isSettled(after));
  await stageMatchChanges(unit, scope, forfeits);
  await saveMatchChanges(unit, scope, otherChanges, { actorId: null, informedIds });

  const changedResults = changes.flatMap(({ before, after }) => {
    if (!before) return [];
    const change = { before, after: after ?? { ...before, ...UNPLAYED_FIELDS } };
    return isSettled(change.before) || isSettled(change.after) ? change : [];
  });
  for (const change of changedResults) await updatePlayerRecords(unit, change);
  await updateStandings(unit, scope.competition.id, (record) =>
    changedResults.map(({ after }) => after).reduce(applyMatch, record),
  );
  await Promise.all(changes.map((change) => notifyResultChange(unit, change, informedIds)));
}

async function notifyResultChange(unit: UnitOfWork, change: MatchChange, informedIds: string[]) {
  const { before, after } = change;
  if (!before || !after) return;
  const sendNotice = (playerIds: string[], title: string, body: string) =>
    notifyUsers(unit, {
      userIds: difference(playerIds, informedIds),
      kind: 'result',
      title: `${title} · ${after.eventName}`,
      body,
      path: getMatchPath(after.id),
      deduplicationKey: `result:${after.id}:${getLastLogNumber(after)}`,
      mentionedUserIds: [],
    });

  const subject = `${formatTime(after.scheduledAt, after.timeZone)} match (${after.roundLabel})`;
  if (after.winnerSide !== null) {
    const body = `You have no opponent for your ${subject}, so the win is yours.`;
    await sendNotice(getSidePlayerIds(after, after.winnerSide), 'Win by forfeit', body);
  } else if (listErasedMatches([change]).length > 0) {
    const body = `The bracket changed, so your ${subject} will be played again.`;
    await sendNotice(intersection(before.playerIds, after.playerIds), 'Result cleared', body);
  }
}
