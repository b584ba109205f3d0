import { CommandError } from '@/domain/core/CommandError';
import type { Competition } from '@/domain/events/competition';
import { findChallengeSide, type Challenge } from '@/domain/ladder/challenge';
import {
  createEmptyLadder,
  findChallenge,
  isLadderSeason,
  ladderCollection,
  type Ladder,
  type LadderContext,
} from '@/domain/ladder/ladder';
import { findTeamOfPlayer } from '@/domain/roster/roster';
import type { Side } from '@/domain/scoring/scoringRules';
import type { CommandCall } from '@/functions/core/commandHandler';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import {
  loadWritableCompetitionAs,
  type CompetitionScope,
  type EventRole,
} from '@/functions/events/loadEvent';
import { loadRoster } from '@/functions/roster/loadRoster';

export interface ChallengeContext extends LadderContext {
  challenge: Challenge;
}

type ChallengeCall = CommandCall<{ seasonId: string; challengeId: string }>;

export async function loadLadder(unit: UnitOfWork, competition: Competition): Promise<Ladder> {
  const ladder = await unit.get(ladderCollection.getKey(competition.id));
  return ladder ?? createEmptyLadder(competition);
}

/** Loads a ladder and its roster without an access check. */
export async function loadLadderContext(
  unit: UnitOfWork,
  { event, competition }: CompetitionScope,
): Promise<LadderContext> {
  const ladder = await loadLadder(unit, competition);
  const roster = await loadRoster(unit, competition);
  return { event, competition, ladder, roster, now: unit.now };
}

/**
 * Loads a ladder for a change by `callerId`. The ladder is read first: roster changes and archiving
 * also write it, so a stale roster or season fails its precondition.
 */
export async function loadLadderAs(
  unit: UnitOfWork,
  role: EventRole,
  callerId: string,
  seasonId: string,
): Promise<LadderContext> {
  await unit.get(ladderCollection.getKey(seasonId));
  const scope = await loadWritableCompetitionAs(unit, role, callerId, seasonId);
  if (!isLadderSeason(scope.competition)) {
    throw new CommandError('failed-precondition', 'This event isn’t a ladder.');
  }
  return loadLadderContext(unit, scope);
}

/** Loads an open challenge. `side` is the caller's, or null if the caller is on neither team. */
export async function loadChallenge(
  unit: UnitOfWork,
  { callerId, input }: ChallengeCall,
): Promise<ChallengeContext & { side: Side | null }> {
  const context = await loadLadderAs(unit, 'viewer', callerId, input.seasonId);
  const challenge = findChallenge(context.ladder, input.challengeId);
  if (!challenge) throw new CommandError('not-found', 'That challenge is no longer open.');
  const team = findTeamOfPlayer(context.roster, callerId);
  return { ...context, challenge, side: team && findChallengeSide(challenge, team.id) };
}

/** Like `loadChallenge`, and refuses a caller who is on neither team. */
export async function loadOwnChallenge(
  unit: UnitOfWork,
  call: ChallengeCall,
): Promise<ChallengeContext & { side: Side }> {
  const { side, ...context } = await loadChallenge(unit, call);
  if (!side) throw new CommandError('permission-denied', 'You aren’t part of this challenge.');
  return { ...context, side };
}

/** Like `loadChallenge`, and refuses a caller who is not on the challenged team. */
export async function loadReceivedChallenge(
  unit: UnitOfWork,
  call: ChallengeCall,
): Promise<ChallengeContext> {
  const { side, ...context } = await loadChallenge(unit, call);
  if (side === 'B') return context;
  throw new CommandError('permission-denied', 'Only the side that was challenged can answer.');
}
