import deburr from 'lodash/deburr';
import { useState } from 'react';

import { ViewSwitch } from '@/components/competition/ViewSwitch';
import { describeAttendance } from '@/components/courts/CheckInCard';
import { OrganizerGate } from '@/components/admin/OrganizerGate';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/form/SearchField';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { SportEvent } from '@/domain/events/event';
import { joinDetails } from '@/domain/format/text';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { useAttendees, type Attendee } from '@/hooks/useAttendees';
import { useCommand } from '@/hooks/useCommand';
import { useEventRoute } from '@/hooks/useEventRoute';

const BADGE_SIZE = 36;

const FILTER_OPTIONS = [
  { value: 'all', label: 'Everyone' },
  { value: 'missing', label: 'Not here yet' },
] as const;

export function CheckInScreen() {
  return (
    <OrganizerGate title="Check-in" query={useEventRoute().query}>
      {({ event }) => <CheckInList event={event} />}
    </OrganizerGate>
  );
}

function CheckInList({ event }: { event: SportEvent }) {
  const query = useAttendees(event);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<'all' | 'missing'>('all');
  const isListed = ({ displayName, isCheckedIn }: Attendee) =>
    (filter === 'all' || !isCheckedIn) &&
    normalizeName(displayName).includes(normalizeName(searchText));

  return (
    <StackScreen
      title="Check-in"
      subtitle={joinDetails(query.data && describeAttendance(query.data), event.name)}
      isScrollable={false}
      subHeader={
        <>
          <SearchField label="Find a player" value={searchText} onChange={setSearchText} />
          <ViewSwitch
            label="Players to show"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <QueryBoundary query={query} skeleton={<SkeletonList count={8} rowHeight={52} />}>
        {(attendees) => {
          const listedAttendees = attendees.filter(isListed);
          return (
            <ScreenList
              gap="none"
              data={listedAttendees}
              keyExtractor={({ id }) => id}
              ListEmptyComponent={
                <NoPlayers hasPlayers={attendees.length > 0} isSearching={searchText !== ''} />
              }
              renderItem={({ item, index }) => (
                <CardSegment isFirst={index === 0} isLast={index === listedAttendees.length - 1}>
                  <AttendeeRow key={item.id} eventId={event.id} attendee={item} />
                </CardSegment>
              )}
            />
          );
        }}
      </QueryBoundary>
    </StackScreen>
  );
}

function AttendeeRow({ eventId, attendee }: { eventId: string; attendee: Attendee }) {
  const { run, isRunning } = useCommand(tournamentCommands.setCheckIn);
  const { id: playerId, displayName, divisionNames, isCheckedIn } = attendee;
  const toggleCheckIn = () => run({ eventId, playerId, isCheckedIn: !isCheckedIn });
  if (isCheckedIn) {
    return (
      <ListRow
        left={<IconTile icon="check-bold" tone="success" size={BADGE_SIZE} />}
        title={displayName}
        subtitle={joinDetails('Here', ...divisionNames)}
        action={
          <IconButton
            icon="undo"
            label={`Undo check-in: ${displayName}`}
            isDisabled={isRunning}
            onPress={toggleCheckIn}
          />
        }
      />
    );
  }
  return (
    <ListRow
      left={<Avatar name={displayName} size={BADGE_SIZE} />}
      title={displayName}
      subtitle={joinDetails(...divisionNames)}
      action={
        <Button
          label="Check in"
          accessibilityLabel={`Check in: ${displayName}`}
          size="small"
          isLoading={isRunning}
          onPress={toggleCheckIn}
        />
      }
    />
  );
}

function NoPlayers({ hasPlayers, isSearching }: { hasPlayers: boolean; isSearching: boolean }) {
  if (isSearching)
    return (
      <EmptyState
        icon="account-search-outline"
        title="Nobody by that name"
        message="Check the spelling, or look under Everyone."
      />
    );
  if (hasPlayers) return <EmptyState icon="check-all" tone="success" title="Everyone is here" />;
  return (
    <EmptyState
      icon="account-group-outline"
      title="No players yet"
      message="Everyone who gets a spot appears here."
    />
  );
}

function normalizeName(name: string): string {
  return deburr(name).trim().toLowerCase();
}
