import type { ServerArea } from '@/functions/core/serverArea';

import { advanceToElimination } from './advanceToElimination';
import { drawPools } from './drawPools';
import { previewPools } from './previewPools';
import { sendToCourt } from './sendToCourt';
import { setCheckIn } from './setCheckIn';
import { setSeeds } from './setSeeds';
import { swapSeeds } from './swapSeeds';
import { undoDraw } from './undoDraw';

export const tournamentsArea: ServerArea = {
  handlers: [
    setSeeds,
    previewPools,
    drawPools,
    advanceToElimination,
    swapSeeds,
    undoDraw,
    sendToCourt,
    setCheckIn,
  ],
};
