import type { ServerArea } from '@/functions/core/serverArea';

import { createLeague } from './createLeague';
import { createTournament } from './createTournament';

export const eventsArea: ServerArea = { handlers: [createLeague, createTournament] };
