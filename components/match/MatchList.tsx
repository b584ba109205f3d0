import type { FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenList } from '@/components/ui/screen/ScreenList';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { getVenueDate } from '@/domain/events/venueTime';
import { formatRelativeDay } from '@/domain/format/instant';
import type { Match } from '@/domain/matches/match';
import { useNow } from '@/hooks/useNow';

import { MatchRow } from './MatchRow';

/** A date heading holds the first match of its day. */
interface ListItem {
  type: 'date' | 'match';
  match: Match;
}

interface MatchListProps extends Pick<
  FlashListProps<ListItem>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'onEndReached'
  | 'onViewableItemsChanged'
> {
  /** Sorted by time, in either direction. */
  matches: Match[];
  renderMatch?(match: Match): ReactElement;
  /** The docked action bar. */
  footer?: ReactNode;
}

/** A screen's virtualized list of matches, grouped by the date at the venue. */
export function MatchList({
  matches,
  renderMatch = (match) => <MatchRow match={match} />,
  ...listProps
}: MatchListProps) {
  const items = useMemo(() => insertDateHeadings(matches), [matches]);
  return (
    <ScreenList
      {...listProps}
      gap="sm"
      data={items}
      keyExtractor={({ type, match }) => `${type} ${match.id}`}
      getItemType={({ type }) => type}
      onEndReachedThreshold={2}
      renderItem={({ item: { type, match } }) =>
        type === 'date' ? <DateHeading match={match} /> : renderMatch(match)
      }
    />
  );
}

function DateHeading({ match }: { match: Match }) {
  const now = useNow();
  return (
    <Text role="heading" aria-level={2} variant="heading" style={styles.heading}>
      {formatRelativeDay(match.scheduledAt, match.timeZone, now)}
    </Text>
  );
}

// Time zone conversion is slow, and an unchanged match keeps its identity between snapshots.
const venueDatesByMatch = new WeakMap<Match, string>();

function insertDateHeadings(matches: Match[]): ListItem[] {
  const items: ListItem[] = [];
  let previousDate: string | null = null;
  for (const match of matches) {
    const date = venueDatesByMatch.get(match) ?? getVenueDate(match.scheduledAt, match.timeZone);
    venueDatesByMatch.set(match, date);
    if (date !== previousDate) items.push({ type: 'date', match });
    items.push({ type: 'match', match });
    previousDate = date;
  }
  return items;
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
});
