import uniqueId from 'lodash/uniqueId';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { CommandError } from '@/domain/core/CommandError';
import { MINUTE_MS, SECOND_MS } from '@/domain/core/durations';
import { getCall } from '@/domain/scoring/courtSituation';
import type { Entry } from '@/domain/scoring/entries';
import { foldEntries } from '@/domain/scoring/foldEntries';
import { addCommand, countUnsentItems } from '@/services/scoreSync/matchQueue';
import { Outbox } from '@/services/scoreSync/Outbox';
import { addTap, type Tap } from '@/services/scoreSync/scoringActions';
import { SyncWorker } from '@/services/scoreSync/SyncWorker';
import { buildMatch } from '@/test/fixtures/matchDocuments';
import { buildSequence } from '@/test/fixtures/scoringDocuments';
import { MemoryStorage, STORAGE_LATENCY_MS } from '@/test/support/scoreSimulation/MemoryStorage';
import { VirtualClock } from '@/test/support/scoreSimulation/VirtualClock';

const MATCH = buildMatch();
const REFUSAL = new CommandError('permission-denied', 'Not your match.');

let clock: VirtualClock;
let disk: Map<string, string>;

beforeEach(() => {
  clock = new VirtualClock();
  disk = new Map();
});

/** Starts the outbox and the worker on the shared `disk`. `received` lists the accepted requests. */
async function launchApp({ userId = 'a1', hasSignal = true, serverSequences = [] } = {}) {
  const network = { hasSignal, reportsOnline: hasSignal };
  const received: string[] = [];
  const refusedMatchIds = new Set<string>();
  const receiveRequest = async (description: string) => {
    if (!network.hasSignal) throw new Error('No signal');
    received.push(description);
  };
  const receiveSequence = (matchId, sequence) =>
    refusedMatchIds.has(matchId) ? Promise.reject(REFUSAL) : receiveRequest(sequence.entries);
  const transport = {
    writeSequences: vi.fn((matchId, [sequence]) => receiveSequence(matchId, sequence)),
    updateEntries: vi.fn(receiveSequence),
    sendCommand: vi.fn(({ name }) => receiveRequest(name)),
  };
  const listeners = {
    onLoadError: vi.fn(),
    onSaveError: vi.fn(),
    onRefusal: vi.fn(),
    onStallChange: vi.fn(),
  };
  const storage = new MemoryStorage(disk, clock);
  const [outbox] = await Promise.all([
    Outbox.open({ userId, storage, ...listeners }),
    clock.advance(SECOND_MS),
  ]);
  const worker = new SyncWorker({
    outbox,
    transport,
    isOnline: () => network.reportsOnline,
    startTimer: (callback, delayMs) => clock.startTimer(callback, delayMs),
    ...listeners,
  });

  const recordTap = (tap: Tap, match = MATCH) =>
    outbox.upsertQueue(match, (queue) =>
      addTap(queue, tap, { match, userId, serverSequences, createId: uniqueId }),
    );
  return {
    ...listeners,
    network,
    received,
    refusedMatchIds,
    transport,
    storage,
    outbox,
    worker,
    recordTap,
    getQueue: () => outbox.getQueue(MATCH.id),
    tapEntries(entries: string, match = MATCH) {
      for (const entry of entries) recordTap({ entry: entry as Entry }, match);
    },
    queueCommand(name: string) {
      const command = { area: 'results', name, commandId: uniqueId(), input: {} };
      outbox.upsertQueue(MATCH, (queue) => addCommand(queue, command));
    },
    async killApp() {
      await clock.advance(SECOND_MS);
      worker.stop();
      storage.close();
    },
  };
}

