import orderBy from 'lodash/orderBy';

import type { EventPhase, SportEvent } from './event';
import { PHASE_LABELS } from './labels';

const GROUPS: { title: string; phases: EventPhase[]; dateOrder: 'asc' | 'desc' }[] = [
  { title: PHASE_LABELS.running, phases: ['running'], dateOrder: 'desc' },
  { title: PHASE_LABELS.open, phases: ['open', 'draft'], dateOrder: 'asc' },
  { title: 'Past', phases: ['finished', 'cancelled'], dateOrder: 'desc' },
];

/** Groups events by phase, with the start nearest to the present first. Omits empty groups. */
export function groupOrganizedEvents(
  events: SportEvent[],
): { title: string; events: SportEvent[] }[] {
  return GROUPS.map(({ title, phases, dateOrder }) => ({
    title,
    events: orderBy(
      events.filter(({ summary }) => phases.includes(summary.phase)),
      ({ summary }) => summary.startDate,
      dateOrder,
    ),
  })).filter((group) => group.events.length > 0);
}
