import { eventCommands } from '@/domain/events/commands';
import { summarizeLeague } from '@/domain/events/summarizeEvent';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { issueInviteCode } from '@/functions/invites/issueInviteCode';

import { prepareSeason } from './prepareCompetition';
import { prepareEvent } from './prepareEvent';
import { saveEvent } from './saveCompetition';

export const createLeague = defineAtomicHandler(
  eventCommands.createLeague,
  async (unit, { callerId, input }) => {
    const { format, schedulingMode } = input;
    const event = await prepareEvent(unit, 'league', callerId, input);
    const season = await prepareSeason(unit, event, input);
    const league = summarizeLeague({ ...event, format, schedulingMode }, season, unit.now);

    await saveEvent(unit, league, [season]);
    await issueInviteCode(unit, league.id);
    return { eventId: league.id };
  },
);
