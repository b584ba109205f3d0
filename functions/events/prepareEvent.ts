import type { SportEvent } from '@/domain/events/event';
import { eventDetailsSchema, type EventDetails } from '@/domain/events/eventSettings';
import { loadUser } from '@/functions/account/loadUser';
import { generateId } from '@/functions/core/ids';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

/** Builds the fields that a new league and a new tournament have in common. */
export async function prepareEvent<Type extends SportEvent['type']>(
  unit: UnitOfWork,
  type: Type,
  ownerId: string,
  details: EventDetails,
) {
  const owner = await loadUser(unit, ownerId);
  return {
    ...eventDetailsSchema.parse(details),
    id: `${type}-${generateId()}`,
    type,
    organizerId: ownerId,
    organizerName: owner.displayName,
    organizerIds: [ownerId],
    spotsTaken: {},
    createdAt: unit.now,
  };
}
