import { getCompetitionPath } from '@/domain/core/routes';
import { divisionCollection, type Division } from '@/domain/events/competition';
import { tournamentCollection } from '@/domain/events/event';
import { summarizeTournament } from '@/domain/events/summarizeEvent';
import { formatOrdinal } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { diffMatches, type MatchChange } from '@/domain/schedule/matchChanges';
import { bracketCollection, type Bracket } from '@/domain/tournaments/bracket';
import { isBracketComplete, listMedalists, MEDAL_LABELS } from '@/domain/tournaments/podium';
import { syncBracket } from '@/domain/tournaments/syncBracket';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadDivision, loadDivisions } from '@/functions/events/loadCompetitions';
import type { CompetitionScope } from '@/functions/events/loadEvent';
import { notifyUsers } from '@/functions/notifications/notifyUsers';
import { loadRoster } from '@/functions/roster/loadRoster';
import { lockEventSchedule } from '@/functions/schedule/scheduleLock';

import { saveDivisionMatches } from './saveDivisionMatches';

interface BracketUpdate {
  /** The new value of a bracket that the unit has read. */
  bracket: Bracket;
  /** The matches that may change, with their feeders and both medal matches. */
  matches: Match[];
  informedIds?: string[];
}

/** Stages the bracket, the matches that follow from it and the division's status. */
export async function updateBracket(
  unit: UnitOfWork,
  scope: CompetitionScope,
  { bracket, matches, informedIds }: BracketUpdate,
): Promise<MatchChange[]> {
  const bracketKey = bracketCollection.getKey(bracket.id);
  unit.set(bracketKey, { ...bracket, revision: bracket.revision + 1 });

  const { teams } = await loadRoster(unit, scope.competition);
  const syncedMatches = syncBracket({ bracket, teams, now: unit.now }, matches);
  const changes = diffMatches(matches, syncedMatches);
  await saveDivisionMatches(unit, scope, changes, informedIds);

  const isComplete = isBracketComplete(syncedMatches);
  await stageDivisionStatus(unit, bracket, isComplete ? 'finished' : 'elimination');
  if (isComplete) await notifyMedalists(unit, scope, bracket, syncedMatches);
  return changes;
}

/**
 * Bypasses `saveCompetition`, whose observers would re-enter a roster change that is in progress.
 * None of them distinguishes these two statuses.
 */
async function stageDivisionStatus(
  unit: UnitOfWork,
  { id, eventId }: Bracket,
  status: Extract<Division['status'], 'elimination' | 'finished'>,
): Promise<void> {
  if ((await loadDivision(unit, id)).status === status) return;
  unit.update(divisionCollection.getKey(id), { status });

  // Without the lock, two divisions that finish at once would each see the other as unfinished.
  await lockEventSchedule(unit, eventId);
  const eventKey = tournamentCollection.getKey(eventId);
  const event = await unit.getOrRefuse(eventKey, 'We couldn’t find that event.');
  unit.set(eventKey, summarizeTournament(event, await loadDivisions(unit, event), unit.now));
}

async function notifyMedalists(
  unit: UnitOfWork,
  { event, competition }: CompetitionScope,
  { drawId }: Bracket,
  matches: Match[],
): Promise<void> {
  for (const { rank, lineup } of listMedalists(matches)) {
    await notifyUsers(unit, {
      userIds: lineup.players.map(({ id }) => id),
      kind: 'result',
      title: `${MEDAL_LABELS[rank]} medal · ${event.name}`,
      body: `You finished ${formatOrdinal(rank)} in ${competition.name}. Well played!`,
      path: getCompetitionPath(event.id, 'bracket', competition.id),
      deduplicationKey: `medal:${drawId}:${rank}`,
      mentionedUserIds: [],
    });
  }
}
