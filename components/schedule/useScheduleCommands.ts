import { formatLocalDay } from '@/domain/format/calendar';
import type { Match } from '@/domain/matches/match';
import { formatMatchTitle } from '@/domain/results/describeResult';
import { scheduleCommands } from '@/domain/schedule/commands';
import { hasBeenPublished, type Schedule } from '@/domain/schedule/schedule';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { showSuccessToast } from '@/lib/toast';
import { formatMatchCount } from '@/utils/describePreview';

/** The schedule commands that have no form. Each asks first. */
export function useScheduleCommands(seasonId: string) {
  const confirm = useConfirm();
  const publishSchedule = useCommand(scheduleCommands.publishSchedule);
  const discardDraft = useCommand(scheduleCommands.discardDraft);
  const deleteMatch = useCommand(scheduleCommands.deleteMatch);
  const replanDay = useCommand(scheduleCommands.replanDay);

  async function confirmPublish(schedule: Schedule) {
    const isReplacement = schedule.generation !== null && hasBeenPublished(schedule);
    const isConfirmed = await confirm({
      title: `Publish ${formatMatchCount(schedule.preview?.matchCount ?? 0)}?`,
      message: isReplacement
        ? 'This replaces every match that hasn’t started, with any edits and substitutes. We’ll tell the players whose matches change.'
        : 'The players see them right away, and we’ll let them know.',
      confirmLabel: 'Publish',
    });
    if (isConfirmed && (await publishSchedule.run({ seasonId })).ok) {
      showSuccessToast('Schedule published.');
    }
  }

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard the draft?',
      message: 'Its matches are deleted. Nothing that players can see changes.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await discardDraft.run({ seasonId });
  }

  async function confirmDelete(match: Match) {
    const outcome = match.published
      ? 'is cancelled, and we’ll tell its players'
      : 'leaves the draft';
    const isConfirmed = await confirm({
      title: 'Delete this match?',
      message: `${formatMatchTitle(match)} ${outcome}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteMatch.run({ matchId: match.id });
  }

  async function confirmReplan(date: string) {
    const isConfirmed = await confirm({
      title: `Replan ${formatLocalDay(date)}?`,
      message:
        'Partners are picked again around who is there. Rounds that have started stay, and we’ll tell the players whose matches change.',
      confirmLabel: 'Replan',
    });
    if (!isConfirmed) return;
    const outcome = await replanDay.run({ seasonId, date });
    if (!outcome.ok) return;
    const { changedCount } = outcome.output;
    showSuccessToast(
      changedCount > 0 ? `Replanned ${formatMatchCount(changedCount)}.` : 'No line-up changed.',
    );
  }

  return {
    confirmPublish,
    confirmDiscard,
    confirmDelete,
    confirmReplan,
    isPublishing: publishSchedule.isRunning,
    isReplanning: replanDay.isRunning,
  };
}
