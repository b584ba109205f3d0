import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/form/boundFields';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { eventCommands } from '@/domain/events/commands';
import type { SportEvent } from '@/domain/events/event';
import { useCommand } from '@/hooks/useCommand';
import { useDraftRecovery } from '@/hooks/useDraftRecovery';
import { routeFailureToForm } from '@/lib/routeFailureToForm';
import { showSuccessToast } from '@/lib/toast';

export function AnnounceButton({ event }: { event: SportEvent }) {
  const [isOpen, setIsOpen] = useState(false);
  const [recoveredMessage, setRecoveredMessage] = useState('');
  const { run, isRunning } = useCommand(eventCommands.postAnnouncement);
  const form = useForm({
    resolver: zodResolver(eventCommands.postAnnouncement.input),
    defaultValues: { eventId: event.id, message: '' },
  });
  useDraftRecovery(
    `announcement/${event.id}`,
    () => (isOpen ? form.getValues('message') : recoveredMessage),
    setRecoveredMessage,
  );

  function openSheet() {
    form.reset({ eventId: event.id, message: recoveredMessage });
    setIsOpen(true);
  }

  const sendAnnouncement = form.handleSubmit(async (input) => {
    if (!(await run(input, routeFailureToForm(form))).ok) return;
    setIsOpen(false);
    setRecoveredMessage('');
    showSuccessToast('Announcement sent.');
  });

  return (
    <>
      <Button
        label="Send an announcement"
        icon="bullhorn-outline"
        variant="outline"
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Announcement"
        subtitle={event.name}
        footer={
          <Button label="Send to everyone" isLoading={isRunning} onPress={sendAnnouncement} />
        }
      >
        <FormTextField
          control={form.control}
          name="message"
          label="Message"
          hint="Everyone who signed up is notified, and it stays on the event’s News tab."
          multiline
        />
      </Sheet>
    </>
  );
}
