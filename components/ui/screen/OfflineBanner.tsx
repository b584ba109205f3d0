import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import { DENSE_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsOnline } from '@/hooks/useSession';

export function OfflineBanner() {
  const { tones } = useAppTheme();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <FontScaleLimit max={DENSE_MAX_FONT_SCALE}>
      <Row
        accessible
        role="status"
        aria-live="polite"
        style={[styles.banner, { backgroundColor: tones.warning.background }]}
      >
        <Icon name="cloud-off-outline" size={18} color="warning" />
        <Text variant="label" color="warning">
          Offline
        </Text>
        <Text variant="caption" color="warning" style={styles.detail}>
          Showing what was last saved
        </Text>
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.row },
  detail: { flex: 1 },
});
