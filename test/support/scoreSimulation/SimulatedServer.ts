import { CommandError } from '@/domain/core/CommandError';
import { DAY_MS } from '@/domain/core/durations';
import type { Match } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import { applyLiveScore } from '@/domain/results/matchTransitions';
import { applySubmission } from '@/domain/results/playerActions';
import { summarizeSequences } from '@/domain/scoring/reconcileSequences';
import type { Sequence } from '@/domain/scoring/sequence';
import type { QueuedCommand } from '@/services/scoreSync/matchQueue';

import type { VirtualClock } from './VirtualClock';

const MAX_TRIGGER_DELAY_MS = 8000;

/** Firestore's append-only rule and command receipts in memory, around the real domain code. */
export class SimulatedServer {
  readonly sequencesById = new Map<string, Sequence>();
  readonly answeredCommandIds = new Set<string>();

  constructor(
    public match: Match,
    private readonly clock: VirtualClock,
    private readonly random: () => number,
  ) {}

  listSequences(): Sequence[] {
    return [...this.sequencesById.values()];
  }

  writeSequences(sequences: Sequence[]): void {
    const isAppendOnly = sequences.every(({ id, entries }) =>
      entries.startsWith(this.sequencesById.get(id)?.entries ?? ''),
    );
    if (!isAppendOnly) throw new CommandError('permission-denied', 'The write is not an append.');
    for (const sequence of sequences) this.sequencesById.set(sequence.id, sequence);
    this.clock.startTimer(() => this.runTrigger(), this.random() * MAX_TRIGGER_DELAY_MS);
  }

  updateEntries({ id, entries }: Sequence): void {
    const storedSequence = this.sequencesById.get(id);
    if (!storedSequence)
      throw new CommandError('permission-denied', `Sequence ${id} is not stored.`);
    this.writeSequences([{ ...storedSequence, entries }]);
  }

  submitResult(actorId: string, { commandId, input }: QueuedCommand): void {
    if (this.answeredCommandIds.has(commandId)) return;
    const report = resultCommands.submitResult.input.parse(input);
    const action = { actorId, now: Math.round(this.clock.now), autoConfirmDelayMs: DAY_MS };
    this.match = applySubmission(this.match, report, action);
    this.answeredCommandIds.add(commandId);
  }

  private runTrigger(): void {
    this.match = applyLiveScore(this.match, summarizeSequences(this.listSequences(), this.match));
  }
}
