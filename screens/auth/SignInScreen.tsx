import { router } from 'expo-router';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { SocialSignIn } from '@/components/auth/SocialSignIn';
import { Button } from '@/components/ui/Button';

export function SignInScreen() {
  return (
    <AuthScreen
      title="Welcome back"
      footer={
        <Button
          label="New here? Create an account"
          variant="ball"
          onPress={() => router.navigate('/sign-up')}
        />
      }
    >
      <CredentialsForm
        mode="signIn"
        onForgotPassword={(email) =>
          router.navigate({ pathname: '/reset-password', params: { email } })
        }
      />
      <SocialSignIn />
    </AuthScreen>
  );
}
