import { leagueCollection, tournamentCollection, type SportEvent } from '@/domain/events/event';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { sweepDocuments } from '@/functions/core/sweepDocuments';

import { loadEvent } from './loadEvent';
import { saveEvent } from './saveCompetition';

/** Marks started events as running, and ended ones as finished, which unlists them. */
export async function advanceEventPhases(server: ServerContext): Promise<void> {
  for (const collection of [leagueCollection, tournamentCollection]) {
    await sweepDocuments<SportEvent>(
      server,
      collection,
      (events) => events.where('phaseChangesAt', '<=', server.getNow()),
      ({ id }) => runAtomically(server, async (unit) => saveEvent(unit, await loadEvent(unit, id))),
    );
  }
}
