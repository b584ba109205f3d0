import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/CardSegment';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/layout';
import type { Competition } from '@/domain/events/competition';
import type { ImportPlan } from '@/domain/rosterImport/planImport';

import { ImportPreviewRow, type PreviewRow } from './ImportPreviewRow';
import { ImportSummary } from './ImportSummary';

type PreviewItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'row'; key: string; row: PreviewRow; isFirst: boolean; isLast: boolean };

interface ImportPreviewProps {
  plan: ImportPlan;
  competition: Competition;
  footer: ReactNode;
}

export function ImportPreview({ plan, competition, footer }: ImportPreviewProps) {
  const [changedTeams, cleanTeams] = partition(plan.teams, ({ messages }) => messages.length > 0);
  const items = [
    ...listSectionItems('Left out', plan.skippedRows),
    ...listSectionItems('Ready, with a change', changedTeams),
    ...listSectionItems('Ready', cleanTeams),
  ];
  return (
    <ScreenList
      data={items}
      gap="none"
      // No row takes focus, so the list does, for scrolling by keyboard.
      tabIndex={0}
      footer={footer}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={<ImportSummary plan={plan} competition={competition} />}
    />
  );
}

function listSectionItems(title: string, rows: PreviewRow[]): PreviewItem[] {
  if (rows.length === 0) return [];
  return [
    { type: 'heading', key: title, title: `${title} · ${rows.length}` },
    ...rows.map((row, index) => ({
      type: 'row' as const,
      key: String(row.rowNumber),
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

function renderItem({ item }: { item: PreviewItem }) {
  return item.type === 'heading' ? (
    <View style={styles.heading}>
      <SectionHeader title={item.title} />
    </View>
  ) : (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <ImportPreviewRow row={item.row} />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
