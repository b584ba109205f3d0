import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

// Proportions of Barlow Condensed's tabular digits to the font size, with a small margin.
const DIGIT_WIDTH_RATIO = 0.52;
const DIGIT_HEIGHT_RATIO = 0.86;

interface ScoreDigitsProps {
  points: number;
  label: string;
}

/** Draws a score as large as the free space allows. */
export const ScoreDigits = memo(function ScoreDigits({ points, label }: ScoreDigitsProps) {
  const [size, setSize] = useState({ width: 100, height: 60 });
  const digitCount = Math.max(2, String(points).length);
  const fontSize = Math.floor(
    Math.min(size.height / DIGIT_HEIGHT_RATIO, size.width / (digitCount * DIGIT_WIDTH_RATIO)),
  );
  const lineHeight = Math.round(fontSize * 1.2);
  // Digits have no descenders, so they sit below the middle of their line.
  const top = (size.height - lineHeight) / 2 - fontSize * 0.05;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      style={styles.frame}
    >
      <Text
        variant="scoreLarge"
        align="center"
        selectable={false}
        style={[
          styles.digits,
          { fontSize, lineHeight, top, width: size.width, height: lineHeight },
        ]}
      >
        {points}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch', minHeight: 60, pointerEvents: 'none' },
  // With a fixed size and clipping, a new score does not invalidate the layout around it.
  digits: { position: 'absolute', left: 0, overflow: 'hidden' },
});
