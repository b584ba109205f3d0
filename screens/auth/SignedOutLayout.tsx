import { Redirect, Stack, useGlobalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useUserId } from '@/hooks/useSession';
import { resolveAppPath } from '@/utils/returnPath';

/** Hosts sign-in, sign-up and password reset, and leaves for `returnTo` once a session starts. */
export function SignedOutLayout() {
  const isSignedIn = useUserId() !== '';
  const requestedPath = resolveAppPath(useGlobalSearchParams().returnTo);
  // Only the first of these screens carries the parameter.
  const [returnPath, setReturnPath] = useState(requestedPath);
  if (requestedPath !== '/' && requestedPath !== returnPath) setReturnPath(requestedPath);

  if (isSignedIn) return <Redirect href={returnPath} />;
  return <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />;
}
