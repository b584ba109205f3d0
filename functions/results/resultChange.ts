import type { Match } from '@/domain/matches/match';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionScope } from '@/functions/events/loadEvent';

/** A match was settled, corrected or voided: `before`, `after` or both are settled. */
export interface ResultChange extends CompetitionScope {
  before: Match;
  after: Match;
  /**
   * Declares, in a sentence for the organizer, something that this change undoes. The change is
   * refused unless the organizer has agreed to all such sentences.
   */
  requireAgreement(explanation: string): void;
}

export type ResultObserver = (unit: UnitOfWork, change: ResultChange) => Promise<void>;
