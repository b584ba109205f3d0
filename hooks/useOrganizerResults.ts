import { isSettled, type Match } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import { describeResult } from '@/domain/results/describeResult';
import type { MatchResult } from '@/domain/results/matchResult';
import { showSuccessToast } from '@/lib/toast';

import { useCommandWithAgreement } from './useCommandWithAgreement';
import { useConfirm } from './useConfirm';

/** An organizer's changes to the result of one match. They need a connection. */
export function useOrganizerResults(match: Match) {
  const confirm = useConfirm();
  const setFinalResult = useCommandWithAgreement(resultCommands.setFinalResult);
  const voidResult = useCommandWithAgreement(resultCommands.voidResult);

  async function saveFinal({ games, concession }: MatchResult, note = ''): Promise<boolean> {
    const wasSaved = await setFinalResult.run({ matchId: match.id, games, concession, note });
    if (wasSaved) showSuccessToast(isSettled(match) ? 'Score corrected.' : 'Final score saved.');
    return wasSaved;
  }

  async function confirmAndSaveFinal(result: MatchResult): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Make this score final?',
      message: `${describeResult(match, result)}. We’ll tell both sides.`,
      confirmLabel: 'Make it final',
    });
    if (isConfirmed) await saveFinal(result);
  }

  async function confirmAndVoid(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Clear this score?',
      message: 'It will no longer count, and the match can be played again. We’ll tell both sides.',
      confirmLabel: 'Clear score',
      isDestructive: true,
    });
    if (isConfirmed && (await voidResult.run({ matchId: match.id }))) {
      showSuccessToast('Score cleared.');
    }
  }

  const isSaving = setFinalResult.isRunning || voidResult.isRunning;
  return { saveFinal, confirmAndSaveFinal, confirmAndVoid, isSaving };
}
