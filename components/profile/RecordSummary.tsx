import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { formatSigned } from '@/domain/format/text';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useMyRecord } from '@/slices/accountApi';

const NO_VALUE = '–';

/** The user's all-time record, for a hero. */
export function RecordSummary() {
  const { colors } = useAppTheme();
  const record = useMyRecord().data;
  const statistics = [
    { label: 'Won–lost', value: record && `${record.wins}–${record.losses}` },
    { label: 'Games won', value: record?.gamesWon },
    { label: 'Point diff', value: record && formatSigned(record.pointDiff) },
  ];
  return (
    <Row
      role="group"
      aria-label="My record"
      isWrapping
      style={[styles.panel, { backgroundColor: colors.heroOverlay }]}
    >
      {statistics.map(({ label, value }) => (
        <Column key={label} accessible gap="none" align="center" style={styles.statistic}>
          <Text variant="scoreSmall">{value ?? NO_VALUE}</Text>
          <Text variant="chip" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: spacing.sm, padding: 10, borderRadius: radii.row },
  statistic: { flexGrow: 1 },
});
