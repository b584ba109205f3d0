import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { joinDetails } from '@/domain/format/text';
import { useEvent } from '@/slices/eventsApi';

export function ByeRow({ eventId, round }: { eventId: string; round: number }) {
  const eventName = useEvent(eventId).data?.name;
  return (
    <Card railTone="neutral">
      <ListRow
        icon="coffee-outline"
        tone="neutral"
        title="You have a bye"
        subtitle={joinDetails(eventName, `Round ${round}`)}
      />
    </Card>
  );
}
