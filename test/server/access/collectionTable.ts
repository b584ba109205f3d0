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

  const inEvent = (eventId: string, fields = {}) => ({
    document: { eventId, ...fields },
    filters: [where('eventId', '==', eventId)],
  });
  const eventRow = (id: string) => ({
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

    leagues: eventRow(leagueId),
    tournaments: eventRow(openId),
    'leagues/private/secrets': { document: leagueId, get: ORGANIZERS },
    'tournaments/private/secrets': { document: openId, get: ORGANIZERS },
    seasons: { ...inEvent(leagueId), ...forViewers },
    divisions: { ...inEvent(openId), ...forViewers },
    announcements: { ...inEvent(leagueId), ...forViewers },

    rosters: { ...inEvent(leagueId), ...forViewers },
    teams: { ...inEvent(leagueId), ...forViewers },
    registrations: { ...inEvent(leagueId, { userId: playerId }), ...forPlayerAndOrganizers },
    guestInvites: {
      filters: [where('eventId', '==', openId), where('addressedBy', '==', 'username')],
      get: ['invited', ...ORGANIZERS],
      list: ORGANIZERS,
    },

    balances: { ...inEvent(openId, { memberIds: [playerId] }), ...forPlayerAndOrganizers },
    payments: { ...inEvent(openId, { payerId: playerId }), ...forPlayerAndOrganizers },
    ledger: { ...inEvent(openId, { payerId: playerId }), ...forPlayerAndOrganizers },
    payouts: { ...inEvent(openId), get: ORGANIZERS, list: ORGANIZERS },

    schedules: { ...inEvent(leagueId), get: ORGANIZERS },
    byeLists: { ...inEvent(leagueId), get: VIEWERS },
    absences: { ...inEvent(leagueId), ...forPlayerAndOrganizers },
    ladders: {
      document: world.ladders.pendingChallenge.seasonId,
      filters: [where('awaitedPlayerIds', 'array-contains', world.users.opponent.id)],
      get: VIEWERS,
      list: ['opponent'],
    },
    brackets: { ...inEvent(drawnId), get: VIEWERS },
    checkInLists: { ...inEvent(drawnId), get: VIEWERS },

    matches: {
      document: world.league.matchIds.live,
      filters: [where('eventId', '==', leagueId), where('published', '==', true)],
      ...forViewers,
    },
    'matches/sequences': { ...forViewers, create: [...PLAYERS, ...ORGANIZERS], update: ['player'] },
    standings: { ...inEvent(leagueId), ...forViewers },

    cancellationJobs: SERVER_ONLY,
    commandReceipts: SERVER_ONLY,
    deletionJobs: SERVER_ONLY,
    inviteCodes: SERVER_ONLY,
    inviteGuessLogs: { document: playerId },
    memberships: inEvent(leagueId, { userId: playerId }),
    resultRecords: inEvent(leagueId),
    scheduleBatches: SERVER_ONLY,
    scheduleLocks: SERVER_ONLY,
    usernames: SERVER_ONLY,
    webhookReceipts: SERVER_ONLY,
  };
}
