import { useMyAccount } from '@/slices/accountApi';

import { useUserId } from './useSession';

/** The currency of a new fee. Null for a co-organizer, who cannot read the owner's account. */
export function usePayoutCurrency(ownerId: string): string | null {
  const payoutCurrency = useMyAccount().data?.payoutCurrency ?? null;
  return useUserId() === ownerId ? payoutCurrency : null;
}
