import { userCollection, type User } from '@/domain/account/user';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

export function loadUser(unit: UnitOfWork, userId: string): Promise<User> {
  return unit.getOrRefuse(userCollection.getKey(userId), 'We couldn’t find that player’s profile.');
}
