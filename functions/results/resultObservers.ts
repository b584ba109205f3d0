import { updatePlayerRecords } from '@/functions/account/updatePlayerRecords';
import { applyResultToLadder } from '@/functions/ladder/ladderObservers';
import { applyResultToStandings } from '@/functions/standings/standingsObservers';
import { applyResultToBracket } from '@/functions/tournaments/applyResultToBracket';

import type { ResultObserver } from './resultChange';

/** Run in this order, in the unit of work that settles, corrects or voids a match. */
export const RESULT_OBSERVERS: ResultObserver[] = [
  applyResultToStandings,
  updatePlayerRecords,
  applyResultToBracket,
  applyResultToLadder,
];
