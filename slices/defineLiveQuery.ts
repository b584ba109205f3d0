import { addListener, createAction, type UnsubscribeListener } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Firestore } from 'firebase/firestore';
import { useCallback, useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getErrorMessage, isPermissionDenied } from '@/lib/errorMessages';
import type { LiveSource } from '@/lib/firebase/liveSource';
import { logError } from '@/lib/logError';
import type { AppServices } from '@/services/appServices';

import { baseApi } from './baseApi';
import {
  removeSavedQuery,
  saveQuery,
  selectSavedValue,
  type SavedQuery,
} from './savedQueriesSlice';
import { selectUserId } from './sessionSlice';

export interface LiveQueryResult<Value> {
  /** The latest server value, else the saved one. Undefined until either is available. */
  data: Value | undefined;
  /** False while `data` is undefined or comes from storage. */
  isSynced: boolean;
  errorMessage: string | null;
  retry(): void;
}

/** Passing null as the argument skips the query. */
type LiveQueryHook<Argument, Value> = (argument: Argument | null) => LiveQueryResult<Value>;

export interface LiveQueryContext {
  firestore: Firestore;
  /** The signed-in user. */
  userId: string;
}

/** Whether results are saved for offline use, and with which eviction priority. */
type Persistence = 'essential' | 'recent' | 'none';

interface QueryRequest<Argument> {
  cacheKey: string;
  userId: string;
  argument: Argument;
}

interface QueryState<Value> {
  value?: Value;
  errorMessage?: string;
}

/** Restarts the listeners that ended with an error: all, or only the one for a cache key. */
export const retryFailedQueries = createAction<string | undefined>('api/retryFailedQueries');

export function getQueryCacheKey(endpointName: string, userId: string, argument: unknown): string {
  return JSON.stringify([endpointName, userId, argument]);
}

/**
 * Injects an endpoint that follows a Firestore listener, and returns its hook. The listener outlives
 * its last subscriber by `keepAliveSeconds`, so that going back costs no reads.
 */
export function defineLiveQuery<Value, Argument = void>(
  endpointName: string,
  createSource: (context: LiveQueryContext, argument: Argument) => LiveSource<Value>,
  persistence: Persistence = 'recent',
  keepAliveSeconds = 30,
): LiveQueryHook<Argument, Value> {
  const endpoint = injectLiveEndpoint(endpointName, createSource, persistence, keepAliveSeconds);

  return function useLiveQuery(argument) {
    const dispatch = useDispatch();
    const userId = useSelector(selectUserId);
    const request =
      userId === null || argument === null
        ? null
        : { cacheKey: getQueryCacheKey(endpointName, userId, argument), userId, argument };
    const cacheKey = request?.cacheKey ?? null;

    const { currentData } = endpoint.useQuery(request ?? skipToken);
    const state = currentData as QueryState<Value> | undefined;
    const isSynced = state?.value !== undefined;
    const savedValue = useSelector((rootState: { savedQueries: SavedQuery[] }) =>
      isSynced ? undefined : (selectSavedValue(rootState, cacheKey) as Value | undefined),
    );

    const retryQuery = useCallback(() => {
      if (cacheKey !== null) dispatch(retryFailedQueries(cacheKey));
    }, [dispatch, cacheKey]);

    // A query that failed for an earlier subscriber is retried once for each new one.
    const hasFailedRef = useRef(false);
    useEffect(() => {
      hasFailedRef.current = state?.errorMessage !== undefined;
    });
    useEffect(() => {
      if (hasFailedRef.current) retryQuery();
    }, [retryQuery]);

    return {
      data: isSynced ? state.value : savedValue,
      isSynced,
      errorMessage: state?.errorMessage ?? null,
      retry: retryQuery,
    };
  };
}

function injectLiveEndpoint<Value, Argument>(
  endpointName: string,
  createSource: (context: LiveQueryContext, argument: Argument) => LiveSource<Value>,
  persistence: Persistence,
  keepAliveSeconds: number,
) {
  const { endpoints } = baseApi.injectEndpoints({
    // Fast Refresh evaluates a module again.
    overrideExisting: true,
    endpoints: (build) => ({
      [endpointName]: build.query<QueryState<Value>, QueryRequest<Argument>>({
        serializeQueryArgs: ({ queryArgs }) => queryArgs.cacheKey,
        keepUnusedDataFor: keepAliveSeconds,
        queryFn: () => ({ data: {} }),
        async onCacheEntryAdded({ cacheKey, userId, argument }, lifecycle) {
          const { dispatch, updateCachedData } = lifecycle;
          const { firestore } = (lifecycle.extra as AppServices).firebase;
          let hasFailed = false;

          function handleValue(value: Value) {
            updateCachedData(() => ({ value }));
            if (persistence === 'none') return;
            dispatch(saveQuery({ cacheKey, value, isEssential: persistence === 'essential' }));
          }

          function handleError(error: unknown) {
            hasFailed = true;
            updateCachedData(() => ({ errorMessage: getErrorMessage(error) }));
            if (isPermissionDenied(error)) dispatch(removeSavedQuery(cacheKey));
            else logError(`Live query ${endpointName}`, error);
          }

          await lifecycle.cacheDataLoaded;
          const subscribe = createSource({ firestore, userId }, argument);
          const observer = { next: handleValue, error: handleError };
          let unsubscribe = subscribe(observer);

          const removeRetryListener = dispatch(
            addListener({
              actionCreator: retryFailedQueries,
              effect({ payload: retriedCacheKey = cacheKey }) {
                if (!hasFailed || retriedCacheKey !== cacheKey) return;
                hasFailed = false;
                updateCachedData(() => ({}));
                unsubscribe();
                unsubscribe = subscribe(observer);
              },
            }),
          ) as unknown as UnsubscribeListener;

          await lifecycle.cacheEntryRemoved;
          removeRetryListener();
          unsubscribe();
        },
      }),
    }),
  });

  const endpoint = endpoints[endpointName];
  if (!endpoint) throw new Error(`Endpoint ${endpointName} was not injected`);
  return endpoint;
}
