import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { getMatchPath, MY_SCHEDULE_PATH } from '@/domain/core/routes';
import { getItem } from '@/domain/engine/getItem';
import { formatDateTime, formatDay } from '@/domain/format/instant';
import type { Match } from '@/domain/matches/match';
import type { NotificationPayload } from '@/domain/notifications/notification';
import { formatMatchTitle } from '@/domain/results/describeResult';

import { listPartnerIds } from './lineups';
import type { MatchChange } from './matchChanges';
import { getMatchDate } from './matchTimes';

type EffectType = 'added' | 'removed' | 'time' | 'court' | 'partner';

/** What one match change means for one player. */
interface Effect {
  playerId: string;
  type: EffectType;
  match: Match;
}

interface ChangeNotice extends NotificationPayload {
  playerId: string;
  mentionedUserIds: string[];
}

const TITLES: Record<EffectType, string> = {
  added: 'You’re playing',
  removed: 'Schedule change',
  time: 'New time',
  court: 'New court',
  partner: 'Partner change',
};

/** Words one notice for each player whose published matches `changes` affect. */
export function listChangeNotices(changes: MatchChange[]): ChangeNotice[] {
  const effects = sortBy(changes.flatMap(listEffects), ({ match }) => match.scheduledAt);
  return Object.values(groupBy(effects, 'playerId')).map((playerEffects) => {
    const effect = getItem(playerEffects, 0);
    const { playerId, type, match } = effect;
    const isSingle = playerEffects.length === 1;
    return {
      playerId,
      title: `${isSingle ? TITLES[type] : 'Schedule change'} · ${match.eventName}`,
      body: isSingle ? describeEffect(effect) : summarizeEffects(playerEffects),
      path: isSingle && type !== 'removed' ? getMatchPath(match.id) : MY_SCHEDULE_PATH,
      mentionedUserIds: isSingle ? match.playerIds : [],
    };
  });
}

export function listAffectedPlayerIds(changes: MatchChange[]): string[] {
  return uniq(changes.flatMap(listEffects).map(({ playerId }) => playerId));
}

function listEffects(change: MatchChange): Effect[] {
  const before = change.before?.published ? change.before : null;
  const after = change.after?.published ? change.after : null;
  const removals = before?.playerIds
    .filter((playerId) => !after?.playerIds.includes(playerId))
    .map((playerId): Effect => ({ playerId, type: 'removed', match: before }));
  const otherEffects = after?.playerIds.flatMap((playerId) => {
    const type = findEffectType(before, after, playerId);
    return type ? { playerId, type, match: after } : [];
  });
  return [...(removals ?? []), ...(otherEffects ?? [])];
}

/** A change among the opponents alone requires nothing of the player, so it has no effect. */
function findEffectType(before: Match | null, after: Match, playerId: string): EffectType | null {
  if (!before?.playerIds.includes(playerId)) return 'added';
  if (before.scheduledAt !== after.scheduledAt) return 'time';
  if (before.court !== after.court) return 'court';
  const hasSamePartner = isEqual(listPartnerIds(before, playerId), listPartnerIds(after, playerId));
  return hasSamePartner ? null : 'partner';
}

function describeEffect({ type, match }: Effect): string {
  const title = formatMatchTitle(match);
  const slot = describeSlot(match);
  if (type === 'added') return `You’re in ${title}, ${slot}.`;
  if (type === 'removed') return `You no longer play in ${title}, ${slot}.`;
  if (type === 'partner') return `Your partner has changed for ${title}, ${slot}.`;
  return `${title} is now ${slot}.`;
}

function summarizeEffects(orderedEffects: Effect[]): string {
  const count = orderedEffects.length;
  const firstMatch = getItem(orderedEffects, 0).match;
  const lastMatch = getItem(orderedEffects, count - 1).match;
  const hasOnlyType = (type: EffectType) => orderedEffects.every((effect) => effect.type === type);
  if (hasOnlyType('added'))
    return `You’re in ${count} matches, starting ${describeSlot(firstMatch)}.`;
  if (hasOnlyType('time')) return `Your ${count} matches now start ${describeSlot(firstMatch)}.`;

  const preposition = getMatchDate(firstMatch) === getMatchDate(lastMatch) ? 'on' : 'from';
  const period = `${preposition} ${formatDay(firstMatch.scheduledAt, firstMatch.timeZone)}`;
  if (hasOnlyType('removed')) return `You have ${count} fewer matches ${period}.`;
  if (hasOnlyType('partner')) return `Your partner has changed for ${count} matches ${period}.`;
  return `Your matches ${period} have changed.`;
}

function describeSlot({ scheduledAt, timeZone, court }: Match): string {
  const dateTime = formatDateTime(scheduledAt, timeZone);
  return court === null ? dateTime : `${dateTime} on Court ${court}`;
}
