import difference from 'lodash/difference';

import { getAdminPath, getMatchPath } from '@/domain/core/routes';
import { findPlayerSide, type Match, type ResultLogEntry } from '@/domain/matches/match';
import type { NotificationPayload } from '@/domain/notifications/notification';

import { describeResult, formatMatchTitle } from './describeResult';
import { getLastLogNumber, getShownResult } from './matchTransitions';

interface ResultNotice extends NotificationPayload {
  userIds: string[];
  deduplicationKey: string;
}

type NoticeContent = Omit<ResultNotice, 'deduplicationKey'>;

/** False for a change of the live score alone, which notifies nobody and settles nothing. */
export function isNotableChange(before: Match, after: Match): boolean {
  return hasNewLogEntry(before, after) || hasBecomeDisputed(before, after);
}

/** The notifications for a change from `before` to `after`. The actor receives none. */
export function getResultNotices(
  before: Match,
  after: Match,
  organizerIds: string[],
): ResultNotice[] {
  const entry = hasNewLogEntry(before, after) ? after.resultLog.at(-1) : undefined;
  // A sequence conflict can clear and recur with every point, so it is announced once.
  const occurrence = entry ? entry.number : `conflict-${after.attempt}`;
  const isNewDispute = hasBecomeDisputed(before, after) || entry?.action === 'disputed';

  let contents: NoticeContent[] = [];
  if (isNewDispute) contents = getDisputeContents(after, organizerIds, entry !== undefined);
  else if (entry && after.status !== 'disputed') contents = [getEntryContent(after, entry)];

  return contents.map((content) => ({
    ...content,
    userIds: content.userIds.filter((userId) => userId !== entry?.actorId),
    deduplicationKey: `result:${after.id}:${occurrence}`,
  }));
}

function hasNewLogEntry(before: Match, after: Match): boolean {
  return getLastLogNumber(after) > getLastLogNumber(before);
}

function hasBecomeDisputed(before: Match, after: Match): boolean {
  return before.status !== 'disputed' && after.status === 'disputed';
}

function getDisputeContents(
  match: Match,
  organizerIds: string[],
  isRaisedByPlayer: boolean,
): NoticeContent[] {
  const cause = isRaisedByPlayer
    ? 'the two sides disagree on the score'
    : 'two phones kept different scores';
  const body = `${formatMatchTitle(match)}: ${cause}.`;
  return [
    {
      userIds: organizerIds,
      title: 'A score needs your decision',
      body,
      path: getAdminPath(match.eventId, 'disputes'),
    },
    {
      userIds: difference(match.playerIds, organizerIds),
      title: 'Score disputed',
      body,
      path: getMatchPath(match.id),
    },
  ];
}

function getEntryContent(match: Match, { action, actorId }: ResultLogEntry): NoticeContent {
  const audience = { userIds: match.playerIds, path: getMatchPath(match.id) };
  if (action === 'voided') {
    const body = `The score of ${formatMatchTitle(match)} no longer counts.`;
    return { ...audience, title: 'Result cleared', body };
  }

  const body = `${describeResult(match, getShownResult(match))}.`;
  if (action === 'submitted' && actorId !== null) {
    const actorSide = findPlayerSide(match, actorId);
    const userIds = match.playerIds.filter((id) => findPlayerSide(match, id) !== actorSide);
    return { ...audience, userIds, title: 'Is this score right?', body };
  }
  return { ...audience, title: action === 'corrected' ? 'Score corrected' : 'Final score', body };
}
