import { tournamentCommands } from '@/domain/tournaments/commands';
import { buildDrawPreview } from '@/domain/tournaments/drawPreview';
import { defineHandler } from '@/functions/core/commandHandler';
import { UnitOfWork } from '@/functions/core/UnitOfWork';

import { prepareDraw } from './prepareDraw';

export const previewPools = defineHandler(tournamentCommands.previewPools, async (server, call) => {
  const { tournament, draws, matches } = await prepareDraw(new UnitOfWork(server), call);
  return buildDrawPreview(tournament, draws, matches);
});
