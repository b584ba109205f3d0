import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { formatTimeAgo } from '@/domain/format/duration';
import { joinDetails } from '@/domain/format/text';
import type { UserNotification } from '@/domain/notifications/notification';
import { useAccountWrite } from '@/hooks/useAccountWrite';
import { useAppTheme } from '@/hooks/useAppTheme';
import { markNotificationRead } from '@/lib/firebase/accountWrites';
import { openAppPath } from '@/lib/navigation';

import { NOTIFICATION_KINDS } from './notificationKinds';

const DOT_SIZE = 12;

interface NotificationRowProps {
  notification: UserNotification;
  now: number;
}

/** Swiping left marks it read. So does its unread dot, which is a button. */
export function NotificationRow({ notification, now }: NotificationRowProps) {
  const { id, kind, payload, createdAt, readAt } = notification;
  const { icon, tone } = NOTIFICATION_KINDS[kind];
  const isUnread = readAt === null;
  const { colors } = useAppTheme();
  const { width: windowWidth } = useWindowDimensions();
  const markRead = useAccountWrite(markNotificationRead, { canQueue: true });
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);

  function openNotification() {
    // A browser also reports the end of a drag as a click.
    if (isSwiping.current) return;
    if (isUnread) void markRead(id);
    openAppPath(payload.path);
  }

  function finishSwipe() {
    void markRead(id);
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={isUnread}
      overshootRight={false}
      // Leaves a drag to the right to the navigator's back gesture.
      dragOffsetFromLeftEdge={windowWidth}
      renderRightActions={() => <SwipeHint />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableWillOpen={finishSwipe}
      onSwipeableClose={() => (isSwiping.current = false)}
      containerStyle={styles.container}
    >
      <Card isPadded={false}>
        <Touchable onPress={openNotification} style={styles.content}>
          <IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />
          <Column gap="xs" isFlexible>
            <Text variant={isUnread ? 'bodyStrong' : 'body'} style={styles.title}>
              {payload.title}
            </Text>
            <Text variant="secondary">{payload.body}</Text>
            <Text variant="caption" color={isUnread ? 'primary' : 'muted'}>
              {joinDetails(isUnread && 'New', formatTimeAgo(createdAt, now))}
            </Text>
          </Column>
        </Touchable>
        {isUnread && (
          <Touchable
            label={`Mark as read: ${payload.title}`}
            onPress={() => markRead(id)}
            style={styles.dotButton}
          >
            <View style={[styles.dot, { backgroundColor: colors.primary }]} />
          </Touchable>
        )}
      </Card>
    </Swipeable>
  );
}

function SwipeHint() {
  return (
    <Row aria-hidden gap="xs" style={styles.hint}>
      <Icon name="check-all" color="primary" />
      <Text variant="label" color="primary">
        Read
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  content: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: 14 },
  title: { paddingRight: spacing.xl },
  dotButton: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
  hint: { paddingHorizontal: spacing.lg },
});
