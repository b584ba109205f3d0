import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { NotificationToast } from '@/components/notifications/NotificationToast';
import { Row } from '@/components/ui/Flex';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { centeredColumn, radii, spacing } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';

// The library keeps a hidden toast mounted off screen, where screen readers would still find it.
const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard tone="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard tone="danger" message={text1} />,
  notification: ({ props, isVisible }) => isVisible && <NotificationToast {...props} />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <FontScaleLimit max={COMPACT_MAX_FONT_SCALE}>
      <Toast config={toastConfig} topOffset={top + spacing.sm} />
    </FontScaleLimit>
  );
}

function ToastCard({ tone, message }: { tone: 'success' | 'danger'; message?: string }) {
  const { colors, shadows } = useAppTheme();
  useAnnouncement(message);
  return (
    <View style={styles.container}>
      <Row
        role="alert"
        gap="md"
        style={[
          styles.card,
          { backgroundColor: colors.card, borderColor: colors.line, boxShadow: shadows.raised },
        ]}
      >
        <IconTile
          icon={tone === 'success' ? 'check-bold' : 'alert-circle-outline'}
          tone={tone}
          size={36}
        />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // A toast covers the header, whose controls must stay usable.
  container: { ...centeredColumn, paddingHorizontal: spacing.lg, pointerEvents: 'none' },
  card: { padding: 10, borderWidth: 1, borderRadius: radii.card },
  message: { flex: 1 },
});
