import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconRow } from '@/components/ui/IconRow';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getEventEditPath } from '@/domain/core/routes';
import { getEntrantNoun } from '@/domain/events/labels';
import { listPlayingDates } from '@/domain/events/playingDates';
import { formatDateRange, formatPlayingDays, formatTimeRange } from '@/domain/format/calendar';
import { formatCount, joinDetails } from '@/domain/format/text';
import { getConfirmedTeams } from '@/domain/roster/roster';
import type { RosterScope } from '@/domain/schedule/plannedMatch';
import { findTeamCountError, getMinTeamCount } from '@/domain/schedule/teamCount';
import type { OpenSheet } from '@/hooks/useFormSheet';
import { getSessionNoun } from '@/utils/describePreview';

import { AddMatchSheet } from './AddMatchSheet';
import { GenerateSheet } from './GenerateSheet';

export function EmptySchedule({ scope, openSheet }: { scope: RosterScope; openSheet: OpenSheet }) {
  const { event, competition, roster } = scope;
  const teamCount = getConfirmedTeams(roster).length;
  const teamCountError = findTeamCountError(competition.teamFormat, teamCount);

  const generateAction = {
    label: 'Generate schedule',
    isDisabled: teamCountError !== null,
    onPress: () => openSheet((state) => <GenerateSheet {...state} {...scope} />),
  };
  const addAction = {
    label: 'Add a match by hand',
    isDisabled: teamCount < getMinTeamCount(competition.teamFormat),
    onPress: () => openSheet((state) => <AddMatchSheet {...state} {...scope} />),
  };
  const isManual = event.schedulingMode === 'manual';

  return (
    <ScreenBody
      footer={
        <>
          <Button {...(isManual ? addAction : generateAction)} />
          <Button {...(isManual ? generateAction : addAction)} variant="text" size="small" />
        </>
      }
    >
      <EmptyState
        icon="calendar-plus"
        title="No schedule yet"
        message={
          teamCountError ?? 'Build a draft and check it. Players see nothing until you publish.'
        }
      />
      <SectionHeader
        title="What it’s built from"
        action={{ label: 'Edit', onPress: () => router.push(getEventEditPath(event.id)) }}
      />
      <ScheduleInputs {...scope} />
    </ScreenBody>
  );
}

function ScheduleInputs({ event, competition: season, roster }: RosterScope) {
  const confirmedCount = getConfirmedTeams(roster).length;
  const otherCount = roster.teams.length - confirmedCount;
  return (
    <Card>
      <IconRow
        icon="account-group-outline"
        text={joinDetails(
          formatCount(confirmedCount, `confirmed ${getEntrantNoun(season.teamFormat)}`),
          otherCount > 0 && `${otherCount} not confirmed`,
        )}
      />
      <IconRow
        icon="calendar-blank-outline"
        text={joinDetails(
          formatDateRange(season.startDate, season.endDate),
          formatCount(listPlayingDates(season).length, getSessionNoun(season)),
        )}
      />
      <IconRow
        icon="clock-outline"
        text={`${formatPlayingDays(season.playingDays)} ${formatTimeRange(season.startTime, season.endTime)}`}
      />
      <IconRow
        icon="map-marker-outline"
        text={joinDetails(
          formatCount(event.courtCount, 'court'),
          `${season.slotMinutes} minutes a match`,
        )}
      />
    </Card>
  );
}
