import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RankBadge } from '@/components/standings/RankBadge';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { formatCount, joinDetails } from '@/domain/format/text';
import type { Placing } from '@/domain/standings/standings';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { RungItem } from '@/utils/ladder/listRungItems';

interface RungRowProps {
  item: RungItem;
  record?: Pick<Placing, 'wins' | 'losses'>;
  isMine: boolean;
  action: ReactNode;
}

const EMPTY_RECORD = { wins: 0, losses: 0 };

/** One rung. Consecutive rows join up into a card. */
export function RungRow({ item, record = EMPTY_RECORD, isMine, action }: RungRowProps) {
  const { colors, tones } = useAppTheme();
  const Layout = useIsLargeText() ? Column : Row;
  const { rung, team, status, isLast } = item;
  const labelParts = [
    `Rung ${rung}`,
    team.name,
    formatCount(record.wins, 'win'),
    formatCount(record.losses, 'loss', 'losses'),
    status,
    isMine && 'you',
  ];

  return (
    <Layout
      style={[
        styles.row,
        rung === 1 && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: isMine ? tones.info.background : colors.card, borderColor: colors.line },
      ]}
    >
      <Row
        accessible
        role="group"
        aria-label={labelParts.filter(Boolean).join(', ')}
        gap="md"
        style={styles.summary}
      >
        <RankBadge rank={rung} />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{team.name}</Text>
          <Text variant="caption">
            {joinDetails(isMine && 'You', `${record.wins}–${record.losses}`, status)}
          </Text>
        </Column>
      </Row>
      {action}
    </Layout>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  summary: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
});
