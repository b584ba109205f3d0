import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import { CommandError } from '@/domain/core/CommandError';
import type { Command, CommandInput } from '@/domain/core/commands';
import type { Match } from '@/domain/matches/match';
import type { Sequence } from '@/domain/scoring/sequence';
import { showErrorToast } from '@/lib/toast';
import { addCommand, removeCommand, type MatchQueue } from '@/services/scoreSync/matchQueue';
import type { ScoreSync, ScoreSyncSession } from '@/services/scoreSync/ScoreSync';
import {
  addTap,
  takeOver,
  type ScoringContext,
  type Tap,
} from '@/services/scoreSync/scoringActions';

import type { SavedQuery } from './savedQueriesSlice';
import { selectLastSeenSequences } from './scoringApi';

interface RequiredState {
  savedQueries: SavedQuery[];
}

/** Needs no open screen and no network. Resolves once its change is saved on the device. */
export type OutboxThunk = ThunkAction<
  Promise<void>,
  RequiredState,
  { scoreSync: ScoreSync },
  UnknownAction
>;

export function recordTap(match: Match, tap: Tap): OutboxThunk {
  return changeQueue(match, (queue, context) => addTap(queue, tap, context));
}

/** Continues from `source`, or by default from the score that this device displays. */
export function takeOverScoring(match: Match, source: Sequence | null = null): OutboxThunk {
  return changeQueue(match, (queue, context) => takeOver(queue, source, context));
}

export function queueMatchCommand<C extends Command>(
  match: Match,
  { area, name }: C,
  input: CommandInput<C>,
): OutboxThunk {
  return changeQueue(match, (queue) =>
    addCommand(queue, { area, name, commandId: randomUUID(), input }),
  );
}

export function retryQueues(): OutboxThunk {
  return createSessionThunk(({ worker }) => worker.retryAllQueues());
}

/** Clearing the refusal sends the queue again, and lets a repeated refusal show its toast. */
export function retryRefusedWrite(matchId: string): OutboxThunk {
  return createSessionThunk(({ outbox }) =>
    outbox.updateQueue(matchId, (queue) => ({ ...queue, refusal: null })),
  );
}

/** Discards a refused command, or the whole queue if its points were refused. */
export function discardRefusedWrite(matchId: string): OutboxThunk {
  return createSessionThunk(({ outbox }) => {
    const refusal = outbox.getQueue(matchId)?.refusal;
    if (!refusal) return;
    const { commandId } = refusal;
    if (commandId === null) outbox.removeQueue(matchId);
    else outbox.updateQueue(matchId, (queue) => removeCommand(queue, commandId));
  });
}

function changeQueue(
  match: Match,
  transform: (queue: MatchQueue, context: ScoringContext) => MatchQueue,
): OutboxThunk {
  return createSessionThunk(({ userId, outbox }, state) => {
    const serverSequences = selectLastSeenSequences(state, userId, match.id);
    const context = { match, userId, serverSequences, createId: randomUUID };
    try {
      outbox.upsertQueue(match, (queue) => transform(queue, context));
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      showErrorToast(error.message);
    }
  });
}

function createSessionThunk(
  applyChange: (session: ScoreSyncSession, state: RequiredState) => void,
): OutboxThunk {
  return async (_dispatch, getState, { scoreSync }) => {
    const session = await scoreSync.getSession();
    if (!session) return;
    applyChange(session, getState());
    await session.outbox.waitForSave();
  };
}
