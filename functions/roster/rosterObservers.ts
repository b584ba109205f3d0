import { syncGuestInvites } from '@/functions/guests/inviteCleanup';
import { applyRosterToLadder } from '@/functions/ladder/ladderObservers';
import { syncBalances } from '@/functions/payments/syncBalances';
import { applyRosterToSchedule } from '@/functions/schedule/applyRosterToSchedule';
import { applyRosterToStandings } from '@/functions/standings/standingsObservers';
import { forfeitWithdrawnTeams } from '@/functions/tournaments/forfeitWithdrawnTeams';
import type { RosterChange, RosterUpdate } from '@/domain/roster/rosterUpdate';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

/** Reacts to a roster change in the same unit. A returned change is applied after all observers. */
type RosterObserver = (unit: UnitOfWork, update: RosterUpdate) => Promise<RosterChange | void>;

export const ROSTER_OBSERVERS: RosterObserver[] = [
  applyRosterToStandings,
  applyRosterToSchedule,
  applyRosterToLadder,
  forfeitWithdrawnTeams,
  syncBalances,
  syncGuestInvites,
];
