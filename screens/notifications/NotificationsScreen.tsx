import { router } from 'expo-router';

import { NotificationRow } from '@/components/notifications/NotificationRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { NOTIFICATION_SETTINGS_PATH } from '@/domain/core/routes';
import { useAccountWrite } from '@/hooks/useAccountWrite';
import { useNotificationList } from '@/hooks/useNotificationList';
import { useNow } from '@/hooks/useNow';
import { markAllNotificationsRead } from '@/lib/firebase/accountWrites';
import { useUnreadCount } from '@/slices/notificationsApi';

export function NotificationsScreen() {
  const { query, notifications, loadMore } = useNotificationList();
  const now = useNow();

  return (
    <StackScreen
      title="Notifications"
      isScrollable={false}
      right={
        <IconButton
          icon="cog-outline"
          label="Notification settings"
          onPress={() => router.push(NOTIFICATION_SETTINGS_PATH)}
        />
      }
    >
      <ScreenList
        gap="sm"
        data={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationRow notification={item} now={now} />}
        onEndReached={loadMore}
        ListHeaderComponent={notifications.length > 0 ? <ListHeader /> : null}
        ListFooterComponent={
          <QueryBoundary query={query} skeleton={<SkeletonList rowHeight={104} />}>
            {({ length }) =>
              length === 0 && (
                <EmptyState
                  icon="bell-outline"
                  title="Nothing here yet"
                  message="Match reminders, schedule changes, results and invites will show up here."
                  action={{ label: 'Find an event', onPress: () => router.navigate('/discover') }}
                />
              )
            }
          </QueryBoundary>
        }
      />
    </StackScreen>
  );
}

function ListHeader() {
  const hasUnread = Boolean(useUnreadCount().data);
  const markAllRead = useAccountWrite(markAllNotificationsRead);
  if (!hasUnread) return <SectionHeader title="All caught up" />;
  return <SectionHeader title="Latest" action={{ label: 'Mark all read', onPress: markAllRead }} />;
}
