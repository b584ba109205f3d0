import type { Competition } from '@/domain/events/competition';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

import type { CompetitionScope } from './loadEvent';

/** `event` and `competition` hold the new values, which are already staged. */
export interface CompetitionChange extends CompetitionScope {
  /** Null when the competition was just created. Equals `competition` if only the event changed. */
  previous: Competition | null;
}

export type CompetitionObserver = (unit: UnitOfWork, change: CompetitionChange) => Promise<void>;

export function hasEnteredStatus(
  { previous, competition }: CompetitionChange,
  status: Competition['status'],
): boolean {
  return competition.status === status && previous?.status !== status;
}
