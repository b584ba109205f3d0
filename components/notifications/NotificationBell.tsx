import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { NOTIFICATIONS_PATH } from '@/domain/core/routes';
import { MAX_BADGE_COUNT, useUnreadCount } from '@/slices/notificationsApi';

export function NotificationBell() {
  return (
    <IconButton
      icon="bell-outline"
      label="Notifications"
      variant="filled"
      badgeCount={useUnreadCount().data}
      maxBadgeCount={MAX_BADGE_COUNT}
      onPress={() => router.push(NOTIFICATIONS_PATH)}
    />
  );
}
