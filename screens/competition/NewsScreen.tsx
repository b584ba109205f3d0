import { AnnounceButton } from '@/components/announcements/AnnounceButton';
import { AnnouncementCard } from '@/components/announcements/AnnouncementCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useCompetitionScope } from '@/context/CompetitionScopeContext';
import { isOrganizer } from '@/domain/events/event';
import { useUserId } from '@/hooks/useSession';
import { useAnnouncements } from '@/slices/announcementsApi';

export function NewsScreen() {
  const { event } = useCompetitionScope();
  const announcementsQuery = useAnnouncements(event.id);
  const canPost = isOrganizer(event, useUserId());
  const emptyMessage = canPost
    ? 'Send an announcement to reach everyone who signed up.'
    : 'Announcements from the organizer will show up here.';

  return (
    <QueryBoundary query={announcementsQuery} skeleton={<SkeletonList count={3} rowHeight={120} />}>
      {(announcements) => (
        <ScreenList
          data={announcements}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <AnnouncementCard announcement={item} timeZone={event.timeZone} canDelete={canPost} />
          )}
          ListEmptyComponent={
            <EmptyState icon="bullhorn-outline" title="No news yet" message={emptyMessage} />
          }
          footer={canPost && <AnnounceButton event={event} />}
        />
      )}
    </QueryBoundary>
  );
}
