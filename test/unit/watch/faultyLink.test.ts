import uniqueId from 'lodash/uniqueId';
import { expect, test } from 'vitest';

import { SYNC_INTERVAL_MS, WatchModel } from '@/dev/watch/WatchModel';
import { SeededRandom } from '@/domain/engine/SeededRandom';
import { getRallyEntries } from '@/domain/scoring/deriveEntries';
import { ENTRY } from '@/domain/scoring/entries';
import { foldEntries } from '@/domain/scoring/foldEntries';
import { getScoringFormat } from '@/domain/scoring/scoreState';
import type { WatchTap } from '@/domain/watch/messages';
import { buildMatch } from '@/test/fixtures/matchDocuments';
import { VirtualClock } from '@/test/support/scoreSimulation/VirtualClock';
import { SimulatedPhone } from '@/test/support/watch/SimulatedPhone';

const SEED_COUNT = 50;
const STEP_COUNT = 80;
const MAX_DELAY_MS = 2000;

const match = buildMatch({ bestOf: 3 });
const format = getScoringFormat(match);

/** The entries that `actions` produce when each is applied once, in order. */
function getExpectedEntries(actions: WatchTap['action'][]): string {
  return actions.reduce((entries, action) => {
    const state = foldEntries(entries, format);
    if (action !== 'undo') return entries + getRallyEntries(state, action, format);
    return state.previous ? entries + ENTRY.undo : entries;
  }, '');
}

async function simulateMatch(seed: number) {
  const random = new SeededRandom(seed);
  const clock = new VirtualClock();
  let isFaulty = false;

  function transmitMessage(deliver: () => void) {
    const copyCount = isFaulty ? random.pick([0, 0, 1, 1, 2, 3]) : 1;
    for (let copy = 0; copy < copyCount; copy += 1) {
      clock.startTimer(deliver, isFaulty ? random.nextInteger(MAX_DELAY_MS) : 0);
    }
  }
  const phone = new SimulatedPhone(match, clock, (json) =>
    transmitMessage(() => watch.receiveSnapshot(json)),
  );
  const watch = new WatchModel({
    send: (json) => transmitMessage(() => phone.receiveRequest(json)),
    createId: uniqueId,
  });
  await Promise.all([phone.launchApp(), clock.advance(SYNC_INTERVAL_MS)]);

  isFaulty = true;
  const actions: WatchTap['action'][] = [];
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const action = random.pick(['A', 'A', 'B', 'B', 'undo'] as const);
    actions.push(action);
    watch.recordTap(action);
    if (random.nextFloat() < 0.1) void phone.launchApp();
    phone.storage.isFull = random.nextFloat() < 0.2;
    await clock.advance(random.nextInteger(MAX_DELAY_MS / 4));
  }

  isFaulty = false;
  await Promise.all([phone.launchApp(), clock.advance(SYNC_INTERVAL_MS)]);
  watch.sendRequest();
  await clock.advance(SYNC_INTERVAL_MS);
  return { actions, phone, watch };
}

test('each tap counts once and in order despite drops, repeats, reordering, kills and failed writes', async () => {
  for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
    const { actions, phone, watch } = await simulateMatch(seed);
    const entries = getExpectedEntries(actions);
    expect(phone.getView().entries, `entries of seed ${seed}`).toBe(entries);
    expect(watch.pendingTaps, `pending taps of seed ${seed}`).toEqual([]);
    expect(watch.score, `watch score of seed ${seed}`).toMatchObject({
      us: { points: foldEntries(entries, format).game.pointsA },
      them: { points: foldEntries(entries, format).game.pointsB },
    });
  }
});
