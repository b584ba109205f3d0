import { zodResolver } from '@hookform/resolvers/zod';
import random from 'lodash/random';
import { useRef } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { PlaceField } from '@/components/places/PlaceField';
import { Button } from '@/components/ui/Button';
import { FormSkillRatingField, FormTextField } from '@/components/ui/form/boundFields';
import { accountCommands } from '@/domain/account/commands';
import { suggestUsername } from '@/domain/account/suggestUsername';
import { useCommand, type CommandFailure } from '@/hooks/useCommand';
import { useSignInAccount } from '@/hooks/useSignInAccount';
import { useSignOut } from '@/hooks/useSignOut';
import { routeFailureToForm } from '@/lib/routeFailureToForm';

export function FirstRunScreen() {
  const signOut = useSignOut();
  const { run, isRunning } = useCommand(accountCommands.createProfile);
  const form = useForm({
    resolver: zodResolver(accountCommands.createProfile.input),
    defaultValues: { displayName: '', username: '', home: null },
  });
  // `formState` tracks only the properties that are read during render.
  const { isSubmitted } = form.formState;
  const lastSuggestion = useRef('');

  useSignInAccount((providerName) => {
    if (form.getValues('displayName') !== '') return;
    form.setValue('displayName', providerName);
    updateSuggestion(providerName);
  });

  /** The username follows the name until the user types one. */
  function updateSuggestion(displayName: string) {
    if (!['', lastSuggestion.current].includes(form.getValues('username'))) return;
    lastSuggestion.current = displayName.trim() ? suggestUsername(displayName) : '';
    form.setValue('username', lastSuggestion.current, { shouldValidate: isSubmitted });
  }

  function handleFailure({ message, field }: CommandFailure) {
    const alternative = suggestUsername(form.getValues('username'), random(10, 99));
    routeFailureToForm(form)({
      field,
      message: field === 'username' ? `${message} How about ${alternative}?` : message,
    });
  }

  return (
    <AuthScreen
      title="Set up your profile"
      subtitle="Other players see your name, username and rating."
      footer={<Button label="Use another account" variant="onHero" onPress={signOut} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        kind="name"
        autoComplete="name"
        onChange={updateSuggestion}
      />
      <FormTextField
        control={form.control}
        name="username"
        label="Username"
        kind="username"
        icon="at"
        hint="Partners invite you with this."
      />
      <FormSkillRatingField
        control={form.control}
        name="skillRating"
        label="Skill rating"
        hasDescriptions
        hint="A best guess is fine. You can change it later."
      />
      <Controller
        control={form.control}
        name="home"
        render={({ field }) => (
          <PlaceField
            label="Home location (optional)"
            helperText="Private. Used only to find leagues near you."
            placeName={field.value?.name ?? null}
            onSelect={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <Button
        label="Start playing"
        isLoading={isRunning}
        onPress={form.handleSubmit((input) => run(input, handleFailure))}
      />
    </AuthScreen>
  );
}
