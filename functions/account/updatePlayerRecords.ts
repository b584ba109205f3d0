import { FieldValue } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';

import { getMatchRecord, playerRecordCollection } from '@/domain/account/playerRecord';
import type { Match } from '@/domain/matches/match';
import { isGuestId } from '@/domain/roster/team';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

/** Result observer. It reads nothing: the match's precondition applies each increment once. */
export async function updatePlayerRecords(
  unit: UnitOfWork,
  { before, after }: { before: Match; after: Match },
): Promise<void> {
  for (const playerId of union(before.playerIds, after.playerIds)) {
    const previous = getMatchRecord(before, playerId);
    const current = getMatchRecord(after, playerId);
    if (isGuestId(playerId) || isEqual(previous, current)) continue;

    unit.merge(playerRecordCollection.getKey(playerId), {
      wins: FieldValue.increment(current.wins - previous.wins),
      losses: FieldValue.increment(current.losses - previous.losses),
      gamesWon: FieldValue.increment(current.gamesWon - previous.gamesWon),
      pointDiff: FieldValue.increment(current.pointDiff - previous.pointDiff),
    });
  }
}
