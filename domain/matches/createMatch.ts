import type { Competition } from '@/domain/events/competition';
import type { SportEvent } from '@/domain/events/event';
import type { ScoringRules } from '@/domain/scoring/scoringRules';

import { UNPLAYED_FIELDS, type Match } from './match';

type RequiredField =
  | 'id'
  | 'stage'
  | 'round'
  | 'roundLabel'
  | 'sideA'
  | 'sideB'
  | 'lineups'
  | 'published'
  | 'court'
  | 'scheduledAt'
  | 'durationMinutes';

export type MatchPlan = Pick<Match, RequiredField> &
  Partial<Pick<Match, 'poolLabel' | 'bracketSlot'> & ScoringRules>;

/** Builds an unplayed match. Scoring rules default to the competition's. */
export function createMatch(event: SportEvent, competition: Competition, plan: MatchPlan): Match {
  return {
    eventId: event.id,
    competitionId: competition.id,
    seasonId: competition.type === 'season' ? competition.id : null,
    divisionId: competition.type === 'division' ? competition.id : null,
    eventName: event.name,
    competitionName: competition.name,
    timeZone: event.timeZone,
    poolLabel: null,
    bracketSlot: null,
    playerIds: getLineupPlayerIds(plan.lineups),
    lastChange: null,
    isReminded: false,
    resultLog: [],
    attempt: 1,
    isCancelled: false,
    ...UNPLAYED_FIELDS,
    ...competition.scoringRules,
    ...plan,
  };
}

export function getLineupPlayerIds(lineups: Match['lineups']): string[] {
  return [...lineups.A.players, ...lineups.B.players].map((player) => player.id);
}
