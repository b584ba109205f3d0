import type { ServerArea } from '@/functions/core/serverArea';

import { autoConfirmResults } from './autoConfirmResults';
import { cancelMatchesJob } from './closeUnsettledMatches';
import { confirmResult } from './confirmResult';
import { confirmSubmittedResults } from './confirmSubmittedResults';
import { disputeResult } from './disputeResult';
import { setFinalResult } from './setFinalResult';
import { submitResult } from './submitResult';
import { voidResult } from './voidResult';

export const resultsArea: ServerArea = {
  handlers: [
    submitResult,
    confirmResult,
    disputeResult,
    setFinalResult,
    voidResult,
    confirmSubmittedResults,
  ],
  sweeps: [autoConfirmResults],
  jobs: [cancelMatchesJob],
};
