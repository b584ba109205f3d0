import { AuthScreen } from '@/components/auth/AuthScreen';
import { BackToSignInButton } from '@/components/auth/BackToSignInButton';
import { CredentialsForm } from '@/components/auth/CredentialsForm';

export function SignUpScreen() {
  return (
    <AuthScreen
      title="Create your account"
      subtitle="One account for playing and organizing."
      footer={<BackToSignInButton />}
    >
      <CredentialsForm mode="signUp" />
    </AuthScreen>
  );
}
