import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import without from 'lodash/without';

import { buildStandings } from '@/domain/standings/buildStandings';
import {
  createResultRecord,
  resultRecordCollection,
  type Pool,
  type ResultRecord,
} from '@/domain/standings/resultRecord';
import { standingsCollection } from '@/domain/standings/standings';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadCompetition } from '@/functions/events/loadEvent';

/** Changes a competition's result record and rebuilds its standings. Costs one read. */
export async function updateStandings(
  unit: UnitOfWork,
  competitionId: string,
  updateRecord: (record: ResultRecord) => ResultRecord,
): Promise<void> {
  const recordKey = resultRecordCollection.getKey(competitionId);
  const storedRecord = await unit.get(recordKey);
  const record = updateRecord(
    storedRecord ?? createResultRecord((await loadCompetition(unit, competitionId)).competition),
  );
  if (isEqual(record, storedRecord)) return;

  unit.set(recordKey, record);
  unit.set(standingsCollection.getKey(competitionId), buildStandings(record));
}

/** Splits a division's standings into one table per pool. */
export function setStandingsPools(
  unit: UnitOfWork,
  divisionId: string,
  pools: Pool[],
  advancePerPool: number,
): Promise<void> {
  return updateStandings(unit, divisionId, (record) => ({ ...record, pools, advancePerPool }));
}

/** `totalCount` is the number of published matches, settled ones included. */
export function setTotalMatchCount(
  unit: UnitOfWork,
  competitionId: string,
  totalCount: number,
): Promise<void> {
  return updateStandings(unit, competitionId, (record) => ({ ...record, totalCount }));
}

/** Excludes a team's matches from the standings, or includes them again. No match is changed. */
export function setTeamResultsVoided(
  unit: UnitOfWork,
  competitionId: string,
  teamId: string,
  isVoided: boolean,
): Promise<void> {
  return updateStandings(unit, competitionId, (record) => ({
    ...record,
    voidedTeamIds: isVoided
      ? union(record.voidedTeamIds, [teamId])
      : without(record.voidedTeamIds, teamId),
  }));
}
