import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import union from 'lodash/union';

import {
  getAdminPath,
  getEventPath,
  getPaymentPath,
  getTeamPickerPath,
} from '@/domain/core/routes';
import { formatDeadline } from '@/domain/format/instant';
import { formatList } from '@/domain/format/text';
import type { NotificationKind, NotificationPayload } from '@/domain/notifications/notification';

import { getRegistrationId } from './registration';
import { getWaitlistPosition } from './roster';
import type { RosterCause, RosterUpdate, TeamChange } from './rosterUpdate';
import { getPlayersAwaitingApproval, holdsSpot, isPlaced, type Player, type Team } from './team';

interface RosterNotice extends NotificationPayload {
  userIds: string[];
  kind: NotificationKind;
  mentionedUserIds: string[];
}

type NoticeDraft = Pick<RosterNotice, 'userIds' | 'title' | 'body'> &
  Partial<Pick<RosterNotice, 'kind' | 'path'>> & { mentionedPlayers?: Player[] };

const WITHDRAWAL_TITLES: Partial<Record<RosterCause, string>> = {
  declined: 'Your entry wasn’t approved',
  removed: 'The organizer removed your entry',
  partner_timeout: 'Time ran out to find a partner',
};

/** Lists what each affected user is told about a roster change. Its actor is told nothing. */
export function listRosterNotices(update: RosterUpdate): RosterNotice[] {
  return update.teamChanges
    .flatMap((change) => [
      ...describeInvites(update, change),
      ...describeApprovalRequest(update, change),
      ...describeTeamChange(update, change),
    ])
    .map(({ mentionedPlayers = [], userIds, ...draft }) => ({
      kind: 'registration' as const,
      path: getEventPath(update.event.id),
      ...draft,
      userIds: userIds.filter((userId) => userId !== update.actorId),
      mentionedUserIds: getIds(mentionedPlayers),
    }))
    .filter(({ userIds }) => userIds.length > 0);
}

function describeInvites(update: RosterUpdate, { before, after }: TeamChange): NoticeDraft[] {
  const path = getTeamPickerPath(after.eventId, after.competitionId);
  if (update.cause === 'invite_declined') {
    const decliners = differenceBy(before?.invitees, after.invitees, 'id');
    const title = `${formatNames(decliners)} declined your invite`;
    const body = `You can invite someone else to ${getEntryName(update)}.`;
    const userIds = after.memberIds;
    return [{ userIds, kind: 'invite', title, body, path, mentionedPlayers: decliners }];
  }
  return [
    {
      userIds: difference(after.inviteeIds, before?.inviteeIds ?? [], after.applicantIds),
      kind: 'invite',
      title: `${formatNames(after.members)} invited you to team up`,
      body: `Accept to play together in ${getEntryName(update)}.`,
      path,
      mentionedPlayers: after.members,
    },
  ];
}

function describeApprovalRequest(update: RosterUpdate, change: TeamChange): NoticeDraft[] {
  const previousPlayers = change.before ? getPlayersAwaitingApproval(change.before) : [];
  const players = differenceBy(getPlayersAwaitingApproval(change.after), previousPlayers, 'id');
  if (players.length === 0) return [];
  return [
    {
      userIds: update.event.organizerIds,
      title: 'An entry needs your approval',
      body: `${formatNames(players)} asked to join ${getEntryName(update)}.`,
      path: getAdminPath(update.event.id, 'roster', update.competition.id),
      mentionedPlayers: players,
    },
  ];
}

function describeTeamChange(update: RosterUpdate, { before, after }: TeamChange): NoticeDraft[] {
  const { cause, competition } = update;
  if (after.status === 'withdrawn') return describeWithdrawal(update, after.memberIds);
  if (!before) {
    const title = `You were moved to ${competition.name}`;
    return cause === 'moved_in' ? describeStatus(update, after, title) : [];
  }

  if (cause === 'guest_replaced') return [];

  const removedMembers = differenceBy(before.members, after.members, 'id');
  if (removedMembers.length > 0) {
    const title = `${formatNames(removedMembers)} is no longer on your team`;
    return [
      ...describeStatus(update, after, title, removedMembers),
      ...describeWithdrawal(update, getIds(removedMembers)),
    ];
  }
  if (after.members.length > before.members.length) {
    return after.memberIds.map((userId) => {
      const teammates = after.members.filter(({ id }) => id !== userId);
      const title = `You’re on a team with ${formatNames(teammates)}`;
      return { ...describeNextStep(update, after, userId), title, mentionedPlayers: teammates };
    });
  }
  if (cause === 'declined' && before.applicantIds.length > after.applicantIds.length) {
    const userIds = union(after.memberIds, before.applicantIds);
    const body = `The organizer of ${getEntryName(update)} turned down the change of partner.`;
    return [{ userIds, title: 'A new partner wasn’t approved', body }];
  }
  if (before.status === 'waitlist' && holdsSpot(after)) {
    return describeStatus(update, after, 'A spot opened up for you');
  }
  if (before.status === 'awaiting_approval' && isPlaced(after)) {
    return describeStatus(update, after, 'Your entry was approved');
  }
  return [];
}

function describeWithdrawal(update: RosterUpdate, userIds: string[]): NoticeDraft[] {
  const title = WITHDRAWAL_TITLES[update.cause];
  const body = `You’re no longer registered for ${getEntryName(update)}.`;
  return title ? [{ userIds, title, body }] : [];
}

/** Tells each member where the team now stands, and links to their next step. */
function describeStatus(
  update: RosterUpdate,
  team: Team,
  title: string,
  mentionedPlayers: Player[] = [],
): NoticeDraft[] {
  return team.memberIds.map((userId) => ({
    ...describeNextStep(update, team, userId),
    title,
    mentionedPlayers,
  }));
}

function describeNextStep(update: RosterUpdate, team: Team, userId: string) {
  const body = getStatusSentence(update, team);
  return { userIds: [userId], body, path: getNextStepPath(team, userId) };
}

function getNextStepPath(team: Team, userId: string): string {
  if (team.partnerDueAt !== null) return getTeamPickerPath(team.eventId, team.competitionId);
  if (team.status !== 'awaiting_payment') return getEventPath(team.eventId);
  return getPaymentPath(getRegistrationId(team.competitionId, userId));
}

function getStatusSentence(update: RosterUpdate, team: Team): string {
  const entryName = getEntryName(update);
  const { timeZone } = update.event;
  if (team.partnerDueAt !== null) {
    return `Find a partner by ${formatDeadline(team.partnerDueAt, timeZone)} to stay in ${entryName}.`;
  }
  if (team.holdExpiresAt !== null) {
    return `Pay by ${formatDeadline(team.holdExpiresAt, timeZone)} to keep your spot in ${entryName}.`;
  }
  switch (team.status) {
    case 'forming':
      return `You need a partner for ${entryName}.`;
    case 'awaiting_approval':
      return `Your entry in ${entryName} is waiting for the organizer’s approval.`;
    case 'waitlist':
      return `You’re number ${getWaitlistPosition(update.after, team.id)} on the waitlist for ${entryName}.`;
    default:
      return `You’re in ${entryName}.`;
  }
}

function getEntryName({ event, competition }: RosterUpdate): string {
  return competition.type === 'division' ? `${event.name} (${competition.name})` : event.name;
}

function formatNames(players: Player[]): string {
  return formatList(players.map(({ displayName }) => displayName));
}

function getIds(players: Player[]): string[] {
  return players.map(({ id }) => id);
}
