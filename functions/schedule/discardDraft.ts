import { scheduleCommands } from '@/domain/schedule/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadDrafts } from './loadMatches';
import { loadEditableSeason, updateSchedule } from './loadSchedule';
import { startJob } from './scheduleJobs';
import { listDraftDeletions } from './scheduleOperations';

export const discardDraft = defineAtomicHandler(
  scheduleCommands.discardDraft,
  async (unit, { callerId, input }) => {
    const { competition: season } = await loadEditableSeason(unit, callerId, input.seasonId);
    const drafts = await loadDrafts(unit, season.id);
    await updateSchedule(unit, season, { preview: null, generation: null });
    await startJob(unit, season, 'discard', listDraftDeletions(drafts));
  },
);
