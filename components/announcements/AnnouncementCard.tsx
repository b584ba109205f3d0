import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Announcement } from '@/domain/events/announcement';
import { eventCommands } from '@/domain/events/commands';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useNow } from '@/hooks/useNow';
import { useUsers } from '@/slices/organizerApi';
import { formatVenueDateTime } from '@/utils/formatVenueTime';

interface AnnouncementCardProps {
  announcement: Announcement;
  timeZone: string;
  canDelete: boolean;
}

export function AnnouncementCard({ announcement, timeZone, canDelete }: AnnouncementCardProps) {
  const now = useNow();
  const confirm = useConfirm();
  const { run } = useCommand(eventCommands.deleteAnnouncement);
  const authorName = useUsers([announcement.authorId]).data?.[0]?.displayName ?? 'Organizer';

  async function deleteAnnouncement() {
    const isConfirmed = await confirm({
      title: 'Delete this announcement?',
      message: 'It leaves the News tab. Notifications that were already sent stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await run({ announcementId: announcement.id });
  }

  return (
    <Card>
      <ListRow
        left={<Avatar name={authorName} />}
        title={authorName}
        subtitle={formatVenueDateTime(announcement.createdAt, timeZone, now)}
        action={
          canDelete && (
            <IconButton
              icon="trash-can-outline"
              label="Delete announcement"
              onPress={deleteAnnouncement}
            />
          )
        }
      />
      <Text selectable>{announcement.message}</Text>
    </Card>
  );
}
