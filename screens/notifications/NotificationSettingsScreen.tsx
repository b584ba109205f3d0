import { Fragment } from 'react';

import { NotificationKindSwitch } from '@/components/notifications/NotificationKindSwitch';
import { PushStatusCard } from '@/components/notifications/PushStatusCard';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { NotificationKind } from '@/domain/notifications/notification';
import { useMySettings } from '@/slices/accountApi';

const SECTIONS: { title: string; kinds: NotificationKind[] }[] = [
  { title: 'Matches', kinds: ['match_soon', 'schedule_change', 'result', 'challenge'] },
  { title: 'Events', kinds: ['invite', 'registration', 'payment', 'announcement'] },
];

export function NotificationSettingsScreen() {
  const settingsQuery = useMySettings();

  return (
    <StackScreen title="Notification settings">
      <PushStatusCard />
      <QueryBoundary query={settingsQuery}>
        {({ mutedKinds }) =>
          SECTIONS.map(({ title, kinds }) => (
            <Fragment key={title}>
              <SectionHeader title={title} />
              <Card>
                {kinds.map((kind) => (
                  <NotificationKindSwitch
                    key={kind}
                    kind={kind}
                    isMuted={mutedKinds.includes(kind)}
                  />
                ))}
              </Card>
            </Fragment>
          ))
        }
      </QueryBoundary>
      <IconRow
        icon="bell-outline"
        text="Anything you turn off still shows under the bell on Home."
      />
    </StackScreen>
  );
}
