import { CommandError } from '@/domain/core/CommandError';
import type { Challenge } from '@/domain/ladder/challenge';
import { findTeamRefusal } from '@/domain/ladder/eligibility';
import { upsertChallenge, removeChallenge } from '@/domain/ladder/ladder';
import { createClosingNotice, type ClosingCause } from '@/domain/ladder/ladderNotices';
import { createMatch } from '@/domain/matches/createMatch';
import { matchCollection, type Lineup, type Match } from '@/domain/matches/match';
import { getTeamOrRefuse } from '@/domain/roster/roster';
import type { Team } from '@/domain/roster/team';
import { createLineup, hasReserves, selectMembers } from '@/domain/schedule/lineups';
import { assertNotStarted, moveMatch } from '@/domain/schedule/matchTimes';
import { createSidePlanner } from '@/domain/schedule/plannedMatch';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionScope } from '@/functions/events/loadEvent';
import { assertSlotsFree, loadTeamMatches } from '@/functions/schedule/loadMatches';
import { saveMatchChanges, stageMatchChanges } from '@/functions/schedule/saveMatchChanges';
import { lockEventSchedule } from '@/functions/schedule/scheduleLock';

import type { ChallengeContext } from './loadLadder';
import { saveLadder } from './saveLadder';

type Slot = Pick<Match, 'scheduledAt' | 'court'>;

export async function findChallengeMatch(
  unit: UnitOfWork,
  { id, hasMatch }: Challenge,
): Promise<Match | null> {
  return hasMatch ? unit.get(matchCollection.getKey(id)) : null;
}

/** Builds the challenge's published match. The caller stages it. */
export async function buildChallengeMatch(
  unit: UnitOfWork,
  { event, competition, roster, challenge: { id, sideA, sideB } }: ChallengeContext,
  { scheduledAt, court }: Slot,
): Promise<Match> {
  if (competition.type !== 'season') throw new Error(`${competition.id} is not a season`);
  return createMatch(event, competition, {
    id,
    stage: 'league',
    round: 1,
    roundLabel: 'Challenge',
    sideA,
    sideB,
    lineups: {
      A: await loadNextLineup(unit, getTeamOrRefuse(roster, sideA), scheduledAt),
      B: await loadNextLineup(unit, getTeamOrRefuse(roster, sideB), scheduledAt),
    },
    published: true,
    court,
    scheduledAt,
    durationMinutes: competition.slotMinutes,
  });
}

/** Returns the challenge's new or moved match in `slot`. Refuses if it cannot be played there. */
export async function planChallengeMatch(
  unit: UnitOfWork,
  context: ChallengeContext,
  slot: Slot,
): Promise<Match> {
  const { event, roster, challenge } = context;
  for (const teamId of [challenge.sideA, challenge.sideB]) {
    const refusal = findTeamRefusal(context, getTeamOrRefuse(roster, teamId));
    if (refusal) throw new CommandError('failed-precondition', refusal);
  }

  await lockEventSchedule(unit, event.id);
  const agreedMatch = await findChallengeMatch(unit, challenge);
  if (agreedMatch) assertNotStarted(agreedMatch);
  const match = agreedMatch
    ? moveMatch(agreedMatch, slot)
    : await buildChallengeMatch(unit, context, slot);
  await assertSlotsFree(unit, context, [match]);
  return match;
}

/** Stages `match`, the output of `planChallengeMatch`, as the challenge's agreed match. */
export async function bookChallengeMatch(
  unit: UnitOfWork,
  context: ChallengeContext,
  match: Match,
  actorId: string,
): Promise<void> {
  const before = await findChallengeMatch(unit, context.challenge);
  await saveMatchChanges(unit, context, [{ before, after: match }], { actorId });
  const challenge = { ...context.challenge, hasMatch: true, proposal: null };
  await saveLadder(unit, context, upsertChallenge(context.ladder, challenge));
}

export function deleteChallengeMatch(unit: UnitOfWork, scope: CompetitionScope, match: Match) {
  return stageMatchChanges(unit, scope, [{ before: match, after: null }]);
}

/** Ends a challenge without a result, and deletes its match. */
export async function discardChallenge(
  unit: UnitOfWork,
  context: ChallengeContext,
  cause: ClosingCause,
  actorId: string | null,
): Promise<void> {
  const { ladder, challenge } = context;
  const match = await findChallengeMatch(unit, challenge);
  if (match) await deleteChallengeMatch(unit, context, match);
  const notices = [createClosingNotice(context, challenge, cause)];
  await saveLadder(unit, context, removeChallenge(ladder, challenge.id), { notices, actorId });
}

/** Only a rotating team's line-up depends on its earlier matches. */
async function loadNextLineup(unit: UnitOfWork, team: Team, scheduledAt: number): Promise<Lineup> {
  const keptMatches = hasReserves(team) ? await loadTeamMatches(unit, team) : [];
  const planSide = createSidePlanner({ teams: [team], keptMatches, absences: [] });
  return createLineup(team, selectMembers(team, planSide(team.id, scheduledAt).playerIds));
}
