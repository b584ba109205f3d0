import { createContext, useContext } from 'react';

import type { Competition } from '@/domain/events/competition';
import type { SportEvent } from '@/domain/events/event';

/** What the competition shell has loaded for its tabs. */
export interface ViewedCompetition {
  event: SportEvent;
  competition: Competition;
  competitions: Competition[];
}

export const CompetitionScopeContext = createContext<ViewedCompetition | null>(null);

export function useCompetitionScope(): ViewedCompetition {
  const scope = useContext(CompetitionScopeContext);
  if (!scope) throw new Error('useCompetitionScope requires a route in event/[id]/(competition)');
  return scope;
}
