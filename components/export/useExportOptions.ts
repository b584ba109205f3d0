import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';

import type { IconName } from '@/components/ui/Icon';
import type { Competition } from '@/domain/events/competition';
import type { SportEvent } from '@/domain/events/event';
import { getVenueDate } from '@/domain/events/venueTime';
import { formatLocalDay } from '@/domain/format/calendar';
import { isLadderSeason } from '@/domain/ladder/ladder';
import { getMatchDate } from '@/domain/schedule/matchTimes';
import { combineQueries } from '@/hooks/combineQueries';
import { useNow } from '@/hooks/useNow';
import { useIsOnline } from '@/hooks/useSession';
import { printHtml } from '@/services/printing';
import { shareCsv } from '@/services/shareCsv';
import { useAllPublishedMatches } from '@/slices/exportApi';
import { useLadder } from '@/slices/ladderApi';
import { useRoster } from '@/slices/rosterApi';
import { useStandings } from '@/slices/standingsApi';
import { useBracket } from '@/slices/tournamentsApi';
import {
  createLadderCsv,
  createRosterCsv,
  createScheduleCsv,
  createStandingsCsv,
} from '@/utils/export/competitionCsv';
import { renderBracket } from '@/utils/print/bracketDocument';
import { renderPoolSheets } from '@/utils/print/poolSheetsDocument';
import { renderSchedule } from '@/utils/print/scheduleDocument';

export interface ExportOption {
  title: string;
  icon: IconName;
  /** What the option gives, or why it is unavailable. */
  subtitle: string;
  /** Absent while the option is unavailable. */
  onPress?(): void;
}

/** Lists what an organizer can print or export of `competition`. */
export function useExportOptions(event: SportEvent, competition: Competition) {
  const context = { event, competition, now: useNow() };
  const isOnline = useIsOnline();
  const isDivision = competition.type === 'division';
  const isLadder = isLadderSeason(competition);
  const queries = {
    roster: useRoster(competition.id),
    matches: useAllPublishedMatches({ eventId: event.id, competitionId: competition.id }),
    standings: useStandings(competition.id),
    bracket: useBracket(isDivision ? competition.id : null),
    ladder: useLadder(isLadder ? { id: competition.id, eventId: event.id } : null),
  };
  const { errorMessage, retry } = combineQueries(queries);
  const roster = queries.roster.data;
  const matches = queries.matches.data;
  const standings = queries.standings.data;
  const bracket = queries.bracket.data;
  const ladder = queries.ladder.data;
  const days = useMemo(() => Object.entries(groupBy(matches, getMatchDate)), [matches]);
  const nextDay = days.find(([date]) => date >= getVenueDate(context.now, event.timeZone));

  /** `reason` applies once all of `requiredData` has loaded. */
  function describeUnavailable(reason: string, ...requiredData: unknown[]) {
    if (!requiredData.includes(undefined)) return { subtitle: reason };
    if (errorMessage) return { subtitle: 'Couldn’t load' };
    return { subtitle: isOnline ? 'Loading…' : 'Needs a connection' };
  }
  const offerPrint = (subtitle: string, render: () => string) => ({
    subtitle,
    onPress: () => printHtml(render()),
  });
  const offerCsv = (subtitle: string, name: string, createContent: () => string) => ({
    subtitle,
    onPress: () => shareCsv(`${event.name} ${competition.name} ${name}`, createContent()),
  });
  const unpublished = describeUnavailable('Once matches are published', matches);

  const scheduleOption: ExportOption = {
    title: 'Schedule',
    icon: 'calendar-month-outline',
    ...(matches?.length
      ? offerPrint('Every match, day by day', () => renderSchedule(context, matches))
      : unpublished),
  };
  const seasonOptions: ExportOption[] = [
    {
      title: 'Next match day',
      icon: 'clipboard-text-outline',
      ...(nextDay
        ? offerPrint(`${formatLocalDay(nextDay[0])}, with score boxes`, () =>
            renderSchedule(context, nextDay[1]),
          )
        : describeUnavailable('No matches coming up', matches)),
    },
  ];
  const divisionOptions: ExportOption[] = [
    {
      title: 'Pool sheets',
      icon: 'table-large',
      ...(matches && standings?.advancePerPool
        ? offerPrint('A page for each pool', () => renderPoolSheets(context, standings, matches))
        : describeUnavailable('Once pools are drawn', matches, standings)),
    },
    {
      title: 'Bracket',
      icon: 'tournament',
      ...(matches && bracket
        ? offerPrint('Seeds, times and scores', () => renderBracket(context, bracket, matches))
        : describeUnavailable('Once pool play has ended', matches, bracket)),
    },
  ];
  const csvOptions: ExportOption[] = [
    {
      title: 'Roster',
      icon: 'account-group-outline',
      ...(roster?.teams.length
        ? offerCsv('Players, ratings and teams', 'roster', () => createRosterCsv(roster))
        : describeUnavailable('Once someone has joined', roster)),
    },
    {
      title: 'Schedule',
      icon: 'calendar-month-outline',
      ...(matches?.length
        ? offerCsv('Times, courts and scores', 'schedule', () => createScheduleCsv(matches))
        : unpublished),
    },
    {
      title: 'Standings',
      icon: 'podium',
      ...(standings && (ladder || !isLadder)
        ? offerCsv('Ranks, wins and points', 'standings', () =>
            ladder
              ? createLadderCsv(standings, ladder.rungs.teamIds)
              : createStandingsCsv(standings),
          )
        : describeUnavailable('Once an entry is confirmed', standings, isLadder ? ladder : null)),
    },
  ];

  const printOptions = [scheduleOption, ...(isDivision ? divisionOptions : seasonOptions)];
  return { printOptions, csvOptions, errorMessage, retry };
}
