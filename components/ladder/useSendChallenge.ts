import { DAYS_TO_ACCEPT, DAYS_TO_PLAY } from '@/domain/ladder/challenge';
import { ladderCommands } from '@/domain/ladder/commands';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { showSuccessToast } from '@/lib/toast';
import type { RungItem } from '@/utils/ladder/listRungItems';

export interface ChallengeSender {
  confirmAndSend(defender: RungItem): Promise<void>;
  isSending: boolean;
}

export function useSendChallenge(seasonId: string): ChallengeSender {
  const confirm = useConfirm();
  const { run, isRunning } = useCommand(ladderCommands.sendChallenge);

  async function confirmAndSend({ team, rung }: RungItem) {
    const isConfirmed = await confirm({
      title: `Challenge ${team.name}?`,
      message: `Win and you take rung ${rung}. Lose and you stay where you are. They have ${DAYS_TO_ACCEPT} days to accept, and then you have ${DAYS_TO_PLAY} days to play.`,
      confirmLabel: 'Send challenge',
    });
    if (!isConfirmed) return;
    const outcome = await run({ seasonId, defenderId: team.id });
    if (outcome.ok) showSuccessToast('Challenge sent.');
  }

  return { confirmAndSend, isSending: isRunning };
}
