import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { FormTextField } from '@/components/ui/form/boundFields';
import { Notice } from '@/components/ui/Notice';
import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '@/domain/account/credentials';
import { useAuthRequest } from '@/hooks/useAuthRequest';
import { signInWithEmail, signUpWithEmail } from '@/lib/firebase/emailAuth';

const MODES = {
  signIn: {
    schema: signInSchema,
    sendRequest: signInWithEmail,
    passwordProps: { kind: 'password' },
    submitLabel: 'Sign in',
  },
  signUp: {
    schema: signUpSchema,
    sendRequest: signUpWithEmail,
    passwordProps: { kind: 'newPassword', hint: `${MIN_PASSWORD_LENGTH} characters or more.` },
    submitLabel: 'Create account',
  },
} as const;

interface CredentialsFormProps {
  mode: keyof typeof MODES;
  /** Receives the address typed so far. */
  onForgotPassword?(email: string): void;
}

export function CredentialsForm({ mode, onForgotPassword }: CredentialsFormProps) {
  const { schema, sendRequest, passwordProps, submitLabel } = MODES[mode];
  const { run, errorMessage } = useAuthRequest(sendRequest);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = () => form.handleSubmit(run)();

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...passwordProps}
        control={form.control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Column gap="xs">
        <Button label={submitLabel} isLoading={form.formState.isSubmitting} onPress={submitForm} />
        {onForgotPassword && (
          <Button
            label="Forgot your password?"
            variant="text"
            size="small"
            onPress={() => onForgotPassword(form.getValues('email'))}
          />
        )}
      </Column>
    </>
  );
}
