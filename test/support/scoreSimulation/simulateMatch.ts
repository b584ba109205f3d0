import { MINUTE_MS, SECOND_MS } from '@/domain/core/durations';
import { SeededRandom } from '@/domain/engine/SeededRandom';
import { findMilestone } from '@/domain/scoring/courtSituation';
import { getRallyEntries } from '@/domain/scoring/deriveEntries';
import { ENTRY, type Entry } from '@/domain/scoring/entries';
import { foldEntries } from '@/domain/scoring/foldEntries';
import { getGames, getScoringFormat, type ScoringFormat } from '@/domain/scoring/scoreState';
import { buildMatch } from '@/test/fixtures/matchDocuments';

import { resolveUndos } from './conflictOracle';
import { findViolations } from './findViolations';
import { STORAGE_LATENCY_MS } from './MemoryStorage';
import { SimulatedDevice } from './SimulatedDevice';
import { SimulatedServer } from './SimulatedServer';
import { VirtualClock } from './VirtualClock';

type Random = () => number;

interface Scorer {
  device: SimulatedDevice;
  /** The match as this scorer saw it. */
  observedEntries: string;
  hasSubmitted: boolean;
}

/** Scores one match on up to three faulty devices, lets them sync, and checks the outcome. */
export async function simulateMatch(seed: number) {
  const generator = new SeededRandom(seed);
  const random = () => generator.nextFloat();
  const clock = new VirtualClock();
  const match = buildMatch({
    bestOf: random() < 0.2 ? 3 : 1,
    scoringSystem: random() < 0.3 ? 'rally' : 'side_out',
  });
  const format = getScoringFormat(match);
  const server = new SimulatedServer(match, clock, random);
  const playedEntries = playToEnd('', format, random);
  const scorers = ['a1', 'b1', 'a2'].slice(0, 1 + Math.floor(random() * 3)).map((userId) => ({
    device: new SimulatedDevice(userId, server, clock, random),
    observedEntries:
      random() < 0.7
        ? playedEntries
        : playToEnd(playedEntries.slice(0, random() * playedEntries.length), format, random),
    hasSubmitted: false,
  }));
  const devices = scorers.map(({ device }) => device);
  for (const device of devices) void device.launchApp();

  // Some matches are abandoned midway, and others run on until the result is submitted.
  const stepCount = playedEntries.length * (0.5 + random() * 1.5);
  for (let step = 0; step < stepCount; step += 1) {
    await clock.advance(random() * 10 * SECOND_MS);
    for (const scorer of scorers.filter(({ device }) => device.isRunning)) {
      if (random() < 0.8) scorer.device.receiveSnapshot();
      keepScore(scorer, format, random);
      injectFaults(scorer.device, clock, random);
    }
  }

  for (const device of devices) {
    device.link.faultProbability = 0;
    device.setSignal(true, { isReported: random() < 0.5 });
  }
  await clock.advance(15 * MINUTE_MS);
  for (const device of devices) device.receiveSnapshot();

  return {
    violations: findViolations(server, devices),
    tapCount: devices.flatMap(({ savedTaps }) => savedTaps).length,
    status: server.match.status,
  };
}

function playToEnd(initialEntries: string, format: ScoringFormat, random: Random): string {
  let entries = initialEntries;
  while (true) {
    const state = foldEntries(entries, format);
    if (findMilestone(state, format)?.kind === 'match_won') return entries;
    entries += getRallyEntries(state, random() < 0.5 ? 'A' : 'B', format);
  }
}

function keepScore(scorer: Scorer, format: ScoringFormat, random: Random): void {
  const { device, observedEntries } = scorer;
  const view = device.getView();
  if (view.scorer === 'other_device') {
    if (random() > (device.link.hasSignal ? 0.02 : 0.3)) return;
    // The scoreboard takes over explicitly. A watch tap does so implicitly.
    if (random() < 0.5) return void device.takeOverScoring();
  }

  const displayedEntries = resolveUndos(view.entries);
  if (!observedEntries.startsWith(displayedEntries)) {
    void device.tapEntry(ENTRY.undo);
  } else if (displayedEntries !== observedEntries) {
    const canRemovePoint = foldEntries(displayedEntries, format).game.pointsA > 0;
    const wrongEntry = canRemovePoint && random() < 0.3 ? ENTRY.removePointA : ENTRY.addPointB;
    const nextEntry = observedEntries[displayedEntries.length] as Entry;
    void device.tapEntry(random() < 0.05 ? wrongEntry : nextEntry);
  } else if (!scorer.hasSubmitted) {
    scorer.hasSubmitted = true;
    void device.submitResult(getGames(foldEntries(displayedEntries, format)));
  }
}

function injectFaults(device: SimulatedDevice, clock: VirtualClock, random: Random): void {
  const repeatedTap = device.savedTaps[Math.floor(random() * device.savedTaps.length)];
  if (repeatedTap && random() < 0.05) void device.deliverTap(repeatedTap);
  if (random() < 0.08) device.setSignal(!device.link.hasSignal, { isReported: random() < 0.5 });
  if (random() < 0.03) {
    // Half of the kills interrupt the save of the latest tap.
    const killDelayMs = random() * 2 * STORAGE_LATENCY_MS;
    clock.startTimer(() => restartApp(device, clock, random), killDelayMs);
  }
}

function restartApp(device: SimulatedDevice, clock: VirtualClock, random: Random): void {
  if (!device.isRunning) return;
  device.killApp({ losesCache: random() < 0.3 });
  clock.startTimer(() => void device.launchApp(), random() * 30 * SECOND_MS);
}
