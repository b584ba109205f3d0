import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { getRosterImportPath } from '@/domain/core/routes';
import type { Competition } from '@/domain/events/competition';
import { useFormSheet } from '@/hooks/useFormSheet';

import { AddGuestSheet } from './AddGuestSheet';

export function RosterFooter({ competition }: { competition: Competition }) {
  const [sheet, openSheet] = useFormSheet();
  return (
    <Row isWrapping>
      <Button
        label="Import"
        accessibilityLabel="Import a roster"
        icon="file-import-outline"
        variant="outline"
        isFlexible
        onPress={() => router.push(getRosterImportPath(competition.eventId, competition.id))}
      />
      <Button
        label="Add guest"
        icon="account-plus-outline"
        variant="outline"
        isFlexible
        onPress={() => openSheet((state) => <AddGuestSheet {...state} competition={competition} />)}
      />
      {sheet}
    </Row>
  );
}
