import { where, type QueryConstraint } from 'firebase/firestore';

import type { Match } from '@/domain/matches/match';

export type CompetitionMatchFilter = Pick<Match, 'eventId' | 'competitionId' | 'published'>;

/** Selects a competition's matches. The security rules require `eventId` and `published`. */
export function createCompetitionFilters({
  eventId,
  competitionId,
  published,
}: CompetitionMatchFilter): QueryConstraint[] {
  return [
    where('eventId', '==', eventId),
    where('competitionId', '==', competitionId),
    where('published', '==', published),
  ];
}
