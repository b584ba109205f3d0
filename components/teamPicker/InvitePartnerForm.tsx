import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/form/boundFields';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { rosterCommands } from '@/domain/roster/commands';
import type { Participation } from '@/domain/roster/participation';
import { useCommand } from '@/hooks/useCommand';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { routeFailureToForm } from '@/lib/routeFailureToForm';

import { AvailablePartners } from './AvailablePartners';
import { ShareSignUpLinkRow } from './ShareSignUpLinkRow';
import { PARTNER_USERNAME_FIELD } from './teamFields';

interface InvitePartnerFormProps {
  participation: Participation;
  /** True while the viewer has neither a partner nor an open invite. */
  isFirstInvite: boolean;
}

export function InvitePartnerForm({ participation, isFirstInvite }: InvitePartnerFormProps) {
  const competitionId = participation.competition.id;
  const { run } = useCommand(rosterCommands.invitePartner);
  const form = useForm({
    resolver: zodResolver(rosterCommands.invitePartner.input),
    defaultValues: { competitionId, partnerUsername: '' },
  });
  useUnsavedChangesGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit(async (input) => {
    if ((await run(input, routeFailureToForm(form))).ok) form.reset();
  });

  return (
    <>
      <SectionHeader title={isFirstInvite ? 'Invite a partner' : 'Invite another player'} />
      <FormTextField
        control={form.control}
        {...PARTNER_USERNAME_FIELD}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label="Send invite"
        icon="send-outline"
        variant={isFirstInvite ? 'primary' : 'outline'}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <ShareSignUpLinkRow event={participation.event} />
      <AvailablePartners
        participation={participation}
        onInvite={(partnerUsername) => run({ competitionId, partnerUsername })}
      />
    </>
  );
}
