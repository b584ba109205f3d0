import uniq from 'lodash/uniq';

import { CommandError } from '@/domain/core/CommandError';
import { getAdminPath } from '@/domain/core/routes';
import { isSettled, matchCollection, type Match } from '@/domain/matches/match';
import { standingsCollection } from '@/domain/standings/standings';
import { bracketCollection, getBracketMatchId, type Bracket } from '@/domain/tournaments/bracket';
import {
  listBracketNodes,
  listFeederSlots,
  listPathSlots,
} from '@/domain/tournaments/bracketNodes';
import { reseedBracket } from '@/domain/tournaments/bracketSeeds';
import { describeErasedResults } from '@/domain/tournaments/erasedResults';
import { hasEnteredResult } from '@/domain/tournaments/forfeits';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { notifyUsers } from '@/functions/notifications/notifyUsers';
import type { ResultChange } from '@/functions/results/resultChange';

import { loadResultRecord, loadStageMatches } from './loadTournament';
import { updateBracket } from './updateBracket';

/** Moves the right teams on after a division's result. Runs after the standings are updated. */
export async function applyResultToBracket(unit: UnitOfWork, change: ResultChange): Promise<void> {
  const { competition, after: match } = change;
  if (competition.type !== 'division') return;
  const bracket = await unit.get(bracketCollection.getKey(competition.id));
  if (!bracket) return notifyIfPoolsComplete(unit, change);

  const update =
    match.bracketSlot === null
      ? await applyPoolCorrection(unit, bracket, match)
      : { bracket, matches: await loadPathMatches(unit, bracket, match.bracketSlot) };
  const explanation = describeErasedResults(await updateBracket(unit, change, update));
  if (explanation !== null) change.requireAgreement(explanation);
}

async function applyPoolCorrection(unit: UnitOfWork, bracket: Bracket, poolMatch: Match) {
  // A replayed match is settled by its players, who cannot agree to erasing bracket results.
  if (!isSettled(poolMatch)) {
    const message =
      'The bracket depends on this match. Correct its score, or undo the bracket first.';
    throw new CommandError('failed-precondition', message);
  }
  const matches = await loadStageMatches(unit, bracket.id, 'elimination');
  const record = await loadResultRecord(unit, bracket.id);
  const seeds = reseedBracket(bracket, record, matches.some(hasEnteredResult));
  return { bracket: { ...bracket, seeds }, matches };
}

/** Reads two matches per round instead of the whole bracket. */
async function loadPathMatches(unit: UnitOfWork, bracket: Bracket, slot: number): Promise<Match[]> {
  const pathSlots = listPathSlots(slot);
  const matchIds = listBracketNodes(bracket)
    .filter((node) => pathSlots.includes(node.slot))
    .flatMap((node) => [node.slot, ...listFeederSlots(node)])
    .map((requiredSlot) => getBracketMatchId(bracket, requiredSlot));
  const matches = await Promise.all(
    uniq(matchIds).map((id) => unit.get(matchCollection.getKey(id))),
  );
  return matches.filter((match) => match !== null);
}

async function notifyIfPoolsComplete(unit: UnitOfWork, change: ResultChange): Promise<void> {
  const { event, competition, before, after } = change;
  const standings = await unit.get(standingsCollection.getKey(competition.id));
  if (isSettled(before) || !standings || standings.playedCount !== standings.totalCount) return;
  await notifyUsers(unit, {
    userIds: event.organizerIds,
    kind: 'result',
    title: `Pools are complete · ${event.name}`,
    body: `${competition.name} is ready to advance to elimination.`,
    path: getAdminPath(event.id, 'bracket', competition.id),
    deduplicationKey: `pools-complete:${after.id}`,
    mentionedUserIds: [],
  });
}
