import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { centeredColumn, spacing } from '@/constants/layout';
import type { UserNotification } from '@/domain/notifications/notification';
import { useAppTheme } from '@/hooks/useAppTheme';

import { NOTIFICATION_KINDS } from './notificationKinds';

interface NotificationToastProps extends Pick<UserNotification, 'kind' | 'payload'> {
  onPress(): void;
}

/** The banner for a push that arrives while the app is in the foreground. */
export function NotificationToast({ kind, payload, onPress }: NotificationToastProps) {
  const { shadows } = useAppTheme();
  const { icon, tone } = NOTIFICATION_KINDS[kind];
  useAnnouncement(`${payload.title}. ${payload.body}`);
  return (
    <View role="alert" style={styles.container}>
      <Card onPress={onPress} style={{ boxShadow: shadows.raised }}>
        <Row gap="md">
          <IconTile icon={icon} tone={tone} />
          <Column gap="none" isFlexible>
            <Text variant="bodyStrong" numberOfLines={2}>
              {payload.title}
            </Text>
            <Text variant="secondary" numberOfLines={3}>
              {payload.body}
            </Text>
          </Column>
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...centeredColumn, paddingHorizontal: spacing.lg },
});
