import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getCompetitionPath } from '@/domain/core/routes';
import type { Competition } from '@/domain/events/competition';
import { formatDateRange } from '@/domain/format/calendar';

export function PastSeasons({ competitions }: { competitions: Competition[] }) {
  const seasons = competitions
    .filter((competition) => competition.type === 'season')
    .filter(({ status }) => status === 'archived');
  if (seasons.length === 0) return null;

  return (
    <>
      <SectionHeader title="Past seasons" />
      <Card>
        {seasons.map(({ id, eventId, name, startDate, endDate }) => (
          <ListRow
            key={id}
            icon="archive-outline"
            tone="neutral"
            title={name}
            subtitle={formatDateRange(startDate, endDate)}
            onPress={() => router.push(getCompetitionPath(eventId, 'standings', id))}
          />
        ))}
      </Card>
    </>
  );
}
