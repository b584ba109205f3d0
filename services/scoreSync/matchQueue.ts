import attempt from 'lodash/attempt';
import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import { z } from 'zod';

import { commandRequestSchema, type Command } from '@/domain/core/commands';
import { idSchema } from '@/domain/core/fieldSchemas';
import type { Match } from '@/domain/matches/match';
import { formatMatchTitle } from '@/domain/results/describeResult';
import { getScoringFormat } from '@/domain/scoring/scoreState';
import { scoringRulesSchema } from '@/domain/scoring/scoringRules';
import { sequenceSchema, type Sequence } from '@/domain/scoring/sequence';

const queuedSequenceSchema = z.object({
  sequence: sequenceSchema,
  /** How many entries were copied from the sequence that this one took over. */
  inheritedLength: z.int(),
  /** How many entries the server has acknowledged. Null until it has the document. */
  sentLength: z.int().nullable(),
});

const queuedCommandSchema = commandRequestSchema.extend({ area: z.string() });
export type QueuedCommand = z.infer<typeof queuedCommandSchema>;

/** Everything that one account recorded for one match on this device. */
const matchQueueSchema = z.object({
  matchId: idSchema,
  /** `title` and `format` are copies, so that a queue can be shared after its match is deleted. */
  title: z.string(),
  format: scoringRulesSchema.extend({ isDoubles: z.boolean() }),
  /** Creation order among the account's queues. */
  ordinal: z.int(),
  sequences: z.array(queuedSequenceSchema),
  /** Sent in order, after the sequences. */
  commands: z.array(queuedCommandSchema),
  recentTapIds: z.array(z.string()),
  /** Why the server refused the head of the queue. `commandId` is null if that is the points. */
  refusal: z.object({ message: z.string(), commandId: idSchema.nullable() }).nullable(),
});
export type MatchQueue = z.infer<typeof matchQueueSchema>;

export function createMatchQueue(match: Match, ordinal: number): MatchQueue {
  return {
    matchId: match.id,
    title: formatMatchTitle(match),
    format: getScoringFormat(match),
    ordinal,
    sequences: [],
    commands: [],
    recentTapIds: [],
    refusal: null,
  };
}

export function parseQueue(json: string): MatchQueue | Error {
  return attempt(() => matchQueueSchema.parse(JSON.parse(json)));
}

/** Combines two queues of one match. Where both hold an item, the version in `later` is kept. */
export function mergeQueues(earlier: MatchQueue, later: MatchQueue): MatchQueue {
  const earlierSequences = differenceBy(earlier.sequences, later.sequences, 'sequence.id');
  const earlierCommands = differenceBy(earlier.commands, later.commands, 'commandId');
  return {
    ...later,
    sequences: [...earlierSequences, ...later.sequences],
    commands: [...earlierCommands, ...later.commands],
    recentTapIds: union(earlier.recentTapIds, later.recentTapIds),
  };
}

export function getDeviceSequences(queue: MatchQueue | undefined): Sequence[] {
  return queue?.sequences.map(({ sequence }) => sequence) ?? [];
}

export function getUnsentSequences(queue: MatchQueue): Sequence[] {
  return queue.sequences
    .filter(({ sequence, sentLength }) => sentLength !== sequence.entries.length)
    .map(({ sequence }) => sequence);
}

/** True once the server has acknowledged any version of the sequence. */
export function isOnServer(queue: MatchQueue, sequenceId: string): boolean {
  return queue.sequences.some(
    ({ sequence, sentLength }) => sequence.id === sequenceId && sentLength !== null,
  );
}

export function hasUnsentItems(queue: MatchQueue): boolean {
  return queue.commands.length > 0 || getUnsentSequences(queue).length > 0;
}

/** Counts the taps and commands that exist only on this device. */
export function countUnsentItems(queue: MatchQueue): number {
  const entryCount = sumBy(
    queue.sequences,
    ({ sequence, sentLength, inheritedLength }) =>
      sequence.entries.length - (sentLength ?? inheritedLength),
  );
  return entryCount + queue.commands.length;
}

/** Returns the commands that the server has neither answered nor refused. */
export function getPendingCommands(queue: MatchQueue | undefined): QueuedCommand[] {
  return queue?.commands.filter(({ commandId }) => commandId !== queue.refusal?.commandId) ?? [];
}

export function findPendingCommand(
  queue: MatchQueue | undefined,
  command: Command,
): QueuedCommand | undefined {
  return getPendingCommands(queue).findLast(
    ({ area, name }) => area === command.area && name === command.name,
  );
}

/** Appends `command`, unless it repeats the last one. A refused command gives way to it. */
export function addCommand(queue: MatchQueue, command: QueuedCommand): MatchQueue {
  const refusedCommandId = queue.refusal?.commandId;
  const unblockedQueue = refusedCommandId ? removeCommand(queue, refusedCommandId) : queue;
  const lastCommand = unblockedQueue.commands.at(-1);
  if (isEqual({ ...lastCommand, commandId: command.commandId }, command)) return unblockedQueue;
  return { ...unblockedQueue, commands: [...unblockedQueue.commands, command] };
}

export function removeCommand(queue: MatchQueue, commandId: string): MatchQueue {
  return {
    ...queue,
    commands: queue.commands.filter((command) => command.commandId !== commandId),
    refusal: queue.refusal?.commandId === commandId ? null : queue.refusal,
  };
}

/** Acknowledgements may arrive out of order, so `sentLength` never decreases. */
export function markSequencesSent(queue: MatchQueue, sentSequences: Sequence[]): MatchQueue {
  const sequences = queue.sequences.map((queued) => {
    const sentSequence = sentSequences.find(({ id }) => id === queued.sequence.id);
    if (!sentSequence) return queued;
    return { ...queued, sentLength: Math.max(queued.sentLength ?? 0, sentSequence.entries.length) };
  });
  return { ...queue, sequences, refusal: queue.refusal?.commandId ? queue.refusal : null };
}
