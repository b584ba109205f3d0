import type { z } from 'zod';

import type { Command, CommandOutput, ParsedCommandInput } from '@/domain/core/commands';
import {
  defineAtomicHandler,
  type CommandCall,
  type CommandHandler,
} from '@/functions/core/commandHandler';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionScope, EventRole } from '@/functions/events/loadEvent';

import { loadRosterScopeAs } from './loadRoster';
import { runInRosterQueue } from './rosterQueue';

type RosterCommand = Command<z.ZodType<{ competitionId: string }>>;

/** Implements an atomic command on one competition's roster, for callers who have `role`. */
export function defineRosterHandler<C extends RosterCommand>(
  command: C,
  role: EventRole,
  handle: (
    unit: UnitOfWork,
    scope: CompetitionScope,
    call: CommandCall<ParsedCommandInput<C>>,
  ) => Promise<CommandOutput<C>>,
): CommandHandler {
  return defineAtomicHandler(
    command,
    async (unit, call) => {
      const scope = await loadRosterScopeAs(unit, role, call.callerId, call.input.competitionId);
      return handle(unit, scope, call);
    },
    (server, work, { competitionId }) => runInRosterQueue(server, competitionId, work),
  );
}
