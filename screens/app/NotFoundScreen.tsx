import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { CenteredScreen } from '@/components/ui/screen/CenteredScreen';

export function NotFoundScreen() {
  return (
    <CenteredScreen>
      <EmptyState
        icon="link-variant-off"
        title="That link is out of bounds"
        message="There’s no such page in Dinkwell. The link may be incomplete or out of date."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </CenteredScreen>
  );
}
