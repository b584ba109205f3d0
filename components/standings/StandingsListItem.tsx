import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { DENSE_MAX_FONT_SCALE, type TextVariant } from '@/constants/typography';
import { formatCount, formatOrdinal, formatSigned, joinDetails } from '@/domain/format/text';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { StandingsItem, StandingsRowItem } from '@/utils/listStandingsItems';

import { RANK_BADGE_SIZE, RankBadge } from './RankBadge';

const COLUMN_WIDTHS = { record: 48, games: 54, pointDiff: 40 };
const NARROW_COLUMN_WIDTHS = { record: 40, games: 46, pointDiff: 34 };

/** One slice of a standings table. Consecutive items join up into a card. */
export function StandingsListItem({ item }: { item: StandingsItem }) {
  return (
    <FontScaleLimit max={DENSE_MAX_FONT_SCALE}>
      {item.type === 'header' && <TableHeader label={item.label} />}
      {item.type === 'cutLine' && <CutLine advanceCount={item.advanceCount} />}
      {item.type === 'row' && <TableRow item={item} />}
    </FontScaleLimit>
  );
}

function TableHeader({ label }: { label: string }) {
  const { colors } = useAppTheme();
  const headerStyle = { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <Row gap="none" style={[styles.slice, styles.header, headerStyle]}>
      <Text role="heading" aria-level={2} variant="label" style={styles.headerLabel}>
        {label}
      </Text>
      <Row aria-hidden gap="none">
        <Cell column="record" text="W–L" variant="chip" color="muted" />
        <Cell column="games" text="Games" variant="chip" color="muted" />
        <Cell column="pointDiff" text="Diff" variant="chip" color="muted" />
      </Row>
    </Row>
  );
}

function TableRow({ item }: { item: StandingsRowItem }) {
  const { colors, tones } = useAppTheme();
  const { wins, losses, gamesWon, pointDiff } = item.placing;
  const backgroundColor = item.isMine ? tones.info.background : colors.card;
  const caption = joinDetails(item.isMine && 'You', item.caption);
  return (
    <View style={item.isLast && styles.tableEnd}>
      <Row
        accessible
        role="group"
        aria-label={describeRow(item)}
        gap="none"
        style={[
          styles.slice,
          item.isLast && styles.lastRow,
          { backgroundColor, borderColor: colors.line },
        ]}
      >
        <RankBadge rank={item.rank} hasMedal={wins > 0} />
        <Column gap="none" isFlexible style={styles.name}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {item.name}
          </Text>
          {caption !== '' && <Text variant="caption">{caption}</Text>}
        </Column>
        <Cell column="record" text={`${wins}–${losses}`} />
        <Cell column="games" text={String(gamesWon)} variant="body" />
        <Cell column="pointDiff" text={formatSigned(pointDiff)} color={getDiffColor(pointDiff)} />
      </Row>
    </View>
  );
}

function CutLine({ advanceCount }: { advanceCount: number }) {
  const { colors, tones } = useAppTheme();
  const lineStyle = { backgroundColor: tones.success.background, borderColor: colors.line };
  return (
    <Row gap="xs" justify="center" style={[styles.slice, styles.cutLine, lineStyle]}>
      <Icon name="arrow-up" size={14} color="success" />
      <Text variant="chip" color="success">
        {advanceCount === 1 ? 'Winner advances' : `Top ${advanceCount} advance`}
      </Text>
    </Row>
  );
}

interface CellProps {
  column: keyof typeof COLUMN_WIDTHS;
  text: string;
  variant?: TextVariant;
  color?: ColorName;
}

function Cell({ column, text, variant = 'bodyStrong', color }: CellProps) {
  const fontScale = useFontScale();
  const columnWidths = useIsNarrow() ? NARROW_COLUMN_WIDTHS : COLUMN_WIDTHS;
  return (
    <Text
      variant={variant}
      color={color}
      align={column === 'pointDiff' ? 'right' : 'center'}
      style={{ minWidth: columnWidths[column] * fontScale }}
    >
      {text}
    </Text>
  );
}

function getDiffColor(pointDiff: number): ColorName {
  if (pointDiff === 0) return 'muted';
  return pointDiff > 0 ? 'success' : 'danger';
}

function describeRow({ rank, name, placing, caption, isMine }: StandingsRowItem): string {
  const parts = [
    rank !== null && formatOrdinal(rank),
    name,
    formatCount(placing.wins, 'win'),
    formatCount(placing.losses, 'loss', 'losses'),
    `${formatCount(placing.gamesWon, 'game')} won`,
    `point difference ${formatSigned(placing.pointDiff)}`,
    caption,
    isMine && 'you',
  ];
  return parts.filter(Boolean).join(', ');
}

const NAME_INDENT = 10;

const styles = StyleSheet.create({
  slice: { paddingHorizontal: spacing.md, paddingVertical: 10, borderWidth: 1, borderTopWidth: 0 },
  header: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  headerLabel: { flex: 1, marginLeft: RANK_BADGE_SIZE + NAME_INDENT },
  name: { marginLeft: NAME_INDENT },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  tableEnd: { paddingBottom: spacing.md },
  cutLine: { paddingVertical: 3 },
});
