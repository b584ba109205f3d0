import type { LocalUser } from '@/dev/LocalServer';
import { readSamplePart } from '@/test/storedData/sampleFiles';

const { users, league, ladders, openTournament, drawnTournament, publicLeague, checkout } =
  readSamplePart('v1', 'world');
const { stranger, invited, player, opponent, organizer, dropout } = users;

/** `expectedText` proves that the screen loaded. Each of `controlNames` then opens more content. */
export type Visit = [
  user: Pick<LocalUser, 'id' | 'email'> | null,
  expectedText: string,
  parameters?: Record<string, string>,
  controlNames?: string[],
];

const NEW_ACCOUNT = { id: 'new-account', email: 'new@example.com' };

const LEAGUE = { id: league.eventId };
const LADDER = { id: ladders.eventIds.agreed };
const PAID = { id: openTournament.eventId, competitionId: openTournament.divisionIds.paid };
const DOUBLES = { id: openTournament.eventId, competitionId: openTournament.divisionIds.doubles };
const POOLS = { id: drawnTournament.eventId, competitionId: drawnTournament.divisionIds.pools };
const BRACKET = { ...POOLS, competitionId: drawnTournament.divisionIds.elimination };

/** Keyed by route: the path of its file under app/, without groups and "index". */
export const VISITS_BY_ROUTE: Record<string, Visit[]> = {
  '/sign-in': [[null, 'Welcome back']],
  '/sign-up': [[null, 'Create your account']],
  '/reset-password': [[null, 'Reset your password']],
  '/+not-found': [[player, 'That link is out of bounds']],

  '/': [
    [opponent, 'Riverside Singles'],
    [invited, 'Spring Open'],
    [stranger, 'Join or create an event'],
    [NEW_ACCOUNT, 'Set up your profile'],
  ],
  '/discover': [[player, 'Town Doubles', {}, ['Format: Any format']]],
  '/scores': [[player, 'Sam Okafor']],
  '/organize': [[organizer, 'Riverside Singles']],
  '/profile': [[organizer, 'Olivia Grant', {}, ['Edit profile']]],

  '/schedule': [[player, 'Sam Okafor']],
  '/notifications': [[player, 'Bring water tonight.']],
  '/notification-settings': [[player, 'Notification settings']],
  '/delete-account': [
    [organizer, 'Spring Open'],
    [dropout, 'Deletion is scheduled'],
  ],
  '/receipts': [[player, 'Spring Open']],
  '/pay/[registrationId]': [[opponent, '$40', { registrationId: checkout.registrationId }]],
  '/invite/[code]': [[stranger, 'Riverside Singles', { code: league.inviteCode }]],
  '/match/[id]': [
    [organizer, 'Dana Reyes', { id: league.matchIds.draft }],
    [opponent, 'Dana Reyes', { id: league.matchIds.scheduled }, ['Can’t make it']],
    [opponent, 'Dana Reyes', { id: league.matchIds.live }, ['Enter result']],
    [opponent, 'Dana Reyes', { id: league.matchIds.submitted }, ['Dispute']],
    [opponent, 'The scores got swapped.', { id: league.matchIds.disputed }],
    [organizer, 'Dana Reyes', { id: league.matchIds.final }, ['Correct the score']],
  ],
  '/match/[id]/score': [[player, 'Sam Okafor', { id: league.matchIds.scheduled }]],

  '/event/[id]': [
    [player, 'Riverside Singles', LEAGUE],
    [invited, 'Paid Singles', PAID],
  ],
  '/event/[id]/team': [
    [player, 'Ines Duarte', DOUBLES],
    [stranger, 'Town Doubles', { id: publicLeague.eventId, competitionId: publicLeague.seasonId }],
  ],
  '/event/[id]/standings': [LEAGUE, LADDER, POOLS].map((scope) => [player, 'Sam Okafor', scope]),
  '/event/[id]/matches': [[player, 'Sam Okafor', LEAGUE]],
  '/event/[id]/teams': [[player, 'Theo Park', LEAGUE]],
  '/event/[id]/news': [[player, 'Bring water tonight.', LEAGUE]],
  '/event/[id]/bracket': [[player, 'Sam Okafor', BRACKET]],
  '/event/[id]/courts': [[organizer, 'Sam Okafor', BRACKET]],

  '/create-event': [[organizer, 'Tournament']],
  '/event/[id]/created': [[organizer, league.inviteCode, LEAGUE, ['QR card']]],
  '/event/[id]/edit': [
    [organizer, 'Edit league', LEAGUE, ['Setup', 'Season']],
    [organizer, 'Edit tournament', PAID, ['Match day']],
  ],
  '/event/[id]/settings': [[organizer, 'Cora Lind', PAID, ['Add division']]],
  '/event/[id]/new-season': [[organizer, 'Season 1', LEAGUE]],
  '/event/[id]/import': [[organizer, 'Riverside Singles', LEAGUE]],
  '/event/[id]/check-in': [[organizer, 'Theo Park', POOLS]],
  '/event/[id]/admin/overview': [[organizer, 'Invite players', LEAGUE, ['Print and export']]],
  '/event/[id]/admin/roster': [[organizer, 'Eve Marsh', PAID, ['Add guest']]],
  '/event/[id]/admin/schedule': [LEAGUE, LADDER].map((scope) => [organizer, 'Sam Okafor', scope]),
  '/event/[id]/admin/bracket': [PAID, POOLS, BRACKET].map((scope) => [
    organizer,
    'Dana Reyes',
    scope,
  ]),
  '/event/[id]/admin/disputes': [
    [organizer, 'The scores got swapped.', LEAGUE, ['Set final score']],
  ],
  '/event/[id]/admin/payouts': [[organizer, '$40', PAID]],
};
