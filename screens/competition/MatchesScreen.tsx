import { useState, type ComponentProps } from 'react';

import { PagedMatchList } from '@/components/match/PagedMatchList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ViewSwitch } from '@/components/competition/ViewSwitch';
import { useCompetitionScope } from '@/context/CompetitionScopeContext';
import { isCompetitionReadOnly } from '@/domain/events/competition';
import type { MatchListQuery } from '@/slices/matchPagesApi';

type MatchFilter = Exclude<MatchListQuery['filter'], 'draft'>;

const FILTER_OPTIONS: { value: MatchFilter; label: string }[] = [
  { value: 'unsettled', label: 'Upcoming' },
  { value: 'settled', label: 'Results' },
  { value: 'mine', label: 'Mine' },
];

const EMPTY_STATES: Record<MatchFilter, ComponentProps<typeof EmptyState>> = {
  unsettled: {
    icon: 'calendar-blank-outline',
    title: 'No matches coming up',
    message: 'New matches appear here as soon as they are scheduled.',
  },
  settled: {
    icon: 'scoreboard-outline',
    title: 'No results yet',
    message: 'A score appears here once it is final.',
  },
  mine: {
    icon: 'account-clock-outline',
    title: 'You have no matches here',
    message: 'Choose Upcoming or Results to follow everyone else.',
  },
};

export function MatchesScreen() {
  const { event, competition } = useCompetitionScope();
  const hasEnded = isCompetitionReadOnly(competition) || competition.status === 'finished';
  const [filter, setFilter] = useState<MatchFilter>(hasEnded ? 'settled' : 'unsettled');

  return (
    <PagedMatchList
      key={`${competition.id} ${filter}`}
      query={{ eventId: event.id, competitionId: competition.id, filter }}
      emptyState={<EmptyState {...EMPTY_STATES[filter]} />}
      header={
        <ViewSwitch
          label="Matches to show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      }
    />
  );
}
