import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormSkillRatingField, FormTextField } from '@/components/ui/form/boundFields';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { Competition } from '@/domain/events/competition';
import { guestCommands } from '@/domain/guests/commands';
import { useCommand } from '@/hooks/useCommand';
import type { SheetState } from '@/hooks/useFormSheet';
import { routeFailureToForm } from '@/lib/routeFailureToForm';
import { showSuccessToast } from '@/lib/toast';

import { CONTACT_FIELD_PROPS } from './contactField';
import { GuestFeeNotice } from './GuestFeeNotice';

export function AddGuestSheet({
  competition,
  isOpen,
  onClose,
}: SheetState & { competition: Competition }) {
  const { run, isRunning } = useCommand(guestCommands.addGuest);
  const form = useForm({
    resolver: zodResolver(guestCommands.addGuest.input),
    defaultValues: { competitionId: competition.id, name: '', skillRating: null, contact: '' },
  });
  const { control } = form;

  const addGuest = form.handleSubmit(async (input) => {
    const outcome = await run(input, routeFailureToForm(form));
    if (!outcome.ok) return;
    const listName = outcome.output.status === 'waitlist' ? 'waitlist' : 'roster';
    showSuccessToast(`${input.name} is on the ${listName}.`);
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Add a guest"
      subtitle="No account needed. You or an opponent enters their scores."
      footer={<Button label="Add to roster" isLoading={isRunning} onPress={addGuest} />}
    >
      <FormTextField control={control} name="name" kind="name" label="Guest’s name" />
      <FormSkillRatingField control={control} name="skillRating" label="Rating (optional)" />
      <FormTextField
        control={control}
        name="contact"
        label="Username or e-mail (optional)"
        {...CONTACT_FIELD_PROPS}
        onSubmitEditing={addGuest}
      />
      <GuestFeeNotice competition={competition} />
    </Sheet>
  );
}
