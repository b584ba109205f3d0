import noop from 'lodash/noop';

import type { Match } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import type { Entry } from '@/domain/scoring/entries';
import type { Game } from '@/domain/scoring/scoringRules';
import { getScoringView } from '@/domain/scoring/scoringView';
import type { Sequence } from '@/domain/scoring/sequence';
import { addCommand, getDeviceSequences } from '@/services/scoreSync/matchQueue';
import { Outbox } from '@/services/scoreSync/Outbox';
import { addTap, takeOver } from '@/services/scoreSync/scoringActions';
import { SyncWorker } from '@/services/scoreSync/SyncWorker';

import { MemoryStorage } from './MemoryStorage';
import { SimulatedLink } from './SimulatedLink';
import type { SimulatedServer } from './SimulatedServer';
import type { VirtualClock } from './VirtualClock';

function rethrowError(error: unknown): never {
  throw error;
}

/** A phone that runs the real outbox and sync worker on a simulated disk, link and clock. */
export class SimulatedDevice {
  readonly link: SimulatedLink;
  /** The taps and commands that the outbox reported as saved, in order. */
  readonly savedTaps: { entry: Entry; tapId: string }[] = [];
  readonly savedCommandIds: string[] = [];
  /** What NetInfo says, which may contradict the link. */
  reportsOnline = true;

  private readonly disk = new Map<string, string>();
  private readonly clockRate: number;
  private process: { storage: MemoryStorage; outbox: Outbox; worker: SyncWorker } | null = null;
  private match: Match;
  private serverSequences: Sequence[] = [];
  private idCount = 0;

  constructor(
    readonly userId: string,
    private readonly server: SimulatedServer,
    private readonly clock: VirtualClock,
    random: () => number,
  ) {
    this.link = new SimulatedLink(clock, random);
    this.clockRate = 0.25 + random() * 3.75;
    this.match = server.match;
  }

  get isRunning(): boolean {
    return this.process !== null;
  }

  getQueue() {
    return this.process.outbox.getQueue(this.match.id);
  }

  getView() {
    return getScoringView(this.match, this.serverSequences, getDeviceSequences(this.getQueue()));
  }

  async launchApp(): Promise<void> {
    const { userId, link, server } = this;
    const storage = new MemoryStorage(this.disk, this.clock);
    const errorHandlers = { onLoadError: rethrowError, onSaveError: rethrowError };
    const outbox = await Outbox.open({ userId, storage, ...errorHandlers });
    const worker = new SyncWorker({
      outbox,
      transport: {
        writeSequences: (_, sequences) => link.sendRequest(() => server.writeSequences(sequences)),
        updateEntries: (_, sequence) => link.sendRequest(() => server.updateEntries(sequence)),
        sendCommand: (command) => link.sendRequest(() => server.submitResult(userId, command)),
      },
      isOnline: () => this.reportsOnline,
      startTimer: (callback, delayMs) => this.clock.startTimer(callback, delayMs / this.clockRate),
      onRefusal: noop,
      onStallChange: noop,
    });
    this.process = { storage, outbox, worker };
  }

  killApp({ losesCache }: { losesCache: boolean }): void {
    this.process.storage.close();
    this.process.worker.stop();
    this.process = null;
    if (losesCache) this.serverSequences = [];
  }

  setSignal(hasSignal: boolean, { isReported }: { isReported: boolean }): void {
    this.link.hasSignal = hasSignal;
    if (!isReported) return;
    this.reportsOnline = hasSignal;
    if (hasSignal) this.process?.worker.retryAllQueues();
  }

  receiveSnapshot(): void {
    if (!this.link.hasSignal) return;
    this.match = this.server.match;
    this.serverSequences = this.server.listSequences();
  }

  async tapEntry(entry: Entry): Promise<void> {
    const tap = { entry, tapId: this.createId() };
    await this.deliverTap(tap);
    this.savedTaps.push(tap);
  }

  deliverTap(tap: { entry: Entry; tapId: string }): Promise<void> {
    return this.changeQueue((queue) => addTap(queue, tap, this.getContext()));
  }

  takeOverScoring(): Promise<void> {
    return this.changeQueue((queue) => takeOver(queue, null, this.getContext()));
  }

  async submitResult(games: Game[]): Promise<void> {
    const { area, name } = resultCommands.submitResult;
    const commandId = this.createId();
    const input = { matchId: this.match.id, games };
    await this.changeQueue((queue) => addCommand(queue, { area, name, commandId, input }));
    this.savedCommandIds.push(commandId);
  }

  private changeQueue(transform: Parameters<Outbox['upsertQueue']>[1]): Promise<void> {
    this.process.outbox.upsertQueue(this.match, transform);
    return this.process.outbox.waitForSave();
  }

  private getContext() {
    const { match, userId, serverSequences } = this;
    return { match, userId, serverSequences, createId: () => this.createId() };
  }

  private createId(): string {
    this.idCount += 1;
    return `${this.userId}-${this.idCount}`;
  }
}
