import { router } from 'expo-router';

import { getPaymentPath } from '@/domain/core/routes';
import { rosterCommands } from '@/domain/roster/commands';
import { getRegistrationId } from '@/domain/roster/registration';
import type { TeamStatus } from '@/domain/roster/team';
import { showSuccessToast } from '@/lib/toast';

import { useCommand } from './useCommand';
import { useUserId } from './useSession';

const CONFIRMATIONS: Partial<Record<TeamStatus, string>> = {
  forming: 'Other players can now ask you to team up.',
  awaiting_approval: 'Sent to the organizer for approval.',
  waitlist: 'Added to the waitlist.',
  confirmed: 'Spot confirmed. See you on the court!',
};

/** Enters the viewer alone, and goes on to payment if the spot has a fee. */
export function useJoin() {
  const userId = useUserId();
  const { run, isRunning } = useCommand(rosterCommands.join);

  async function joinCompetition(competitionId: string) {
    const outcome = await run({ competitionId });
    if (!outcome.ok) return;
    const confirmation = CONFIRMATIONS[outcome.output.status];
    if (confirmation) showSuccessToast(confirmation);
    else router.push(getPaymentPath(getRegistrationId(competitionId, userId)));
  }

  return { joinCompetition, isJoining: isRunning };
}
