import { AuthScreen } from '@/components/auth/AuthScreen';
import { BackToSignInButton } from '@/components/auth/BackToSignInButton';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { SocialSignIn } from '@/components/auth/SocialSignIn';

export function SignUpScreen() {
  return (
    <AuthScreen
      title="Create your account"
      subtitle="One account for playing and organizing."
      footer={<BackToSignInButton />}
    >
      <CredentialsForm mode="signUp" />
      <SocialSignIn />
    </AuthScreen>
  );
}