describe('the outbox', () => {
  it('reopens at 7-4-1 with the unsent count after a kill while offline', async () => {
    const app = await launchApp({ hasSignal: false });
    app.tapEntries('AAAAAAAsBBBBss');
    await app.killApp();

    const queue = (await launchApp({ hasSignal: false })).getQueue();
    const state = foldEntries(queue.sequences[0].sequence.entries, queue.format);
    expect(getCall(state)).toEqual([7, 4, 1]);
    expect(countUnsentItems(queue)).toBe(14);
  });

  it('sends unsent points only when their own account signs in again', async () => {
    const app = await launchApp({ hasSignal: false });
    app.tapEntries('AA');
    await app.killApp();

    const otherAccount = await launchApp({ userId: 'b1' });
    await otherAccount.killApp();
    const ownAccount = await launchApp();
    await ownAccount.killApp();
    expect([otherAccount.received, ownAccount.received]).toEqual([[], ['AA']]);
  });

  it('counts a tap id once, also after a restart', async () => {
    const app = await launchApp();
    app.recordTap({ rallyWinner: 'A', tapId: 'tap-1' });
    await app.killApp();

    const restartedApp = await launchApp();
    restartedApp.recordTap({ rallyWinner: 'A', tapId: 'tap-1' });
    expect(restartedApp.getQueue().sequences[0].sequence.entries).toBe('A');
  });

  it('takes over for a tap while another device keeps score', async () => {
    const app = await launchApp({ serverSequences: [buildSequence({ entries: 'AAs' })] });
    app.recordTap({ rallyWinner: 'B' });
    expect(app.getQueue().sequences).toMatchObject([
      { inheritedLength: 3, sequence: { entries: 'AAsB', takenOver: ['first:3'] } },
    ]);
  });

  it('stores nothing for a tap that has no effect', async () => {
    const app = await launchApp();
    app.tapEntries('ua');
    expect(app.getQueue()).toBeUndefined();
  });

  it('refuses entry 2,001', async () => {
    const app = await launchApp({
      serverSequences: [buildSequence({ entries: 's'.repeat(2000) })],
    });
    expect(() => app.tapEntries('A')).toThrow('This scoreboard is full');
  });

  it('restores the other queues when one is damaged', async () => {
    const app = await launchApp({ hasSignal: false });
    app.tapEntries('A');
    await app.killApp();
    disk.set('outbox/v1/a1/match-2', '{"matchId":');

    const restartedApp = await launchApp({ hasSignal: false });
    expect(restartedApp.onLoadError).toHaveBeenCalledOnce();
    expect(countUnsentItems(restartedApp.getQueue())).toBe(1);
  });

  it('keeps a damaged queue under another key', async () => {
    disk.set('outbox/v1/a1/match-2', '{"matchId":');

    await launchApp();

    expect([...disk]).toEqual([['damaged/outbox/v1/a1/match-2', '{"matchId":']]);
  });

  it.each(['getItem', 'getAllKeys'])(
    'loses no point when %s fails at one launch',
    async (method) => {
      const app = await launchApp({ hasSignal: false });
      app.tapEntries('AAA');
      await app.killApp();
      vi.spyOn(MemoryStorage.prototype, method).mockRejectedValueOnce(new Error('Read failure'));
      const degradedApp = await launchApp({ hasSignal: false });
      degradedApp.tapEntries('B');
      await degradedApp.killApp();

      const { sequences } = (await launchApp({ hasSignal: false })).getQueue();

      expect(sequences.map(({ sequence }) => sequence.entries)).toEqual(['AAA', 'B']);
      expect(disk.size).toBe(1);
    },
  );

  it('evicts the oldest sent queues and never an unsent one', async () => {
    const app = await launchApp();
    app.refusedMatchIds.add(MATCH.id);
    for (let index = 1; index <= 22; index += 1) {
      app.tapEntries('A', buildMatch({ id: `match-${index}` }));
    }
    await app.killApp();

    const { outbox } = await launchApp({ hasSignal: false });
    const keptIds = ['match-1', 'match-2', 'match-3'].filter((id) => outbox.getQueue(id));
    expect(keptIds).toEqual(['match-1', 'match-3']);
  });
});

