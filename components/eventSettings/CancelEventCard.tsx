import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/form/boundFields';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { eventCommands } from '@/domain/events/commands';
import type { SportEvent } from '@/domain/events/event';
import { useCommand } from '@/hooks/useCommand';
import { goBack } from '@/lib/navigation';
import { showSuccessToast } from '@/lib/toast';

export function CancelEventCard({ event }: { event: SportEvent }) {
  const [isOpen, setIsOpen] = useState(false);
  const { run, isRunning } = useCommand(eventCommands.cancelEvent);
  const form = useForm({
    resolver: zodResolver(eventCommands.cancelEvent.input),
    defaultValues: { eventId: event.id, message: '' },
  });

  function closeSheet() {
    setIsOpen(false);
    form.reset();
  }

  const cancelEvent = form.handleSubmit(async (input) => {
    if (!(await run(input)).ok) return;
    showSuccessToast(`${event.name} is cancelled.`);
    goBack();
  });

  return (
    <Card>
      <ListRow
        icon="calendar-remove-outline"
        tone="danger"
        title={`Cancel ${event.type}`}
        subtitle="Tells and refunds everyone"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={`Cancel this ${event.type}?`}
        subtitle={event.name}
        footer={
          <>
            <Button
              label="Cancel for everyone"
              variant="danger"
              isLoading={isRunning}
              onPress={cancelEvent}
            />
            <Button label={`Keep the ${event.type}`} variant="outline" onPress={closeSheet} />
          </>
        }
      >
        <Notice
          tone="warning"
          title="This can’t be undone"
          message="Everyone who signed up is told, unplayed matches are called off, and every fee paid in the app is refunded, even if it was already paid out to you. Any cash is yours to hand back."
        />
        <FormTextField
          control={form.control}
          name="message"
          label="Message to players (optional)"
          multiline
        />
      </Sheet>
    </Card>
  );
}
