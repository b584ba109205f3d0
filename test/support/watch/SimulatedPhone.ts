import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';

import type { Match } from '@/domain/matches/match';
import { foldEntries } from '@/domain/scoring/foldEntries';
import { getScoringFormat } from '@/domain/scoring/scoreState';
import { getScoringView } from '@/domain/scoring/scoringView';
import type { Sequence } from '@/domain/scoring/sequence';
import { buildWatchScore } from '@/domain/watch/buildWatchScore';
import { getDeviceSequences } from '@/services/scoreSync/matchQueue';
import { Outbox } from '@/services/scoreSync/Outbox';
import { saveWatchTaps } from '@/services/watch/saveWatchTaps';
import { WatchBridge } from '@/services/watch/WatchBridge';
import { MemoryStorage } from '@/test/support/scoreSimulation/MemoryStorage';
import type { VirtualClock } from '@/test/support/scoreSimulation/VirtualClock';

const USER_ID = 'a1';

class FaultyStorage extends MemoryStorage {
  isFull = false;

  override setItem(key: string, value: string) {
    return this.isFull ? Promise.reject(new Error('The disk is full')) : super.setItem(key, value);
  }
}

/** Player a1's phone, which runs the real bridge and outbox on a simulated disk. */
export class SimulatedPhone {
  storage: FaultyStorage;
  isMatchOpen = true;
  isScheduleSynced = true;
  serverSequences: Sequence[] = [];
  readonly errors: unknown[] = [];
  receiveRequest: (requestJson: string) => void = noop;

  private readonly disk = new Map<string, string>();
  private outbox: Outbox;
  private bridge: WatchBridge;

  constructor(
    private readonly match: Match,
    private readonly clock: VirtualClock,
    private readonly publish: (snapshotJson: string) => void,
  ) {}

  /** Kills the running process, which loses its unfinished writes, and starts a new one. */
  async launchApp(): Promise<void> {
    this.storage?.close();
    this.storage = new FaultyStorage(this.disk, this.clock);
    const subscribeToRequests = (listener: typeof this.receiveRequest) => {
      this.receiveRequest = listener;
      return noop;
    };
    this.bridge = new WatchBridge({
      link: { publish: this.publish, subscribe: subscribeToRequests },
      launchId: uniqueId('launch-'),
      onError: (error) => this.errors.push(error),
    });
    this.bridge.start();

    const errorHandlers = { onLoadError: noop, onSaveError: noop };
    this.outbox = await Outbox.open({ userId: USER_ID, storage: this.storage, ...errorHandlers });
    this.outbox.subscribe(() => this.updateSource());
    this.updateSource();
  }

  getView() {
    return getScoringView(this.match, [], getDeviceSequences(this.outbox.getQueue(this.match.id)));
  }

  updateSource(): void {
    const { match, outbox, serverSequences } = this;
    const view = this.getView();
    const state = foldEntries(view.entries, getScoringFormat(match));
    const score = buildWatchScore({ match, view, state }, USER_ID);
    const context = { match, userId: USER_ID, serverSequences, createId: uniqueId };
    this.bridge.setSource({
      content: { userId: USER_ID, matches: [], score },
      saveTaps: (taps) =>
        saveWatchTaps(taps, {
          userId: USER_ID,
          outbox,
          isScheduleSynced: this.isScheduleSynced,
          findContext: () => (this.isMatchOpen ? context : null),
        }),
    });
  }
}
