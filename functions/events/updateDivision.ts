import { assertDivisionNameAvailable } from '@/domain/events/assertDivisionNameAvailable';
import { buildDivision } from '@/domain/events/buildCompetition';
import { eventCommands } from '@/domain/events/commands';
import { assertEditFitsDraw } from '@/domain/events/editRules';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadDivision } from './loadCompetitions';
import { loadWritableCompetitionAs } from './loadEvent';
import { resolveFeeCurrency } from './resolveFeeCurrency';
import { saveEdit } from './saveEdit';

export const updateDivision = defineAtomicHandler(
  eventCommands.updateDivision,
  async (unit, call) => {
    const { divisionId, settings } = call.input;
    const { event } = await loadWritableCompetitionAs(unit, 'organizer', call.callerId, divisionId);
    const previous = await loadDivision(unit, divisionId);
    const otherDivisions = event.summary.competitions.filter(({ id }) => id !== divisionId);
    assertDivisionNameAvailable(settings.name, otherDivisions);

    const currency = await resolveFeeCurrency(unit, event.organizerId, settings.feeCents, previous);
    const division = buildDivision({ ...previous, currency }, settings);
    assertEditFitsDraw(previous, division);
    await saveEdit(unit, call, event, [division]);
  },
);
