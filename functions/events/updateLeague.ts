import { CommandError } from '@/domain/core/CommandError';
import { assertDateNotPast } from '@/domain/events/assertDateNotPast';
import { buildSeason } from '@/domain/events/buildCompetition';
import { eventCommands } from '@/domain/events/commands';
import { eventDetailsSchema } from '@/domain/events/eventSettings';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadWritableCompetitionAs } from './loadEvent';
import { resolveFeeCurrency } from './resolveFeeCurrency';
import { saveEdit } from './saveEdit';

export const updateLeague = defineAtomicHandler(eventCommands.updateLeague, async (unit, call) => {
  const { seasonId, settings } = call.input;
  const { format, schedulingMode, endDate, timeZone, feeCents } = settings;
  const { event, competition } = await loadWritableCompetitionAs(
    unit,
    'organizer',
    call.callerId,
    seasonId,
  );
  if (event.type !== 'league' || competition.type !== 'season') {
    throw new CommandError('invalid-argument', 'That event isn’t a league.');
  }
  if (endDate !== competition.endDate) assertDateNotPast('endDate', endDate, timeZone, unit.now);

  const currency = await resolveFeeCurrency(unit, event.organizerId, feeCents, competition);
  const league = { ...event, ...eventDetailsSchema.parse(settings), format, schedulingMode };
  const season = buildSeason({ ...competition, currency }, settings, timeZone);
  await saveEdit(unit, call, league, [season]);
});
