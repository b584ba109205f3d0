import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { CONTROL_HEIGHT } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useAuthRequest } from '@/hooks/useAuthRequest';
import { signInWithProvider, type IdentityProvider } from '@/lib/firebase/socialAuth';

export function SocialSignIn() {
  const { identityProviders } = useServices();
  const { run, errorMessage } = useAuthRequest(signInWithProvider);
  const [pendingId, setPendingId] = useState<IdentityProvider['id'] | null>(null);
  if (identityProviders.length === 0) return null;

  async function signIn(provider: IdentityProvider) {
    setPendingId(provider.id);
    await run(provider);
    setPendingId(null);
  }

  return (
    <>
      <Row gap="md">
        <Column isFlexible>
          <Divider />
        </Column>
        <Text variant="caption">or</Text>
        <Column isFlexible>
          <Divider />
        </Column>
      </Row>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {identityProviders.map((provider) =>
        provider.id === 'apple.com' ? (
          <AppleButton key={provider.id} onPress={() => signIn(provider)} />
        ) : (
          <Button
            key={provider.id}
            label="Continue with Google"
            icon="google"
            variant="outline"
            isLoading={pendingId === provider.id}
            onPress={() => signIn(provider)}
          />
        ),
      )}
    </>
  );
}

function AppleButton({ onPress }: { onPress(): void }) {
  const { isDark } = useAppTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
      cornerRadius={CONTROL_HEIGHT / 2}
      onPress={onPress}
      style={styles.appleButton}
    />
  );
}

const styles = StyleSheet.create({
  appleButton: { width: '100%', height: CONTROL_HEIGHT },
});
