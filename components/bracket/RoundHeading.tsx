import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

export const ROUND_HEADING_HEIGHT = 24;

/** A pill in layout coordinates. It scales with the chart, and not with the system's text size. */
export function RoundHeading({ text, left, top }: { text: string; left: number; top: number }) {
  const { tones } = useAppTheme();
  return (
    <View style={[styles.pill, { left, top, backgroundColor: tones.info.background }]}>
      <Text variant="chip" color="info" allowFontScaling={false} selectable={false}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    height: ROUND_HEADING_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
});
