import { CommandError } from '@/domain/core/CommandError';
import { LIMITS } from '@/domain/core/limits';
import { assertDivisionNameAvailable } from '@/domain/events/assertDivisionNameAvailable';
import { eventCommands } from '@/domain/events/commands';
import { DIVISION_LIMIT_MESSAGE } from '@/domain/events/tournamentSettings';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadEditableTournament } from './loadCompetitions';
import { prepareDivision } from './prepareCompetition';
import { saveCompetition } from './saveCompetition';

export const addDivision = defineAtomicHandler(
  eventCommands.addDivision,
  async (unit, { callerId, input: { eventId, settings } }) => {
    const { tournament, divisions } = await loadEditableTournament(unit, callerId, eventId);
    if (divisions.length >= LIMITS.divisionsPerTournament) {
      throw new CommandError('resource-exhausted', DIVISION_LIMIT_MESSAGE);
    }
    assertDivisionNameAvailable(settings.name, divisions);

    const lastDivision = divisions.at(-1);
    if (!lastDivision) throw new Error(`Tournament ${eventId} has no division`);
    const { startsAt, registrationClosesAt, refundUntil, sortIndex } = lastDivision;
    const placement = { startsAt, registrationClosesAt, refundUntil, sortIndex: sortIndex + 1 };
    const division = await prepareDivision(unit, tournament, settings, placement);
    await saveCompetition(unit, division);
    return { divisionId: division.id };
  },
);
