import { Button } from '@/components/ui/Button';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { useCommandWithAgreement } from '@/hooks/useCommandWithAgreement';
import { useConfirm } from '@/hooks/useConfirm';

const TEXTS_BY_STAGE = {
  pool: {
    label: 'Undo the pools',
    message:
      'The pool matches are deleted, so you can change the roster or the seeds and draw again.',
  },
  elimination: {
    label: 'Undo the bracket',
    message: 'The bracket’s matches are deleted. Pool results stay, so you can advance again.',
  },
};

export function UndoDrawButton({
  divisionId,
  stage,
}: {
  divisionId: string;
  stage: keyof typeof TEXTS_BY_STAGE;
}) {
  const confirm = useConfirm();
  const { run, isRunning } = useCommandWithAgreement(tournamentCommands.undoDraw);
  const { label, message } = TEXTS_BY_STAGE[stage];

  async function confirmAndUndo() {
    const isConfirmed = await confirm({
      title: `${label}?`,
      message: `${message} We’ll tell the players.`,
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) await run({ divisionId, stage });
  }

  return (
    <Button
      label={label}
      variant="outline"
      icon="undo"
      isLoading={isRunning}
      onPress={confirmAndUndo}
    />
  );
}
