import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { getCheckInPath, getCompetitionPath } from '@/domain/core/routes';

export function MatchDayLinks({ eventId }: { eventId: string }) {
  return (
    <Row isWrapping>
      <Button
        label="Courts"
        icon="view-grid-outline"
        variant="outline"
        isFlexible
        onPress={() => router.push(getCompetitionPath(eventId, 'courts'))}
      />
      <Button
        label="Check-in"
        icon="account-check-outline"
        variant="outline"
        isFlexible
        onPress={() => router.push(getCheckInPath(eventId))}
      />
    </Row>
  );
}
