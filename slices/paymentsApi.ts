import { randomUUID } from 'expo-crypto';
import { limit, orderBy, where } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';

import { userCollection } from '@/domain/account/user';
import { balanceCollection } from '@/domain/payments/balance';
import { paymentCommands } from '@/domain/payments/commands';
import { paymentCollection } from '@/domain/payments/payment';
import { payoutCollection } from '@/domain/payments/payout';
import { teamCollection } from '@/domain/roster/team';
import { getErrorMessage } from '@/lib/errorMessages';
import { callCommand } from '@/lib/firebase/callCommand';
import { concatSources, mapSource, observeDocument, observeQuery } from '@/lib/firebase/liveSource';
import type { AppServices } from '@/services/appServices';

import { baseApi } from './baseApi';
import { defineLiveQuery } from './defineLiveQuery';

const MAX_RECEIPT_COUNT = 200;

/** A whole event, or one of its competitions. */
interface MoneyScope {
  eventId: string;
  competitionId: string | null;
}

function getScopeFilters({ eventId, competitionId }: MoneyScope) {
  const eventFilter = where('eventId', '==', eventId);
  return competitionId ? [eventFilter, where('competitionId', '==', competitionId)] : [eventFilter];
}

/** `data` is null for a team that has never held a paid spot. */
export const useBalance = defineLiveQuery('getBalance', ({ firestore }, teamId: string) =>
  observeDocument(firestore, balanceCollection.getKey(teamId)),
);

/** The balances that the viewer's teams still owe on, soonest deadline first. */
export const usePendingPayments = defineLiveQuery(
  'getPendingPayments',
  ({ firestore, userId }) =>
    mapSource(
      observeQuery(
        firestore,
        balanceCollection,
        where('memberIds', 'array-contains', userId),
        where('isOwing', '==', true),
      ),
      (balances) => sortBy(balances, 'holdExpiresAt'),
    ),
  'essential',
);

/** The viewer's collected payments, newest first. */
export const useMyReceipts = defineLiveQuery('getMyReceipts', ({ firestore, userId }) =>
  observeQuery(
    firestore,
    paymentCollection,
    where('payerId', '==', userId),
    where('paidAt', '>', 0),
    orderBy('paidAt', 'desc'),
    limit(MAX_RECEIPT_COUNT),
  ),
);

export const useBalances = defineLiveQuery('getBalances', ({ firestore }, scope: MoneyScope) =>
  observeQuery(firestore, balanceCollection, ...getScopeFilters(scope)),
);

/** Covers the whole event, archived seasons and removed divisions included. */
export const useReturnableCashBalances = defineLiveQuery(
  'getReturnableCashBalances',
  ({ firestore }, eventId: string) =>
    observeQuery(
      firestore,
      balanceCollection,
      where('eventId', '==', eventId),
      where('hasReturnableCash', '==', true),
    ),
);

/** Includes withdrawn teams, which are absent from their roster but may have a balance. */
export const useAllTeams = defineLiveQuery('getAllTeams', ({ firestore }, scope: MoneyScope) =>
  observeQuery(firestore, teamCollection, ...getScopeFilters(scope)),
);

/** Newest first. */
export const usePayouts = defineLiveQuery('getPayouts', ({ firestore }, eventId: string) =>
  mapSource(observeQuery(firestore, payoutCollection, where('eventId', '==', eventId)), (payouts) =>
    sortBy(payouts, ({ createdAt }) => -createdAt),
  ),
);

/** Omits deleted accounts. It is never saved, so the device retains none of their names. */
export const usePayerProfiles = defineLiveQuery(
  'getPayerProfiles',
  ({ firestore }, userIds: string[]) =>
    concatSources(
      ...userIds.map((userId) =>
        mapSource(observeDocument(firestore, userCollection.getKey(userId)), (user) =>
          user ? [user] : [],
        ),
      ),
    ),
  'none',
);

export const { useGetFeeAvailabilityQuery } = baseApi.injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({
    /** Whether the server has a payment provider. */
    getFeeAvailability: build.query<{ isAvailable: boolean }, void>({
      queryFn: (_argument, { extra }) =>
        callCommand(
          (extra as AppServices).firebase.functions,
          paymentCommands.getFeeAvailability,
          {},
          randomUUID(),
        ).then(
          (data) => ({ data }),
          (error: unknown) => ({ error: getErrorMessage(error) }),
        ),
    }),
  }),
});
