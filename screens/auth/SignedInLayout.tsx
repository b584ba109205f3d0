import { Redirect, Stack, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useState } from 'react';

import { FocusedStoreProvider } from '@/components/navigation/FocusedStoreProvider';
import { OverlayProvider } from '@/components/ui/overlay/OverlayProvider';
import { useOutboxLoadErrorToast } from '@/hooks/useOutboxLoadErrorToast';
import { usePushMessages } from '@/hooks/usePushMessages';
import { useUserId } from '@/hooks/useSession';
import { useMyProfile } from '@/slices/accountApi';
import { buildReturnPath } from '@/utils/returnPath';

import { FirstRunScreen } from './FirstRunScreen';
import { ProfileLoadingScreen } from './ProfileLoadingScreen';

/**
 * The auth gate. The session and the profile are restored from storage, so a returning user does
 * not wait for the network. First run renders in place, which preserves the requested URL.
 */
export function SignedInLayout() {
  const isSignedIn = useUserId() !== '';
  const [wasSignedIn] = useState(isSignedIn);

  // After a sign-out, the next user starts at Home rather than on the previous user's page.
  if (!isSignedIn) return wasSignedIn ? <Redirect href="/sign-in" /> : <SignInAndReturn />;

  // Overlays unmount with the session, so that no confirmation or toast reaches the next user.
  return (
    <OverlayProvider>
      <ProfileGate />
    </OverlayProvider>
  );
}

function ProfileGate() {
  const profileQuery = useMyProfile();
  if (profileQuery.data === undefined) return <ProfileLoadingScreen query={profileQuery} />;
  if (profileQuery.data === null) return <FirstRunScreen />;
  return <SignedInStack />;
}

function SignedInStack() {
  usePushMessages();
  useOutboxLoadErrorToast();
  return (
    <Stack
      screenOptions={{ headerShown: false, orientation: 'portrait_up' }}
      screenLayout={({ children }) => <FocusedStoreProvider>{children}</FocusedStoreProvider>}
    />
  );
}

function SignInAndReturn() {
  const currentPath = buildReturnPath(usePathname(), useSegments(), useGlobalSearchParams());
  // The redirect changes the current path, so the first value is kept.
  const [returnTo] = useState(currentPath);
  return <Redirect href={{ pathname: '/sign-in', params: returnTo === '/' ? {} : { returnTo } }} />;
}
