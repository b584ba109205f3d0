import { applyMatch } from '@/domain/standings/recordedResults';
import type { ResultObserver } from '@/functions/results/resultChange';

import { updateStandings } from './updateStandings';

export const recordResultInStandings: ResultObserver = (unit, { after }) =>
  updateStandings(unit, after.competitionId, (record) => applyMatch(record, after));
