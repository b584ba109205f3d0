import { MINUTE_MS } from '@/domain/core/durations';
import type { Season } from '@/domain/events/competition';
import { getEntrantNoun } from '@/domain/events/labels';
import { formatCount } from '@/domain/format/text';
import type { CountRange, Preview } from '@/domain/schedule/preview';

const EVENING_START_TIME = '17:00';

export interface PreviewLine {
  topic: 'unscheduled' | 'matches' | 'wait' | 'byes' | 'partners' | 'sit_outs';
  text: string;
}

export function formatMatchCount(count: number): string {
  return formatCount(count, 'match', 'matches');
}

export function getSessionNoun({ startTime }: Season): 'night' | 'day' {
  return startTime >= EVENING_START_TIME ? 'night' : 'day';
}

/** Words the fairness of a draft for its organizer. */
export function describePreview(
  preview: Preview,
  season: Season,
  confirmedCount: number,
): PreviewLine[] {
  const { matchesPerEntrant, matchesPerDate, byesPerEntrant, rotation } = preview;
  const noun = getEntrantNoun(season.teamFormat);
  const unscheduledCount = confirmedCount - (preview.entrantCount ?? confirmedCount);
  const subject = unscheduledCount > 0 ? `Each scheduled ${noun}` : `Each ${noun}`;
  const total = formatCountRange(matchesPerEntrant, 'match', 'matches');
  const frequency = `${formatRange(matchesPerDate)} a ${getSessionNoun(season)}`;
  const lines: PreviewLine[] = [
    { topic: 'matches', text: `${subject} plays ${total}, ${frequency}.` },
  ];
  if (unscheduledCount > 0) {
    const entrants = formatCount(unscheduledCount, `${noun} has`, `${noun}s have`);
    lines.push({ topic: 'unscheduled', text: `${entrants} no match in this draft.` });
  }
  if (matchesPerDate.max > 1) {
    lines.push({ topic: 'wait', text: describeWait(preview.longestWaitMs) });
  }
  if (!rotation) {
    const byes = formatCountRange(byesPerEntrant, 'bye');
    const text = byesPerEntrant.max === 0 ? 'There are no byes.' : `${subject} has ${byes}.`;
    return [...lines, { topic: 'byes', text }];
  }

  const { repeatedPartnerships, sitOuts } = rotation;
  const partnersText =
    repeatedPartnerships === 0
      ? 'Nobody has the same partner twice.'
      : `Partners repeat ${formatCount(repeatedPartnerships, 'time')} in all.`;
  const sitOutsText =
    sitOuts.max === 0
      ? 'Nobody sits out.'
      : `${subject} sits out ${formatCountRange(sitOuts, 'round')}.`;
  return [
    ...lines,
    { topic: 'partners', text: partnersText },
    { topic: 'sit_outs', text: sitOutsText },
  ];
}

export function describeWait(waitMs: number): string {
  if (waitMs <= 0) return 'Nobody waits between matches.';
  return `The longest wait is ${formatCount(Math.round(waitMs / MINUTE_MS), 'minute')}.`;
}

/** "2", "2 or 3", "2 to 5". */
function formatRange({ min, max }: CountRange): string {
  if (min === max) return String(max);
  return `${min} ${max - min === 1 ? 'or' : 'to'} ${max}`;
}

export function formatCountRange(
  range: CountRange,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatRange(range)} ${range.max === 1 ? singular : plural}`;
}
