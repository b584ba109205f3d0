import { openSettings } from 'expo-linking';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { usePushPermission } from '@/hooks/usePush';

const ROWS_BY_PERMISSION = {
  unsupported: {
    icon: 'bell-off-outline',
    tone: 'neutral',
    title: 'Push isn’t available in this app',
    subtitle: 'You’ll find every update under the bell on Home.',
  },
  undetermined: {
    icon: 'bell-outline',
    title: 'Off on this phone',
    subtitle: 'Hear about your matches when Dinkwell is closed.',
  },
  denied: {
    icon: 'bell-off-outline',
    tone: 'warning',
    title: 'Blocked on this phone',
    subtitle: 'Allow notifications for Dinkwell in your phone’s settings.',
  },
  granted: {
    icon: 'bell-check-outline',
    tone: 'success',
    title: 'On for this phone',
    subtitle: 'Your choices below apply to all your devices.',
  },
} satisfies Record<string, ComponentProps<typeof ListRow>>;

export function PushStatusCard() {
  const { permission, isRequesting, requestPermission } = usePushPermission();
  return (
    <Card>
      <ListRow {...ROWS_BY_PERMISSION[permission]} />
      {permission === 'undetermined' && (
        <Button
          label="Turn on notifications"
          size="small"
          isLoading={isRequesting}
          onPress={requestPermission}
        />
      )}
      {permission === 'denied' && Platform.OS !== 'web' && (
        <Button label="Open Settings" variant="outline" size="small" onPress={openSettings} />
      )}
    </Card>
  );
}
