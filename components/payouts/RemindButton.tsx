import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/format/text';
import { paymentCommands } from '@/domain/payments/commands';
import { useCommand } from '@/hooks/useCommand';
import { showSuccessToast } from '@/lib/toast';

export function RemindButton({ eventId, playerCount }: { eventId: string; playerCount: number }) {
  const { run, isRunning } = useCommand(paymentCommands.remindOwingPlayers);

  async function sendReminders() {
    const outcome = await run({ eventId });
    if (outcome.ok)
      showSuccessToast(`Reminded ${formatCount(outcome.output.playerCount, 'player')}.`);
  }

  return (
    <Button
      icon="bell-ring-outline"
      label={`Remind ${formatCount(playerCount, 'player who owes', 'players who owe')}`}
      variant="outline"
      isLoading={isRunning}
      onPress={sendReminders}
    />
  );
}
