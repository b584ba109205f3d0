import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { SearchField } from '@/components/ui/form/SearchField';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { Competition } from '@/domain/events/competition';
import { formatCount } from '@/domain/format/text';
import { isRegistrationOpen } from '@/domain/roster/eligibility';
import { countSpotsTaken, type Roster } from '@/domain/roster/roster';
import type { Team } from '@/domain/roster/team';
import { useNow } from '@/hooks/useNow';
import { describeOccupancy } from '@/utils/roster/describeTeam';
import { listRosterItems, type RosterSection } from '@/utils/roster/listRosterItems';

interface RosterListProps {
  competition: Competition;
  roster: Roster;
  sections: readonly RosterSection[];
  renderTeam(team: Team): ReactElement;
  /** Shown while the roster has no team. */
  emptyState: ReactElement;
  /** Shown between the occupancy and the search field. */
  notice?: ReactNode;
  footer?: ReactNode;
}

/** A roster as a searchable, virtualized list of sections. */
export function RosterList({
  competition,
  roster,
  sections,
  renderTeam,
  emptyState,
  notice,
  footer,
}: RosterListProps) {
  const [searchText, setSearchText] = useState('');
  const items = useMemo(
    () => listRosterItems(roster, sections, searchText),
    [roster, sections, searchText],
  );
  const hasTeams = roster.teams.length > 0;

  return (
    <ScreenList
      data={items}
      gap="none"
      footer={footer}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={({ item }) =>
        item.type === 'team' ? (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            {renderTeam(item.team)}
          </CardSegment>
        ) : (
          <View style={styles.sectionHeader}>
            <SectionHeader title={item.title} />
          </View>
        )
      }
      ListHeaderComponent={
        hasTeams ? (
          <>
            <OccupancyCard competition={competition} roster={roster} />
            {notice}
            <SearchField label="Search by name" value={searchText} onChange={setSearchText} />
          </>
        ) : null
      }
      ListEmptyComponent={
        hasTeams ? (
          <EmptyState
            icon="account-search-outline"
            title="Nobody by that name"
            action={{ label: 'Show everyone', onPress: () => setSearchText('') }}
          />
        ) : (
          emptyState
        )
      }
    />
  );
}

function OccupancyCard({ competition, roster }: Pick<RosterListProps, 'competition' | 'roster'>) {
  const isOpen = isRegistrationOpen(competition, useNow());
  const takenCount = countSpotsTaken(roster);
  const freeCount = competition.capacity - takenCount;
  const availability = freeCount > 0 ? `${formatCount(freeCount, 'spot')} left` : 'Full';
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="value">{describeOccupancy(competition, roster)}</Text>
        <Text variant="secondary">{isOpen ? availability : 'Registration closed'}</Text>
      </Row>
      <ProgressBar label="Spots taken" progress={Math.min(1, takenCount / competition.capacity)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
