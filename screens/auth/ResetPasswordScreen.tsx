import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { BackToSignInButton } from '@/components/auth/BackToSignInButton';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/form/boundFields';
import { Notice } from '@/components/ui/Notice';
import { passwordResetSchema } from '@/domain/account/credentials';
import { useAuthRequest } from '@/hooks/useAuthRequest';
import { requestPasswordReset } from '@/lib/firebase/emailAuth';

export function ResetPasswordScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const { run, errorMessage } = useAuthRequest(requestPasswordReset);
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: params.email ?? '' },
  });
  const submit = form.handleSubmit(async ({ email }) => {
    const isSent = await run(email);
    setRecipient(isSent ? email : null);
  });

  return (
    <AuthScreen
      title="Reset your password"
      subtitle="We’ll e-mail you a link to choose a new one."
      footer={<BackToSignInButton />}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {recipient !== null && (
        <Notice
          tone="success"
          icon="email-check-outline"
          title="Check your inbox"
          message={`If ${recipient} has an account, the link is on its way.`}
        />
      )}
      <Button
        label={recipient ? 'Send it again' : 'Send reset link'}
        variant={recipient ? 'outline' : 'primary'}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </AuthScreen>
  );
}
