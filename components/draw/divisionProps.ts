import type { Division } from '@/domain/events/competition';
import type { Tournament } from '@/domain/events/event';
import type { Roster } from '@/domain/roster/roster';

export interface DivisionProps {
  event: Tournament;
  division: Division;
  roster: Roster;
}
