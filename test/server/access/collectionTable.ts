import { where, type QueryConstraint } from 'firebase/firestore';

import type { World } from '@/test/fixtures/world/seedWorld';

import { ORGANIZERS, PLAYERS, SIGNED_IN, VIEWERS, type Role } from './roles';

export const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
export type Operation = (typeof OPERATIONS)[number];

/** The roles that may perform each operation. An omitted operation is denied to all. */
export interface CollectionRow extends Partial<Record<Operation, readonly Role[]>> {
  /** Selects the document under test by its fields, or by an id in its path. */
  document?: object | string;
  /** The filters of the list query. */
  filters?: QueryConstraint[];
  /** The fields of the update. By default it rewrites the stored values. */
  changes?: object;
}

const SERVER_ONLY: CollectionRow = {};

export function buildCollectionTable(world: World): Record<string, CollectionRow> {
  const playerId = world.users.player.id;
  const leagueId = world.league.eventId;
  const openId = world.openTournament.eventId;
  const drawnId = world.drawnTournament.eventId;

  const buildEventScope = (eventId: string, fields = {}) => ({
    document: { eventId, ...fields },
    filters: [where('eventId', '==', eventId)],
  });
  const buildEventRow = (id: string) => ({
    document: id,
    filters: [where('organizerIds', 'array-contains', world.users.organizer.id)],
    get: VIEWERS,
    list: ['organizer'] as const,
  });
  const forViewers = { get: VIEWERS, list: VIEWERS };
  const forPlayerAndOrganizers = { get: ['player', ...ORGANIZERS] as const, list: ORGANIZERS };

  return {
    users: { document: playerId, changes: { skillRating: 4 }, get: SIGNED_IN, update: ['player'] },
    'users/private/settings': {
      document: playerId,
      changes: { mutedKinds: ['result'] },
      get: ['player'],
      update: ['player'],
    },
    'users/private/account': { document: playerId, get: ['player'] },
    playerRecords: { document: playerId, get: ['player'] },
    notifications: {
      document: { userId: playerId },
      filters: [where('userId', '==', playerId)],
      changes: { readAt: world.now },
      get: ['player'],
      list: ['player'],
      update: ['player'],
    },

    leagues: buildEventRow(leagueId),
    tournaments: buildEventRow(openId),
    'leagues/private/secrets': { document: leagueId, get: ORGANIZERS },
    'tournaments/private/secrets': { document: openId, get: ORGANIZERS },
    seasons: { ...buildEventScope(leagueId), ...forViewers },
    divisions: { ...buildEventScope(openId), ...forViewers },
    announcements: { ...buildEventScope(leagueId), ...forViewers },

    rosters: { ...buildEventScope(leagueId), ...forViewers },
    teams: { ...buildEventScope(leagueId), ...forViewers },
    registrations: {
      ...buildEventScope(leagueId, { userId: playerId }),
      ...forPlayerAndOrganizers,
    },
    guestInvites: {
      filters: [where('eventId', '==', openId), where('addressedBy', '==', 'username')],
      get: ['invited', ...ORGANIZERS],
      list: ORGANIZERS,
    },

    balances: { ...buildEventScope(openId, { memberIds: [playerId] }), ...forPlayerAndOrganizers },
    payments: { ...buildEventScope(openId, { payerId: playerId }), ...forPlayerAndOrganizers },
    ledger: { ...buildEventScope(openId, { payerId: playerId }), ...forPlayerAndOrganizers },
    payouts: { ...buildEventScope(openId), get: ORGANIZERS, list: ORGANIZERS },

    schedules: { ...buildEventScope(leagueId), get: ORGANIZERS },
    byeLists: { ...buildEventScope(leagueId), get: VIEWERS },
    absences: { ...buildEventScope(leagueId), ...forPlayerAndOrganizers },
    ladders: {
      document: world.ladders.pendingChallenge.seasonId,
      filters: [where('awaitedPlayerIds', 'array-contains', world.users.opponent.id)],
      get: VIEWERS,
      list: ['opponent'],
    },
    brackets: { ...buildEventScope(drawnId), get: VIEWERS },
    checkInLists: { ...buildEventScope(drawnId), get: VIEWERS },

    matches: {
      document: world.league.matchIds.live,
      filters: [where('eventId', '==', leagueId), where('published', '==', true)],
      ...forViewers,
    },
    'matches/sequences': { ...forViewers, create: [...PLAYERS, ...ORGANIZERS], update: ['player'] },
    standings: { ...buildEventScope(leagueId), ...forViewers },

    commandReceipts: SERVER_ONLY,
    deletionJobs: SERVER_ONLY,
    inviteCodes: SERVER_ONLY,
    inviteGuessLogs: { document: playerId },
    memberships: buildEventScope(leagueId, { userId: playerId }),
    resultRecords: buildEventScope(leagueId),
    jobBatches: SERVER_ONLY,
    scheduleBatches: SERVER_ONLY,
    scheduleLocks: SERVER_ONLY,
    usernames: SERVER_ONLY,
    webhookReceipts: SERVER_ONLY,
  };
}
