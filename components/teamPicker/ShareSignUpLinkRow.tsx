import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { getEventPath } from '@/domain/core/routes';
import type { SportEvent } from '@/domain/events/event';
import { createAppLink } from '@/services/appLinks';
import { shareText } from '@/services/sharing';

/** For a partner who has no account, and so no username to invite. */
export function ShareSignUpLinkRow({ event }: { event: SportEvent }) {
  function shareSignUpLink() {
    // An invite-only event is unreadable until the partner has been invited.
    const link = createAppLink(event.visibility === 'public' ? getEventPath(event.id) : '/');
    return shareText(
      `Be my partner in ${event.name}? Sign up for Dinkwell, then send me your username: ${link}`,
    );
  }

  return (
    <Card>
      <ListRow
        icon="share-variant-outline"
        title="Partner not on Dinkwell?"
        subtitle="Send them a link to sign up"
        onPress={shareSignUpLink}
      />
    </Card>
  );
}
