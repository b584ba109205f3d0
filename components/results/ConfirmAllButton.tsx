import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { showSuccessToast } from '@/lib/toast';

export function ConfirmAllButton({ eventId, matches }: { eventId: string; matches: Match[] }) {
  const confirm = useConfirm();
  const { run, isRunning } = useCommand(resultCommands.confirmSubmittedResults);
  const label = `Confirm ${formatCount(matches.length, 'submitted score')}`;

  async function confirmSubmissions() {
    const isConfirmed = await confirm({
      title: `${label}?`,
      message: 'This skips the wait for the other side. You can still correct a score afterwards.',
      confirmLabel: 'Make final',
    });
    if (!isConfirmed) return;

    const submissions = matches.flatMap((match) =>
      match.submissions.map(({ id }) => ({ matchId: match.id, submissionId: id })),
    );
    const outcome = await run({ eventId, submissions });
    if (outcome.ok) {
      showSuccessToast(`${formatCount(outcome.output.confirmedCount, 'score')} confirmed.`);
    }
  }

  return (
    <Button label={label} icon="check-all" isLoading={isRunning} onPress={confirmSubmissions} />
  );
}
