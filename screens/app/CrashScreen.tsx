import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { CenteredScreen } from '@/components/ui/screen/CenteredScreen';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { logError } from '@/lib/logError';

/** Replaces the root layout, and with it the providers, after a render error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => logError('Rendering', error), [error]);
  return (
    <ThemeProvider>
      <CenteredScreen>
        <ErrorState
          title="Something went wrong"
          message="Dinkwell couldn’t show this screen. Points that you scored are still saved."
          onRetry={retry}
        />
      </CenteredScreen>
    </ThemeProvider>
  );
}
