import difference from 'lodash/difference';

import type { AccessGrant } from '@/domain/events/membership';
import type { RosterUpdate } from '@/domain/roster/rosterUpdate';
import { isGuestId } from '@/domain/roster/team';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { grantEventAccess, revokeEventAccess } from '@/functions/events/eventAccess';

/** Public events get grants too, so that their players keep access if they become invite-only. */
export function syncAccessGrants(unit: UnitOfWork, { event, teamChanges }: RosterUpdate): void {
  function syncGrant(grant: AccessGrant, previousIds: string[], currentIds: string[]) {
    for (const userId of difference(currentIds, previousIds)) {
      if (!isGuestId(userId)) grantEventAccess(unit, { eventId: event.id, userId, grant });
    }
    for (const userId of difference(previousIds, currentIds)) {
      if (!isGuestId(userId)) revokeEventAccess(unit, { eventId: event.id, userId, grant });
    }
  }

  for (const { before, after } of teamChanges) {
    const memberIds = after.status === 'withdrawn' ? [] : after.memberIds;
    syncGrant(`team:${after.id}`, before?.memberIds ?? [], memberIds);
    syncGrant(`invite:${after.id}`, before?.inviteeIds ?? [], after.inviteeIds);
  }
}
