import type { Tone } from '@/constants/theme';
import { formatDuration } from '@/domain/format/duration';
import { isSettled, type Match, type MatchStatus } from '@/domain/matches/match';
import { describeResult, formatGames, formatMatchTitle } from '@/domain/results/describeResult';
import { getShownResult } from '@/domain/results/matchTransitions';

interface StatusBadge {
  label: string;
  tone: Tone;
}

const BADGES_BY_STATUS: Record<MatchStatus, StatusBadge> = {
  scheduled: { label: 'Upcoming', tone: 'info' },
  live: { label: 'Live', tone: 'warning' },
  submitted: { label: 'Submitted', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  disputed: { label: 'Disputed', tone: 'danger' },
  final: { label: 'Final', tone: 'success' },
  forfeit: { label: 'Forfeit', tone: 'neutral' },
};

export function getStatusBadge(match: Match): StatusBadge {
  if (match.isCancelled) return { label: 'No result', tone: 'neutral' };
  if (match.status === 'final' && match.concession) return { label: 'Retired', tone: 'success' };
  if (match.status === 'scheduled' && match.lastChange) {
    return { label: match.lastChange === 'court' ? 'New court' : 'New time', tone: 'warning' };
  }
  return BADGES_BY_STATUS[match.status];
}

export function formatCourt({ court }: Pick<Match, 'court'>): string | null {
  return court === null ? null : `Court ${court}`;
}

/** The sides and the score in one phrase, for a screen reader. */
export function describeMatchScore(match: Match): string {
  if (isSettled(match)) return describeResult(match, getShownResult(match));
  return `${formatMatchTitle(match)} ${formatGames(match.gameScores)}`.trim();
}

/** Returns an empty string unless the match is due to auto-confirm. */
export function describeAutoConfirm({ autoConfirmAt }: Match, now: number): string {
  if (autoConfirmAt === null) return '';
  return `With no answer, it becomes final in ${formatDuration(autoConfirmAt - now)}.`;
}
