import { expect, test } from 'vitest';

import { LIMITS } from '@/domain/core/limits';
import {
  EMPTY_RECEIPT,
  PROTOCOL_VERSION,
  watchSnapshotSchema,
  type WatchSnapshot,
  type WatchTap,
} from '@/domain/watch/messages';
import { buildMatch } from '@/test/fixtures/matchDocuments';
import { buildSequence } from '@/test/fixtures/scoringDocuments';
import { buildWatchTap } from '@/test/fixtures/watchMessages';
import { STORAGE_LATENCY_MS } from '@/test/support/scoreSimulation/MemoryStorage';
import { VirtualClock } from '@/test/support/scoreSimulation/VirtualClock';
import { SimulatedPhone } from '@/test/support/watch/SimulatedPhone';

const SETTLE_MS = 10 * STORAGE_LATENCY_MS;

function encodeRequest(taps: WatchTap[], version = PROTOCOL_VERSION) {
  return JSON.stringify({ version, taps });
}

async function startPhone() {
  const clock = new VirtualClock();
  const snapshots: WatchSnapshot[] = [];
  const phone = new SimulatedPhone(buildMatch(), clock, (json) =>
    snapshots.push(watchSnapshotSchema.parse(JSON.parse(json))),
  );
  await Promise.all([phone.launchApp(), clock.advance(SETTLE_MS)]);

  async function sendTaps(...taps: WatchTap[]) {
    phone.receiveRequest(encodeRequest(taps));
    await clock.advance(SETTLE_MS);
    return snapshots.at(-1).receipt;
  }
  return { clock, phone, snapshots, sendTaps };
}

test('the phone turns rallies into points, second servers and side-outs', async () => {
  const { snapshots, sendTaps } = await startPhone();
  const calls = [];
  for (const [index, action] of (['A', 'B', 'B', 'A', 'A', 'undo'] as const).entries()) {
    await sendTaps(buildWatchTap({ tapId: `tap-${index}`, action }));
    calls.push(snapshots.at(-1).content.score.headline.replaceAll(' – ', '-'));
  }
  expect(calls).toEqual(['1-0-2', '0-1-1', '1-1-1', '1-1-2', '1-1-1', '1-1-2']);
});

test('a tap is acknowledged only after its write has finished', async () => {
  const { clock, phone, snapshots } = await startPhone();
  phone.receiveRequest(encodeRequest([buildWatchTap()]));
  await clock.advance(STORAGE_LATENCY_MS - 1);
  expect(snapshots.at(-1).receipt.savedTapIds).toEqual([]);
  await clock.advance(SETTLE_MS);
  expect(snapshots.at(-1).receipt.savedTapIds).toEqual(['tap-1']);
});

test('a tap whose write failed is acknowledged only when a retry saves it', async () => {
  const { clock, phone, sendTaps } = await startPhone();
  phone.storage.isFull = true;
  expect(await sendTaps(buildWatchTap())).toEqual(EMPTY_RECEIPT);

  phone.storage.isFull = false;
  expect(await sendTaps(buildWatchTap())).toMatchObject({ savedTapIds: ['tap-1'] });
  await Promise.all([phone.launchApp(), clock.advance(SETTLE_MS)]);
  expect(phone.getView().entries).toBe('A');
});

test('a request that arrives during launch is handled once the outbox is restored', async () => {
  const { phone, sendTaps } = await startPhone();
  void phone.launchApp();
  expect(await sendTaps(buildWatchTap())).toMatchObject({ savedTapIds: ['tap-1'] });
});

test('once a match is closed, new taps are rejected and saved ones stay saved', async () => {
  const { phone, sendTaps } = await startPhone();
  await sendTaps(buildWatchTap());
  phone.isMatchOpen = false;
  const receipt = await sendTaps(buildWatchTap(), buildWatchTap({ tapId: 'tap-2' }));
  expect(receipt).toEqual({ savedTapIds: ['tap-1'], rejectedTapIds: ['tap-2'] });
});

test('a tap from an earlier attempt of the match is rejected', async () => {
  const { sendTaps } = await startPhone();
  expect(await sendTaps(buildWatchTap({ attempt: 0 }))).toMatchObject({
    rejectedTapIds: ['tap-1'],
  });
});

test('a tap beyond the sequence limit is rejected', async () => {
  const { phone, sendTaps } = await startPhone();
  phone.serverSequences = [buildSequence({ entries: 's'.repeat(LIMITS.sequenceEntries) })];
  phone.updateSource();
  expect(await sendTaps(buildWatchTap())).toMatchObject({ rejectedTapIds: ['tap-1'] });
});

test('a tap for an unknown match waits while the schedule comes from storage', async () => {
  const { phone, sendTaps } = await startPhone();
  Object.assign(phone, { isMatchOpen: false, isScheduleSynced: false });
  expect(await sendTaps(buildWatchTap())).toEqual(EMPTY_RECEIPT);
});

test('a tap from another account is neither recorded nor rejected', async () => {
  const { phone, sendTaps } = await startPhone();
  expect(await sendTaps(buildWatchTap({ userId: 'b1' }))).toEqual(EMPTY_RECEIPT);
  expect(phone.getView().entries).toBe('');
});

test.each([
  ['malformed JSON', '{"version":'],
  ['another version', encodeRequest([buildWatchTap()], PROTOCOL_VERSION + 1)],
])('a request with %s is reported and answered with an unchanged score', async (_, json) => {
  const { clock, phone, snapshots } = await startPhone();
  phone.receiveRequest(json);
  await clock.advance(SETTLE_MS);
  expect(phone.errors).toHaveLength(1);
  expect(snapshots[1]).toEqual({ ...snapshots[0], revision: 2 });
});

test('unchanged content is not published again', async () => {
  const { phone, snapshots } = await startPhone();
  phone.updateSource();
  expect(snapshots).toHaveLength(1);
});
