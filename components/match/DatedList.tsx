import type { FlashListProps } from '@shopify/flash-list';
import { useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { getVenueDate } from '@/domain/events/venueTime';
import { formatRelativeDay } from '@/domain/format/instant';
import type { Match } from '@/domain/matches/match';
import { useNow } from '@/hooks/useNow';

type DatedEntry = Pick<Match, 'id' | 'scheduledAt' | 'timeZone'>;

/** A date heading holds the first entry of its day. */
interface ListItem<Entry> {
  type: 'date' | 'entry';
  entry: Entry;
}

export interface DatedListProps<Entry> extends Pick<
  FlashListProps<ListItem<Entry>>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'onEndReached'
  | 'onViewableItemsChanged'
> {
  /** Sorted by time, in either direction. */
  entries: Entry[];
  renderEntry(entry: Entry): ReactElement;
  /** Renders the controls beside a date heading. */
  renderDateAction?(firstEntry: Entry): ReactNode;
  /** The docked action bar. */
  footer?: ReactNode;
}

/** A screen's virtualized list of matches or other entries, grouped by the date at the venue. */
export function DatedList<Entry extends DatedEntry>({
  entries,
  renderEntry,
  renderDateAction,
  ...listProps
}: DatedListProps<Entry>) {
  const items = useMemo(() => insertDateHeadings(entries), [entries]);
  return (
    <ScreenList
      {...listProps}
      gap="sm"
      data={items}
      keyExtractor={({ type, entry }) => `${type} ${entry.id}`}
      getItemType={({ type }) => type}
      onEndReachedThreshold={2}
      renderItem={({ item: { type, entry } }) =>
        type === 'date' ? (
          <DateHeading entry={entry}>{renderDateAction?.(entry)}</DateHeading>
        ) : (
          renderEntry(entry)
        )
      }
    />
  );
}

function DateHeading({ entry, children }: PropsWithChildren<{ entry: DatedEntry }>) {
  const now = useNow();
  return (
    <Row justify="space-between" gap="none" isWrapping style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading">
        {formatRelativeDay(entry.scheduledAt, entry.timeZone, now)}
      </Text>
      {children}
    </Row>
  );
}

// Time zone conversion is slow, and an unchanged match keeps its identity between snapshots.
const venueDatesByEntry = new WeakMap<DatedEntry, string>();

function insertDateHeadings<Entry extends DatedEntry>(entries: Entry[]): ListItem<Entry>[] {
  const items: ListItem<Entry>[] = [];
  let previousDate: string | null = null;
  for (const entry of entries) {
    const date = venueDatesByEntry.get(entry) ?? getVenueDate(entry.scheduledAt, entry.timeZone);
    venueDatesByEntry.set(entry, date);
    if (date !== previousDate) items.push({ type: 'date', entry });
    items.push({ type: 'entry', entry });
    previousDate = date;
  }
  return items;
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
});
