import groupBy from 'lodash/groupBy';

import { formatFullLocalDate } from '@/domain/format/calendar';
import type { Match } from '@/domain/matches/match';
import { getMatchDate } from '@/domain/schedule/matchTimes';
import { formatMatchCount } from '@/utils/describePreview';

import { html } from './html';
import { renderMatchTable } from './matchTable';
import { renderDocument, type PrintContext } from './printDocument';

/** `matches` are in order of time and court. */
export function renderSchedule(context: PrintContext, matches: Match[]): string {
  const tables = Object.entries(groupBy(matches, getMatchDate)).map(([date, dayMatches]) =>
    renderMatchTable(formatFullLocalDate(date), dayMatches),
  );
  return renderDocument(context, 'Schedule', [
    { title: 'Schedule', note: formatMatchCount(matches.length), content: html`${tables}` },
  ]);
}
