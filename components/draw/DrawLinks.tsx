import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { getCompetitionPath, type CompetitionTab } from '@/domain/core/routes';
import type { Division } from '@/domain/events/competition';

export function DrawLinks({ division }: { division: Division }) {
  const openTab = (tab: CompetitionTab) =>
    router.push(getCompetitionPath(division.eventId, tab, division.id));
  return (
    <Card>
      <ListRow
        icon="view-grid-outline"
        title="Court board"
        subtitle="Call matches and confirm scores"
        onPress={() => openTab('courts')}
      />
      <ListRow
        icon="format-list-numbered"
        title="Pool tables"
        subtitle="Wins and points in each pool"
        onPress={() => openTab('standings')}
      />
    </Card>
  );
}
