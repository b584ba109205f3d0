import { createContext, useContext } from 'react';

import type { Competition } from '@/domain/events/competition';
import type { SportEvent } from '@/domain/events/event';

/** What the Event Admin shell has loaded for its tabs. The viewer is an organizer of `event`. */
export interface AdminScope {
  event: SportEvent;
  /** The selected season or division. */
  competition: Competition;
  competitions: Competition[];
}

export const AdminScopeContext = createContext<AdminScope | null>(null);

export function useAdminScope(): AdminScope {
  const scope = useContext(AdminScopeContext);
  if (!scope) throw new Error('useAdminScope requires a route under event/[id]/admin');
  return scope;
}
