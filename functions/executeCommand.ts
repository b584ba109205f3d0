import { CommandError } from '@/domain/core/CommandError';
import { commandRequestSchema } from '@/domain/core/commands';

import { SERVER_AREAS } from './areas';
import { parseOrRefuse } from './core/commandHandler';
import type { ServerContext } from './core/serverContext';

export const COMMAND_HANDLERS = SERVER_AREAS.flatMap((area) => area.handlers ?? []);

/** Authenticates, validates and dispatches one callable request. `callerId` is the Auth uid. */
export async function executeCommand(
  server: ServerContext,
  area: string,
  callerId: string | null,
  requestBody: unknown,
): Promise<unknown> {
  if (callerId === null) throw new CommandError('unauthenticated', 'Sign in to continue.');

  const { name, commandId, input } = parseOrRefuse(commandRequestSchema, requestBody);
  const handler = COMMAND_HANDLERS.find(
    ({ command }) => command.area === area && command.name === name,
  );
  if (!handler) throw new CommandError('not-found', 'Update Dinkwell to do this.');
  return handler.execute(server, { callerId, commandId, input });
}
