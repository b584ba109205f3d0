import uniq from 'lodash/uniq';

import type { Balance } from '@/domain/payments/balance';
import type { Team } from '@/domain/roster/team';
import { usePayerProfiles } from '@/slices/paymentsApi';

/** Returns a name look-up for the members of `teams`, and for payers who have since left them. */
export function usePayerNames(balances: Balance[], teams: Team[]): (playerId: string) => string {
  const members = teams.flatMap((team) => team.members);
  const memberIds = new Set(members.map(({ id }) => id));
  const payerIds = balances.flatMap(({ payments, credits, returnedCredits = [] }) => [
    ...payments.map(({ payerId }) => payerId),
    ...[...credits, ...returnedCredits].flatMap(({ coverage }) =>
      coverage.map(({ playerId }) => playerId),
    ),
  ]);
  const formerMemberIds = uniq(payerIds.filter((payerId) => !memberIds.has(payerId))).sort();
  const formerMembers = usePayerProfiles(formerMemberIds).data ?? [];

  const namesById = new Map(
    [...members, ...formerMembers].map(({ id, displayName }) => [id, displayName]),
  );
  return (playerId) => namesById.get(playerId) ?? 'Former player';
}
