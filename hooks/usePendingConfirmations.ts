import { useMemo } from 'react';

import type { Match } from '@/domain/matches/match';
import { isAwaitingResponse } from '@/domain/results/matchActions';
import { useMyMatches } from '@/slices/matchesApi';

import { useUserId } from './useSession';

/** The matches whose score the user's side has yet to confirm or dispute. */
export function usePendingConfirmations(): Match[] {
  const userId = useUserId();
  const matches = useMyMatches().data;
  return useMemo(
    () => matches?.filter((match) => isAwaitingResponse(match, userId)) ?? [],
    [matches, userId],
  );
}
