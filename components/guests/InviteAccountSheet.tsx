import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/form/boundFields';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Text } from '@/components/ui/Text';
import { guestCommands } from '@/domain/guests/commands';
import { isEmailContact } from '@/domain/guests/contact';
import type { GuestEntry } from '@/domain/guests/replaceGuest';
import { useCommand } from '@/hooks/useCommand';
import type { SheetState } from '@/hooks/useFormSheet';
import { routeFailureToForm } from '@/lib/routeFailureToForm';
import { showSuccessToast } from '@/lib/toast';
import { useUsernameInvites } from '@/slices/guestsApi';

import { CONTACT_FIELD_PROPS } from './contactField';

/** Offers a guest's spot to an account. */
export function InviteAccountSheet({ guest, team, isOpen, onClose }: SheetState & GuestEntry) {
  const guestInput = { competitionId: team.competitionId, guestId: guest.id };
  const isInvited = useUsernameInvites(team.eventId).data?.some(
    ({ guestId }) => guestId === guest.id,
  );
  const invite = useCommand(guestCommands.inviteAccount);
  const withdraw = useCommand(guestCommands.withdrawGuestInvite);
  const form = useForm({
    resolver: zodResolver(guestCommands.inviteAccount.input),
    defaultValues: { ...guestInput, contact: '' },
  });

  const sendInvite = form.handleSubmit(async (input) => {
    if (!(await invite.run(input, routeFailureToForm(form))).ok) return;
    showSuccessToast(
      isEmailContact(input.contact)
        ? 'If that address has an account, it’s invited.'
        : `Invited @${input.contact}.`,
    );
    onClose();
  });

  async function withdrawInvite() {
    if (!(await withdraw.run(guestInput)).ok) return;
    showSuccessToast(`No invite is open for ${guest.displayName} now.`);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Hand over to an account"
      subtitle={guest.displayName}
      footer={
        <>
          <Button label="Send invite" isLoading={invite.isRunning} onPress={sendInvite} />
          {/* Always offered, because an organizer cannot see an invite that went to an e-mail address. */}
          <Button
            label={isInvited ? 'Withdraw the invite' : 'Withdraw any earlier invite'}
            variant="text"
            size="small"
            isLoading={withdraw.isRunning}
            onPress={withdrawInvite}
          />
        </>
      }
    >
      <Text color="muted">
        Once they accept, this spot is theirs, with its results, its fee and its matches to come.
      </Text>
      {isInvited && <Notice message="An invite is waiting for an answer. A new one replaces it." />}
      <FormTextField
        control={form.control}
        name="contact"
        label="Username or e-mail"
        {...CONTACT_FIELD_PROPS}
        onSubmitEditing={sendInvite}
      />
    </Sheet>
  );
}
