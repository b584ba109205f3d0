import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Card } from './Card';
import { Row } from './Flex';
import { Text } from './Text';

export interface Fact {
  label: string;
  value: string;
  tone?: Tone;
  onPress?(): void;
}

export function FactGrid({ facts }: { facts: readonly Fact[] }) {
  const isSingleColumn = useIsLargeText();
  return (
    <Row isWrapping align="stretch">
      {facts.map(({ label, value, tone = 'neutral', onPress }) => (
        <Card
          key={label}
          onPress={onPress}
          style={[styles.tile, isSingleColumn && styles.fullWidthTile]}
        >
          <Text variant="caption">{label}</Text>
          <Text variant="value" color={tone === 'neutral' || tone === 'ball' ? 'text' : tone}>
            {value}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: 0, paddingVertical: spacing.md },
  fullWidthTile: { flexBasis: '100%' },
});
