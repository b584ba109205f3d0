import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { bindField } from '@/components/ui/form/bindField';
import { SearchField } from '@/components/ui/form/SearchField';
import { getEventPath } from '@/domain/core/routes';
import { inviteCommands } from '@/domain/invites/commands';
import { useCommand } from '@/hooks/useCommand';

const FormSearchField = bindField(SearchField);

export function InviteCodeForm() {
  const { run, isRunning } = useCommand(inviteCommands.redeemInviteCode);
  const form = useForm({
    resolver: zodResolver(inviteCommands.redeemInviteCode.input),
    defaultValues: { inviteCode: '' },
    // The field is optional on its screen, so clearing it must not raise an error.
    reValidateMode: 'onSubmit',
  });

  const submitCode = form.handleSubmit(async (input) => {
    const outcome = await run(input, ({ message }) => form.setError('inviteCode', { message }));
    if (!outcome.ok) return;
    Keyboard.dismiss();
    form.reset();
    router.push(getEventPath(outcome.output.eventId));
  });

  return (
    <Row align="flex-start">
      <Column isFlexible>
        <FormSearchField
          control={form.control}
          name="inviteCode"
          label="Enter invite code"
          icon="ticket-confirmation-outline"
          autoCapitalize="characters"
          autoComplete="off"
          enterKeyHint="go"
          onChange={() => form.clearErrors()}
          onSubmitEditing={() => submitCode()}
        />
      </Column>
      {form.formState.isDirty && (
        <Button
          label="Open"
          size="small"
          style={styles.button}
          isLoading={isRunning}
          onPress={submitCode}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Centers the button on the field, whether or not an error shows below the field.
  button: { marginTop: 2 },
});
