import keyBy from 'lodash/keyBy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { spacing } from '@/constants/layout';
import { isCompetitionReadOnly } from '@/domain/events/competition';
import type { LadderContext } from '@/domain/ladder/ladder';
import { useUserId } from '@/hooks/useSession';
import { useStandings } from '@/slices/standingsApi';
import { listRungItems, type RungItem } from '@/utils/ladder/listRungItems';

import { RungRow } from './RungRow';

interface RungListProps {
  context: LadderContext;
  header: ReactNode;
  /** Shown below the last rung. */
  notes: ReactNode;
  /** Offered while the ladder is empty and can still be joined. */
  emptyAction: ButtonAction;
  renderAction(item: RungItem): ReactNode;
}

export function RungList({ context, header, notes, emptyAction, renderAction }: RungListProps) {
  const userId = useUserId();
  const standings = useStandings(context.competition.id).data;
  const recordsByTeamId = keyBy(standings?.tables[0]?.rows, 'teamId');
  return (
    <ScreenList
      gap="none"
      data={listRungItems(context)}
      keyExtractor={({ team }) => team.id}
      renderItem={({ item }) => (
        <RungRow
          item={item}
          record={recordsByTeamId[item.team.id]}
          isMine={item.team.memberIds.includes(userId)}
          action={renderAction(item)}
        />
      )}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListFooterComponent={<Column style={styles.notes}>{notes}</Column>}
      ListEmptyComponent={
        <EmptyState
          icon="stairs-up"
          title="Nobody is on the ladder yet"
          message="The first to join takes the top rung."
          action={isCompetitionReadOnly(context.competition) ? undefined : emptyAction}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  notes: { paddingTop: spacing.md },
});
