import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { ErrorState } from '@/components/ui/ErrorState';
import { CenteredScreen } from '@/components/ui/screen/CenteredScreen';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useIsOnline } from '@/hooks/useSession';
import { logError } from '@/lib/logError';
import { clearSavedQueries } from '@/slices/savedQueriesSlice';

/** Replaces the root layout, and with it the providers, after a render error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  useEffect(() => logError('Rendering', error), [error]);

  function retryWithFreshData() {
    // A damaged saved value would throw again before its listener could replace it. Offline, the
    // saved values are kept, because scoring depends on them.
    if (isOnline) dispatch(clearSavedQueries());
    void retry();
  }
  return (
    <ThemeProvider>
      <CenteredScreen>
        <ErrorState
          title="Something went wrong"
          message="Dinkwell couldn’t show this screen. Points that you scored are still saved."
          onRetry={retryWithFreshData}
        />
      </CenteredScreen>
    </ThemeProvider>
  );
}
