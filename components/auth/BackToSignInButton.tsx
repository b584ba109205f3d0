import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';

export function BackToSignInButton() {
  return (
    <Button
      label="Back to sign in"
      icon="arrow-left"
      variant="onHero"
      onPress={() => router.dismissTo('/sign-in')}
    />
  );
}