describe('the sync worker', () => {
  it('flushes 100 queued points in one write', async () => {
    const app = await launchApp({ hasSignal: false });
    app.tapEntries('AB'.repeat(50));
    await clock.advance(MINUTE_MS);

    app.network.hasSignal = true;
    app.worker.retryAllQueues();
    await clock.advance(MINUTE_MS);
    expect(app.received).toEqual(['AB'.repeat(50)]);
  });

  it('sends commands in order, behind their points', async () => {
    const app = await launchApp();
    app.tapEntries('AA');
    app.queueCommand('submitResult');
    app.queueCommand('disputeResult');
    await clock.advance(SECOND_MS);
    expect(app.received).toEqual(['A', 'AA', 'submitResult', 'disputeResult']);
  });

  it('sends a double-tapped command once', async () => {
    const app = await launchApp();
    app.queueCommand('confirmResult');
    app.queueCommand('confirmResult');
    await clock.advance(SECOND_MS);
    expect(app.received).toEqual(['confirmResult']);
  });

  it('sends a point only after it is saved', async () => {
    const app = await launchApp();
    app.tapEntries('A');
    await clock.advance(STORAGE_LATENCY_MS - 1);
    expect(app.received).toEqual([]);
  });

  it('reports a failed save and still sends the point', async () => {
    const app = await launchApp();
    vi.spyOn(app.storage, 'setItem').mockRejectedValueOnce(new Error('The disk is full'));
    app.tapEntries('A');
    await clock.advance(SECOND_MS);
    expect(app.onSaveError).toHaveBeenCalledOnce();
    expect(app.received).toEqual(['A']);
  });

  it('recovers within 2 s from an outage that the network state never reported', async () => {
    const app = await launchApp();
    app.network.hasSignal = false;
    app.tapEntries('A');
    await clock.advance(30 * SECOND_MS);

    app.network.hasSignal = true;
    await clock.advance(2 * SECOND_MS);
    expect(app.received).toEqual(['A']);
  });

  it('sends later points of an acknowledged sequence as an update', async () => {
    const app = await launchApp();
    app.tapEntries('A');
    await clock.advance(SECOND_MS);
    app.tapEntries('B');
    await clock.advance(SECOND_MS);
    expect(app.transport.updateEntries.mock.calls).toMatchObject([[MATCH.id, { entries: 'AB' }]]);
  });

  it('retries an unanswered update as a whole write', async () => {
    const app = await launchApp();
    app.transport.updateEntries.mockReturnValue(new Promise(vi.fn()));
    app.tapEntries('A');
    await clock.advance(SECOND_MS);
    app.tapEntries('B');
    await clock.advance(5 * SECOND_MS);
    expect(app.received).toEqual(['A', 'AB']);
  });

  it('reports a stall while a request goes unanswered, and retries it', async () => {
    const app = await launchApp();
    app.transport.writeSequences.mockReturnValueOnce(new Promise(vi.fn()));
    app.tapEntries('A');
    await clock.advance(5 * SECOND_MS);
    expect(app.onStallChange.mock.calls).toEqual([
      [MATCH.id, true],
      [MATCH.id, false],
    ]);
  });

  it('makes progress when every response is slower than the timeout', async () => {
    const app = await launchApp();
    app.transport.writeSequences.mockImplementation(
      () => new Promise((resolve) => clock.startTimer(resolve, 10 * SECOND_MS)),
    );
    app.tapEntries('AA');
    await clock.advance(MINUTE_MS);
    expect(countUnsentItems(app.getQueue())).toBe(0);
  });

  it('retries a single denied write without reporting it', async () => {
    const app = await launchApp();
    app.transport.writeSequences.mockRejectedValueOnce(REFUSAL);
    app.tapEntries('A');
    await clock.advance(2 * SECOND_MS);
    expect(app.received).toEqual(['A']);
    expect(app.onRefusal).not.toHaveBeenCalled();
  });

  it('keeps a refused queue and reports the refusal once', async () => {
    const app = await launchApp();
    app.transport.writeSequences.mockRejectedValue(REFUSAL);
    app.tapEntries('A');
    await clock.advance(MINUTE_MS);
    app.tapEntries('A');
    await clock.advance(MINUTE_MS);
    expect(app.onRefusal.mock.calls).toEqual([[REFUSAL.message]]);
    expect(countUnsentItems(app.getQueue())).toBe(2);
  });

  it('sends another match while one is refused', async () => {
    const app = await launchApp();
    app.refusedMatchIds.add(MATCH.id);
    app.tapEntries('A');
    app.tapEntries('B', buildMatch({ id: 'match-2' }));
    await clock.advance(MINUTE_MS);
    expect(app.received).toEqual(['B']);
  });

  it('clears a refusal when a retry is accepted', async () => {
    const app = await launchApp();
    app.refusedMatchIds.add(MATCH.id);
    app.tapEntries('A');
    await clock.advance(MINUTE_MS);
    expect(app.getQueue().refusal).not.toBeNull();

    app.refusedMatchIds.clear();
    app.worker.retryAllQueues();
    await clock.advance(SECOND_MS);
    expect(app.getQueue().refusal).toBeNull();
  });

  it('replaces a refused command with the next one queued', async () => {
    const app = await launchApp();
    app.transport.sendCommand.mockRejectedValueOnce(REFUSAL);
    app.queueCommand('confirmResult');
    await clock.advance(SECOND_MS);

    app.queueCommand('disputeResult');
    await clock.advance(SECOND_MS);
    expect(app.received).toEqual(['disputeResult']);
  });
});
