import { closeGuestInvites } from '@/functions/guests/inviteCleanup';
import { closeLadder } from '@/functions/ladder/ladderObservers';
import { closeBalances } from '@/functions/payments/closeBalances';
import { closeUnsettledMatches } from '@/functions/results/closeUnsettledMatches';
import { resettleRoster } from '@/functions/roster/resettleRoster';
import { syncAdvancePerPool } from '@/functions/tournaments/syncAdvancePerPool';

import type { CompetitionObserver } from './competitionChange';

/** Run in order, in the unit of work that saves the competition. */
export const COMPETITION_OBSERVERS: CompetitionObserver[] = [
  resettleRoster,
  closeUnsettledMatches,
  closeLadder,
  closeBalances,
  closeGuestInvites,
  syncAdvancePerPool,
];
