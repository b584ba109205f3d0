import { useState } from 'react';

import { InviteShareCard } from '@/components/invites/InviteShareCard';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { getEventPath } from '@/domain/core/routes';
import { isOrganizer, type SportEvent } from '@/domain/events/event';
import { useUserId } from '@/hooks/useSession';
import { createAppLink } from '@/services/appLinks';
import { shareText } from '@/services/sharing';

/** Anyone can share a public event's link. Only organizers can share an invite-only event. */
export function ShareEventButton({ event }: { event: SportEvent }) {
  const userId = useUserId();
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const isPublic = event.visibility === 'public';
  if (!isPublic && !isOrganizer(event, userId)) return null;

  function shareLink() {
    const link = createAppLink(getEventPath(event.id));
    return shareText(`Come play in ${event.name} at ${event.venueName}: ${link}`);
  }

  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share"
        onPress={isPublic ? shareLink : () => setIsInviteOpen(true)}
      />
      <Sheet isOpen={isInviteOpen} onClose={() => setIsInviteOpen(false)} title="Invite players">
        <InviteShareCard event={event} />
      </Sheet>
    </>
  );
}
