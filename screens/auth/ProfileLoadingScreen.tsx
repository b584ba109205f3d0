import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { useIsOnline } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import type { LiveQueryResult } from '@/slices/defineLiveQuery';

/** Shown between a sign-in and the first answer about the user's profile. */
export function ProfileLoadingScreen({ query }: { query: LiveQueryResult<unknown> }) {
  const signOut = useSignOut();
  return (
    <AuthScreen title="Opening your account">
      <LoadingStatus {...query} />
      <Button label="Use another account" variant="text" size="small" onPress={signOut} />
    </AuthScreen>
  );
}

function LoadingStatus({ errorMessage, retry }: LiveQueryResult<unknown>) {
  const isOnline = useIsOnline();
  if (errorMessage) {
    return (
      <Notice tone="danger" message={errorMessage} action={{ label: 'Retry', onPress: retry }} />
    );
  }
  if (isOnline) return <Spinner aria-label="Loading" size="large" />;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title="Offline"
      message="We’ll carry on as soon as you’re connected again."
    />
  );
}
