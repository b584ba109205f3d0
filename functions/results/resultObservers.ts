import { applyResultToStandings } from '@/functions/standings/standingsObservers';

import type { ResultObserver } from './resultChange';

/** Run in this order, in the unit of work that settles, corrects or voids a match. */
export const RESULT_OBSERVERS: ResultObserver[] = [applyResultToStandings];
