import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RankBadge } from '@/components/standings/RankBadge';
import { CardSegment } from '@/components/ui/CardSegment';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { spacing } from '@/constants/layout';
import { joinDetails } from '@/domain/format/text';
import { useFormSheet } from '@/hooks/useFormSheet';
import type { SeedRow } from '@/utils/describeDraw';

import { SeedSheet, type SeedEdit } from './SeedSheet';

interface SeedListProps {
  rows: SeedRow[];
  header: ReactElement;
  /** Content below the list. */
  children?: ReactNode;
  footer?: ReactNode;
  /** Without it, the list is read-only. */
  seedEdit?: SeedEdit;
}

export function SeedList({ rows, header, children, footer, seedEdit }: SeedListProps) {
  const [sheet, openSheet] = useFormSheet();

  function openSeedSheet(row: SeedRow, edit: SeedEdit) {
    openSheet((state) => <SeedSheet {...state} {...edit} row={row} rows={rows} />);
  }

  return (
    <>
      <ScreenList
        gap="none"
        data={rows}
        keyExtractor={({ teamId }) => teamId}
        footer={footer}
        ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
        ListFooterComponent={<Column style={styles.trailer}>{children}</Column>}
        renderItem={({ item: row, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <ListRow
              left={<RankBadge rank={row.seed} hasMedal={false} />}
              title={row.name}
              subtitle={row.detail}
              right={row.badge ? <Pill label={row.badge} tone="info" /> : undefined}
              accessibilityLabel={joinDetails(`Seed ${row.seed}`, row.name, row.detail, row.badge)}
              onPress={seedEdit && (() => openSeedSheet(row, seedEdit))}
            />
          </CardSegment>
        )}
      />
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  trailer: { paddingTop: spacing.md },
});
