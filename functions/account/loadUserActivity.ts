import type { Query } from 'firebase-admin/firestore';
import uniq from 'lodash/uniq';

import { leagueCollection, tournamentCollection, type SportEvent } from '@/domain/events/event';
import { matchCollection, type Match } from '@/domain/matches/match';
import { registrationCollection } from '@/domain/roster/registration';
import { teamCollection } from '@/domain/roster/team';
import type { ServerContext } from '@/functions/core/serverContext';
import { UnitOfWork } from '@/functions/core/UnitOfWork';

/** Lists every competition that `userId` registered for, is invited to, or substituted in. */
export async function listCompetitionIds(
  { firestore }: ServerContext,
  userId: string,
): Promise<string[]> {
  const queries = [
    firestore.collection(registrationCollection.path).where('userId', '==', userId),
    firestore.collection(teamCollection.path).where('inviteeIds', 'array-contains', userId),
    firestore.collection(matchCollection.path).where('playerIds', 'array-contains', userId),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.select('competitionId').get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  return uniq(documents.map((document) => document.get('competitionId') as string));
}

/** Loads the events that `userId` owns or co-organizes. */
export async function loadOrganizedEvents(
  server: ServerContext,
  userId: string,
): Promise<SportEvent[]> {
  const unit = new UnitOfWork(server);
  const buildQuery = (events: Query) => events.where('organizerIds', 'array-contains', userId);
  const [leagues, tournaments] = await Promise.all([
    unit.query(leagueCollection, buildQuery),
    unit.query(tournamentCollection, buildQuery),
  ]);
  return [...leagues, ...tournaments];
}

export function loadPlayerMatches(
  unit: UnitOfWork,
  competitionId: string,
  playerId: string,
): Promise<Match[]> {
  return unit.query(matchCollection, (matches) =>
    matches
      .where('competitionId', '==', competitionId)
      .where('playerIds', 'array-contains', playerId),
  );
}
