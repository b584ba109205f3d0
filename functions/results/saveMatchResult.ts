import { CommandError } from '@/domain/core/CommandError';
import { isSettled, matchCollection, type Match } from '@/domain/matches/match';
import { AGREEMENT_FIELD } from '@/domain/results/commands';
import { getResultNotices, isNotableChange } from '@/domain/results/resultNotices';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadCompetition } from '@/functions/events/loadEvent';
import { notifyUsers } from '@/functions/notifications/notifyUsers';

import { loadMatch } from './loadMatch';
import { RESULT_OBSERVERS } from './resultObservers';

/**
 * Stages `match`, the output of a transition in `domain/results`, with its notifications and its
 * observers' writes. The caller checks access. If the observers would undo something, it refuses
 * with their explanation unless `agreement` equals that explanation.
 */
export async function saveMatchResult(
  unit: UnitOfWork,
  match: Match,
  agreement: string | null = null,
): Promise<void> {
  const explanations: string[] = [];
  await stageResult(unit, match, (explanation) => explanations.push(explanation));

  const requiredAgreement = explanations.join(' ');
  if (requiredAgreement !== '' && agreement !== requiredAgreement) {
    throw new CommandError('failed-precondition', requiredAgreement, AGREEMENT_FIELD);
  }
}

async function stageResult(
  unit: UnitOfWork,
  after: Match,
  requireAgreement: (explanation: string) => void,
): Promise<void> {
  const before = await loadMatch(unit, after.id);
  unit.set(matchCollection.getKey(after.id), after);
  if (!isNotableChange(before, after)) return;

  const scope = await loadCompetition(unit, after.competitionId);
  for (const notice of getResultNotices(before, after, scope.event.organizerIds)) {
    await notifyUsers(unit, { ...notice, kind: 'result', mentionedUserIds: after.playerIds });
  }
  if (!isSettled(before) && !isSettled(after)) return;

  for (const observe of RESULT_OBSERVERS) {
    await observe(unit, { ...scope, before, after, requireAgreement });
  }
}
