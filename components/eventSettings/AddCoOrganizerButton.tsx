import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/form/boundFields';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Text } from '@/components/ui/Text';
import { eventCommands } from '@/domain/events/commands';
import { useCommand } from '@/hooks/useCommand';
import { routeFailureToForm } from '@/lib/routeFailureToForm';

export function AddCoOrganizerButton({ eventId }: { eventId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const { run, isRunning } = useCommand(eventCommands.addCoOrganizer);
  const form = useForm({
    resolver: zodResolver(eventCommands.addCoOrganizer.input),
    defaultValues: { eventId, username: '' },
  });

  function openSheet() {
    form.reset();
    setIsOpen(true);
  }

  const addCoOrganizer = form.handleSubmit(async (input) => {
    if ((await run(input, routeFailureToForm(form))).ok) setIsOpen(false);
  });

  return (
    <>
      <Button label="Add a co-organizer" icon="plus" variant="outline" onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Add a co-organizer"
        footer={<Button label="Add co-organizer" isLoading={isRunning} onPress={addCoOrganizer} />}
      >
        <Text color="muted">
          They can edit the event and manage its roster, schedule and scores. Only you receive
          payouts, add organizers or cancel it.
        </Text>
        <FormTextField
          control={form.control}
          name="username"
          kind="username"
          icon="at"
          label="Username"
          onSubmitEditing={addCoOrganizer}
        />
      </Sheet>
    </>
  );
}
