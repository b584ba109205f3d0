import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

const ZOOM_STEP = 1.35;

/** Includes the margin below the toolbar. */
export const CHART_TOOLBAR_HEIGHT = MIN_TOUCH_SIZE + spacing.md;

interface ChartToolbarProps {
  onZoom(factor: number): void;
  onFit(): void;
  onShowOwnMatch?(): void;
}

export function ChartToolbar({ onZoom, onFit, onShowOwnMatch }: ChartToolbarProps) {
  const { colors, shadows } = useAppTheme();
  return (
    <Row
      gap="xs"
      style={[
        styles.toolbar,
        { backgroundColor: colors.card, borderColor: colors.buttonBorder, boxShadow: shadows.card },
      ]}
    >
      <IconButton icon="minus" label="Zoom out" onPress={() => onZoom(1 / ZOOM_STEP)} />
      <IconButton icon="plus" label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />
      <IconButton icon="fit-to-screen-outline" label="Fit to screen" onPress={onFit} />
      {onShowOwnMatch && (
        <IconButton icon="crosshairs-gps" label="Show my match" onPress={onShowOwnMatch} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.full,
  },
});
