import { HOUR_MS } from '@/domain/core/durations';
import { formatDuration } from '@/domain/format/duration';
import { joinDetails } from '@/domain/format/text';
import type { WatchContent, WatchMatch } from '@/domain/watch/messages';

import { createButton, createElement, type Child } from './createElement';

const COUNTDOWN_WINDOW_MS = 6 * HOUR_MS;

export function renderMessage(title: string, message: string, action: Child = null): Node {
  return createElement(
    'div',
    'message',
    createElement('h1', 'title', title),
    createElement('p', 'muted', message),
    action,
  );
}

export function renderSchedule(
  { matches, score }: WatchContent,
  warning: string | null,
  openScore: () => void,
): Node {
  const [nextMatch, ...laterMatches] = matches;
  if (!nextMatch) return renderMessage('No matches ahead', 'Your next match will show here.');

  const isInPlay = score?.isInPlay ?? false;
  return createElement(
    'div',
    'schedule',
    warning && createElement('p', 'warning', warning),
    createElement('p', 'timing', isInPlay ? 'In play' : `Next · ${describeStart(nextMatch)}`),
    createElement('h1', 'time', nextMatch.time),
    nextMatch.court && createElement('p', 'court', nextMatch.court),
    createElement('p', 'name', nextMatch.opponent),
    createElement('p', 'muted name', nextMatch.eventName),
    score && createButton('pill ball', { onclick: openScore }, isInPlay ? 'Score' : 'Keep score'),
    ...laterMatches.map(renderLaterMatch),
  );
}

function renderLaterMatch({ day, time, court, opponent }: WatchMatch): Node {
  return createElement(
    'div',
    'later-match',
    createElement('p', 'muted', day),
    createElement('p', 'slot', joinDetails(time, court)),
    createElement('p', 'name', opponent),
  );
}

function describeStart({ startsAt, day }: WatchMatch): string {
  const remainingMs = startsAt - Date.now();
  if (Math.abs(remainingMs) > COUNTDOWN_WINDOW_MS) return day;
  return remainingMs > 0 ? formatDuration(remainingMs) : 'now';
}
