import type { ServerArea } from '@/functions/core/serverArea';

import { addCoOrganizer } from './addCoOrganizer';
import { addDivision } from './addDivision';
import { advanceEventPhases } from './advanceEventPhases';
import { cancelEvent } from './cancelEvent';
import { createLeague } from './createLeague';
import { createTournament } from './createTournament';
import { deleteAnnouncement } from './deleteAnnouncement';
import { postAnnouncement } from './postAnnouncement';
import { removeCoOrganizer } from './removeCoOrganizer';
import { removeDivision } from './removeDivision';
import { divisionChangeJob } from './saveCompetition';
import { editMatchesJob } from './saveEdit';
import { startNewSeason } from './startNewSeason';
import { updateDivision } from './updateDivision';
import { updateLeague } from './updateLeague';
import { updateTournament } from './updateTournament';

export const eventsArea: ServerArea = {
  handlers: [
    createLeague,
    createTournament,
    updateLeague,
    startNewSeason,
    updateTournament,
    addDivision,
    updateDivision,
    removeDivision,
    cancelEvent,
    addCoOrganizer,
    removeCoOrganizer,
    postAnnouncement,
    deleteAnnouncement,
  ],
  sweeps: [advanceEventPhases],
  jobs: [divisionChangeJob, editMatchesJob],
};
