import { FieldValue } from 'firebase-admin/firestore';

import { getMembershipKey, type AccessGrant } from '@/domain/events/membership';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

interface AccessChange {
  eventId: string;
  userId: string;
  grant: AccessGrant;
}

export function grantEventAccess(unit: UnitOfWork, { eventId, userId, grant }: AccessChange): void {
  const grants = FieldValue.arrayUnion(grant);
  unit.merge(getMembershipKey(eventId, userId), { eventId, userId, grants });
}

export function revokeEventAccess(
  unit: UnitOfWork,
  { eventId, userId, grant }: AccessChange,
): void {
  const grants = FieldValue.arrayRemove(grant);
  unit.merge(getMembershipKey(eventId, userId), { eventId, userId, grants });
}
