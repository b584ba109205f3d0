import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { isSettled } from '@/domain/matches/match';
import { formatGames } from '@/domain/results/describeResult';
import type { Sequence } from '@/domain/scoring/sequence';
import { getUnsentSequences } from '@/services/scoreSync/matchQueue';

import { listExpectedStanding, tallyScore } from './conflictOracle';
import type { SimulatedDevice } from './SimulatedDevice';
import type { SimulatedServer } from './SimulatedServer';

export type Violation = 'lost_or_doubled' | 'devices_disagree' | 'wrong_dispute';

/** Checks a match after every device has had time to sync. */
export function findViolations(server: SimulatedServer, devices: SimulatedDevice[]): Violation[] {
  const expectedStanding = sortBy(listExpectedStanding(server.listSequences()), 'id');
  const isDelivered = devices.every(
    (device) => hasDeliveredTaps(device, server) && hasDeliveredCommands(device, server),
  );
  const isAgreed =
    showsExpectedScore(server, expectedStanding) &&
    devices.every((device) =>
      isEqual(sortBy(device.getView().standingSequences, 'id'), expectedStanding),
    );

  const violations: Violation[] = [];
  if (!isDelivered) violations.push('lost_or_doubled');
  if (!isAgreed) violations.push('devices_disagree');
  if (!hasExpectedDispute(server, expectedStanding)) violations.push('wrong_dispute');
  return violations;
}

/** The entries that a device added to the server's sequences are its taps, once each, in order. */
function hasDeliveredTaps(device: SimulatedDevice, server: SimulatedServer): boolean {
  const queue = device.getQueue();
  if (!queue) return device.savedTaps.length === 0;
  const storedEntries = queue.sequences.map(({ sequence, inheritedLength }) =>
    server.sequencesById.get(sequence.id)?.entries.slice(inheritedLength),
  );
  const tappedEntries = device.savedTaps.map(({ entry }) => entry);
  return storedEntries.join('') === tappedEntries.join('') && !getUnsentSequences(queue).length;
}

/** A command is either answered, or kept on the device because the result was already final. */
function hasDeliveredCommands(device: SimulatedDevice, server: SimulatedServer): boolean {
  return device.savedCommandIds.every(
    (commandId) =>
      server.answeredCommandIds.has(commandId) ||
      (isSettled(server.match) && device.getQueue().refusal?.commandId === commandId),
  );
}

function showsExpectedScore({ match }: SimulatedServer, standing: Sequence[]): boolean {
  if (match.submissions.length > 0 || standing.length > 1) return true;
  return formatGames(match.gameScores) === tallyScore(standing[0]?.entries ?? '');
}

function hasExpectedDispute({ match }: SimulatedServer, standing: Sequence[]): boolean {
  if (isSettled(match)) return true;
  const isDisputeExpected = standing.length > 1 || match.submissions.length > 1;
  return (match.status === 'disputed') === isDisputeExpected;
}
