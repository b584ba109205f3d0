import { usernameCollection } from '@/domain/account/username';
import { CommandError } from '@/domain/core/CommandError';
import { toPlayer, type Player } from '@/domain/roster/team';
import { loadUser } from '@/functions/account/loadUser';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

export async function loadPlayer(unit: UnitOfWork, userId: string): Promise<Player> {
  return toPlayer(await loadUser(unit, userId));
}

/** An unknown `partnerUsername` is refused as an error in the input field of that name. */
export async function loadPartner(unit: UnitOfWork, partnerUsername: string): Promise<Player> {
  const owner = await unit.get(usernameCollection.getKey(partnerUsername));
  if (!owner) {
    const message = `Nobody has the username @${partnerUsername}. Ask your partner to check their Profile.`;
    throw new CommandError('not-found', message, 'partnerUsername');
  }
  return loadPlayer(unit, owner.userId);
}
