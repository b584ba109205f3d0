import differenceBy from 'lodash/differenceBy';

import { isCompetitionReadOnly } from '@/domain/events/competition';
import { isLadderSeason, syncLadderWithRoster } from '@/domain/ladder/ladder';
import { createClosingNotice, createRungNotice } from '@/domain/ladder/ladderNotices';
import {
  isOrphanedMatch,
  listRevisionWarnings,
  recordLadderResult,
  reviseLadderResult,
} from '@/domain/ladder/ladderResults';
import { listMovedTeamIds } from '@/domain/ladder/rungs';
import { isSettled } from '@/domain/matches/match';
import type { RosterUpdate } from '@/domain/roster/rosterUpdate';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionChange } from '@/functions/events/competitionChange';
import type { ResultChange } from '@/functions/results/resultChange';

import { deleteChallengeMatch, findChallengeMatch } from './challengeMatches';
import { loadLadderContext } from './loadLadder';
import { saveLadder } from './saveLadder';

/** Syncs the rungs with the roster. A removed team's match is kept only if it has started. */
export async function applyRosterToLadder(unit: UnitOfWork, update: RosterUpdate): Promise<void> {
  if (!isLadderSeason(update.competition) || isCompetitionReadOnly(update.competition)) return;
  const context = await loadLadderContext(unit, update);
  const ladder = syncLadderWithRoster(context.ladder, context.roster);

  const droppedChallenges = differenceBy(context.ladder.challenges, ladder.challenges, 'id');
  for (const challenge of droppedChallenges) {
    const match = await findChallengeMatch(unit, challenge);
    if (match?.status === 'scheduled') await deleteChallengeMatch(unit, context, match);
  }
  const notices = droppedChallenges.map((challenge) =>
    createClosingNotice(context, challenge, 'departed'),
  );
  await saveLadder(unit, context, ladder, { notices });
}

export async function applyResultToLadder(unit: UnitOfWork, change: ResultChange): Promise<void> {
  const { competition, before, after } = change;
  const isRevision = isSettled(before);
  const hasSameOutcome = isRevision && isSettled(after) && before.winnerSide === after.winnerSide;
  if (!isLadderSeason(competition) || hasSameOutcome) return;

  const context = await loadLadderContext(unit, change);
  const ladder = isRevision
    ? reviseLadderResult(context.ladder, after, unit.now)
    : recordLadderResult(context.ladder, after);
  if (isRevision) {
    for (const warning of listRevisionWarnings(context.ladder, ladder, after)) {
      change.requireAgreement(warning);
    }
    if (isOrphanedMatch(ladder, after)) await deleteChallengeMatch(unit, context, after);
  }

  const reason = isRevision ? 'The organizer changed a result' : 'Your challenge is settled';
  const notices = listMovedTeamIds(context.ladder.rungs, ladder.rungs).map((teamId) =>
    createRungNotice(context, ladder.rungs, teamId, reason),
  );
  await saveLadder(unit, context, ladder, { notices });
}

/**
 * Drops the challenges of an archived or cancelled season. It runs after `closeUnsettledMatches`,
 * so that the submitted scores that archiving makes final also move the rungs.
 */
export async function closeLadder(unit: UnitOfWork, change: CompetitionChange): Promise<void> {
  if (!isLadderSeason(change.competition) || !isCompetitionReadOnly(change.competition)) return;
  const context = await loadLadderContext(unit, change);

  let { ladder } = context;
  for (const challenge of context.ladder.challenges) {
    const match = await findChallengeMatch(unit, challenge);
    if (match && isSettled(match)) ladder = recordLadderResult(ladder, match);
  }
  await saveLadder(unit, context, { ...ladder, challenges: [] });
}
