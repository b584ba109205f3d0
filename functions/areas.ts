import { accountArea } from './account/area';
import type { ServerArea } from './core/serverArea';
import { eventsArea } from './events/area';
import { guestsArea } from './guests/area';
import { invitesArea } from './invites/area';
import { ladderArea } from './ladder/area';
import { notificationsArea } from './notifications/area';
import { paymentsArea } from './payments/area';
import { resultsArea } from './results/area';
import { rosterArea } from './roster/area';
import { scheduleArea } from './schedule/area';
import { scoringArea } from './scoring/area';
import { tournamentsArea } from './tournaments/area';

export const SERVER_AREAS: ServerArea[] = [
  accountArea,
  eventsArea,
  guestsArea,
  invitesArea,
  ladderArea,
  notificationsArea,
  paymentsArea,
  resultsArea,
  rosterArea,
  scheduleArea,
  scoringArea,
  tournamentsArea,
];
