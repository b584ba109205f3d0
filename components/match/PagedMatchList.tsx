import uniqBy from 'lodash/uniqBy';
import { memo, useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';

import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { Match } from '@/domain/matches/match';
import { useMatchesWithUnsentPoints } from '@/hooks/useMatchesWithUnsentPoints';
import {
  getMatchCursor,
  MATCH_PAGE_SIZE,
  useMatchPage,
  type MatchListQuery,
  type MatchPage,
} from '@/slices/matchPagesApi';

import { DatedList, type DatedListProps } from './DatedList';
import { MatchRow } from './MatchRow';

interface LoadedPage {
  page: MatchPage;
  matches: Match[];
}

interface PagedMatchListProps extends Partial<
  Pick<DatedListProps<Match>, 'renderEntry' | 'renderDateAction' | 'footer'>
> {
  /** Must not change. Remount the list with a `key` instead. */
  query: MatchListQuery;
  header: ReactElement;
  emptyState: ReactElement;
}

/** Loads a page at a time while the user scrolls, and keeps the pages near the viewport live. */
export function PagedMatchList({
  query,
  header,
  emptyState,
  renderEntry = (match) => <MatchRow match={match} />,
  ...listProps
}: PagedMatchListProps) {
  const [earlierPages, setEarlierPages] = useState<LoadedPage[]>([]);
  const [visiblePageIndex, setVisiblePageIndex] = useState(0);
  const lastPage = { ...query, after: earlierPages.at(-1)?.page.through ?? null, through: null };
  const lastPageQuery = useMatchPage(lastPage);
  const lastMatches = lastPageQuery.data;

  // A rescheduled match can be in two pages until both are refreshed.
  const loadedMatches = useMemo(
    () => uniqBy([...earlierPages.flatMap((page) => page.matches), ...(lastMatches ?? [])], 'id'),
    [earlierPages, lastMatches],
  );
  const matches = useMatchesWithUnsentPoints(loadedMatches);

  const updatePage = useCallback((updated: LoadedPage) => {
    setEarlierPages((pages) => pages.map((each) => (each.page === updated.page ? updated : each)));
  }, []);

  function trackVisiblePage(visibleMatchId: string) {
    const index = earlierPages.findIndex((page) =>
      page.matches.some(({ id }) => id === visibleMatchId),
    );
    setVisiblePageIndex(index === -1 ? earlierPages.length : index);
  }

  function loadNextPage() {
    const lastMatch = lastMatches?.[MATCH_PAGE_SIZE - 1];
    if (!lastMatch) return;
    const page = { ...lastPage, through: getMatchCursor(lastMatch) };
    setEarlierPages([...earlierPages, { page, matches: lastMatches }]);
  }

  return (
    <>
      {earlierPages.map(
        ({ page }, index) =>
          Math.abs(index - visiblePageIndex) <= 1 && (
            <PageSubscription key={index} page={page} onChange={updatePage} />
          ),
      )}
      <DatedList
        {...listProps}
        entries={matches}
        renderEntry={renderEntry}
        onEndReached={loadNextPage}
        onViewableItemsChanged={({ viewableItems: [first] }) => {
          if (first?.item) trackVisiblePage(first.item.entry.id);
        }}
        ListHeaderComponent={header}
        ListFooterComponent={
          <QueryBoundary query={lastPageQuery} skeleton={<SkeletonList rowHeight={112} />}>
            {() => matches.length === 0 && emptyState}
          </QueryBoundary>
        }
      />
    </>
  );
}

interface PageSubscriptionProps {
  page: MatchPage;
  onChange(loadedPage: LoadedPage): void;
}

const PageSubscription = memo(function PageSubscription({ page, onChange }: PageSubscriptionProps) {
  const matches = useMatchPage(page).data;
  useEffect(() => {
    if (matches) onChange({ page, matches });
  }, [page, matches, onChange]);
  return null;
});
