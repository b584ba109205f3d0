import { router } from 'expo-router';
import { useSelector } from 'react-redux';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { SocialSignIn } from '@/components/auth/SocialSignIn';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SESSION_EXPIRED } from '@/lib/errorMessages';
import { selectHasSessionExpired } from '@/slices/sessionSlice';

export function SignInScreen() {
  const hasSessionExpired = useSelector(selectHasSessionExpired);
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
      {hasSessionExpired && <Notice tone="warning" message={SESSION_EXPIRED} />}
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
