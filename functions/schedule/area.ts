import type { ServerArea } from '@/functions/core/serverArea';

import { addMatch } from './addMatch';
import { cancelAbsence } from './cancelAbsence';
import { deleteMatch } from './deleteMatch';
import { discardDraft } from './discardDraft';
import { fillByes } from './fillByes';
import { generateSchedule } from './generateSchedule';
import { postponeDay } from './postponeDay';
import { publishSchedule } from './publishSchedule';
import { replanDay } from './replanDay';
import { reportAbsence } from './reportAbsence';
import { rescheduleMatch } from './rescheduleMatch';
import { setDropoutResults } from './setDropoutResults';
import { setSubstitute } from './setSubstitute';
import { writeMatchesJob } from './writeMatches';
import { resumeScheduleJobs } from './scheduleJobs';

export const scheduleArea: ServerArea = {
  handlers: [
    addMatch,
    cancelAbsence,
    deleteMatch,
    discardDraft,
    fillByes,
    generateSchedule,
    postponeDay,
    publishSchedule,
    replanDay,
    reportAbsence,
    rescheduleMatch,
    setDropoutResults,
    setSubstitute,
  ],
  sweeps: [resumeScheduleJobs],
  jobs: [writeMatchesJob],
};
