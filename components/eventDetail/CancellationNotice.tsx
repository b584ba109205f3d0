import { AnnouncementCard } from '@/components/announcements/AnnouncementCard';
import { Notice } from '@/components/ui/Notice';
import type { SportEvent } from '@/domain/events/event';
import { useAnnouncements } from '@/slices/announcementsApi';

/** The organizer's reason for cancelling, if they gave one, is the latest announcement. */
export function CancellationNotice({ event }: { event: SportEvent }) {
  const announcement = useAnnouncements(event.id).data?.[0];
  return (
    <>
      <Notice
        tone="warning"
        icon="calendar-remove-outline"
        message={`The organizer called off this ${event.type}. No more matches will be played.`}
      />
      {announcement && (
        <AnnouncementCard announcement={announcement} timeZone={event.timeZone} canDelete={false} />
      )}
    </>
  );
}
