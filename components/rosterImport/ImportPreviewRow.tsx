import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconRow } from '@/components/ui/IconRow';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { spacing } from '@/constants/layout';
import { joinDetails } from '@/domain/format/text';
import type { ImportRow } from '@/domain/rosterImport/importRow';
import { getGeneratedName, type PlannedTeam } from '@/domain/rosterImport/planImport';
import type { TeamStatus } from '@/domain/roster/team';
import { describeNewGuest } from '@/utils/roster/describeGuests';

export type PreviewRow = PlannedTeam | ImportRow;

const AVATAR_SIZE = 36;

const LABELS_BY_STATUS: Partial<Record<TeamStatus, string>> = {
  waitlist: 'Waitlist',
  forming: 'No partner',
};

export function ImportPreviewRow({ row }: { row: PreviewRow }) {
  const message = row.messages.join(' ');
  if (!('status' in row)) {
    return <ListRow icon="close" tone="danger" title={`Row ${row.rowNumber}`} subtitle={message} />;
  }

  const name = row.teamName || getGeneratedName(row);
  const guestLines = row.guests.map((guest) =>
    joinDetails(guest.name !== name && guest.name, describeNewGuest(guest)),
  );
  const statusLabel = LABELS_BY_STATUS[row.status];
  return (
    <>
      <ListRow
        left={<Avatar name={name} size={AVATAR_SIZE} />}
        title={name}
        subtitle={guestLines.join('\n')}
        right={statusLabel && <Pill label={statusLabel} tone="warning" />}
      />
      {message !== '' && (
        <View style={styles.warning}>
          <IconRow icon="alert-outline" color="warning" text={`Row ${row.rowNumber}: ${message}`} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { marginLeft: AVATAR_SIZE + spacing.md, marginBottom: spacing.sm },
});
